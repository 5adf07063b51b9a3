import { plural } from '../../../../rules/text';
import { splitPart, useIsSplitWaiting } from '../../hooks/data/merging';
import { useProject } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';
import { Button } from '../common/Button';
import { GroupRow, RowGroup } from '../common/RowGroup';

function Part({ alert, part }) {
  const isWaiting = useIsSplitWaiting(part);
  const isReadOnly = useProject(alert.projectId)?.archived;

  async function split() {
    const agreed = await confirm({
      title: 'Split this part off?',
      message: `Later events of “${part.title}” open an alert of their own. Those so far stay here.`,
      action: 'Split off',
    });
    if (agreed) await splitPart(alert, part);
  }

  const detail = [
    `Brought ${plural(part.eventCount, 'event')}`,
    part.splitAt ? 'Split off since' : isWaiting && 'Split off (not sent yet)',
  ];
  const canSplit = part.canSplit && !isWaiting && !isReadOnly;
  return (
    <GroupRow
      label={part.title}
      detail={detail.filter(Boolean).join(' · ')}
      trailing={canSplit && <Button small kind="secondary" label="Split" onPress={split} />}
    />
  );
}

/** The alerts that were merged into this one. */
export function MergedParts({ alert, parts }) {
  return (
    <RowGroup title="Merged into this alert">
      {parts.map((part) => (
        <Part key={part.id} alert={alert} part={part} />
      ))}
    </RowGroup>
  );
}
