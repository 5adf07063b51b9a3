import { readPage } from '../../db/paging.js';
import { withWholeEvents } from './wholeEvents.js';

export async function listEvents(ctx, alertId, paging) {
  const events = ctx.db.selectFrom('events').selectAll().where('alertId', '=', alertId);
  const { data, nextCursor } = await readPage(events, [['seq', 'desc']], paging);
  const rows = await withWholeEvents(ctx, data);
  return {
    data: rows.map(({ seq, receivedAt, event }) => ({
      ...event,
      id: String(seq),
      alertId,
      receivedAt,
    })),
    nextCursor,
  };
}
