import { eachPage } from '../../db/eachPage.js';
import { unpackEvent } from '../../sources/packing.js';
import { mentionedIds, toReadableBody } from '../comments/storedBody.js';

const TIME = /(At|Seen|Until|Since)$|^(at|hour|quarter)$/;
const FLAGS = ['archived', 'cancelled', 'aiDrafted', 'paused', 'reminders'];
const JSON_TEXTS = ['details', 'snapshot', 'durations'];
const INTERNAL =
  /Hash$|^(secret|sessionId|groupKey|severityRank|folded|series|position|revision|firedInMuteUntil|bugCreatedAt|openBug|asleep|deletedAt)$/;

function readable(column, value) {
  if (value === null) return null;
  if (TIME.test(column)) return new Date(value).toISOString();
  if (FLAGS.includes(column)) return Boolean(value);
  return JSON_TEXTS.includes(column) ? JSON.parse(value) : value;
}

/** A row with ISO times, real booleans, and no hash, secret or column that is only machinery. */
export const exportedRow = (row) =>
  Object.fromEntries(
    Object.entries(row)
      .filter(([column]) => !INTERNAL.test(column))
      .map(([column, value]) => [column, readable(column, value)]),
  );

const asRows = (_ctx, rows) => rows.map(exportedRow);

const asEvents = (_ctx, rows) =>
  rows.map(({ seq, body, ...row }) => ({
    ...unpackEvent(body),
    ...exportedRow(row),
    id: String(seq),
  }));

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
