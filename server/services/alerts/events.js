import { readPage } from '../../db/paging.js';
import { customerOf } from '../../sources/customer.js';
import { withWholeEvents } from './wholeEvents.js';

/** An address finds all that its id does. */
const knownAs = (customer) => customer && (customer.address ?? customer.name);

export async function listEvents(ctx, alertId, paging) {
  const events = ctx.db.selectFrom('events').selectAll().where('alertId', '=', alertId);
  const { data, nextCursor } = await readPage(events, [['seq', 'desc']], paging);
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
