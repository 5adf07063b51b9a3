import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { rooms } from '../core/rooms.js';
import { startServer, startTeam } from '../test/support/server.js';

test('no size of message is lost between servers, around the most that NOTIFY takes', async (t) => {
  const { server, owner, workspace } = await startTeam(t);
  const other = await startServer(t, { env: server.env });
  const phone = await other.socket(owner);
  await phone.join(workspace.id);

  // What the adapter wraps around a message is under 300 bytes, so one of these makes exactly 8,000.
  for (const size of range(7700, 8001)) {
    server.ctx.publish(rooms.workspace(workspace.id), 'item:changed', { text: 'x'.repeat(size) });
    await assert.doesNotReject(phone.heard('item:changed', ({ text }) => text.length === size));
  }
  await other.stop();
});
