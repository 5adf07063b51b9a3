import { useState } from 'react';
import { can, INVITABLE_ROLES } from '../../../../rules/permissions';
import { plural } from '../../../../rules/text';
import { ROLE_LOOKS } from '../../config/roleLooks';
import { useChangeRole, useRemoveMember, useTransferOwnership } from '../../hooks/data/members';
import { useProfile } from '../../hooks/data/workspaces';
import { formatDay } from '../../utils/format';
import { optionsOf } from '../../utils/options';
import { Avatar } from '../common/Avatar';
import { Labelled } from '../common/Fields';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { OptionRows, Sheet } from '../common/Sheet';
import { Tag } from '../common/Tag';

const OTHER_ACTIONS = [
  { value: 'transfer', label: 'Make owner', icon: ROLE_LOOKS.owner.icon },
  { value: 'remove', label: 'Remove from workspace', icon: 'person-remove-outline', danger: true },
];

const ROLE_OPTIONS = optionsOf(ROLE_LOOKS, INVITABLE_ROLES).map(({ value, label, icon }) => ({
  value,
  label,
  icon,
}));

const ownerFirst = (a, b) =>
  (b.role === 'owner') - (a.role === 'owner') || a.displayName.localeCompare(b.displayName);

function MemberRow({ member, onPress }) {
  const isMe = member.userId === useProfile().id;
  const { label, tone } = ROLE_LOOKS[member.role];
  return (
    <GroupRow
      testID="member-row"
      leading={<Avatar name={member.displayName} size={40} />}
      label={isMe ? `${member.displayName} (you)` : member.label}
      detail={member.email ?? `Joined ${formatDay(member.joinedAt)}`}
      tag={<Tag label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}

/** Only the owner can open a member, to change their role, hand over to them or remove them. */
export function MemberList({ workspace, members }) {
  const [chosen, choose] = useState();
  const changeRole = useChangeRole();
  const transfer = useTransferOwnership();
  const remove = useRemoveMember();
  const mayManage = (member) => can(workspace.role, 'manageMembers') && member.role !== 'owner';
  const close = () => choose(undefined);
  return (
    <>
      <RowGroup title={plural(members.length, 'member')}>
        {[...members].sort(ownerFirst).map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            onPress={mayManage(member) ? () => choose(member) : undefined}
          />
        ))}
      </RowGroup>
      {chosen && (
        <Sheet title={chosen.label} onClose={close}>
          <Labelled label="Role">
            <OptionRows
              options={ROLE_OPTIONS}
              value={chosen.role}
              onChoose={(role) => changeRole.run({ ...chosen, role })}
              onClose={close}
            />
          </Labelled>
          <OptionRows
            options={OTHER_ACTIONS}
            onChoose={(action) =>
              action === 'remove' ? remove.run(chosen) : transfer.run({ workspace, member: chosen })
            }
            onClose={close}
          />
        </Sheet>
      )}
    </>
  );
}
