// A server that is killed in the instant after it has committed a cause for a push.
import { buildServer } from '../../app.js';
import { readSettings } from '../../core/settings.js';

const server = await buildServer({ settings: readSettings(process.env) });
server.ctx.wake = (job) => job === 'push' && process.kill(process.pid, 'SIGKILL');
console.log(`running at ${await server.listen()} with no sign-in-link`);
