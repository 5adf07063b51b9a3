import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { plural } from '../../../../rules/text';
import { SECOND } from '../../../../rules/time';
import { ROLE_LOOKS } from '../../config/roleLooks';
import { useWorkspaceId, useWorkspaces } from '../../hooks/data/workspaces';
import { openWorkspace } from '../../services/session/session';
import { PasteLinkSheet } from '../accounts/PasteLinkButton';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';

export const INVITE_HINT = 'The invite link that the workspace’s owner sent you.';

// Alerts are live only for the open workspace, so the others' counts are asked for.
const FRESH_COUNTS = { staleTime: 0, refetchInterval: 10 * SECOND };

export const describeWorkspace = ({ role, memberCount }) =>
  memberCount === 1 ? 'Just you' : `${ROLE_LOOKS[role].label} · ${plural(memberCount, 'member')}`;

/** A sheet of the user's workspaces, each with its open criticals. */
export function WorkspaceSwitcher({ onClose }) {
  const navigation = useNavigation();
  const workspaces = useWorkspaces(FRESH_COUNTS).data ?? [];
  const openId = useWorkspaceId();
  const [isPasting, setPasting] = useState(false);

  function choose({ id }) {
    onClose();
    navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    openWorkspace(id);
  }

  function create() {
    onClose();
    navigation.navigate('NewWorkspace');
  }

  if (isPasting) return <PasteLinkSheet hint={INVITE_HINT} onClose={onClose} />;
  return (
    <Sheet title="Workspaces" onClose={onClose}>
      <RowGroup>
        {workspaces.map((workspace) => (
          <GroupRow
            key={workspace.id}
            leading={<Avatar name={workspace.name} />}
            label={workspace.name}
            detail={describeWorkspace(workspace)}
            aria-current={workspace.id === openId}
            trailing={
              <Row>
                {workspace.openCriticals > 0 && (
                  <Tag tone="rose" label={`${workspace.openCriticals} critical`} />
                )}
                {workspace.id === openId && <Icon name="checkmark" color="link" />}
              </Row>
            }
            onPress={() => choose(workspace)}
          />
        ))}
      </RowGroup>
      <RowGroup>
        <GroupRow icon="add" label="New workspace" onPress={create} />
        <GroupRow
          icon="link-outline"
          label="Join with an invite"
          onPress={() => setPasting(true)}
        />
      </RowGroup>
    </Sheet>
  );
}
