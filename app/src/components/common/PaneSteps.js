import { StyleSheet } from 'react-native';
import { hasKeys } from '../../services/platform/keys';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

const Step = ({ onPress, ...button }) => (
  <IconButton {...button} disabled={!onPress} onPress={onPress} style={!onPress && styles.off} />
);

/** In place of Back, for a detail beside its list. */
export function PaneSteps({ previous, next }) {
  return (
    <Row gap={0}>
      <Step icon="chevron-up" label="Previous" aria-keyshortcuts="K" onPress={previous} />
      <Step icon="chevron-down" label="Next" aria-keyshortcuts="J" onPress={next} />
      {hasKeys && (
        <Text variant="meta" color="secondary" numberOfLines={1} style={styles.hint}>
          J next · K previous
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  off: { opacity: 0.35 },
  hint: { flexShrink: 1, marginLeft: 6 },
});
