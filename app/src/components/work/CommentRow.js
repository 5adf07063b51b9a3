import { StyleSheet } from 'react-native';
import { splitMentions } from '../../../../rules/mentions';
import { useMembers, useSignature } from '../../hooks/data/workspaces';
import { formatMoment } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Layout';
import { NotSentTag } from '../common/Tag';
import { Text } from '../common/Text';

/** With `onOptions`, which only its author is given, it has a button for them. */
export function CommentRow({ comment, onOptions }) {
  const members = useMembers().data ?? [];
  const author = useSignature()(comment.authorId, comment.authorName);
  const parts = splitMentions(comment.body, comment.notSent ? members : comment.mentioned);
  return (
    <Column gap={6} testID="comment">
      <Row gap={10}>
        <Avatar name={comment.authorName} size={32} />
        <Column grow>
          <Text variant="chip" numberOfLines={1} style={styles.author}>
            {author}
          </Text>
          <Text variant="meta" color="secondary">
            {formatMoment(comment.createdAt)}
            {comment.editedAt && ' · edited'}
          </Text>
        </Column>
        <NotSentTag record={comment} />
        {onOptions && (
          <IconButton
            icon="ellipsis-horizontal"
            color="secondary"
            label="Comment options"
            onPress={onOptions}
            style={styles.options}
          />
        )}
      </Row>
      <Text selectable>
        {parts.map(({ text, person }, index) =>
          person ? (
            <Text key={index} variant="strong" color="link">
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  author: { alignSelf: 'flex-start', maxWidth: '100%' },
  options: { marginVertical: -6, marginRight: -12 },
});
