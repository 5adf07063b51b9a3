import { differences } from '../../../../rules/edits';
import { rememberKey, replaceKey, useShownKey } from '../../services/session/shownOnceKeys';
import { api } from '../../services/sync/http';
import { dropRecord, storeRecord } from '../../services/sync/liveCache';
import { enqueueEdit } from '../../services/sync/writeQueue';
import { confirm } from '../../services/ui/confirm';
import { useRead, useRecord, useRecordList } from './reads';
import { useAction } from './useAction';

export const useMonitors = (projectId) =>
  useRecordList('monitor', `/projects/${projectId}/monitors`);

export const useMonitor = (id) => useRecord('monitor', id, `/monitors/${id}`);

export const useMonitorResults = (id) =>
  useRead(`/monitors/${id}/results`, { watches: ['monitor'] });

/** A heartbeat's URL, while it is still in memory from its creation or rotation. */
export const usePingUrl = ({ id, keyVersion }) => useShownKey(id, keyVersion).key?.pingUrl;

function keep({ pingUrl, shownKeyVersion, ...monitor }) {
  if (pingUrl) rememberKey(monitor.id, { pingUrl, shownKeyVersion });
  storeRecord('monitor', monitor);
}

/** Needs a connection: the server makes the heartbeat's URL, and judges addresses and schedules. */
export function useSaveMonitor({ projectId, monitor }, onSaved) {
  function save(fields) {
    if (!monitor) return api.post(`/projects/${projectId}/monitors`, fields);
    const changes = differences(monitor, fields);
    const base = Object.fromEntries(Object.keys(changes).map((name) => [name, monitor[name]]));
    return api.post(`/monitors/${monitor.id}`, { changes, base });
  }
  return useAction(save, {
    inline: true,
    onDone(saved) {
      keep(saved);
      onSaved(saved);
    },
  });
}

export const setPaused = (monitor, paused) =>
  enqueueEdit({
    label: `${paused ? 'Pause' : 'Resume'} “${monitor.name}”`,
    url: `/monitors/${monitor.id}`,
    kind: 'monitor',
    record: monitor,
    values: { paused },
  });

const askingFirst = (question, { run, busy }) => ({
  busy,
  run: async () => (await confirm(question)) && run(),
});

export const useRotatePingUrl = ({ id }) =>
  askingFirst(
    {
      title: 'Make a new URL?',
      message: 'Any earlier URL stops working at once, so the job must be given the new one.',
      action: 'Make a new URL',
    },
    useAction(() => replaceKey(id, api.post(`/monitors/${id}/rotate`)), { onDone: keep }),
  );

export const useDeleteMonitor = ({ id, name, fromCheckIn }, onDeleted) =>
  askingFirst(
    {
      title: `Delete “${name}”?`,
      message: `Its results go with it, and any open alert of its own is resolved.${
        fromCheckIn ? ' It comes back if the job checks in again.' : ''
      }`,
      action: 'Delete',
      danger: true,
    },
    useAction(() => api.delete(`/monitors/${id}`), {
      onDone() {
        onDeleted();
        dropRecord('monitor', id);
      },
    }),
  );
