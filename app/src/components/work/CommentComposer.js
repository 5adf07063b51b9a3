import { View } from 'react-native';
import { addComment, editComment, useTeammates } from '../../hooks/data/comments';
import { Button } from '../common/Button';
import { SectionLabel } from '../common/Card';
import { Composer } from '../common/Composer';

/** Adds a comment, or changes the one that `drafts` is editing. A half-written one waits meanwhile. */
export function CommentComposer({ item, drafts, onAdded }) {
  const { editing, endEdit } = drafts;
  const people = useTeammates();
  const cancel = <Button kind="plain" small label="Cancel" onPress={endEdit} />;
  return (
    <>
      {editing && (
        <View key={editing.id}>
          <SectionLabel action={cancel}>Editing your comment</SectionLabel>
          <Composer
            label="Your comment"
            initialText={editing.body}
            onUnsaved={drafts.setEditUnsaved}
            people={people}
            onSend={(body) => {
              editComment(editing, body);
              endEdit();
            }}
          />
        </View>
      )}
      <View style={editing && { display: 'none' }}>
        <Composer
          label="Comment"
          onUnsaved={drafts.setNewUnsaved}
          placeholder={people.length > 0 ? 'Comment, or @mention' : 'Add a comment'}
          people={people}
          onSend={(body, mentions) => addComment(item, body, mentions).then(onAdded)}
        />
      </View>
    </>
  );
}
