import { useMemberName, useProfile } from '../../hooks/data/workspaces';
import { formatShift } from '../../utils/shiftWords';
import { Avatar } from '../common/Avatar';
import { GroupRow, RowGroup } from '../common/RowGroup';

/** Stretches of `{userId, from, to}`. A row may open something, or end in `trailingOf(shift)`. */
export function ShiftList({ shifts, now, onOpen, trailingOf, ...group }) {
  const nameOf = useMemberName();
  const ownId = useProfile()?.id;
  return (
    <RowGroup {...group}>
      {shifts.map((shift, place) => (
        <GroupRow
          key={shift.id ?? place}
          testID="shift"
          leading={<Avatar name={nameOf(shift.userId)} />}
          label={nameOf(shift.userId) + (shift.userId === ownId ? ' (you)' : '')}
          detail={formatShift(shift, now)}
          trailing={trailingOf?.(shift)}
          onPress={onOpen && (() => onOpen(shift))}
        />
      ))}
    </RowGroup>
  );
}
