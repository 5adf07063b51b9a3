import { ActivityIndicator } from 'react-native';
import { useExport } from '../../hooks/data/deletion';
import { Icon } from '../common/Icon';
import { GroupRow } from '../common/RowGroup';

function ExportRow({ path, kind, ...row }) {
  const { run, busy } = useExport(path, kind);
  const trailing = busy ? (
    <ActivityIndicator aria-label="Exporting" />
  ) : (
    <Icon name="download-outline" />
  );
  return <GroupRow {...row} trailing={trailing} disabled={busy} onPress={run} />;
}

export const AccountExportRow = () => (
  <ExportRow
    path="/me"
    kind="account"
    icon="person-outline"
    label="Export my data"
    detail="Your profile, devices, settings and all that you wrote"
  />
);

export const WorkspaceExportRow = ({ workspace }) => (
  <ExportRow
    path={`/workspaces/${workspace.id}`}
    kind="workspace"
    icon="business-outline"
    label={`Export ${workspace.name}`}
    detail="Every project, alert, event, item and report"
  />
);
