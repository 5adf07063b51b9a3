import { StyleSheet } from 'react-native';
import { copyText } from '../../services/clipboard';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

/** Code, a key or a link, with a button that copies it. `what` names it, such as "DSN". */
export function CopyBlock({ what, text }) {
  const { colors } = useTheme();
  return (
    <Row gap={0} style={[styles.block, { backgroundColor: colors.inset }]}>
      <Text variant="code" selectable testID={what} style={styles.text}>
        {text}
      </Text>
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
  text: { flex: 1, minWidth: 0, paddingLeft: 12, paddingVertical: 13 },
});
