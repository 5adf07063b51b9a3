import { StyleSheet, useWindowDimensions } from 'react-native';
import { customersFigure, customersText } from '../../../../rules/impact';
import { ALERT_STATUS_LOOKS, NOVELTY_LOOKS, SEVERITY_LOOKS } from '../../config/alertLooks';
import { useActiveProjects, useMemberName, useProject } from '../../hooks/data/workspaces';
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

const Customers = ({ count }) => (
  <Row gap={3} role="img" aria-label={customersText(count)}>
    <Icon name="people" size={13} color="text" />
    <Quiet color="text">{customersFigure(count)}</Quiet>
  </Row>
);

// A longer project name is cut before the culprit is, which says more.
const SHORT_NAME = 9;

/** Where an alert happens. On a narrow phone, or if it is the only one, the project gives way to the culprit. */
function Whereabouts({ alert }) {
  const project = useProject(alert.projectId);
  const isOnlyProject = useActiveProjects().data?.length === 1;
  const givesWay = useIsNarrow() || isOnlyProject;
  const { environment, places = [] } = alert;
  // Why a resolved alert still counts events matters more than where they are.
  const oldEvents = describeOldEvents(alert);
  const culprit = oldEvents ?? alert.culprit;
  const hasOthers = !oldEvents && places.length > 1;
  const origin = [
    !(culprit && givesWay) && project?.name,
    environment !== 'production' && environment,
  ]
    .filter(Boolean)
    .join(' · ');
  const mayBeCut = environment === 'production' && origin.length > SHORT_NAME;
  const besideCulprit = mayBeCut ? styles.longOrigin : styles.origin;
  return (
    <Row gap={4} style={styles.source}>
      {Boolean(origin) && <Quiet style={culprit ? besideCulprit : styles.shrink}>{origin}</Quiet>}
      {Boolean(culprit) && <Quiet style={styles.shrink}>{origin ? `· ${culprit}` : culprit}</Quiet>}
      {hasOthers && <Quiet style={styles.whole}>{`+${places.length - 1}`}</Quiet>}
    </Row>
  );
}

/** The three lines of a row: how bad, whose and to how many, what, and where and how often. */
export function AlertSummaryLines({ alert, hasLeft, isSelected }) {
  const now = useNow();
  const severity = SEVERITY_LOOKS[alert.severity];
  const novelty = NOVELTY_LOOKS[noveltyOf(alert, now)];
  const hasStanding = alert.status !== 'open' || Boolean(alert.assigneeId);
  // Three tags would leave no room for a name, so "New" and "Regressed" keep only their icons.
  const isNarrow = useIsNarrow();
  const hasCustomers = alert.userCount > 0;
  const isCrowded = hasStanding && (isNarrow || hasCustomers);
  const isLargeText = useWindowDimensions().fontScale > 1.2;
  const release = releaseOfOnset(alert);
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
        {!hasStanding && !(isNarrow && hasCustomers) && Boolean(release) && (
          <Row style={styles.since}>
            <Quiet style={styles.shrink}>{`since ${shortRelease(release)}`}</Quiet>
          </Row>
        )}
        <Row gap={6} style={styles.last}>
          {alert.notSent && (
            <Row role="img" aria-label="Not sent yet">
              <Icon name="cloud-upload-outline" size={15} />
            </Row>
          )}
          {hasCustomers && <Customers count={alert.userCount} />}
          <Quiet>{formatAgo(alert.lastSeen, now)}</Quiet>
        </Row>
      </Row>
      <Text variant="rowTitle" color={hasLeft ? 'secondary' : 'text'} numberOfLines={2}>
        {alert.title}
      </Text>
      <Row wrap>
        <Whereabouts alert={alert} />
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
  since: { flex: 1, minWidth: 0 },
  origin: { flexShrink: 0, maxWidth: '60%' },
  longOrigin: { flexShrink: 10_000, minWidth: 48 },
  shrink: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
