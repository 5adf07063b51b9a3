import { SEVERITY_LOOKS } from '../../config/alertLooks';
import { CANCELLED_LOOK, ITEM_STATUS_LOOKS, PRIORITY_LOOKS } from '../../config/workLooks';
import { formatDay } from '../../utils/format';

const setOrCleared = (icon, what, value) => ({
  icon,
  did: value ? `set the ${what} to ${value}` : `cleared the ${what}`,
});

const WORDINGS = {
  created: ({ newValue }) => ({ icon: 'add', tone: 'blue', did: `created this ${newValue}` }),
  status: ({ newValue }) => {
    const { icon, tone, label } = ITEM_STATUS_LOOKS[newValue];
    return { icon, tone, did: `moved it to ${label}` };
  },
  priority: ({ oldValue, newValue }) => ({
    ...PRIORITY_LOOKS[newValue],
    did: `changed the priority from ${oldValue} to ${newValue}`,
  }),
  cancelled: ({ newValue }) =>
    newValue === 'true'
      ? { ...CANCELLED_LOOK, did: 'cancelled it' }
      : { icon: 'refresh', did: 'restored it' },
  assigneeId: ({ newValue }, { nameOf }) => ({
    icon: 'person',
    did: newValue ? `assigned it to ${nameOf(newValue)}` : 'unassigned it',
  }),
  releaseId: ({ oldValue, newValue }, { versionOf }) => ({
    icon: 'rocket',
    did: newValue ? `put it in ${versionOf(newValue)}` : `took it out of ${versionOf(oldValue)}`,
  }),
  projectId: ({ newValue }, { projectNameOf }) => ({
    icon: 'cube',
    did: `moved it to ${projectNameOf(newValue)}`,
  }),
  type: ({ newValue }) => ({ icon: 'swap-horizontal', did: `made it a ${newValue}` }),
  title: ({ oldValue }) => ({ icon: 'pencil', did: `renamed it from “${oldValue}”` }),
  description: () => ({ icon: 'pencil', did: 'edited the description' }),
  stepsToReproduce: () => ({ icon: 'pencil', did: 'edited the steps to reproduce' }),
  labels: ({ newValue }) => setOrCleared('pricetag', 'labels', newValue),
  dueDate: ({ newValue }) => setOrCleared('calendar', 'due date', newValue && formatDay(newValue)),
  severity: ({ newValue }) => setOrCleared('warning', 'severity', SEVERITY_LOOKS[newValue]?.label),
  environment: ({ newValue }) => setOrCleared('server', 'environment', newValue),
};

/**
 * An entry of an item's history as Timeline takes it. `names` is
 * `{nameOf, signatureOf, versionOf, projectNameOf}`.
 */
export function describeChange(entry, names) {
  const { icon, tone, did } = WORDINGS[entry.field](entry, names);
  const who = names.signatureOf(entry.actorId, entry.actorName);
  return { id: entry.id, at: entry.at, icon, tone, text: `${who} ${did}` };
}
