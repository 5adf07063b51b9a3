import { sql } from 'kysely';
import { NONE } from '../../../rules/items.js';
import { foldCase } from '../../../rules/text.js';
import { entryMatching } from '../search/entries.js';
import { idsFound } from './search.js';

// Each filter can be met in two ways: `ids` lists its items from an index of its own, and `test`
// judges one item that was reached some other way.

/** The cast changes nothing, but keeps SQLite from leaving the index that the list has chosen. */
const unindexed = (column) => sql`cast(${sql.ref(column)} as text)`;

/** As `exists`, which PostgreSQL might turn into a join that reads the other table whole. */
const hasRow = (rows) => (eb) => eb(rows, 'is not', null);

function byColumns({ db }, conditionsOn) {
  const allOf = (reference) => (eb) => eb.and(conditionsOn(eb, reference).filter(Boolean));
  return {
    ids: db.selectFrom('items').select('id').where(allOf(sql.ref)),
    test: allOf(unindexed),
  };
}

const byKind = (ctx, { projectIds, type, status, priority }) =>
  byColumns(ctx, (eb, column) => [
    type && eb('type', '=', type),
    status && eb('status', 'in', status),
    status && eb('cancelled', '=', 0),
    priority && eb('priority', 'in', priority),
    eb(column('projectId'), 'in', projectIds),
  ]);

const byReference = (ctx, name, id) =>
  byColumns(ctx, (eb, column) => [
    id === NONE ? eb(column(name), 'is', null) : eb(column(name), '=', id),
  ]);

function byLabel({ db }, { projectIds, label }) {
  const labelled = db
    .selectFrom('item_labels')
    .select('itemId')
    .where('folded', '=', foldCase(label));
  return {
    ids: labelled.where('projectId', 'in', projectIds),
    test: hasRow(labelled.whereRef('itemId', '=', 'items.id')),
  };
}

export const bySearch = (ctx, query) => ({
  ids: idsFound(ctx, query, query.q),
  test: hasRow(entryMatching(ctx, 'items.id', query.q)),
});

/** A query's filters but its search. The first, by project, type and so on, is always there. */
export const filtersOf = (ctx, query) =>
  [
    byKind(ctx, query),
    query.releaseId && byReference(ctx, 'releaseId', query.releaseId),
    query.assigneeId && byReference(ctx, 'assigneeId', query.assigneeId),
    query.label && byLabel(ctx, query),
  ].filter(Boolean);
