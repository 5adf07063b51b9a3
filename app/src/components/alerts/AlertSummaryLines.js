import { StyleSheet, useWindowDimensions } from 'react-native';
import { ALERT_STATUS_LOOKS, NOVELTY_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { useMemberName, useProject } from '../../hooks/data/workspaces';
import { useIsNarrow } from '../../hooks/ui/useIsNarrow';
import { useNow } from '../../hooks/ui/useNow';
import { describeOldEvents, noveltyOf, releaseOfOnset, shortRelease } from '../../utils/alertFacts';
import { formatAgo, formatCount } from '../../utils/format';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Trend } from './Trend';

/** Who has an alert that someone has, or else its status. */
function StandingTag({ alert: { status, acknowledgedBy, assigneeId } }) {
  const nameOf = useMemberName();
  const look = ALERT_STATUS_LOOKS[status];
  if (status === 'acknowledged' && acknowledgedBy) {
    const name = nameOf(acknowledgedBy);
    return <Tag {...look} label={name} spoken={`Acknowledged by ${name}`} />;
  }
  if (status !== 'open') return <Tag {...look} />;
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
  const hasStanding = alert.status !== 'open' || Boolean(alert.assigneeId);
  // Three tags would leave no room for a name, so "New" and "Regressed" keep only their icons.
  const isCrowded = useIsNarrow() && hasStanding;
  const isLargeText = useWindowDimensions().fontScale > 1.2;
  const release = releaseOfOnset(alert);
  const since = describeOldEvents(alert) ?? (release && `since ${shortRelease(release)}`);
  const origin = [project?.name, alert.environment !== 'production' && alert.environment];
  return (
    <Column gap={5}>
      <Row wrap gap={6}>
        {/* In this line, so that no title wraps anew and no row moves when selection begins. */}
        {isSelected !== undefined && <Tick isOn={isSelected} />}
        <Tag {...severity} />
        {novelty && <Tag {...novelty} {...(isCrowded && { label: null, spoken: novelty.label })} />}
        {hasStanding && (
          <Row style={[styles.standing, isLargeText && styles.standingInLargeText]}>
            <StandingTag alert={alert} />
          </Row>
        )}
        <Row gap={6} style={styles.last}>
          {alert.notSent && (
            <Row role="img" aria-label="Not sent yet">
              <Icon name="cloud-upload-outline" size={15} />
            </Row>
          )}
          <Quiet>{formatAgo(alert.lastSeen, now)}</Quiet>
        </Row>
      </Row>
      <Text variant="rowTitle" color={hasLeft ? 'secondary' : 'text'} numberOfLines={2}>
        {alert.title}
      </Text>
      <Row wrap>
        <Row gap={4} style={styles.source}>
          <Quiet style={styles.origin}>{origin.filter(Boolean).join(' · ')}</Quiet>
          {Boolean(since) && <Quiet style={styles.release}>{`· ${since}`}</Quiet>}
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
  // The standing and the source are cut to fit, and what follows them wraps once they would say too little.
  standing: { flex: 1, minWidth: 26 },
  standingInLargeText: { minWidth: '30%' },
  source: { flex: 1, minWidth: '40%', overflow: 'hidden' },
  last: { marginLeft: 'auto' },
  tick: { height: 20 },
  origin: { flexShrink: 0, maxWidth: '100%' },
  release: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
