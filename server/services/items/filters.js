import { sql } from 'kysely';
import { NONE } from '../../../rules/items.js';
import { foldCase } from '../../../rules/text.js';
import { countOf, totalOf } from '../../db/counting.js';
import { unindexed } from '../../db/unindexed.js';

// Each filter can be met in two ways: `ids` lists its items from an index of its own, and `test`
// judges one item that was reached some other way. `count(enough)` may stop on reaching `enough`.

function byKind({ db }, { projectIds, type, status, priority }) {
  const isOfKind = (column) => (eb) =>
    eb.and(
      [
        type && eb('type', '=', type),
        status && eb('status', 'in', status),
        status && eb('cancelled', '=', 0),
        priority && eb('priority', 'in', priority),
        eb(column('projectId'), 'in', projectIds),
      ].filter(Boolean),
    );
  return {
    ids: db.selectFrom('items').select('id').where(isOfKind(sql.ref)),
    test: isOfKind(unindexed),
    count: () => totalOf(db.selectFrom('item_tallies').where(isOfKind(sql.ref))),
  };
}

function byReference({ db }, name, id) {
  const refers = (column) => (eb) =>
    id === NONE ? eb(column(name), 'is', null) : eb(column(name), '=', id);
  const ids = db.selectFrom('items').select('id').where(refers(sql.ref));
  const marks = ids.clearSelect().select(sql`1`.as('one'));
  return {
    ids,
    test: refers(unindexed),
    count: (enough) => countOf(db.selectFrom(marks.limit(enough).as('some'))),
  };
}

function byLabel({ db }, { projectIds, label }) {
  const labelled = (table) => db.selectFrom(table).where('folded', '=', foldCase(label));
  const ids = labelled('item_labels').select('itemId');
  return {
    ids: ids.where('projectId', 'in', projectIds),
    // Not `exists`, which PostgreSQL might turn into a join that reads the other table whole.
    test: (eb) => eb(ids.whereRef('itemId', '=', 'items.id'), 'is not', null),
    count: () => totalOf(labelled('label_tallies').where('projectId', 'in', projectIds)),
  };
}

/** A query's filters but its search. The first, by project, type and so on, is always there. */
export const filtersOf = (ctx, query) =>
  [
    byKind(ctx, query),
    query.releaseId && byReference(ctx, 'releaseId', query.releaseId),
    query.assigneeId && byReference(ctx, 'assigneeId', query.assigneeId),
    // A search covers the label too.
    query.label && !query.q && byLabel(ctx, query),
  ].filter(Boolean);
