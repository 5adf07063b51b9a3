import { StyleSheet } from 'react-native';
import { customersFigure } from '../../../../rules/impact';
import { plural } from '../../../../rules/text';
import {
  ALERT_STATUS_LOOKS,
  NOVELTY_LOOKS,
  SEVERITY_LOOKS,
  SOURCE_LABELS,
} from '../../config/alertLooks';
import { useProject } from '../../hooks/data/workspaces';
import { useAlertsOf } from '../../hooks/ui/useAlertsOf';
import { useNow } from '../../hooks/ui/useNow';
import { titleVariant } from '../../theme/titles';
import { TOUCH_TARGET } from '../../theme/tokens';
import { noveltyOf, releaseOfOnset, shortRelease } from '../../utils/alertFacts';
import { formatAgo, formatCount, formatMoment } from '../../utils/format';
import { Card } from '../common/Card';
import { Meta } from '../common/Facts';
import { Column, Row } from '../common/Layout';
import { NotSentTag, Tag } from '../common/Tag';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { FoldedText } from '../events/FoldedText';
import { Places } from './Places';
import { Standing } from './Standing';

function Figure({ label, value, note, link }) {
  const figure = (
    <Column gap={1}>
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="heading" color={link ? 'link' : 'text'} selectable={!link}>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="meta" color="secondary">
          {note}
        </Text>
      )}
    </Column>
  );
  return (
    <Column grow>
      {link ? (
        <Touchable {...link} style={styles.link}>
          {figure}
        </Touchable>
      ) : (
        figure
      )}
    </Column>
  );
}

function ReleaseFigure({ alert }) {
  const { byRelease } = useAlertsOf();
  const { regressedAt, firstRelease, lastRelease } = alert;
  if (!lastRelease)
    return <Figure label="Source" value={SOURCE_LABELS[alert.source] ?? alert.source} />;
  const onset = releaseOfOnset(alert);
  const others = [
    regressedAt && firstRelease && `first seen in ${shortRelease(firstRelease)}`,
    lastRelease !== onset && `latest ${shortRelease(lastRelease)}`,
  ];
  return (
    <Figure
      label={regressedAt ? 'Back since' : 'Since release'}
      value={onset ? shortRelease(onset) : 'Unknown'}
      note={others.filter(Boolean).join(', ')}
      link={
        onset && {
          accessibilityHint: 'Shows the alerts of this release',
          onPress: () => byRelease(onset),
        }
      }
    />
  );
}

function CountFigure({ alert: { userCount, eventCount } }) {
  if (!userCount) return <Figure label="Events" value={formatCount(eventCount)} />;
  return (
    <Figure
      label="Customers"
      value={customersFigure(userCount)}
      note={plural(eventCount, 'event')}
    />
  );
}

/** What is broken, how badly, who has it and since when. */
export function Summary({ alert }) {
  const project = useProject(alert.projectId);
  const now = useNow();
  const novelty = noveltyOf(alert, now);
  const moment = (time) => ({ value: formatAgo(time, now), note: formatMoment(time) });
  return (
    <Card style={styles.card}>
      <Column gap={8}>
        <Row wrap gap={6}>
          <Tag {...SEVERITY_LOOKS[alert.severity]} />
          <Tag {...ALERT_STATUS_LOOKS[alert.status]} />
          {novelty && <Tag {...NOVELTY_LOOKS[novelty]} />}
          <NotSentTag record={alert} />
        </Row>
        <Text variant={titleVariant(alert.title)} role="heading" aria-level={2} selectable>
          {alert.title}
        </Text>
        <Row wrap>
          <Meta icon="cube-outline">{project?.name}</Meta>
          <Meta icon="server-outline">{alert.environment}</Meta>
        </Row>
        <Places key={alert.id} alert={alert} />
      </Column>
      <Standing alert={alert} />
      <Row gap={12} style={styles.figures}>
        <ReleaseFigure alert={alert} />
        <CountFigure alert={alert} />
      </Row>
      <Row gap={12} style={styles.figures}>
        <Figure label="First seen" {...moment(alert.firstSeen)} />
        <Figure label="Last seen" {...moment(alert.lastSeen)} />
      </Row>
      {![alert.title, ''].includes(alert.message) && (
        <FoldedText variant="small" color="secondary" text={alert.message} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingVertical: 16 },
  link: { minHeight: TOUCH_TARGET },
  figures: { alignItems: 'flex-start' },
});
