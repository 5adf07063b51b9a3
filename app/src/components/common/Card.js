import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SectionLabel({ children, action }) {
  return (
    <Row spread>
      <Text variant="label" color="secondary" role="heading" aria-level={2} style={styles.label}>
        {children}
      </Text>
      {action}
    </Row>
  );
}

/** A bordered card of a detail screen, with an optional uppercase `title` and its `action`. */
export function Card({ title, action, tone, style, children, ...props }) {
  const { colors, tones } = useTheme();
  const backgroundColor = tone ? tones[tone].fill : colors.card;
  return (
    <View style={[styles.card, { backgroundColor, borderColor: colors.border }, style]} {...props}>
      {title && <SectionLabel action={action}>{title}</SectionLabel>}
      {children}
    </View>
  );
}

/** A card of a list, with a stripe in its `tone`. */
export function ListCard({ tone, selected, style, children, ...props }) {
  const { colors, tones } = useTheme();
  const look = {
    backgroundColor: colors.card,
    borderColor: selected ? colors.link : colors.border,
  };
  return (
    <Touchable style={[styles.listCard, look, style]} {...props}>
      <View style={[styles.stripe, { backgroundColor: tones[tone].accent }]} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: 20, gap: 14 },
  listCard: {
    borderRadius: RADIUS.row,
    borderWidth: 1,
    padding: 14,
    paddingLeft: 18,
    gap: 6,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
});
