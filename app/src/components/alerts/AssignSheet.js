import { useMembers, useProfile } from '../../hooks/data/workspaces';
import { Avatar } from '../common/Avatar';
import { OptionSheet } from '../common/Sheet';

export function AssignSheet({ value, onChoose, onClose }) {
  const ownId = useProfile()?.id;
  const members = [...(useMembers().data ?? [])].sort(
    (a, b) => (b.userId === ownId) - (a.userId === ownId),
  );
  const options = members.map(({ userId, displayName, label }) => ({
    value: userId,
    label: userId === ownId ? `${displayName} (you)` : label,
    leading: <Avatar name={displayName} />,
  }));
  return (
    <OptionSheet
      title="Assign to"
      options={[...options, { value: null, label: 'Nobody', icon: 'person-remove-outline' }]}
      value={value}
      onChoose={onChoose}
      onClose={onClose}
    />
  );
}
