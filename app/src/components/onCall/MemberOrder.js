import { useMemberName, useMembers } from '../../hooks/data/workspaces';
import { Avatar } from '../common/Avatar';
import { Labelled } from '../common/Fields';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { GroupRow, RowGroup } from '../common/RowGroup';

/** A field whose `value` is the ids of those who take turns, in order. The rest are offered below. */
export function MemberOrder({ value, onChange, ...labelled }) {
  const nameOf = useMemberName();
  const others = (useMembers().data ?? []).filter(({ userId }) => !value.includes(userId));
  const without = (userId) => value.filter((id) => id !== userId);
  const movedUp = (userId, place) => [
    ...value.slice(0, place - 1),
    userId,
    ...without(userId).slice(place - 1),
  ];
  const button = (icon, label, ids) => (
    <IconButton icon={icon} color="secondary" label={label} onPress={() => onChange(ids)} />
  );
  return (
    <Labelled {...labelled}>
      <RowGroup>
        {value.map((userId, place) => (
          <GroupRow
            key={userId}
            leading={<Avatar name={nameOf(userId)} />}
            label={`${place + 1}. ${nameOf(userId)}`}
            trailing={
              <Row gap={0}>
                {place > 0 &&
                  button('arrow-up', `Move ${nameOf(userId)} up`, movedUp(userId, place))}
                {button('remove-circle-outline', `Take ${nameOf(userId)} out`, without(userId))}
              </Row>
            }
          />
        ))}
        {others.map(({ userId }) => (
          <GroupRow
            key={userId}
            icon="add"
            tone="blue"
            label={`Add ${nameOf(userId)}`}
            trailing={false}
            onPress={() => onChange([...value, userId])}
          />
        ))}
      </RowGroup>
    </Labelled>
  );
}
