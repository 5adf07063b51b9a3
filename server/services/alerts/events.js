import { readPage } from '../../db/paging.js';
import { customerOf } from '../../sources/customer.js';
import { withWholeEvents } from './wholeEvents.js';

/** An address finds all that its id does. */
const knownAs = (customer) => customer && (customer.address ?? customer.name);

/** The event `seq` amid up to `limit` in all, or nothing if it is no longer kept. */
async function readAround(events, seq, limit) {
  const half = Math.floor((limit - 1) / 2);
  const [newer, rest] = await Promise.all([
    events.where('seq', '>', seq).orderBy('seq').limit(half).execute(),
    events
      .where('seq', '<=', seq)
      .orderBy('seq', 'desc')
      .limit(limit - half)
      .execute(),
  ]);
  return { data: rest[0]?.seq === seq ? [...newer.toReversed(), ...rest] : [], nextCursor: null };
}

export async function listEvents(ctx, alertId, { around, ...paging }) {
  const events = ctx.db.selectFrom('events').selectAll().where('alertId', '=', alertId);
  const { data, nextCursor } = around
    ? await readAround(events, Number(around), paging.limit)
    : await readPage(events, [['seq', 'desc']], paging);
  const rows = await withWholeEvents(ctx, data);
  return {
    data: rows.map(({ seq, receivedAt, event }) => ({
      ...event,
      customer: knownAs(customerOf(event)),
      id: String(seq),
      alertId,
      receivedAt,
    })),
    nextCursor,
  };
}
