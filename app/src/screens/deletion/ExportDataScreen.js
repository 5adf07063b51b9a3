import { RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { AccountExportRow, WorkspaceExportRow } from '../../components/deletion/ExportRows';
import { useWorkspaces } from '../../hooks/data/workspaces';

export function ExportDataScreen() {
  const owned = useWorkspaces().data?.filter(({ role }) => role === 'owner') ?? [];
  return (
    <StackScreen title="Export">
      <RowGroup note="Each export is one JSON file. It holds no keys or tokens. A workspace can be exported by its owner.">
        <AccountExportRow />
        {owned.map((workspace) => (
          <WorkspaceExportRow key={workspace.id} workspace={workspace} />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
