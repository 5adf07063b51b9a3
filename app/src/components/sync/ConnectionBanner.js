import { useNavigation, useRoute } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useProfile } from '../../hooks/data/workspaces';
import { useFetchTime } from '../../hooks/ui/useFetchTime';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useConnection } from '../../services/sync/connection';
import { isWaiting } from '../../services/sync/queue/plans';
import { useWriteQueue } from '../../services/sync/writeQueue';
import { COLUMN, RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { formatMoment, formatTime } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Pill({ label, icon, tone, leadsOn, ...props }) {
  const { tones } = useTheme();
  return (
    <Row gap={6} style={[styles.pill, { backgroundColor: tones[tone].fill }]} {...props}>
      <Icon name={icon} size={14} tone={tone} />
      <Text variant="meta" tone={tone} style={styles.label}>
        {label}
      </Text>
      {leadsOn && <Icon name="chevron-forward" size={12} tone={tone} />}
    </Row>
  );
}

function offlineLabel(updatedAt) {
  if (!updatedAt) return 'Offline – nothing loaded';
  return `Offline – updated ${(isToday(updatedAt) ? formatTime : formatMoment)(updatedAt)}`;
}

const OfflinePill = () => (
  <Pill role="status" label={offlineLabel(useFetchTime())} icon="cloud-offline" tone="amber" />
);

// These show the server's counts, which queued writes are not laid over.
const COUNTING_SCREENS = ['Dashboard', 'Insights'];

/** Writes that are about to go need no mention, so those that wait show only if `isHeldUp`. */
function queueLooks(writes, { isHeldUp, screen }) {
  if (screen === 'NotSent') return [];
  if (writes.some(({ isUnsaved }) => isUnsaved)) {
    return [{ label: 'Storage is full: keep the app open', icon: 'warning', tone: 'rose' }];
  }
  const waiting = writes.filter(isWaiting).length;
  const stuck = writes.length - waiting;
  const label = `${waiting} waiting${COUNTING_SCREENS.includes(screen) ? ', not counted here' : ''}`;
  return [
    stuck > 0 && { label: `${stuck} not sent`, count: stuck, icon: 'alert-circle', tone: 'rose' },
    isHeldUp &&
      waiting > 0 && { label, count: waiting, icon: 'cloud-upload-outline', tone: 'blue' },
  ].filter(Boolean);
}

/** A row under the header, while the server is out of reach or a write needs the user. */
export function ConnectionBanner() {
  const navigation = useNavigation();
  const screen = useRoute().name;
  const isSignedIn = Boolean(useProfile());
  const offline = useConnection(({ online }) => !online);
  const { writes, isStalled } = useWriteQueue(useShallow((queue) => queue));
  const unsent = queueLooks(writes, { isHeldUp: offline || isStalled, screen });
  // A second line would take the place of an alert, so the queue's pills shrink to their counts.
  const room = useIsNarrow() ? 0 : 1;
  const isCrowded = offline && unsent.length > room;
  if (!isSignedIn || (!offline && unsent.length === 0)) return null;
  return (
    <Row gap={0} wrap={!isCrowded || !unsent[0].count} style={styles.row}>
      {offline && <OfflinePill />}
      {unsent.map(({ count, ...look }) => (
        <Touchable
          key={look.icon}
          aria-label={look.label}
          onPress={() => navigation.navigate('NotSent')}
          style={styles.target}
        >
          {isCrowded && count ? <Pill {...look} label={count} /> : <Pill {...look} leadsOn />}
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    ...COLUMN,
    minHeight: TOUCH_TARGET,
    alignContent: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.gutter - 4,
  },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    flexShrink: 1,
    marginHorizontal: 4,
    marginVertical: 8,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});
