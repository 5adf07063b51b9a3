import { defineIndex, defineTable } from '../tables.js';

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
  await defineIndex(db, 'items', ['workspaceId', 'type', 'status', 'priority']).execute();

  // `folded` is the label without letter case, by which labels are compared.
  await defineTable(db, 'item_labels', {
    itemId: 'text',
    projectId: 'text',
    folded: 'text',
    label: 'text',
    position: 'int',
  })
    .addPrimaryKeyConstraint('item_labels_key', ['itemId', 'folded'])
    .execute();
  await defineIndex(db, 'item_labels', ['projectId', 'folded']).execute();
}

export default { name: '005-work', up };
