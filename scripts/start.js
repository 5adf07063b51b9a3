import { join } from 'node:path';
import { installPackages } from './install.js';
import { ROOT } from './support.js';
import { buildWebApp } from './webBuild.js';

// Runs the `watchpost` command from a checkout, first installing and building what it needs.
installPackages('.');
if (['serve', 'demo'].includes(process.argv[2])) await buildWebApp();
process.env.WATCHPOST_DATA_DIR ||= join(ROOT, '.data');
await import('../server/cli.js');
