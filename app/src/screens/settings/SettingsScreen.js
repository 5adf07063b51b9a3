import { plural } from '../../../../rules/text';
import { AccountRows } from '../../components/accounts/AccountRows';
import { ProfileCard } from '../../components/accounts/ProfileCard';
import { SegmentedField } from '../../components/common/ChoiceFields';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { PermissionBanner } from '../../components/push/PermissionBanner';
import { WorkspaceRows } from '../../components/workspaces/WorkspaceRows';
import { useCan, useProfile, useWorkspace } from '../../hooks/data/workspaces';
import { usePreferences } from '../../services/session/preferences';
import { useWriteQueue } from '../../services/sync/writeQueue';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }) {
  const workspace = useWorkspace();
  const isOwner = useCan('manageWorkspace');
  const theme = usePreferences((preferences) => preferences.theme);
  const unsent = useWriteQueue(({ writes }) => writes.length);
  const link = (screen, label, icon, more) => (
    <GroupRow label={label} icon={icon} onPress={() => navigation.navigate(screen)} {...more} />
  );
  if (!useProfile()) return null;
  return (
    <StackScreen title="Settings">
      <ProfileCard />
      {workspace && (
        <>
          <PermissionBanner />
          <RowGroup>{link('Notifications', 'Notifications', 'notifications-outline')}</RowGroup>
          <WorkspaceRows workspace={workspace} />
        </>
      )}
      <SegmentedField
        label="Theme"
        options={THEME_OPTIONS}
        value={theme}
        onChange={(chosen) => usePreferences.setState({ theme: chosen })}
      />
      <AccountRows />
      <RowGroup title="Data">
        {workspace &&
          link('NotSent', 'Offline changes', 'cloud-upload-outline', {
            detail: unsent > 0 && `${plural(unsent, 'change')} not sent`,
          })}
        {link('ExportData', 'Export data', 'download-outline')}
        {isOwner && link('EraseCustomer', 'Erase a customer’s events', 'cut-outline')}
        {isOwner && link('DeleteWorkspace', 'Delete workspace', 'trash-outline', { danger: true })}
        {link('DeleteAccount', 'Delete my data', 'person-remove-outline', { danger: true })}
      </RowGroup>
    </StackScreen>
  );
}
