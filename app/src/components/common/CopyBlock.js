import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { copyText } from '../../services/platform/clipboard';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * Code, a key or a link, with a button that copies it. `what` names it, such as "DSN". One line
 * wraps. Several scroll sideways, since wrapping would spoil their indentation. Where a column
 * for the button would take too much of the width, the button goes beneath.
 */
export function CopyBlock({ what, text }) {
  const { colors } = useTheme();
  const isCode = text.includes('\n');
  const isStacked = useIsNarrow();
  const fill = !isStacked && styles.fill;
  const content = (
    <Text
      variant="code"
      selectable
      testID={what}
      style={[styles.text, isStacked && styles.textAbove, !isCode && fill]}
    >
      {text}
    </Text>
  );
  return (
    <View style={[styles.block, !isStacked && styles.beside, { backgroundColor: colors.inset }]}>
      {isCode ? (
        <ScrollView horizontal tabIndex={0} style={fill}>
          {content}
        </ScrollView>
      ) : (
        content
      )}
      <IconButton
        icon="copy-outline"
        color="secondary"
        label={`Copy ${what}`}
        onPress={() => copyText(text, what)}
        style={isStacked && styles.buttonBeneath}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.field },
  beside: { flexDirection: 'row', alignItems: 'flex-start' },
  fill: { flex: 1, minWidth: 0 },
  text: { paddingLeft: 12, paddingVertical: 13 },
  textAbove: { paddingRight: 12, paddingBottom: 0 },
  buttonBeneath: { alignSelf: 'flex-end' },
});
