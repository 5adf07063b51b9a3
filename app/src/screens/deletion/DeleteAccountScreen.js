import { Button } from '../../components/common/Button';
import { SectionLabel } from '../../components/common/Card';
import { ErrorText } from '../../components/common/Fields';
import { RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { Consequences } from '../../components/deletion/Consequences';
import { AccountExportRow, WorkspaceExportRow } from '../../components/deletion/ExportRows';
import { OwnedWorkspace } from '../../components/deletion/OwnedWorkspace';
import { useDeleteAccount } from '../../hooks/data/deletion';
import { useWorkspaces } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';

const GOES = [
  'Your name, e-mail address and Google link',
  'Your devices, channels and notification settings',
  'Your place in every workspace',
];
const STAYS = [
  'The text of your comments and notes, signed “Former member”',
  'Items, history and reports that you made for a team, without your name',
];

export function DeleteAccountScreen() {
  const owned = useWorkspaces().data?.filter(({ role }) => role === 'owner') ?? [];
  const solo = owned.filter(({ memberCount }) => memberCount === 1);
  const shared = owned.filter(({ memberCount }) => memberCount > 1);
  const deletion = useDeleteAccount();

  async function askThenDelete() {
    const alongWith = solo
      .map(({ name }) => ` ${name} is deleted too, with all that is in it.`)
      .join('');
    const message = `This takes effect at once and cannot be undone.${alongWith} Comments that you wrote for a team keep their text.`;
    if (
      await confirm({
        title: 'Delete your data?',
        message,
        action: 'Delete everything',
        danger: true,
      })
    )
      deletion.run(solo);
  }

  const footer = (
    <>
      <ErrorText error={deletion.error} />
      {shared.length > 0 && (
        <Text variant="small" color="secondary">
          Transfer or delete the workspaces that you own first.
        </Text>
      )}
      <Button
        label="Delete my data"
        kind="danger"
        disabled={shared.length > 0}
        busy={deletion.busy}
        onPress={askThenDelete}
      />
    </>
  );
  return (
    <StackScreen title="Delete my data" footer={footer}>
      {shared.length > 0 && <SectionLabel>First, hand over your teams</SectionLabel>}
      {shared.map((workspace) => (
        <OwnedWorkspace key={workspace.id} workspace={workspace} />
      ))}
      <RowGroup title="Keep a copy">
        <AccountExportRow />
        {solo.map((workspace) => (
          <WorkspaceExportRow key={workspace.id} workspace={workspace} />
        ))}
      </RowGroup>
      <Consequences
        goes={[
          ...GOES,
          ...solo.map(({ name }) => `${name}, which only you are in, with all its projects`),
        ]}
        stays={STAYS}
      />
    </StackScreen>
  );
}
