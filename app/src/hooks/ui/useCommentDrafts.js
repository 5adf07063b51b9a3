import { useState } from 'react';
import { confirm } from '../../services/ui/confirm';

const DISCARD_QUESTION = {
  title: 'Discard your changes?',
  message: 'What you typed in the other comment has not been saved.',
  action: 'Discard',
  danger: true,
};

/** Which comment of a thread is being edited, and whether that or a new one `hasText` to lose. */
export function useCommentDrafts() {
  const [editing, setEditing] = useState(null);
  const [isNewUnsaved, setNewUnsaved] = useState(false);
  const [isEditUnsaved, setEditUnsaved] = useState(false);
  async function edit(comment) {
    if (comment.id === editing?.id) return;
    if (!isEditUnsaved || (await confirm(DISCARD_QUESTION))) setEditing(comment);
  }
  return {
    editing,
    edit,
    endEdit: () => setEditing(null),
    hasText: isNewUnsaved || isEditUnsaved,
    setNewUnsaved,
    setEditUnsaved,
  };
}
