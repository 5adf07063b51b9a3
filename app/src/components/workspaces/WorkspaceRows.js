import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { can } from '../../../../rules/permissions';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { describeWorkspace, WorkspaceSwitcher } from './WorkspaceSwitcher';

export function WorkspaceRows({ workspace }) {
  const { navigate } = useNavigation();
  const [isSwitching, setSwitching] = useState(false);
  return (
    <>
      <RowGroup title="Workspace">
        <GroupRow
          leading={<Avatar name={workspace.name} />}
          label={workspace.name}
          detail={describeWorkspace(workspace)}
          aria-label={`${workspace.name}, switch workspace`}
          trailing={<Icon name="swap-vertical" color="link" />}
          onPress={() => setSwitching(true)}
        />
        <GroupRow icon="cube-outline" label="Projects" onPress={() => navigate('Projects')} />
        <GroupRow icon="people-outline" label="Members" onPress={() => navigate('Members')} />
        {workspace.memberCount > 1 && (
          <GroupRow icon="calendar-outline" label="On call" onPress={() => navigate('OnCall')} />
        )}
        {can(workspace.role, 'manageWorkspace') && (
          <GroupRow
            icon="chatbubbles-outline"
            label="Team channels"
            onPress={() => navigate('TeamChannels')}
          />
        )}
        {can(workspace.role, 'manageWorkspace') && (
          <GroupRow
            icon="globe-outline"
            label="Name and time zone"
            onPress={() => navigate('Workspace')}
          />
        )}
      </RowGroup>
      {isSwitching && <WorkspaceSwitcher onClose={() => setSwitching(false)} />}
    </>
  );
}
