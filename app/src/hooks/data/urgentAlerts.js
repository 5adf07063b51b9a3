import { isUrgent, URGENT } from '../../../../rules/urgency';
import { useRecordList } from './reads';
import { useWorkspacePath } from './workspaces';

/**
 * The `worst` alerts that wait for an answer, and their `total`, once known. `data` also has those
 * that were answered since the last fetch.
 */
export function useUrgentAlerts(projectId) {
  const list = useRecordList('alert', `${useWorkspacePath()}/alerts/urgent`, {
    params: { projectId },
    watches: ['alert', 'project'],
  });
  if (!list.firstPage) return { ...list, data: undefined };
  // An alert that was raised on this device is laid over every list.
  const data = list.data.filter((alert) => !projectId || alert.projectId === projectId);
  const waiting = data.filter(isUrgent);
  const unlisted = Math.max(0, list.firstPage.total - URGENT.listed);
  return { ...list, data, worst: waiting.slice(0, URGENT.shown), total: waiting.length + unlisted };
}
