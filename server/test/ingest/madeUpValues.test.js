import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { ALLOWANCES } from '../../../rules/allowances.js';
import { IMPACT } from '../../../rules/impact.js';
import { insertRows } from '../../db/insertRows.js';
import { startTeam } from '../support/server.js';

/** An alert with a first real event, and then the rows that `count` more would leave in `table`. */
async function crowd(t, table, count, rowAt) {
  const team = await startTeam(t);
  const { server, project, ingest, clock } = team;
  const { db } = server.ctx;
  const alertId = await ingest({ message: 'Crash', release: 'first', user: { id: 'ann' } });
  const rows = range(count).map((n) => ({ alertId, projectId: project.id, ...rowAt(n, clock) }));
  await db.transaction().execute((tx) => insertRows(tx, table, rows));
  await db
    .updateTable('alerts')
    .set({ eventCount: count + 1 })
    .execute();
  await server.runJob('retention');
  return { ...team, alertId, left: await db.selectFrom(table).selectAll().execute() };
}

test('an alert keeps only its newest releases', async (t) => {
  const most = ALLOWANCES.releasesOfAnAlert;
  const { left } = await crowd(t, 'alert_releases', most + 50, (n, clock) => ({
    release: `r${n}`,
    firstSeen: clock.now() + 1 + n,
  }));

  const newest = range(50, most + 50).map((n) => `r${n}`);
  assert.deepEqual(left.map(({ release }) => release).sort(), newest.sort());
});

test('learned group keys level off, and those of a merge stay', async (t) => {
  const most = ALLOWANCES.learnedGroupKeys;
  const { left } = await crowd(t, 'alert_keys', most + 50, (n) => ({
    groupKey: `key ${n}`,
    leadsTo: 'crash',
    partId: n >= most + 45 ? 'merged' : null,
  }));

  assert.deepEqual([left.length, left.filter(({ partId }) => partId).length], [most, 5]);
});

test('the addresses of one customer level off, and the customer stays', async (t) => {
  const most = 2 * IMPACT.keptCustomers;
  const { left } = await crowd(t, 'alert_customers', most + 50, (n, clock) => ({
    hash: n + 2,
    aliasOf: 1,
    cameAlone: 0,
    countedAt: clock.now(),
  }));

  assert.deepEqual([left.length, left.filter(({ aliasOf }) => !aliasOf).length], [most, 1]);
});
