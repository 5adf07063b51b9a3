import { StyleSheet } from 'react-native';
import { Icon, IconSquare } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** An icon square beside a label over a value, in a detail card. */
export function FactRow({ icon, label, value, onPress }) {
  const row = (
    <Row gap={12}>
      <IconSquare name={icon} />
      <Column grow>
        <Text variant="meta" color="secondary">
          {label}
        </Text>
        <Text variant="strong">{value}</Text>
      </Column>
      {onPress && <Icon name="chevron-forward" size={16} />}
    </Row>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.touchable}>
      {row}
    </Touchable>
  ) : (
    row
  );
}

/** A small icon and a few words, in a list card. */
export function Meta({ icon, children }) {
  return (
    <Row gap={4} style={styles.shrink}>
      <Icon name={icon} size={13} />
      <Text variant="meta" color="secondary" numberOfLines={1} style={styles.shrink}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  touchable: { paddingVertical: 4, marginVertical: -4 },
});
