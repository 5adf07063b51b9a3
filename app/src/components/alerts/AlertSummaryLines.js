import { StyleSheet, useWindowDimensions } from 'react-native';
import { ALERT_STATUS_LOOKS, NOVELTY_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { useNow } from '../../hooks/useNow';
import { useMemberName, useProject } from '../../hooks/workspaces';
import { noveltyOf, releaseOfOnset, shortRelease } from '../../utils/alertFacts';
import { formatAgo, formatCount } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Trend } from './Trend';

// Below this, three tags leave no room for a name, so "New" and "Regressed" keep only their icons.
const ROOMY_WIDTH = 375;

/** Who has the alert, or else its status unless it is simply open. */
function StandingTag({ alert: { status, acknowledgedBy, assigneeId } }) {
  const nameOf = useMemberName();
  const look = ALERT_STATUS_LOOKS[status];
  if (status === 'acknowledged' && acknowledgedBy) {
    const name = nameOf(acknowledgedBy);
    return <Tag {...look} label={name} spoken={`Acknowledged by ${name}`} />;
  }
  if (status !== 'open') return <Tag {...look} />;
  if (!assigneeId) return null;
  const name = nameOf(assigneeId);
  return <Tag icon="person" label={name} spoken={`Assigned to ${name}`} />;
}

const Tick = ({ isOn }) => (
  <Row style={styles.tick}>
    <Icon
      name={isOn ? 'checkmark-circle' : 'ellipse-outline'}
      color={isOn ? 'link' : 'outline'}
      size={22}
    />
  </Row>
);

const Quiet = (props) => <Text variant="meta" color="secondary" numberOfLines={1} {...props} />;

/** The three lines of a row: how bad and whose, what, and where and how often. */
export function AlertSummaryLines({ alert, hasLeft, isSelected }) {
  const project = useProject(alert.projectId);
  const now = useNow();
  const severity = SEVERITY_LOOKS[alert.severity];
  const novelty = NOVELTY_LOOKS[noveltyOf(alert, now)];
  const isNarrow = useWindowDimensions().width < ROOMY_WIDTH;
  const isCrowded = isNarrow && (alert.status !== 'open' || Boolean(alert.assigneeId));
  const release = releaseOfOnset(alert);
  const origin = [project?.name, alert.environment !== 'production' && alert.environment];
  return (
    <Column gap={5}>
      <Row gap={6}>
        <Row gap={6}>
          {/* In this line, so that no title wraps anew and no row moves when selection begins. */}
          {isSelected !== undefined && <Tick isOn={isSelected} />}
          <Tag {...severity} />
          {novelty && (
            <Tag {...novelty} {...(isCrowded && { label: null, spoken: novelty.label })} />
          )}
        </Row>
        <Row style={styles.fill}>
          <StandingTag alert={alert} />
        </Row>
        {alert.notSent && (
          <Row role="img" aria-label="Not sent yet">
            <Icon name="cloud-upload-outline" size={15} />
          </Row>
        )}
        <Quiet style={styles.whole}>{formatAgo(alert.lastSeen, now)}</Quiet>
      </Row>
      <Text variant="rowTitle" color={hasLeft ? 'secondary' : 'text'} numberOfLines={2}>
        {alert.title}
      </Text>
      <Row>
        <Row gap={4} style={styles.fill}>
          <Quiet style={styles.origin}>{origin.filter(Boolean).join(' · ')}</Quiet>
          {Boolean(release) && (
            <Quiet style={styles.release}>{`· since ${shortRelease(release)}`}</Quiet>
          )}
        </Row>
        <Quiet color="text" style={styles.whole}>
          {`${formatCount(alert.eventCount)} ${alert.eventCount === 1 ? 'event' : 'events'}`}
        </Quiet>
        {alert.trend && <Trend counts={alert.trend} tone={severity.tone} />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0, overflow: 'hidden' },
  tick: { height: 20 },
  origin: { flexShrink: 0, maxWidth: '100%' },
  release: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
