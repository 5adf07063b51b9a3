import { PUSH } from '../../../../rules/push';
import { SEVERITIES } from '../../../../rules/severity';
import { Button } from '../../components/common/Button';
import { SegmentedField } from '../../components/common/ChoiceFields';
import { Column } from '../../components/common/Layout';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { NotLoaded } from '../../components/common/States';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Channels, Devices } from '../../components/push/Destinations';
import { DoNotDisturbRow } from '../../components/push/DoNotDisturbRow';
import { OptOuts } from '../../components/push/OptOuts';
import { PermissionBanner } from '../../components/push/PermissionBanner';
import { ReachSummary } from '../../components/push/ReachSummary';
import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { useDestinations, usePushPreferences, useTestPush } from '../../hooks/data/push';
import { SPACE } from '../../theme/tokens';
import { optionsOf } from '../../utils/options';

const describeQuietHours = ({ quietStart, quietEnd, timeZone }) =>
  quietStart && quietEnd ? `${quietStart} to ${quietEnd}, ${timeZone}` : 'Off';

export function NotificationsScreen({ navigation }) {
  const { data: preferences, change, ...preferencesQuery } = usePushPreferences();
  const { data: destinations, ...destinationsQuery } = useDestinations();
  const test = useTestPush();
  if (!preferences || !destinations) {
    return (
      <StackScreen title="Notifications">
        <NotLoaded query={preferences ? destinationsQuery : preferencesQuery} />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Notifications">
      <Column gap={SPACE.section}>
        <Column gap={SPACE.list}>
          <ReachSummary
            preferences={preferences}
            destinations={destinations}
            onAddChannel={() => navigation.navigate('AddChannel')}
          />
          <PermissionBanner />
          <Button
            kind="secondary"
            icon="paper-plane-outline"
            label="Send a test push"
            busy={test.busy}
            onPress={test.run}
          />
        </Column>
        <SegmentedField
          label="Minimum severity"
          options={optionsOf(SEVERITY_LOOKS, SEVERITIES)}
          value={preferences.minSeverity}
          onChange={(minSeverity) => change({ minSeverity })}
        />
        <RowGroup>
          <GroupRow
            icon="moon-outline"
            label="Quiet hours"
            detail={describeQuietHours(preferences)}
            onPress={() => navigation.navigate('QuietHours')}
          />
          <SwitchRow
            icon="repeat"
            label="Repeat critical alerts"
            detail={`Every 10 minutes, ${PUSH.reminders} times, until someone responds`}
            value={preferences.reminders}
            onChange={(reminders) => change({ reminders })}
          />
        </RowGroup>
        <DoNotDisturbRow />
        <Channels destinations={destinations} />
        <Devices destinations={destinations} />
        <OptOuts />
      </Column>
    </StackScreen>
  );
}
