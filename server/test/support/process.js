import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient, openSocket } from './client.js';
import { createScratchDatabase } from './database.js';
import { eventually } from './waiting.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

function start(args, env, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: { PATH: process.env.PATH, WATCHPOST_PORT: '0', ...env },
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'])
    child[stream].on('data', (text) => (output[stream] += text));
  const exited = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, exited };
}

/** Runs the `watchpost` command to its end: `{code, stdout, stderr}`. */
export const runCommand = (args, env) => start(args, env).exited;

/** `watchpost serve` as a process of its own. `kill(signal)` resolves once it has gone. */
export async function serveProcess(t, env, { cli } = {}) {
  const { child, output, exited } = start(['serve'], env, cli);
  function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }
  t.after(() => kill());
  await eventually(() => assert.match(output.stdout, /sign-in-link/, output.stderr), 60_000);
  const [, url] = /running at (\S+)/.exec(output.stdout);
  return {
    url,
    pid: child.pid,
    output,
    kill,
    client: (token) => createClient(url, token),
    socket: ({ token }) => openSocket(t, url, token),
  };
}

/** Follows the link that a first start prints, and creates a workspace. */
export async function createFirstTeam(server) {
  const [, link] = /#link=([\w-]+)/.exec(server.output.stdout);
  const { token } = await server
    .client()
    .post('/auth/link', { token: link, displayName: 'Olive Owner' });
  const created = await server
    .client(token)
    .post('/workspaces', { name: 'Acme', projectName: 'Web' });
  return { ...created, token, path: `/workspaces/${created.workspace.id}` };
}

/** The settings of an empty database that is removed when the test ends. */
export async function scratchSettings(t) {
  const { env, remove } = await createScratchDatabase();
  t.after(remove);
  return env;
}
