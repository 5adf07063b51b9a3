import { useState } from 'react';
import { RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { Consequences } from '../../components/deletion/Consequences';
import { DeleteByName } from '../../components/deletion/DeleteByName';
import { WorkspaceExportRow } from '../../components/deletion/ExportRows';
import { OwnersOnly } from '../../components/deletion/OwnersOnly';
import { useWorkspaceId, useWorkspaces } from '../../hooks/data/workspaces';

const GOES = [
  'Every project, with its alerts, events, items, releases and metrics',
  'Ingest keys, monitors, invites and reports',
  'Every member’s access, and the copy on their phones',
];
const STAYS = ['Members’ accounts and their other workspaces'];

export function DeleteWorkspaceScreen({ navigation, route }) {
  const openId = useWorkspaceId();
  // Fixed on arrival: the open workspace becomes another one as soon as this one is deleted.
  const [id] = useState(route.params?.id ?? openId);
  const workspace = useWorkspaces().data?.find((candidate) => candidate.id === id);
  const leave = () => navigation.isFocused() && navigation.canGoBack() && navigation.goBack();
  return (
    <StackScreen title="Delete workspace">
      {workspace?.role === 'owner' ? (
        <>
          <RowGroup title="Keep a copy">
            <WorkspaceExportRow workspace={workspace} />
          </RowGroup>
          <Consequences goes={GOES} stays={STAYS} />
          <DeleteByName kind="workspace" record={workspace} onDone={leave} />
        </>
      ) : (
        <OwnersOnly />
      )}
    </StackScreen>
  );
}
