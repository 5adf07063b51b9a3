import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme/useTheme';
import { Card, SectionLabel } from './Card';
import { Icon, IconSquare } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Rows in one card with lines between them, as in Settings. */
export function RowGroup({ title, action, note, children }) {
  const { colors } = useTheme();
  return (
    <Column gap={8}>
      {title && <SectionLabel action={action}>{title}</SectionLabel>}
      <Card style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {note && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
    </Column>
  );
}

/** `leading` replaces the icon, and `trailing` the chevron that a row with `onPress` has. */
export function GroupRow({
  icon,
  tone,
  leading,
  label,
  detail,
  tag,
  trailing,
  danger,
  onPress,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.row} onPress={onPress && (() => onPress())} {...props}>
      {leading ?? (icon && <IconSquare name={icon} tone={danger ? 'rose' : tone} />)}
      <Column grow>
        <Text variant="strong" color={danger ? 'dangerText' : 'text'}>
          {label}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        )}
        {tag && <View style={styles.tag}>{tag}</View>}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={16} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0, overflow: 'hidden' },
  tag: { flexDirection: 'row', marginTop: 4 },
  line: { height: 1, marginLeft: 16 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
});
