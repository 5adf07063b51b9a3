import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sum } from 'es-toolkit/math';
import { inspect } from './database.js';
import { assertTalliesTrue, rowsOf } from './tallies.js';

const SENDERS = 16;

/** Settings under which no event is refused or trimmed, however fast the machine. */
export const UNLIMITED = { WATCHPOST_INGEST_RATE: '0', WATCHPOST_KEEP_EVENTS: '1000000' };

/**
 * Sends events in parallel until the server goes away or `signal` aborts, adding each acknowledged
 * id to a list.
 */
export function sendUntilRefused(source, acknowledged, signal) {
  async function send(sender) {
    for (let sent = 0; !signal?.aborted; sent += 1) {
      const eventId = randomUUID().replaceAll('-', '');
      await source.post('/ingest', {
        message: 'Load',
        fingerprint: `load-${(sender + sent) % 24}`,
        eventId,
      });
      acknowledged.push(eventId);
    }
  }
  return Promise.allSettled(Array.from({ length: SENDERS }, (_, sender) => send(sender)));
}

async function readAllPages(client, path) {
  const records = [];
  let cursor = '';
  do {
    const page = await client.get(`${path}?limit=200&cursor=${cursor}`);
    records.push(...page.data);
    cursor = page.nextCursor;
  } while (cursor);
  return records;
}

/** The counts by hour and by quarter hour, and all tallies, add up to these alerts. */
async function assertCountsAgree(db, alerts) {
  const totalOf = (rows) => sum(rows.map((row) => row.count));
  const hours = await rowsOf(db, 'alert_counts');
  for (const { id, eventCount } of alerts)
    assert.equal(totalOf(hours.filter(({ alertId }) => alertId === id)), eventCount);
  const events = sum(alerts.map((alert) => alert.eventCount));
  assert.equal(totalOf(hours), events);
  assert.equal(totalOf(await rowsOf(db, 'project_counts')), events);
  await assertTalliesTrue(db);
}

/**
 * Every acknowledged event is stored once, and every count agrees with what is stored. The
 * workspace is the only one in the database that `env` names.
 */
export async function assertNothingLost(env, member, workspacePath, acknowledged) {
  const alerts = await readAllPages(member, `${workspacePath}/alerts`);
  assert.equal((await member.get(`${workspacePath}/alerts`)).total, alerts.length);
  await inspect(env, ({ db }) => assertCountsAgree(db, alerts));
  const stored = [];
  for (const alert of alerts) {
    const events = await readAllPages(member, `/alerts/${alert.id}/events`);
    assert.equal(alert.eventCount, events.length);
    stored.push(...events.map((event) => event.eventId));
  }
  const distinct = new Set(stored);
  assert.equal(distinct.size, stored.length);
  assert.deepEqual(
    acknowledged.filter((id) => !distinct.has(id)),
    [],
  );
}
