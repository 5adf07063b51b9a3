import { useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { mentionInProgress, splitMentions } from '../../../../rules/mentions';
import { foldCase } from '../../../../rules/text';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Avatar } from './Avatar';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const hasWordStarting = (name, typed) => ` ${foldCase(name)}`.includes(` ${foldCase(typed)}`);

/** Spread `input` into a text input and `suggestions` into MentionSuggestions. */
export function useMentionInput({ text, setText, people }) {
  const ref = useRef(null);
  // Counted from the end, where it stays put while the user types.
  const [afterCaret, setAfterCaret] = useState(0);
  const [picked, setPicked] = useState([]);
  const caret = Math.max(0, text.length - afterCaret);
  const mention = mentionInProgress(text.slice(0, caret));

  function pick(person) {
    setText(`${text.slice(0, mention.start)}@${person.displayName} ${text.slice(caret)}`);
    setPicked([person, ...picked]);
    ref.current?.focus();
  }

  // Those who were picked come first, which tells two members of one name apart.
  function idsIn(sent) {
    const named = splitMentions(sent, [...picked, ...people]).filter(({ person }) => person);
    return [...new Set(named.map(({ person }) => person.userId))];
  }

  return {
    idsIn,
    input: {
      ref,
      onSelectionChange: ({ nativeEvent }) =>
        setAfterCaret(Math.max(0, (nativeEvent.text ?? text).length - nativeEvent.selection.end)),
    },
    suggestions: {
      people: people.filter(
        ({ displayName }) => mention && hasWordStarting(displayName, mention.typed),
      ),
      onPick: pick,
    },
  };
}

export function MentionSuggestions({ people, onPick }) {
  const { colors } = useTheme();
  if (people.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      <Row>
        {people.map((person) => (
          <Touchable
            key={person.userId}
            aria-label={`Mention ${person.label}`}
            onPress={() => onPick(person)}
            style={[styles.person, { backgroundColor: colors.inset }]}
          >
            <Avatar name={person.displayName} size={28} />
            <Text variant="chip">{person.label}</Text>
          </Touchable>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingLeft: 8,
    paddingRight: 14,
    borderRadius: RADIUS.round,
  },
});
