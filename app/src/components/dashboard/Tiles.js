import { StyleSheet } from 'react-native';
import { SEVERITIES } from '../../../../rules/severity';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { PRIORITY_LOOKS } from '../../config/workLooks';
import { SPACE } from '../../theme/tokens';
import { Column, Row } from '../common/Layout';
import { ReleaseTile } from './ReleaseTile';
import { CountTile } from './Tile';

const partsOf = (looks, counts, open) =>
  Object.entries(looks).map(([value, { label, tone }]) => ({
    label,
    tone,
    count: counts[value],
    onPress: () => open(value),
  }));

export function Tiles({ dashboard, lists }) {
  const { openAlerts, openBugs, tasksInProgress, nextRelease } = dashboard;
  const worst = SEVERITIES.findLast((severity) => openAlerts.bySeverity[severity] > 0);
  return (
    <Column gap={SPACE.list}>
      <Row gap={SPACE.list} style={styles.pair}>
        <CountTile
          label="Open alerts"
          icon={worst ? 'notifications' : 'checkmark-circle'}
          tone={worst ? SEVERITY_LOOKS[worst].tone : 'green'}
          count={openAlerts.total}
          onPress={lists.openAlerts}
          parts={partsOf(SEVERITY_LOOKS, openAlerts.bySeverity, (severity) =>
            lists.openAlerts({ severity: [severity] }),
          )}
        />
        <CountTile
          label="Open bugs"
          icon="bug"
          tone="amber"
          count={openBugs.total}
          onPress={lists.openBugs}
          parts={partsOf(PRIORITY_LOOKS, openBugs.byPriority, (priority) =>
            lists.openBugs({ priority: [priority] }),
          )}
        />
      </Row>
      <Row gap={SPACE.list} style={styles.pair}>
        <CountTile
          label="Tasks in progress"
          icon="time"
          tone="sky"
          count={tasksInProgress}
          onPress={lists.openTasks}
        />
        <ReleaseTile release={nextRelease} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ pair: { alignItems: 'stretch' } });
