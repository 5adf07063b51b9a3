import { useState } from 'react';
import { Button } from '../../components/common/Button';
import { GroupRow, RowGroup } from '../../components/common/RowGroup';
import { StackScreen } from '../../components/common/Screen';
import { EmptyState, Loaded } from '../../components/common/States';
import { InviteSheet } from '../../components/workspaces/InviteSheet';
import { MemberList } from '../../components/workspaces/MemberList';
import { OpenInvites } from '../../components/workspaces/OpenInvites';
import { useLeaveWorkspace } from '../../hooks/data/members';
import { useCan, useIsSolo, useMembers, useWorkspace } from '../../hooks/data/workspaces';

export function MembersScreen() {
  const workspace = useWorkspace();
  const members = useMembers();
  const isOwner = useCan('manageMembers');
  const isSolo = useIsSolo();
  const leave = useLeaveWorkspace(workspace);
  const [isInviting, setInviting] = useState(false);
  const invite = () => setInviting(true);
  if (!workspace) return null;
  return (
    <StackScreen
      title="Members"
      footer={
        isOwner &&
        !isSolo && <Button label="Invite a teammate" icon="person-add-outline" onPress={invite} />
      }
    >
      <Loaded query={members}>
        {(list) =>
          isSolo ? (
            <EmptyState
              icon="person-outline"
              title="Just you"
              message="Invite someone to share alerts, assign bugs and talk them through."
              action={{ label: 'Work with a team', kind: 'primary', onPress: invite }}
            />
          ) : (
            <MemberList workspace={workspace} members={list} />
          )
        }
      </Loaded>
      {isOwner ? (
        <OpenInvites />
      ) : (
        <RowGroup>
          <GroupRow icon="exit-outline" label="Leave workspace" danger onPress={leave.run} />
        </RowGroup>
      )}
      {isInviting && <InviteSheet workspace={workspace} onClose={() => setInviting(false)} />}
    </StackScreen>
  );
}
