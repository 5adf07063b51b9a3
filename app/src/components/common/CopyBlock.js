import { ScrollView, StyleSheet } from 'react-native';
import { copyText } from '../../services/clipboard';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/**
 * Code, a key or a link, with a button that copies it. `what` names it, such as "DSN". One line
 * wraps. Several scroll sideways, since wrapping would spoil their indentation.
 */
export function CopyBlock({ what, text }) {
  const { colors } = useTheme();
  const isCode = text.includes('\n');
  const content = (
    <Text variant="code" selectable testID={what} style={[styles.text, !isCode && styles.fill]}>
      {text}
    </Text>
  );
  return (
    <Row gap={0} style={[styles.block, { backgroundColor: colors.inset }]}>
      {isCode ? (
        <ScrollView horizontal tabIndex={0} style={styles.fill}>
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
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'flex-start', borderRadius: RADIUS.field },
  fill: { flex: 1, minWidth: 0 },
  text: { paddingLeft: 12, paddingVertical: 13 },
});
