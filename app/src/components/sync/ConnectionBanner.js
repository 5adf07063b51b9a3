import { useNavigation, useRoute } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/workspaces';
import { useConnection } from '../../services/connection';
import { useWriteQueue } from '../../services/writeQueue';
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

/** Writes that are about to go need no mention while the server answers. */
function queueLook(writes, online) {
  const stuck = writes.filter(({ problem }) => problem).length;
  if (writes.some(({ isUnsaved }) => isUnsaved)) {
    return { label: 'Storage is full: keep the app open', icon: 'warning', tone: 'rose' };
  }
  if (stuck > 0) return { label: `${stuck} not sent`, icon: 'alert-circle', tone: 'rose' };
  if (online || writes.length === 0) return null;
  return { label: `${writes.length} waiting`, icon: 'cloud-upload-outline', tone: 'blue' };
}

/** A row under the header, while the server is out of reach or a write needs the user. */
export function ConnectionBanner() {
  const navigation = useNavigation();
  const isOnTheList = useRoute().name === 'NotSent';
  const isSignedIn = Boolean(useProfile());
  const offline = useConnection(({ online, updatedAt }) => !online && offlineLabel(updatedAt));
  const writes = useWriteQueue((queue) => queue.writes);
  const unsent = !isOnTheList && queueLook(writes, !offline);
  if (!isSignedIn || (!offline && !unsent)) return null;
  return (
    <Row gap={0} wrap style={styles.row}>
      {offline && <Pill role="status" label={offline} icon="cloud-offline" tone="amber" />}
      {unsent && (
        <Touchable
          aria-label={unsent.label}
          onPress={() => navigation.navigate('NotSent')}
          style={styles.target}
        >
          <Pill {...unsent} leadsOn />
        </Touchable>
      )}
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
