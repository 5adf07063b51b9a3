import { randomUUID } from 'node:crypto';
import { dayOf } from '../../../rules/days.js';
import { differences, isSameValue } from '../../../rules/edits.js';
import {
  BLANK_ITEM,
  canDeleteItem,
  fitToType,
  isFinished,
  isPastDue,
  PAST_DUE_DATE,
  reachableStatuses,
} from '../../../rules/items.js';
import { conflict, forbidden, invalid } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { acceptedChanges } from '../edits.js';
import { notifyMembers } from '../paging/notices.js';
import { timeZoneOf } from '../scope/calendar.js';
import { lockProject } from '../scope/locks.js';
import { addToSearch, replaceInSearch } from '../search/entries.js';
import { linkAlert, unlinkAlert } from './alertLink.js';
import { addItemHistory, changeByOthers, entriesFor } from './history.js';
import { addLabels, labelRowsOf, replaceLabels } from './labels.js';
import { lockForMove, moveParts } from './move.js';
import { announceItem, lockItem, nextPosition } from './records.js';
import { checkReferences } from './references.js';
import { searchEntryOf } from './search.js';
import { itemView } from './views.js';

/** An item as it is stored, and as `readItem` gives it. */
const stored = (item) => ({
  ...item,
  cancelled: Number(item.cancelled),
  aiDrafted: Number(item.aiDrafted),
});

const columnsOf = ({ labels: _labels, ...columns }) => columns;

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
  await Promise.all([lockProject(tx, projectId), checkReferences(tx, call, fields)]);
  const now = tx.clock.now();
  const values = fitToType({ ...BLANK_ITEM, ...fields });
  const item = stored({
    ...values,
    alertId: values.alertId ?? null,
    id,
    workspaceId,
    projectId,
    createdBy: userId,
    createdAt: now,
    updatedAt: now,
    resolvedAt: resolvedAtOf(values, now),
    version: 1,
  });
  await Promise.all([
    tx.db.insertInto('items').values(columnsOf(item)).execute(),
    addLabels(tx, item),
    addToSearch(tx, 'item', [searchEntryOf(item)]),
    addItemHistory(tx, item, { actorId: userId, first: 1 }, [
      { field: 'created', newValue: item.type },
      ...entriesFor(BLANK_ITEM, { status: item.status }),
    ]),
  ]);
  if (item.alertId) await linkAlert(tx, item, userId);
  if (item.assigneeId) await notifyAssignee(tx, item, userId);
  announceItem(tx, item);
  return { id };
}

export async function editItem(tx, call, edit) {
  if (edit.changes.projectId) await lockForMove(tx, call, edit.changes.projectId);
  const [before, first] = await Promise.all([
    lockItem(tx, call),
    nextPosition(tx, 'item_history', call.id),
  ]);
  const wanted = fitToType(edit.changes, edit.changes.type ?? before.type);
  const changes = acceptedChanges(itemView, before, { ...edit, changes: wanted });
  if (Object.keys(changes).length === 0) return;
  if (changes.status && !reachableStatuses(before.status).includes(changes.status)) {
    throw invalid('An item can move on, or back to To do, but not back to any other status');
  }
  if (changes.type && before.alertId) throw invalid('A bug that is linked to an alert stays a bug');
  if (changes.projectId && before.alertId) {
    throw invalid('A bug that is linked to an alert stays in the alert’s project');
  }
  // A release belongs to one project.
  if (changes.projectId && before.releaseId) changes.releaseId ??= null;
  await checkReferences(tx, { ...before, ...changes }, changes);

  const now = tx.clock.now();
  const changed = { ...before, ...changes, updatedAt: now, version: before.version + 1 };
  const item = stored({ ...changed, resolvedAt: resolvedAtOf(changed, now) });
  const differsIn = (partOf) => !isSameValue(partOf(item), partOf(before));
  const { aiDrafted: _aiDrafted, ...recorded } = changes;
  await Promise.all([
    tx.db
      .updateTable('items')
      // Only what differs, since an index is rewritten for each of its columns that is named.
      .set(differences(before, columnsOf(item)))
      .where('id', '=', item.id)
      .execute(),
    changes.projectId && moveParts(tx, item),
    differsIn(labelRowsOf) && replaceLabels(tx, item),
    differsIn(searchEntryOf) && replaceInSearch(tx, 'item', searchEntryOf(item)),
    addItemHistory(tx, item, { actorId: call.userId, first }, entriesFor(before, recorded)),
  ]);
  if (changes.assigneeId) await notifyAssignee(tx, item, call.userId);
  announceItem(tx, item);
}

export async function deleteItem(tx, call) {
  const item = await lockItem(tx, call);
  if (!canDeleteItem(item, call)) {
    throw forbidden('Only its creator or the workspace’s owner can delete an item');
  }
  const { seenUpdatedAt } = call.query;
  if (seenUpdatedAt && (await changeByOthers(tx, call, seenUpdatedAt))) {
    throw conflict(`Someone else has changed this ${item.type} since you saw it`);
  }
  await unlinkAlert(tx, item, call.userId);
  await deleteRecord(tx, 'items', item);
  tx.publish(rooms.workspace(item.workspaceId), 'item:delete', { id: item.id });
}
