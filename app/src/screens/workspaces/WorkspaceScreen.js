import { useState } from 'react';
import { workspaceName } from '../../../../rules/workspaces';
import { FieldSheet } from '../../components/accounts/FieldSheet';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { TimeZoneSheet } from '../../components/workspaces/TimeZoneSheet';
import { useCan, useEditWorkspace, useWorkspace } from '../../hooks/data/workspaces';
import { nameOfZone } from '../../utils/timeZones';

function RenameSheet({ name, onClose }) {
  return (
    <FieldSheet
      title="Rename workspace"
      label="Workspace name"
      rule={workspaceName}
      value={name}
      save={useEditWorkspace('name', { inline: true, onDone: onClose })}
      onClose={onClose}
    />
  );
}

export function WorkspaceScreen() {
  const workspace = useWorkspace();
  const isOwner = useCan('manageWorkspace');
  const setTimeZone = useEditWorkspace('timeZone');
  const [editing, edit] = useState();
  const opener = (field) => (isOwner ? () => edit(field) : undefined);
  const close = () => edit(undefined);
  if (!workspace) return null;
  return (
    <StackScreen title="Workspace">
      <RowGroup note="The time zone decides where a day begins in charts, metrics and reports.">
        <GroupRow
          icon="text-outline"
          label="Name"
          detail={workspace.name}
          onPress={opener('name')}
        />
        <GroupRow
          icon="globe-outline"
          label="Time zone"
          detail={nameOfZone(workspace.timeZone)}
          onPress={opener('timeZone')}
        />
      </RowGroup>
      {editing === 'name' && <RenameSheet name={workspace.name} onClose={close} />}
      {editing === 'timeZone' && (
        <TimeZoneSheet value={workspace.timeZone} onChoose={setTimeZone.run} onClose={close} />
      )}
    </StackScreen>
  );
}
