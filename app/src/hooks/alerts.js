import { ALERT_ACTIONS } from '../../../rules/alerts';
import { UNDO_WINDOW } from '../../../rules/limits';
import { ALERT_ACTION_LOOKS } from '../config/alertLooks';
import { showToast } from '../services/toast';
import { cancelWrite, enqueueWrite } from '../services/writeQueue';
import { useRecord, useRecordList } from './reads';
import { useWorkspacePath } from './workspaces';

export const useAlerts = (filters) =>
  useRecordList('alert', `${useWorkspacePath()}/alerts`, {
    params: filters,
    includes: (alert) => filters.status.includes(alert.status),
  });

export const useAlert = (id) => useRecord('alert', id, `/alerts/${id}`);

export const triageAlert = (alert, action, { body, holdFor } = {}) =>
  enqueueWrite({
    label: `${ALERT_ACTION_LOOKS[action].label} “${alert.title}”`,
    url: `/alerts/${alert.id}/${action}`,
    body,
    kind: 'alert',
    patch: { ids: [alert.id], values: { status: ALERT_ACTIONS[action].to } },
    holdFor,
  });

export async function triageWithUndo(alert, action) {
  const writeId = await triageAlert(alert, action, { holdFor: UNDO_WINDOW });
  showToast(ALERT_ACTION_LOOKS[action].done, {
    label: 'Undo',
    onPress: () => cancelWrite(writeId),
  });
}
