import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { isOffered } from '../../../../rules/alerts';
import { customersText } from '../../../../rules/impact';
import { spikeFigures } from '../../../../rules/spikes';
import { plural } from '../../../../rules/text';
import {
  ALERT_ACTION_LOOKS,
  ALERT_STATUS_LOOKS,
  NOVELTY_LOOKS,
  SEVERITY_LOOKS,
} from '../../config/alertLooks';
import { triageWithUndo } from '../../hooks/data/alerts';
import { useProject } from '../../hooks/data/workspaces';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { useNow } from '../../hooks/ui/useNow';
import { lightHaptic } from '../../services/platform/haptics';
import { noveltyOf } from '../../utils/alertFacts';
import { formatAgo } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { useTheme } from '../../theme/useTheme';
import { RADIUS } from '../../theme/tokens';

const Line = (props) => <Text variant="meta" color="secondary" numberOfLines={1} {...props} />;

/** The alert's size, as two lines: who is hit, and how fast it grows. */
function Impact({ alert }) {
  const events = plural(alert.eventCount, 'event');
  const customers = alert.userCount > 0 && customersText(alert.userCount);
  const more = alert.spikingSince ? spikeFigures(alert) : customers && events;
  return (
    <Column grow>
      <Text variant="chip" numberOfLines={1}>
        {customers || events}
      </Text>
      {Boolean(more) && <Line numberOfLines={2}>{more}</Line>}
    </Column>
  );
}

/** A card that opens its alert, with a button that stays in place once it is answered. */
export function UrgentAlert({ alert, style }) {
  const navigation = useNavigation();
  const { tones } = useTheme();
  const isWide = useIsWide();
  const now = useNow();
  const severity = SEVERITY_LOOKS[alert.severity];
  const novelty = NOVELTY_LOOKS[noveltyOf(alert, now)];
  const isWaiting = isOffered('acknowledge', alert);
  const where = [
    useProject(alert.projectId)?.name,
    alert.environment !== 'production' && alert.environment,
    alert.culprit,
  ];
  const open = () =>
    isWide
      ? navigation.navigate('Alerts', { open: alert.id })
      : navigation.navigate('AlertDetail', { id: alert.id });
  function acknowledge() {
    lightHaptic();
    triageWithUndo(alert, 'acknowledge');
  }
  return (
    <Card testID="urgent-alert" style={[styles.card, style]}>
      <View style={[styles.stripe, { backgroundColor: tones[severity.tone].accent }]} />
      <Touchable onPress={open} style={styles.face}>
        <Row wrap gap={6}>
          <Tag {...severity} />
          {novelty && <Tag {...novelty} />}
          <Line style={styles.time}>{formatAgo(alert.lastSeen, now)}</Line>
        </Row>
        <Text variant="rowTitle" numberOfLines={2}>
          {alert.title}
        </Text>
        <Line>{where.filter(Boolean).join(' · ')}</Line>
      </Touchable>
      <Row style={styles.foot}>
        <Impact alert={alert} />
        <Button
          small
          label={
            (isWaiting ? ALERT_ACTION_LOOKS.acknowledge : ALERT_STATUS_LOOKS[alert.status]).label
          }
          done={!isWaiting}
          onPress={acknowledge}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, borderRadius: RADIUS.row, overflow: 'hidden' },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  face: { flexGrow: 1, gap: 4, paddingTop: 10, paddingLeft: 18, paddingRight: 14 },
  time: { marginLeft: 'auto' },
  foot: { paddingTop: 4, paddingBottom: 8, paddingLeft: 18, paddingRight: 8 },
});
