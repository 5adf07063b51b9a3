import { randomUUID } from 'node:crypto';
import { stepsBetween } from '../../../rules/items.js';
import { FORMER_MEMBER } from '../../../rules/permissions.js';
import { cut } from '../../../rules/text.js';
import { insertRows } from '../../db/insertRows.js';
import { readPage } from '../../db/paging.js';

// Room for any title or set of labels, without keeping every draft of a long description.
const MAX_VALUE_LENGTH = 400;

const asText = (value) =>
  cut(Array.isArray(value) ? value.join(', ') : String(value ?? ''), MAX_VALUE_LENGTH) || null;

/** History entries for `changes` to an item, with one for each status that a move passes. */
export const entriesFor = (before, changes) =>
  Object.entries(changes).flatMap(([field, newValue]) => {
    if (field !== 'status') return [{ field, oldValue: before[field], newValue }];
    return stepsBetween(before.status, newValue).map((step, index, steps) => ({
      field,
      oldValue: steps[index - 1] ?? before.status,
      newValue: step,
    }));
  });

/** `first` is the position of the first entry. */
export async function addItemHistory(tx, item, { actorId, first }, entries) {
  await insertRows(
    tx.db,
    'item_history',
    entries.map(({ field, oldValue, newValue }, index) => ({
      id: randomUUID(),
      itemId: item.id,
      projectId: item.projectId,
      position: first + index,
      actorId,
      field,
      oldValue: asText(oldValue),
      newValue: asText(newValue),
      at: tx.clock.now(),
    })),
  );
}

/** A change that was made to an item after a time, by anyone but `userId`. */
export const changeByOthers = ({ db }, { id, userId }, since) =>
  db
    .selectFrom('item_history')
    .select('id')
    .where('itemId', '=', id)
    .where('at', '>', since)
    .where('actorId', 'is distinct from', userId)
    .executeTakeFirst();

export async function listItemHistory({ db }, itemId, paging) {
  const entries = db
    .selectFrom('item_history')
    .leftJoin('users', 'users.id', 'item_history.actorId')
    .selectAll('item_history')
    .select((eb) => eb.fn.coalesce('users.displayName', eb.val(FORMER_MEMBER)).as('actorName'))
    .where('itemId', '=', itemId);
  return readPage(entries, [['position', 'desc']], paging);
}
