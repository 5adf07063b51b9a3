import { canApply, isOffered } from '../../../../rules/alerts';
import { plural } from '../../../../rules/text';
import { ALERT_ACTION_LOOKS } from '../../config/alertLooks';
import { IN_NEXT_RELEASE } from '../../hooks/data/alerts';
import { assignSelection, deleteSelection, triageSelection } from '../../hooks/data/alertSelection';
import { mergeAlerts } from '../../hooks/data/merging';
import { useCan, useIsSolo } from '../../hooks/data/workspaces';
import { confirm } from '../../services/ui/confirm';
import { AssignSheet } from './AssignSheet';
import { MergeSheet } from './MergeSheet';
import { MuteSheet } from './MuteSheet';

/** Where a selection reaches beyond the loaded pages, a question takes the place of Undo. */
function triage(action, more) {
  const { label, icon } = ALERT_ACTION_LOOKS[action];
  const askFirst = (count) =>
    confirm({
      title: `${label} ${plural(count, 'alert')}?`,
      message: 'Any that has joined the list or got worse since you chose is left as it is.',
      action: `${label} all`,
    });
  return {
    label,
    icon,
    applies: ({ count, alerts, beyond }) =>
      beyond
        ? count > 0 && beyond.filter.status.some((status) => canApply(action, status))
        : alerts.some((alert) => isOffered(action, alert)),
    async run(selection, options) {
      if (selection.beyond && !(await askFirst(selection.count))) return false;
      await triageSelection(selection, action, options);
      return true;
    },
    ...more,
  };
}

const RESOLVE = triage('resolve');

const RESOLVE_IN_NEXT_RELEASE = {
  label: 'Resolve in next release',
  icon: 'checkmark-done',
  applies: (selection) =>
    RESOLVE.applies(selection) && selection.alerts.some(({ lastRelease }) => lastRelease),
  run: (selection) => RESOLVE.run(selection, IN_NEXT_RELEASE),
};

const hasAny = ({ count, alerts, beyond }) => (beyond ? count : alerts.length) > 0;

const MERGE = {
  label: 'Merge',
  icon: 'git-merge',
  applies: ({ count }) => count > 1,
  Sheet: MergeSheet,
  async run({ alerts }, kept) {
    await mergeAlerts(alerts, kept);
    return true;
  },
};

const ASSIGN = {
  label: 'Assign',
  icon: 'person-add-outline',
  applies: hasAny,
  Sheet: AssignSheet,
  async run(selection, assigneeId) {
    await assignSelection(selection, assigneeId);
    return true;
  },
};

const DELETE = {
  label: 'Delete',
  icon: 'trash-outline',
  danger: true,
  applies: hasAny,
  async run(selection) {
    const agreed = await confirm({
      title: `Delete ${plural(selection.count, 'alert')}?`,
      message: 'Events and history go too, for good. A later event opens a new alert.',
      action: 'Delete for good',
      danger: true,
    });
    if (agreed) await deleteSelection(selection);
    return agreed;
  },
};

/**
 * What can be done to a selection, by name: `{label, icon, danger, applies(selection), Sheet,
 * run(selection, choice)}`. A `Sheet` first asks for the choice, and `run` resolves to whether it
 * went ahead. Those that have no button on the bar are under More.
 */
export function useSelectionActions() {
  const mayDelete = useCan('deleteAlert');
  const isSolo = useIsSolo();
  return {
    acknowledge: triage('acknowledge'),
    resolve: RESOLVE,
    resolveInNextRelease: RESOLVE_IN_NEXT_RELEASE,
    mute: triage('mute', { Sheet: MuteSheet }),
    unmute: triage('unmute'),
    reopen: triage('reopen'),
    ...(!isSolo && { assign: ASSIGN }),
    merge: MERGE,
    ...(mayDelete && { delete: DELETE }),
  };
}
