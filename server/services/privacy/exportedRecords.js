import { memoize } from 'es-toolkit/function';
import { tableNamed } from '../../db/catalog.js';
import { eachPage } from '../../db/eachPage.js';
import { withWholeEvents } from '../alerts/wholeEvents.js';
import { mentionedIds, toReadableBody } from '../comments/storedBody.js';

/** How each kind of column is shown. No other kind leaves the server. */
const SHOWN_AS = {
  plain: (value) => value,
  times: (value) => new Date(value).toISOString(),
  flags: Boolean,
  json: JSON.parse,
};

const shownColumnsOf = memoize((table) =>
  Object.entries(SHOWN_AS).flatMap(([kind, show]) =>
    tableNamed(table)[kind].map((column) => [column, show]),
  ),
);

/** The columns of a row that the catalog exports, with ISO times and real booleans. */
export function exportedRow(table, row) {
  const exported = {};
  for (const [column, show] of shownColumnsOf(table))
    exported[column] = row[column] === null ? null : show(row[column]);
  return exported;
}

const asEvents = async (ctx, rows) =>
  (await withWholeEvents(ctx, rows)).map(({ seq, event, ...row }) =>
    Object.assign(event, exportedRow('events', row), { id: String(seq) }),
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
    ...exportedRow('comments', row),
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
        yield PRESENTERS[table]?.(ctx, rows) ?? rows.map((row) => exportedRow(table, row));
    }
  };
