import { StyleSheet } from 'react-native';
import { useUrgentAlerts } from '../../hooks/data/urgentAlerts';
import { useHeldRows } from '../../hooks/ui/useHeldRows';
import { useIsCurrent } from '../../hooks/ui/useIsCurrent';
import { useIsWide } from '../../hooks/ui/useIsWide';
import { useNow } from '../../hooks/ui/useNow';
import { useConnection } from '../../services/sync/connection';
import { RADIUS, SPACE, TOUCH_TARGET } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { isCutOff } from '../connect/OldKey';
import { troubleHeadline } from './troubleHeadline';
import { UrgentAlert } from './UrgentAlert';

/** Of one height whatever it says, so that nothing below it moves. */
function Headline({ title, detail, icon, tone, onCatchUp }) {
  const { tones } = useTheme();
  return (
    <Row testID="headline" style={[styles.headline, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} tone={tone} />
      <Row wrap spread gap={0} role="status" style={styles.words}>
        <Text variant="strong" tone={tone} style={styles.title}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="meta" tone={tone} aria-live="off">
            {detail}
          </Text>
        )}
      </Row>
      {onCatchUp && <Button small kind="secondary" label="Show" onPress={onCatchUp} />}
    </Row>
  );
}

/** The worst alerts that nobody has answered, or one line. While `isHeld` no card comes, goes or moves. */
export function Trouble({ projectId, projects, dashboard, isHeld }) {
  const urgent = useUrgentAlerts(projectId);
  const { rows, isBehind, catchUp } = useHeldRows(urgent.worst, urgent.data, isHeld);
  const isOffline = useConnection(({ online }) => !online);
  const isWide = useIsWide();
  const lastEventOf = ({ id }) =>
    dashboard.data?.projects.find((health) => health.projectId === id)?.lastEventAt;
  const headline = troubleHeadline({
    total: urgent.total,
    isCurrent: useIsCurrent(urgent),
    hasFailed: isOffline || Boolean(urgent.error ?? dashboard.error),
    dashboard: dashboard.data,
    isCutOff: projects.some((project) => isCutOff(project, lastEventOf(project))),
    now: useNow(),
  });
  return (
    <Column gap={SPACE.list}>
      <Headline {...headline} onCatchUp={isBehind && catchUp} />
      {rows.length > 0 && (
        <Column gap={SPACE.list} style={isWide && styles.across}>
          {rows.map((alert, place) => (
            // With its place in the key, a button that has moved takes no tap for a moment.
            <UrgentAlert
              key={`${place}:${alert.id}`}
              alert={alert}
              style={isWide && styles.share}
            />
          ))}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  headline: {
    minHeight: TOUCH_TARGET + 8,
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: RADIUS.row,
  },
  words: { flex: 1, paddingVertical: 4, paddingRight: 10 },
  title: { flexShrink: 1, paddingRight: 8 },
  across: { flexDirection: 'row' },
  share: { flex: 1 },
});
