import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTeam } from '../support/server.js';

test('a new alert is told by name straight after a wave of other changes', async (t) => {
  const { server, owner, workspace, ingest } = await startTeam(t);
  const wave = await Promise.all(
    Array.from({ length: 300 }, (_, n) => ingest({ message: 'Slow', fingerprint: `f${n}` })),
  );
  const id = await ingest({ message: 'Database down' });
  const phone = await server.socket(owner);
  await phone.join(workspace.id);

  server.ctx.announceAlerts(workspace.id, [
    ...wave.map((one) => ({ id: one, urgent: true })),
    { id, isNew: true, urgent: true },
  ]);

  assert.equal((await phone.heard('alert:new')).title, 'Database down');
  await phone.heard('alert:changed');
});
