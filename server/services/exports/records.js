import { eachPage } from '../../db/eachPage.js';
import { unpackEvent } from '../../sources/packing.js';
import { remembering } from '../../sources/remembering.js';
import { mentionedIds, toReadableBody } from '../comments/storedBody.js';

const TIME = /(At|Seen|Until|Since)$|^(at|hour|quarter)$/;
const FLAGS = ['archived', 'cancelled', 'aiDrafted', 'paused', 'reminders'];
const JSON_TEXTS = ['details', 'snapshot', 'durations'];
const INTERNAL =
  /Hash$|^(secret|sessionId|groupKey|severityRank|folded|series|position|revision|firedInMuteUntil|bugCreatedAt|openBug|asleep|deletedAt)$/;

/** How a column's values are shown, or null if they are not. */
const presenterOf = remembering((column) => {
  if (INTERNAL.test(column)) return null;
  if (TIME.test(column)) return (value) => new Date(value).toISOString();
  if (FLAGS.includes(column)) return Boolean;
  return JSON_TEXTS.includes(column) ? JSON.parse : (value) => value;
});

/** A row with ISO times, real booleans, and no hash, secret or column that is only machinery. */
export function exportedRow(row) {
  const exported = {};
  for (const column in row) {
    const present = presenterOf(column);
    if (present) exported[column] = row[column] === null ? null : present(row[column]);
  }
  return exported;
}

const asRows = (_ctx, rows) => rows.map(exportedRow);

const asEvents = (_ctx, rows) =>
  rows.map(({ seq, body, ...row }) =>
    Object.assign(unpackEvent(body), exportedRow(row), { id: String(seq) }),
  );

async function asComments({ db }, rows) {
  const ids = rows.flatMap(({ body }) => mentionedIds(body));
  const people =
    ids.length === 0
      ? []
      : await db
          .selectFrom('users')
          .select(['id', 'displayName'])
          .where('id', 'in', [...new Set(ids)])
          .execute();
  const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
  return rows.map((row) => ({
    ...exportedRow(row),
    body: toReadableBody(row.body, names),
    mentions: mentionedIds(row.body),
  }));
}

const PRESENTERS = { events: asEvents, comments: asComments };

/** A list for `jsonStream`: a table's rows for each of `{column: [owners]}` that also equal `match`. */
export const listOf = (ctx, table, owners, match = {}) =>
  async function* pages() {
    const [[column, ids]] = Object.entries(owners);
    for (const id of ids) {
      for await (const rows of eachPage(ctx, table, { [column]: id, ...match }))
        yield (PRESENTERS[table] ?? asRows)(ctx, rows);
    }
  };
