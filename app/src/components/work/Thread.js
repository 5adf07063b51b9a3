import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { deleteComment, useComments } from '../../hooks/data/comments';
import { useProfile } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PartialNotice } from '../common/PartialNotice';
import { SectionNotLoaded } from '../common/SectionNotLoaded';
import { OptionSheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { CommentRow } from './CommentRow';

const OPTIONS = [
  { value: 'edit', label: 'Edit comment', icon: 'create-outline' },
  { value: 'remove', label: 'Delete comment', icon: 'trash', danger: true },
];

async function remove(comment) {
  const agreed = await confirm({
    title: 'Delete this comment?',
    message: 'It goes for everyone. This cannot be undone.',
    action: 'Delete',
    danger: true,
  });
  if (agreed) deleteComment(comment);
}

/** An item's comments, oldest first. `onEdit(comment)` is called for one of the user's own. */
export function Thread({ item, readOnly, onEdit }) {
  const comments = useComments(item.id);
  const me = useProfile();
  const [chosen, setChosen] = useState(null);
  const isMine = (comment) => !readOnly && comment.authorId === me?.id;
  return (
    <Card title="Comments" style={styles.thread}>
      {!comments.data && <SectionNotLoaded query={comments} />}
      {comments.isPartial && <PartialNotice />}
      {comments.data?.length === 0 && <Text color="secondary">No comments yet.</Text>}
      {comments.hasMore && (
        <Button kind="plain" small label="Show earlier comments" onPress={comments.loadMore} />
      )}
      {[...(comments.data ?? [])].reverse().map((comment) => (
        <CommentRow
          key={comment.id}
          comment={comment}
          onOptions={isMine(comment) && (() => setChosen(comment))}
        />
      ))}
      {chosen && (
        <OptionSheet
          title="Your comment"
          options={OPTIONS}
          onChoose={(action) => (action === 'edit' ? onEdit(chosen) : remove(chosen))}
          onClose={() => setChosen(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ thread: { gap: 18 } });
