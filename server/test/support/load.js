import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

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

/** Every acknowledged event is stored once, and each alert's count equals its events. */
export async function assertNothingLost(member, workspacePath, acknowledged) {
  const stored = [];
  for (const alert of await readAllPages(member, `${workspacePath}/alerts`)) {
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
