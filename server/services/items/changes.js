import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { isSameValue } from '../../../rules/edits.js';
import {
  BLANK_ITEM,
  canDeleteItem,
  fitToType,
  isFinished,
  isPastDue,
  PAST_DUE_DATE,
  reachableStatuses,
} from '../../../rules/items.js';
import { forbidden, invalid } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { acceptedChanges } from '../edits.js';
import { lockProject } from '../projects/projects.js';
import { notifyMembers } from '../push/notices.js';
import { addToSearch, removeFromSearch, replaceInSearch } from '../search/entries.js';
import { timeZoneOf } from '../workspaces/workspaces.js';
import { linkAlert, unlinkAlert } from './alertLink.js';
import { addItemHistory, entriesFor } from './history.js';
import { labelRowsOf, replaceLabels } from './labels.js';
import { announceItem, lockItem } from './records.js';
import { checkReferences } from './references.js';
import { scopeWord } from './search.js';
import { itemView } from './views.js';

/** `item` is a row of `items`. */
export const searchEntryOf = (item) => ({
  recordId: item.id,
  projectId: item.projectId,
  text: `${item.title} ${item.description} ${scopeWord(item)}`,
});

const columnsOf = ({ labels: _labels, ...item }) => ({
  ...item,
  cancelled: Number(item.cancelled),
  aiDrafted: Number(item.aiDrafted),
});

const resolvedAtOf = ({ status, resolvedAt }, now) =>
  isFinished(status) ? (resolvedAt ?? now) : null;

const notifyAssignee = (tx, { id: itemId, workspaceId, projectId, assigneeId }, actorId) =>
  notifyMembers(tx, {
    workspaceId,
    projectId,
    itemId,
    actorId,
    userIds: [assigneeId],
    reason: 'assignment',
  });

const todayIn = async (tx, workspaceId) => dayOf(tx.clock.now(), await timeZoneOf(tx, workspaceId));

/** `fields` are those of `newItem`. */
export async function createItem(tx, call, { id = randomUUID(), savedOn, ...fields }) {
  const { workspaceId, projectId, userId } = call;
  if (fields.dueDate && isPastDue(fields, savedOn ?? (await todayIn(tx, workspaceId)))) {
    throw invalid(PAST_DUE_DATE);
  }
  await lockProject(tx, projectId);
  await checkReferences(tx, call, fields);
  const now = tx.clock.now();
  const values = fitToType({ ...BLANK_ITEM, ...fields });
  const item = {
    ...values,
    id,
    workspaceId,
    projectId,
    createdBy: userId,
    createdAt: now,
    updatedAt: now,
    resolvedAt: resolvedAtOf(values, now),
    version: 1,
  };
  await tx.db.insertInto('items').values(columnsOf(item)).execute();
  if (item.alertId) await linkAlert(tx, item, userId);
  await replaceLabels(tx, item);
  await addToSearch(tx, 'item', [searchEntryOf(item)]);
  await addItemHistory(tx, item, userId, [
    { field: 'created', newValue: item.type },
    ...entriesFor(BLANK_ITEM, { status: item.status }),
  ]);
  if (item.assigneeId) await notifyAssignee(tx, item, userId);
  await announceItem(tx, id);
  return { id };
}

export async function editItem(tx, call, edit) {
  const before = await lockItem(tx, call);
  const wanted = fitToType(edit.changes, edit.changes.type ?? before.type);
  const changes = acceptedChanges(itemView, before, { ...edit, changes: wanted });
  if (Object.keys(changes).length === 0) return;
  if (changes.status && !reachableStatuses(before.status).includes(changes.status)) {
    throw invalid('An item can move on, or back to To do, but not back to any other status');
  }
  if (changes.type && before.alertId) throw invalid('A bug that is linked to an alert stays a bug');
  await checkReferences(tx, call, changes);

  const now = tx.clock.now();
  const item = { ...before, ...changes, updatedAt: now, version: before.version + 1 };
  await tx.db
    .updateTable('items')
    .set({ ...columnsOf(item), resolvedAt: resolvedAtOf(item, now) })
    .where('id', '=', item.id)
    .execute();
  if (!isSameValue(labelRowsOf(item), labelRowsOf(before))) await replaceLabels(tx, item);
  if (searchEntryOf(item).text !== searchEntryOf(before).text) {
    await replaceInSearch(tx, 'item', searchEntryOf(item));
  }
  const { aiDrafted: _aiDrafted, ...recorded } = changes;
  await addItemHistory(tx, item, call.userId, entriesFor(before, recorded));
  if (changes.assigneeId) await notifyAssignee(tx, item, call.userId);
  await announceItem(tx, item.id);
}

export async function deleteItem(tx, call) {
  const item = await lockItem(tx, call);
  if (!canDeleteItem(item, call)) {
    throw forbidden('Only its creator or the workspace’s owner can delete an item');
  }
  await unlinkAlert(tx, item, call.userId);
  for (const table of ['comments', 'item_history', 'item_labels']) {
    await tx.db.deleteFrom(table).where('itemId', '=', item.id).execute();
  }
  await removeFromSearch(tx, item.id);
  await tx.db.deleteFrom('items').where('id', '=', item.id).execute();
  tx.publish(rooms.workspace(item.workspaceId), 'item:delete', { id: item.id });
}
