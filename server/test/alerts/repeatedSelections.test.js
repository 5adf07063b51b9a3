import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { startTeam } from '../support/server.js';

async function startWithJunk(t) {
  const team = await startTeam(t);
  const { server, owner, path, ingest } = team;
  const headers = {
    authorization: `Bearer ${owner.token}`,
    'content-type': 'application/json',
    'idempotency-key': randomUUID(),
  };
  const body = JSON.stringify({ filter: { severity: 'info' } });
  const junk = (n) => ingest({ message: 'Junk', fingerprint: `junk ${n}`, severity: 'info' });
  async function sendJunk() {
    for (const start of range(0, 600, 50)) await Promise.all(range(start, start + 50).map(junk));
  }
  await sendJunk();
  return {
    sendJunk,
    total: async () => (await owner.get(`${path}/alerts`)).total,
    deleteJunk: async () =>
      (
        await fetch(`${server.url}${path}/alerts/deletion`, { method: 'POST', headers, body })
      ).json(),
  };
}

test('a repeat of a selection that is under way gets the figures of the whole', async (t) => {
  const { deleteJunk, total } = await startWithJunk(t);

  const replies = await Promise.all([deleteJunk(), deleteJunk()]);

  const whole = { changed: 600, skipped: 0 };
  assert.deepEqual([replies, await total()], [[whole, whole], 0]);
});

test('a repeat of a selection that has ended spares what came since', async (t) => {
  const { deleteJunk, sendJunk, total } = await startWithJunk(t);
  await deleteJunk();
  await sendJunk();

  assert.deepEqual([await deleteJunk(), await total()], [{ changed: 0, skipped: 0 }, 600]);
});
