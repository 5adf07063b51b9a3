import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A small status label. Spread a look from config/ into it. `spoken` says what only its icon shows. */
export const Tag = memo(function Label({ label, icon, tone = 'grey', spoken }) {
  const { tones } = useTheme();
  return (
    <Row
      gap={4}
      role={spoken && 'img'}
      aria-label={spoken}
      style={[styles.tag, { backgroundColor: tones[tone].fill }]}
    >
      {icon && <Icon name={icon} size={12} tone={tone} />}
      {Boolean(label) && (
        <Text variant="tag" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      )}
    </Row>
  );
});

/** Marks a record whose changes are still in the write queue. */
export const NotSentTag = ({ record }) =>
  record.notSent ? <Tag label="Not sent yet" icon="cloud-upload-outline" /> : null;

const styles = StyleSheet.create({
  tag: {
    borderRadius: RADIUS.tag,
    paddingHorizontal: 7,
    paddingVertical: 3,
    minHeight: 20,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
