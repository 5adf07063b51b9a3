import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { installPackages } from './install.js';
import { APP, EXPO_ENV, filesIn, run, whenChanged } from './support.js';

const SOURCES = [
  'rules',
  'package.json',
  'scripts/webBuild.js',
  ...[
    'src',
    'assets',
    'public',
    'index.js',
    'package-lock.json',
    'app.config.js',
    'babel.config.js',
    'metro.config.js',
  ].map((name) => `app/${name}`),
];

function compressBuild() {
  for (const file of filesIn('app/dist').filter((name) => /\.(js|css|ttf|html|json)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
}

export const buildWebApp = () =>
  whenChanged(join(APP, 'dist/.built'), SOURCES, async () => {
    installPackages('app');
    console.log('Building the web app, which takes about a minute the first time…');
    run('npx', ['expo', 'export', '--platform', 'web'], { cwd: APP, env: EXPO_ENV });
    compressBuild();
  });
