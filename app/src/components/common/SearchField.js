import { useEffect, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { LENGTHS } from '../../../../rules/limits';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { TYPE } from '../../theme/type';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';

const PAUSE_MS = 250;

/** Calls `onChange` when typing pauses. */
export function SearchField({ label, value = '', onChange }) {
  const { colors } = useTheme();
  const [typed, setTyped] = useState({ over: value, text: value });
  if (typed.over !== value) setTyped({ over: value, text: value });
  const [hasFocus, setHasFocus] = useState(false);
  const { text } = typed;
  const type = (next) => setTyped({ over: value, text: next });

  useEffect(() => {
    if (text === value) return undefined;
    const timer = setTimeout(() => onChange(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text, value, onChange]);

  const borderColor = hasFocus ? colors.link : colors.border;
  return (
    <Row style={[styles.field, { backgroundColor: colors.inset, borderColor }]}>
      <Icon name="search" size={18} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={type}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        maxLength={LENGTHS.search.max}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="secondary"
          label="Clear search"
          onPress={() => type('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: 12, borderRadius: RADIUS.field, borderWidth: 1 },
  input: {
    ...TYPE.body,
    fontSize: 16,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    // The field's border shows the focus, where a browser's ring would touch the text.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
