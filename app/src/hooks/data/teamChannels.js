import { api } from '../../services/sync/http';
import { showToast } from '../../services/ui/toast';
import { useRead } from './reads';
import { useAction } from './useAction';
import { useWorkspacePath } from './workspaces';

const changes = ['destination'];

export const useTeamChannels = () =>
  useRead(`${useWorkspacePath()}/channels`, { watches: changes, select: (reply) => reply.data });

/** Adds a channel or, given its `id`, changes what it hears. */
export function useSaveTeamChannel(id, onDone) {
  const path = useWorkspacePath();
  const url = id ? `/channels/${id}` : `${path}/channels`;
  return useAction((fields) => api.post(url, fields), { changes, inline: true, onDone });
}

export const useTestTeamChannel = () =>
  useAction((id) => api.post(`/channels/${id}/test`), {
    onDone: () => showToast('Test sent. The channel’s row shows how it went'),
  });

export const useRemoveTeamChannel = (onDone) =>
  useAction((id) => api.delete(`/channels/${id}`), { changes, onDone });
