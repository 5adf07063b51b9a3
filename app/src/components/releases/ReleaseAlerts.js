import { useNavigation } from '@react-navigation/native';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { useAlertsOf } from '../../hooks/ui/useAlertsOf';
import { SPACE } from '../../theme/tokens';
import { formatCount } from '../../utils/format';
import { AlertSummaryLines } from '../alerts/AlertSummaryLines';
import { Button } from '../common/Button';
import { ListCard, SectionLabel } from '../common/Card';
import { Column } from '../common/Layout';
import { SectionNotLoaded } from '../common/SectionNotLoaded';

/** `alerts` is from `useReleaseAlerts`. Nothing if there are none. */
export function ReleaseAlerts({ alerts, release }) {
  const navigation = useNavigation();
  const { byRelease } = useAlertsOf();
  // Silence would read as "no alerts", which only the server can say.
  if (!alerts.data) return release.state === 'released' && <SectionNotLoaded query={alerts} />;
  if (alerts.data.length === 0) return null;
  const total = alerts.firstPage?.total ?? alerts.data.length;
  return (
    <Column gap={SPACE.list} testID="release-alerts">
      <SectionLabel>{`Alerts new or back in it · ${formatCount(total)}`}</SectionLabel>
      {alerts.data.map((alert) => (
        <ListCard
          key={alert.id}
          tone={alert.status === 'resolved' ? 'grey' : SEVERITY_LOOKS[alert.severity].tone}
          onPress={() => navigation.navigate('AlertDetail', { id: alert.id })}
        >
          <AlertSummaryLines alert={alert} />
        </ListCard>
      ))}
      {alerts.hasMore && (
        <Button kind="plain" small label="Show more alerts" onPress={alerts.loadMore} />
      )}
      <Button
        kind="plain"
        small
        label="All alerts seen in it"
        onPress={() => byRelease(release.version, release.projectId)}
      />
    </Column>
  );
}
