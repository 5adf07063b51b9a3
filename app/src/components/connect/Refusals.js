import { REFUSAL_RETENTION } from '../../../../rules/limits';
import { DAY } from '../../../../rules/time';
import { REFUSAL_LOOKS } from '../../config/refusalLooks';
import { formatCount } from '../../utils/format';
import { GroupRow, RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';

export function Refusals({ refusals }) {
  return (
    <RowGroup
      title={`Refused in the last ${REFUSAL_RETENTION / DAY} days`}
      note="A wrong key belongs to no project, so it is not counted here."
    >
      {refusals.length === 0 && <GroupRow icon="checkmark" tone="green" label="Nothing refused" />}
      {refusals.map(({ reason, count }) => (
        <GroupRow
          key={reason}
          testID={`refused-${reason}`}
          tone="amber"
          {...REFUSAL_LOOKS[reason]}
          trailing={<Text variant="heading">{formatCount(count)}</Text>}
        />
      ))}
    </RowGroup>
  );
}
