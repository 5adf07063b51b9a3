import { readPage } from '../../db/paging.js';
import { unpackEvent } from '../../sources/packing.js';

export async function listEvents({ db }, alertId, paging) {
  const events = db.selectFrom('events').selectAll().where('alertId', '=', alertId);
  const { data, nextCursor } = await readPage(events, [['seq', 'desc']], paging);
  return {
    data: data.map(({ seq, receivedAt, body }) => ({
      ...unpackEvent(body),
      id: String(seq),
      alertId,
      receivedAt,
    })),
    nextCursor,
  };
}
