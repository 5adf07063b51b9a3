import { useEffect, useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { commentBody } from '../../../../rules/comments';
import { useLeaveGuard } from '../../hooks/ui/useLeaveGuard';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { CHROME_SCALE } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';
import { ErrorText, useFieldStyle } from './Fields';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { MentionSuggestions, useMentionInput } from './MentionSuggestions';

const MAX_HEIGHT = 130;

/**
 * A text box with a send button, for a screen's `footer`. `onSend(text, mentionedIds)` gets text
 * of a comment's length. Typing "@" offers `people`, `[{userId, displayName}]`.
 * `onUnsaved(boolean)` tells whether there is text that would be lost with the box.
 */
export function Composer({ label, placeholder, onSend, people = [], initialText = '', onUnsaved }) {
  const { colors } = useTheme();
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const [contentHeight, setContentHeight] = useState(0);
  const mentions = useMentionInput({ text, setText, people });
  const isEmpty = text.trim() === '';
  const isUnsaved = !isEmpty && text !== initialText;
  useLeaveGuard(isUnsaved);
  useEffect(() => {
    onUnsaved?.(isUnsaved);
    return () => onUnsaved?.(false);
  }, [isUnsaved, onUnsaved]);

  function send() {
    const checked = commentBody.safeParse(text);
    setError(checked.error?.issues[0]);
    if (!checked.success) return;
    onSend(checked.data, mentions.idsIn(checked.data));
    setText('');
  }

  // A browser's box must be told its height. A phone's grows by itself, unless it is given one.
  const height = Platform.select({ web: text === '' ? TOUCH_TARGET : contentHeight });
  return (
    <Column gap={8}>
      <MentionSuggestions {...mentions.suggestions} />
      <ErrorText error={error} />
      <Row style={styles.row}>
        <TextInput
          {...mentions.input}
          multiline
          maxFontSizeMultiplier={CHROME_SCALE}
          autoFocus={initialText !== ''}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={placeholder}
          placeholderTextColor={colors.secondary}
          value={text}
          onChangeText={setText}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
          style={[useFieldStyle(error), styles.input, { height }]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          color={isEmpty ? 'secondary' : 'onFill'}
          disabled={isEmpty}
          onPress={send}
          style={[styles.send, { backgroundColor: isEmpty ? colors.inset : colors.primary }]}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: MAX_HEIGHT,
    borderRadius: TOUCH_TARGET / 2,
  },
  send: { borderRadius: RADIUS.round },
});
