import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createAnnouncer } from '../../services/alerts/announcer.js';
import { eventually } from '../support/waiting.js';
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

test('a storm’s counts are left to the refetch, and are told again once it is over', async (t) => {
  const { server, workspace, ingest } = await startTeam(t);
  const [busy, fresh, calm] = await Promise.all(
    ['Busy', 'Fresh', 'Calm'].map((message) => ingest({ message })),
  );
  const wave = Array.from({ length: 300 }, () => ({ id: randomUUID() }));
  const windows = [wave, [{ id: busy }, ...wave, { id: fresh, isNew: true }], [{ id: calm }]];
  const told = [];
  function publish(_room, event, { title }) {
    told.push(title ?? event);
    if (event === 'alert:changed') queueMicrotask(announceNext);
  }
  const announcer = createAnnouncer({ ...server.ctx, publish }, () => 1);
  t.after(announcer.stop);
  const announceNext = () => announcer.announce(workspace.id, windows.shift());

  announceNext();

  await eventually(() =>
    assert.deepEqual(told.toSorted(), ['Calm', 'Fresh', 'alert:changed', 'alert:changed']),
  );
});
