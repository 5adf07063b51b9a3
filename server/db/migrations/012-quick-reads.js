import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';
import { defineBlocks, defineCounts } from '../tallies.js';
import { onChangeOf, runAll, trigger } from '../triggers.js';

const COUNTS = [
  {
    name: 'alert_tallies',
    of: 'alerts',
    by: {
      projectId: 'text',
      status: 'text',
      severityRank: 'integer',
      environment: 'text',
      assigneeId: 'text',
    },
  },
  {
    name: 'item_tallies',
    of: 'items',
    by: { projectId: 'text', type: 'text', status: 'text', cancelled: 'integer', priority: 'text' },
  },
  {
    name: 'release_tallies',
    of: 'items',
    // By project too, whose lock orders the writes: items with no release would all share rows.
    by: {
      releaseId: 'text',
      projectId: 'text',
      cancelled: 'integer',
      status: 'text',
      type: 'text',
      severity: 'text',
    },
  },
  {
    name: 'label_tallies',
    of: 'item_labels',
    by: { projectId: 'text', folded: 'text', openBug: 'integer' },
  },
];

const FOUR_HOURS = 14_400_000;
const BLOCKS = [
  { name: 'event_tallies', of: 'project_counts', sums: ['count'], length: FOUR_HOURS },
  { name: 'uptime_tallies', of: 'project_uptime', sums: ['up', 'watched'], length: FOUR_HOURS },
];

// Tallies answer what these were for, so writes need no longer keep them.
const SPARE_INDEXES = [
  'alerts_by_projectId_severityRank_status',
  'project_counts_by_projectId_quarter_count',
  'project_uptime_by_projectId_quarter_up_watched',
];

/** An alert's entry repeats what lists filter by, so that matches are counted without the alerts. */
const FACETS = { status: 'text', severityRank: 'int', environment: 'text', assigneeId: 'text?' };

const sqliteIndex = (entries, index) => {
  const add = `insert into ${index} (rowid, words) values (new.seq, new.words);`;
  const remove = `insert into ${index} (${index}, rowid, words) values ('delete', old.seq, old.words);`;
  return [
    `create virtual table ${index} using fts5(words, content = '${entries}',
       content_rowid = 'seq', tokenize = 'ascii', detail = 'none')`,
    `insert into ${index} (${index}) values ('rebuild')`,
    `insert into ${index} (${index}, rank) values ('secure-delete', 1)`,
    `create virtual table ${index}_terms using fts5vocab(${index}, instance)`,
    `create trigger ${entries}_added after insert on ${entries} begin ${add} end`,
    `create trigger ${entries}_removed after delete on ${entries} begin ${remove} end`,
    `create trigger ${entries}_reworded after update of words on ${entries} begin ${remove} ${add} end`,
  ];
};

const postgresIndex = (entries, index) => [
  `create index ${index} on ${entries} using gin (array_to_tsvector(string_to_array(words, ' ')))`,
  `analyze ${entries}`,
];

/** `rows` selects the id, the project, any `facets` and the words. */
async function defineEntries(db, { name, types }, entries, facets, rows) {
  await defineTable(db, entries, { projectId: 'text', ...facets })
    .addColumn('seq', types.serial, (column) => column.primaryKey())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('words', 'text', (column) => column.notNull())
    .execute();
  await db
    .insertInto(entries)
    .columns(['id', 'projectId', ...Object.keys(facets), 'words'])
    .expression(rows.orderBy('seq'))
    .execute();
  await defineIndex(db, entries, ['id']).unique().execute();
  await defineIndex(db, entries, ['projectId']).execute();
  const statementsOf = name === 'sqlite' ? sqliteIndex : postgresIndex;
  await runAll(db, statementsOf(entries, `search_index_of_${entries}`));
}

/** An item's words with the marks of services/items/search.js: its scope, and each of its labels. */
function markedWords(engine) {
  const workspace = sql`replace(items."workspaceId", '-', '')`;
  const hex =
    engine.name === 'sqlite'
      ? sql`lower(hex(folded))`
      : sql`encode(convert_to(folded, 'UTF8'), 'hex')`;
  return sql`replace(words, 'ǂ' || ${workspace}, '§' || ${workspace}) || coalesce(
    (select string_agg(' ¶' || ${hex} || '¶', '') from item_labels where "itemId" = items.id), '')`;
}

/** Alerts and items get an index each, so that a search of one never reads the other's matches. */
async function splitSearch(db, engine) {
  const columns = Object.keys(FACETS);
  const entriesOf = (table) =>
    db
      .selectFrom('search_entries')
      .innerJoin(table, 'id', 'recordId')
      .select(['id', `${table}.projectId`]);
  const alerts = entriesOf('alerts').select([...columns, 'words']);
  const items = entriesOf('items').select(markedWords(engine).as('words'));
  await defineEntries(db, engine, 'alert_entries', FACETS, alerts);
  await defineEntries(db, engine, 'item_entries', {}, items);
  const copies = columns.map((column) => `"${column}" = new."${column}"`);
  const follow = [`update alert_entries set ${copies} where id = new.id`];
  await runAll(db, trigger(engine, 'alert_facets_changed', onChangeOf('alerts', columns), follow));
  if (engine.name === 'sqlite') await db.schema.dropTable('search_index').execute();
  await db.schema.dropTable('search_entries').execute();
}

/** Risk areas are counted by label and by component, in the order of these, so nothing is sorted. */
async function indexRisks(db) {
  await db.schema.dropIndex('item_labels_by_projectId_folded_openBug_bugCreatedAt').execute();
  await defineIndex(db, 'item_labels', ['projectId', 'folded', 'bugCreatedAt'])
    .where('bugCreatedAt', 'is not', null)
    .execute();
  await db.schema.dropIndex('alerts_by_projectId_regressedAt_component_linkedItemId').execute();
  await defineIndex(db, 'alerts', ['projectId', 'component', 'regressedAt'])
    .where(sql`"regressedAt" is not null and component is not null`)
    .execute();
  await defineIndex(db, 'alerts', ['projectId', 'regressedAt', 'linkedItemId'])
    .where(sql`"regressedAt" is not null and "linkedItemId" is not null`)
    .execute();
}

async function up(db, engine) {
  for (const tally of COUNTS) await defineCounts(db, engine, tally);
  for (const tally of BLOCKS) await defineBlocks(db, engine, tally);
  for (const index of SPARE_INDEXES) await db.schema.dropIndex(index).execute();
  await splitSearch(db, engine);
  await indexRisks(db);
}

export default { name: '012-quick-reads', up };
