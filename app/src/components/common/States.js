import { StyleSheet, View } from 'react-native';
import { isGone } from '../../services/sync/queue/failures';
import { COLUMN, RADIUS, SPACE } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { IconSquare } from './Icon';
import { Text } from './Text';

/** A title, one sentence and at most one `action`, `{label, onPress}`. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.empty}>
      <IconSquare name={icon} tone={tone} size={80} style={styles.circle} />
      <Text variant="tabTitle" role="heading" aria-level={2} style={styles.centred}>
        {title}
      </Text>
      <Text color="secondary" style={styles.centred}>
        {message}
      </Text>
      {action && <Button kind="secondary" {...action} style={styles.action} />}
    </View>
  );
}

export function Skeleton({ rows = 4, height = 88 }) {
  const { colors } = useTheme();
  return (
    <View role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: rows }, (_, row) => (
        <View
          key={row}
          style={{ height, borderRadius: RADIUS.row, backgroundColor: colors.inset }}
        />
      ))}
    </View>
  );
}

/** Stands in for a query that has no data: loading, or why it failed. `what` is "This alert". */
export function NotLoaded({ query: { error, refetch }, what = 'This' }) {
  const retry = { label: 'Try again', onPress: refetch };
  if (!error) return <Skeleton />;
  if (isGone(error)) {
    const message = 'It was deleted, or it is in a workspace that you are not in.';
    return <EmptyState icon="help" title={`${what} is gone`} message={message} />;
  }
  if (error.code === 'not_sent') {
    const message = `${error.message}. Your text is kept under “not sent”, above.`;
    return <EmptyState icon="alert" tone="rose" title={`${what} was not sent`} message={message} />;
  }
  if (!error.code) {
    const message = 'The server cannot be reached, and this device has no saved copy.';
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Nothing is loaded"
        message={message}
        action={retry}
      />
    );
  }
  return (
    <EmptyState
      icon="alert"
      tone="rose"
      title="That did not load"
      message={error.message}
      action={retry}
    />
  );
}

/** Calls `children(data)` once a query has data. */
export const Loaded = ({ query, what, children }) =>
  query.data === undefined ? <NotLoaded query={query} what={what} /> : children(query.data);

const styles = StyleSheet.create({
  empty: {
    ...COLUMN,
    maxWidth: 400,
    alignItems: 'center',
    paddingHorizontal: 24,
    paddingVertical: 48,
    gap: 8,
  },
  circle: { borderRadius: RADIUS.round, marginBottom: 12 },
  centred: { textAlign: 'center' },
  action: { marginTop: 12, minWidth: 160 },
  skeleton: { gap: SPACE.list },
});
