import { StyleSheet, View } from 'react-native';
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Value({ value, onOpen, style, children, ...text }) {
  const words = (
    <Text numberOfLines={1} {...text} {...(onOpen && { color: 'link' })} style={!onOpen && style}>
      {children}
    </Text>
  );
  if (!onOpen) return words;
  return (
    <Touchable
      aria-label={`Alerts of ${children}`}
      onPress={() => onOpen(value)}
      style={[styles.link, style]}
    >
      {words}
    </Touchable>
  );
}

/** One tag's commonest value over a bar, and the next ones. With `onOpen`, each is a link. */
export function TagShare({ tag: { key, values, distinct }, sampled, onOpen }) {
  const { colors } = useTheme();
  const percent = ({ count }) => `${Math.floor((count / sampled) * 100)}%`;
  const [top, ...others] = values;
  return (
    <Column gap={onOpen ? 0 : 5} role="listitem" testID="tag-share">
      <Row>
        <Text variant="meta" color="secondary" numberOfLines={1} style={styles.key}>
          {key}
        </Text>
        <Value variant="chip" value={top.value} onOpen={onOpen} style={styles.value}>
          {top.value}
        </Value>
        <Text variant="chip">{percent(top)}</Text>
      </Row>
      <Row gap={2} style={[styles.track, { backgroundColor: colors.inset }]}>
        {values.map((share) => (
          <View
            key={share.value}
            style={[
              styles.share,
              {
                width: percent(share),
                backgroundColor: share === top ? colors.text : colors.outline,
              },
            ]}
          />
        ))}
      </Row>
      {others.length > 0 && (
        <Row wrap gap={0} style={styles.others}>
          {others.map((other) => (
            <Value
              key={other.value}
              variant="meta"
              color="secondary"
              value={other.value}
              onOpen={onOpen}
              style={styles.other}
            >
              {`${other.value} ${percent(other)}`}
            </Value>
          ))}
          {distinct > values.length && (
            <Text variant="meta" color="secondary">{`${distinct - values.length} more`}</Text>
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  key: { maxWidth: '40%' },
  value: { flex: 1 },
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  others: { columnGap: 12 },
  other: { maxWidth: '100%' },
  track: { borderRadius: RADIUS.round, overflow: 'hidden' },
  share: { height: 6 },
});
