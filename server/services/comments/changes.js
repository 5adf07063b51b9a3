import { randomUUID } from 'node:crypto';
import { forbidden, invalid } from '../../core/errors.js';
import { rooms } from '../../core/rooms.js';
import { deleteRecord } from '../../db/deleteRecord.js';
import { wipeSoon } from '../../db/wipeSoon.js';
import { acceptedChanges } from '../edits.js';
import { lockItem, nextPosition } from '../items/records.js';
import { notifyMembers } from '../paging/notices.js';
import { lockProject } from '../scope/locks.js';
import { listMembers } from '../scope/members.js';
import { publishRecord } from '../views.js';
import { commentView, readComment } from './reads.js';
import { toStoredBody } from './storedBody.js';

/** An edit may keep those whom the comment `mentioned` before, though they have since left. */
async function storedBodyOf(tx, workspaceId, { body, mentions }, mentioned = []) {
  const people = [...mentioned, ...(await listMembers(tx, workspaceId))];
  const listedIds = mentions ?? [];
  if (!listedIds.every((id) => people.some(({ userId }) => userId === id))) {
    throw invalid('Only members of this workspace can be mentioned');
  }
  return toStoredBody(body, people, listedIds);
}

/** Shows a comment on open screens, and notifies those whom it mentions and had not `before`. */
async function announceComment(tx, { workspaceId, projectId, userId: actorId }, id, before) {
  const comment = await readComment(tx, id);
  publishRecord(tx, workspaceId, before ? 'comment:update' : 'comment:new', commentView, comment);
  const userIds = comment.mentions.filter((userId) => !before?.mentions.includes(userId));
  if (userIds.length === 0) return;
  const { itemId } = comment;
  await notifyMembers(tx, { workspaceId, projectId, itemId, actorId, userIds, reason: 'mention' });
}

/** `call.id` is the item. */
export async function addComment(tx, call, { id = randomUUID(), ...text }) {
  const [item, position, body] = await Promise.all([
    lockItem(tx, call),
    nextPosition(tx, 'comments', call.id),
    storedBodyOf(tx, call.workspaceId, text),
  ]);
  await tx.db
    .insertInto('comments')
    .values({
      id,
      itemId: item.id,
      projectId: item.projectId,
      position,
      authorId: call.userId,
      body,
      createdAt: tx.clock.now(),
      version: 1,
    })
    .execute();
  await announceComment(tx, call, id);
  return { id };
}

async function lockOwnComment(tx, { id, projectId, userId }) {
  await lockProject(tx, projectId);
  const comment = await readComment(tx, id);
  if (comment.authorId !== userId) throw forbidden('Only its author can change a comment');
  return comment;
}

export async function editComment(tx, call, edit) {
  const before = await lockOwnComment(tx, call);
  const changes = acceptedChanges(commentView, before, edit);
  if (Object.keys(changes).length === 0) return;
  const text = { body: before.body, ...edit.changes };
  await tx.db
    .updateTable('comments')
    .set({
      body: await storedBodyOf(tx, call.workspaceId, text, before.mentioned),
      editedAt: tx.clock.now(),
      version: before.version + 1,
    })
    .where('id', '=', before.id)
    .execute();
  await wipeSoon(tx);
  await announceComment(tx, call, before.id, before);
}

export async function deleteComment(tx, call) {
  const { id, itemId } = await lockOwnComment(tx, call);
  await deleteRecord(tx, 'comments', { id });
  tx.publish(rooms.workspace(call.workspaceId), 'comment:delete', { id, itemId });
}
