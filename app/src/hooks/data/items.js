import { differences } from '../../../../rules/edits';
import { BLANK_ITEM, isSameLabel, NONE } from '../../../../rules/items';
import { foldCase } from '../../../../rules/text';
import { useSession } from '../../services/session/session';
import { isRefused, isWaiting } from '../../services/sync/queue/plans';
import {
  amendWrite,
  enqueueEdit,
  enqueueWrite,
  useWriteQueue,
} from '../../services/sync/writeQueue';
import { newId } from '../../utils/ids';
import { localDay } from '../../utils/localDay';
import { useRead, useRecord, useRecordList } from './reads';
import { useWorkspacePath } from './workspaces';

const hasWords = ({ title, description }, q) =>
  foldCase(q)
    .split(/[^\p{L}\p{N}]+/u)
    .every((word) => foldCase(`${title} ${description}`).includes(word));

// The server's filters again, for items whose changes it has not yet seen.
const FILTERS = {
  type: (item, type) => item.type === type,
  status: (item, statuses) => statuses.includes(item.status) && !item.cancelled,
  priority: (item, priorities) => priorities.includes(item.priority),
  projectId: (item, id) => item.projectId === id,
  assigneeId: (item, id) => (item.assigneeId ?? NONE) === id,
  releaseId: (item, id) => (item.releaseId ?? NONE) === id,
  label: (item, label) => item.labels.some((held) => isSameLabel(held, label)),
  q: hasWords,
};

export function useItems(query) {
  const given = Object.entries(query).filter(([, value]) => value && value.length !== 0);
  return useRecordList('item', `${useWorkspacePath()}/items`, {
    params: Object.fromEntries(given),
    includes: (item) => given.every(([name, value]) => FILTERS[name]?.(item, value) ?? true),
    watches: ['item', 'project'],
  });
}

export const useItem = (id) => useRecord('item', id, `/items/${id}`);

/** The bug that an alert is linked to, or will be once the queue is sent. */
export function useLinkedBug(alert) {
  const unsentId = useWriteQueue(
    ({ writes }) =>
      alert &&
      writes.find((write) => isWaiting(write) && write.create?.alertId === alert.id)?.create.id,
  );
  return useItem(alert?.linkedItemId ?? unsentId).data;
}

export const useItemHistory = (id) =>
  useRecordList('itemEvent', `/items/${id}/history`, { watches: ['item'] });

/** The labels in use in a project, or in all of them, most used first. */
export const useLabels = (projectId) =>
  useRead(`${useWorkspacePath()}/labels`, {
    params: { projectId },
    watches: ['item'],
    select: ({ data }) => data.map(({ label }) => label),
  }).data ?? [];

/** What the user wrote in an item's fields, as one text. */
export const typedTextOf = ({ title, description, stepsToReproduce }) =>
  [title, description, stepsToReproduce].filter(Boolean).join('\n\n');

export const SAVE_UNLINKED = 'Save as a separate bug';

function creationOf(id, { projectId, ...fields }) {
  const { workspaceId, profile } = useSession.getState();
  const now = new Date().toISOString();
  const body = { ...fields, id, savedOn: localDay() };
  return {
    label: `Create ${fields.type} “${fields.title}”`,
    text: typedTextOf(fields),
    url: `/projects/${projectId}/items`,
    body,
    // For when someone else has linked a bug to the alert first.
    ...(fields.alertId && { reapplyBody: { ...body, alertId: null }, reapplyLabel: SAVE_UNLINKED }),
    kind: 'item',
    create: {
      ...BLANK_ITEM,
      ...fields,
      id,
      workspaceId,
      projectId,
      createdBy: profile.id,
      createdAt: now,
      updatedAt: now,
      version: 0,
    },
  };
}

/** Resolves to the new item's id. */
export async function createItem(values) {
  const id = newId();
  await enqueueWrite(creationOf(id, values));
  return id;
}

/** A new item that the server refused, with the edits made to it since, and a way to `send` it anew. */
export function useRefusedItem(id) {
  const writes = useWriteQueue((queue) => queue.writes);
  const write = writes.find((stored) => isRefused(stored) && stored.create?.id === id);
  if (!write) return undefined;
  const edits = writes.filter(({ patch }) => patch?.ids.includes(id));
  return {
    item: Object.assign({}, write.create, ...edits.map(({ patch }) => patch.values)),
    reason: write.problem.message,
    send: (values) => amendWrite(write.id, creationOf(id, values)),
  };
}

/** `item` is the item as the user saw it when they began. */
export const editItem = (item, values) =>
  enqueueEdit({
    label: `Edit “${item.title}”`,
    text: typedTextOf(differences(item, values)),
    url: `/items/${item.id}`,
    kind: 'item',
    record: item,
    values,
  });

export const deleteItem = (item) =>
  enqueueWrite({
    label: `Delete “${item.title}”`,
    method: 'DELETE',
    url: `/items/${item.id}?seenUpdatedAt=${item.updatedAt}`,
    reapplyUrl: `/items/${item.id}`,
    reapplyLabel: 'Delete anyway',
    kind: 'item',
    remove: item.id,
  });
