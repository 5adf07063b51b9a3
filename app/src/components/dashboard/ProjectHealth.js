import { isSurging } from '../../../../rules/projectHealth';
import { plural } from '../../../../rules/text';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { useNow } from '../../hooks/ui/useNow';
import { SPACE } from '../../theme/tokens';
import { formatAgo, formatCount } from '../../utils/format';
import { ListCard, SectionLabel } from '../common/Card';
import { Meta } from '../common/Facts';
import { Column, Row } from '../common/Layout';
import { Tag } from '../common/Tag';
import { Text } from '../common/Text';

const ALL_CLEAR = { label: 'All clear', icon: 'checkmark-circle', tone: 'green' };
const NO_EVENTS = { label: 'No events yet', icon: 'ellipse-outline', tone: 'grey' };

/** The worst thing to say of a project comes first, and colours its stripe. */
function tagsOf(health) {
  const { monitorsDown, worstSeverity, lastEventAt } = health;
  const troubles = [
    monitorsDown > 0 && {
      label: `${plural(monitorsDown, 'monitor')} down`,
      icon: 'pulse',
      tone: 'rose',
    },
    SEVERITY_LOOKS[worstSeverity],
    isSurging(health) && { label: 'Above usual', icon: 'trending-up', tone: 'amber' },
  ].filter(Boolean);
  return troubles.length > 0 ? troubles : [lastEventAt ? ALL_CLEAR : NO_EVENTS];
}

function HealthLine({ health, onPress }) {
  const now = useNow();
  const { name, openAlerts, errorsToday, usualErrors, lastEventAt } = health;
  const tags = tagsOf(health);
  const usually = usualErrors === null ? '' : `, usually ${formatCount(usualErrors)}`;
  return (
    <ListCard testID="project-health" tone={tags[0].tone} onPress={onPress}>
      <Row spread>
        <Column grow>
          <Text variant="rowTitle" numberOfLines={1}>
            {name}
          </Text>
        </Column>
        {openAlerts > 0 && (
          <Text variant="chip" color="secondary">{`${formatCount(openAlerts)} open`}</Text>
        )}
      </Row>
      <Row wrap gap={6}>
        {tags.map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </Row>
      {lastEventAt && (
        <Row wrap spread gap={4}>
          <Meta icon="stats-chart-outline">{`${formatCount(errorsToday)} today${usually}`}</Meta>
          <Meta icon="time-outline">{`Last event ${formatAgo(lastEventAt, now)}`}</Meta>
        </Row>
      )}
    </ListCard>
  );
}

export function ProjectHealth({ projects, onOpen }) {
  return (
    <Column gap={SPACE.list}>
      <SectionLabel>Project health</SectionLabel>
      {projects.map((health) => (
        <HealthLine key={health.projectId} health={health} onPress={() => onOpen(health)} />
      ))}
    </Column>
  );
}
