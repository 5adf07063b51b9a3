import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compact, difference } from 'es-toolkit/array';
import { COLUMN_KINDS, COLUMN_TRAITS, TABLES } from '../../db/catalog.js';
import { listTables } from '../../db/schema.js';
import { startServer, startTeam } from '../support/server.js';

const OWNER_COLUMNS = ['projectId', 'workspaceId', 'userId'];
const LOOKS_LIKE_A_PERSON = /^(actor|author|assignee|owner|user)Id$|By$/;

const columnsOf = (table, lists = COLUMN_KINDS) => lists.flatMap((list) => table[list]);

test('the catalog classifies every table and column of the database, once', async (t) => {
  const { ctx } = await startServer(t);

  const stored = (await listTables(ctx.engine)).map(({ name, columns }) => [
    name,
    columns.toSorted(),
  ]);
  const classified = TABLES.map((table) => [table.name, columnsOf(table).toSorted()]);

  assert.deepEqual(Object.fromEntries(classified), Object.fromEntries(stored));
});

test('an entry names only its own columns, and every owner and person among them', () => {
  for (const table of TABLES) {
    const { name, ownedBy, people, actors, parent, author } = table;
    const columns = columnsOf(table);
    const named = [
      ...ownedBy,
      ...columnsOf(table, COLUMN_TRAITS),
      parent?.by,
      parent?.within,
      author,
    ];
    const owed = columns.filter(
      (one) => OWNER_COLUMNS.includes(one) || LOOKS_LIKE_A_PERSON.test(one),
    );

    assert.deepEqual(difference(compact(named), columns), [], name);
    assert.deepEqual(difference(owed, [...ownedBy, ...people, ...actors]), [], name);
  }
});

test('a column that the catalog does not export stays out of an export', async (t) => {
  const { server, owner, path, ingest } = await startTeam(t);
  const { db } = server.ctx;
  await ingest({ message: 'Disk full' });
  await db.schema.alterTable('alerts').addColumn('accessToken', 'text').execute();
  await db.updateTable('alerts').set({ accessToken: 'sesame' }).execute();

  const exported = await owner.get(`${path}/export`);

  assert.equal(exported.alerts[0].title, 'Disk full');
  assert.doesNotMatch(JSON.stringify(exported), /sesame|accessToken/);
});
