import { useSession } from '../../services/session/session';
import { enqueueEdit, enqueueWrite } from '../../services/sync/writeQueue';
import { newId } from '../../utils/ids';
import { useRecordList } from './reads';
import { useMembers, useProfile } from './workspaces';

/** Newest first, so that the first page is the end of the thread. */
export const useComments = (itemId) =>
  useRecordList('comment', `/items/${itemId}/comments`, {
    params: { sort: 'newest' },
    includes: (comment) => comment.itemId === itemId,
    watches: ['comment', 'member'],
  });

/** Those whom the user can mention: every member but themselves. */
export function useTeammates() {
  const { id } = useProfile() ?? {};
  return useMembers().data?.filter(({ userId }) => userId !== id) ?? [];
}

export function addComment(item, body, mentions) {
  const { profile } = useSession.getState();
  const id = newId();
  return enqueueWrite({
    label: `Comment on “${item.title}”`,
    text: body,
    url: `/items/${item.id}/comments`,
    body: { id, body, mentions },
    kind: 'comment',
    create: {
      id,
      itemId: item.id,
      authorId: profile.id,
      authorName: profile.displayName,
      body,
      mentions,
      mentioned: [],
      createdAt: new Date().toISOString(),
      version: 0,
    },
  });
}

export const editComment = (comment, body) =>
  enqueueEdit({
    label: 'Edit a comment',
    text: body,
    url: `/comments/${comment.id}`,
    kind: 'comment',
    record: comment,
    values: { body },
  });

export const deleteComment = (comment) =>
  enqueueWrite({
    label: 'Delete a comment',
    method: 'DELETE',
    url: `/comments/${comment.id}`,
    kind: 'comment',
    remove: comment.id,
  });
