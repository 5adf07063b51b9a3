import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createClient, openSocket } from './client.js';
import { createScratchDatabase } from './database.js';
import { eventually } from './waiting.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

function start(args, env, { cli = CLI, stdout = 'pipe' } = {}) {
  const child = spawn(process.execPath, [cli, ...args], {
    env: { PATH: process.env.PATH, WATCHPOST_PORT: '0', ...env },
    stdio: ['ignore', stdout, 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const stream of ['stdout', 'stderr'])
    child[stream]?.on('data', (text) => (output[stream] += text));
  const exited = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, exited };
}

/** Runs the `watchpost` command to its end: `{code, stdout, stderr}`. */
export const runCommand = (args, env) => start(args, env).exited;

/** Resolves to what a command printed, and fails the test if it fails. */
export async function succeed(args, env) {
  const { code, stdout, stderr } = await runCommand(args, env);
  assert.equal(code, 0, stderr);
  return stdout;
}

/** The command fails with one line, and no stack. */
export async function assertRefused(args, env, expected) {
  const { code, stderr } = await runCommand(args, env);
  assert.equal(code, 1);
  assert.equal(stderr.trim().split('\n').length, 1, stderr);
  assert.match(stderr, expected);
}

/** A command that ends with the test at the latest. `kill(signal)` resolves once it has gone. */
export function startCommand(t, args, env, options) {
  const { child, output, exited } = start(args, env, options);
  function kill(signal = 'SIGKILL') {
    child.kill(signal);
    return exited;
  }
  t.after(() => kill());
  return { pid: child.pid, output, exited, kill };
}

/** `watchpost serve` as a process of its own. */
export async function serveProcess(t, env, options) {
  const { pid, output, kill } = startCommand(t, ['serve'], env, options);
  await eventually(() => assert.match(output.stdout, /sign-in-link/, output.stderr), 60_000);
  const [, url] = /running at (\S+)/.exec(output.stdout);
  return {
    url,
    pid,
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
