import { sql } from 'kysely';
import { defineIndex, defineTable } from '../tables.js';

// One index for each way to sort a list. Each also holds every column that a list can be filtered
// by, so that even a filter that matches nothing never reads the table.
const LIST_ORDERS = {
  priority: sql`priority, "updatedAt" desc, id`,
  updated: sql`"updatedAt" desc, id, priority`,
  due: sql`coalesce("dueDate", '9999-12-31'), priority, id, "dueDate"`,
};
const LIST_FILTERS = sql`type, status, cancelled, "projectId", "assigneeId", "releaseId"`;

async function up(db) {
  await defineTable(db, 'releases', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    version: 'text',
    targetDate: 'text?',
    state: 'text',
    releasedAt: 'time?',
    createdAt: 'time',
    // `version` names the release, so the number that grows with each change is this one.
    revision: 'int',
  }).execute();
  await defineIndex(db, 'releases', ['projectId', 'version']).unique().execute();

  await defineTable(db, 'items', {
    id: 'text',
    workspaceId: 'text',
    projectId: 'text',
    type: 'text',
    priority: 'text',
    status: 'text',
    cancelled: 'int',
    severity: 'text?',
    assigneeId: 'text?',
    releaseId: 'text?',
    alertId: 'text?',
    dueDate: 'text?',
    createdBy: 'text?',
    createdAt: 'time',
    updatedAt: 'time',
    resolvedAt: 'time?',
    aiDrafted: 'int',
    version: 'int',
    environment: 'text?',
    title: 'text',
    description: 'text',
    stepsToReproduce: 'text?',
  }).execute();
  for (const [name, order] of Object.entries(LIST_ORDERS)) {
    await db.schema
      .createIndex(`items_in_${name}_order`)
      .on('items')
      .expression(sql`"workspaceId", ${order}, ${LIST_FILTERS}`)
      .execute();
  }
  await defineIndex(db, 'items', [
    'projectId',
    'type',
    'status',
    'cancelled',
    'priority',
  ]).execute();
  await defineIndex(db, 'items', [
    'releaseId',
    'cancelled',
    'status',
    'type',
    'severity',
  ]).execute();
  await defineIndex(db, 'items', ['assigneeId']).execute();
  await defineIndex(db, 'items', ['alertId']).where('alertId', 'is not', null).execute();

  // `folded` is the label without letter case, by which labels are compared.
  await defineTable(db, 'item_labels', {
    itemId: 'text',
    projectId: 'text',
    folded: 'text',
    label: 'text',
    position: 'int',
    // Copied from a bug that is not cancelled, else null, so that risk areas need no join.
    bugCreatedAt: 'time?',
    openBug: 'int?',
  })
    .addPrimaryKeyConstraint('item_labels_key', ['itemId', 'folded'])
    .execute();
  await defineIndex(db, 'item_labels', ['projectId', 'folded', 'itemId']).execute();

  // In both tables below, `position` counts an item's rows, and orders those of one millisecond.
  await defineTable(db, 'item_history', {
    id: 'text',
    itemId: 'text',
    projectId: 'text',
    position: 'int',
    actorId: 'text?',
    field: 'text',
    oldValue: 'text?',
    newValue: 'text?',
    at: 'time',
  }).execute();
  await defineIndex(db, 'item_history', ['itemId', 'position']).execute();

  await defineTable(db, 'comments', {
    id: 'text',
    itemId: 'text',
    projectId: 'text',
    position: 'int',
    authorId: 'text?',
    createdAt: 'time',
    editedAt: 'time?',
    version: 'int',
    // With mentions as user ids: see services/comments/storedBody.js.
    body: 'text',
  }).execute();
  await defineIndex(db, 'comments', ['itemId', 'position']).execute();
}

export default { name: '005-work', up };
