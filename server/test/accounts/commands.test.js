import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCommand } from '../support/process.js';
import { startServer, startTeam } from '../support/server.js';

test('sign-in-link makes the first account, then recovers the one that is named', async (t) => {
  const server = await startServer(t, { now: null });
  async function follow(...args) {
    const { stdout } = await runCommand(['sign-in-link', ...args], server.env);
    const token = stdout.trim().split('#link=')[1];
    return (await server.client().post('/auth/link', { token, displayName: 'Dana' })).profile.id;
  }
  const dana = await follow();
  assert.equal(await follow(), dana);

  const sam = await server.signIn('Sam');
  const byName = await runCommand(['sign-in-link', 'Sam'], server.env);
  assert.deepEqual([byName.code, byName.stdout], [1, '']);
  assert.match(byName.stderr, new RegExp(`${sam.id}  Sam\\n.*by its id or e-mail`));
  assert.equal(await follow(sam.id.toUpperCase()), sam.id);
});

test('set-owner rescues a workspace whose owner has vanished', async (t) => {
  const { server, owner, path } = await startTeam(t, { now: null });
  const heir = await server.signIn('Heir');
  const unknown = await runCommand(['set-owner', 'Nope', heir.id], server.env);
  assert.equal(unknown.code, 1);
  assert.match(unknown.stderr, /Acme\n.*Name one workspace/);

  const { stdout } = await runCommand(['set-owner', 'acme', heir.id], server.env);
  assert.equal(stdout, 'Heir now owns Acme\n');
  assert.equal((await heir.get(path)).role, 'owner');
  assert.equal((await owner.get(path)).role, 'developer');
});
