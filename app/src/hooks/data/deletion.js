import { SECOND } from '../../../../rules/time';
import { download } from '../../services/platform/download';
import { saveFile } from '../../services/platform/saveFile';
import { deleteAccount } from '../../services/session/deleteAccount';
import { api } from '../../services/sync/http';
import { showToast } from '../../services/ui/toast';
import { useRead } from './reads';
import { useAction } from './useAction';
import { useWorkspacePath } from './workspaces';

/** `path` is "/me" or a workspace's. */
export const useExport = (path, kind) =>
  useAction(async () => {
    const name = `watchpost-${kind}.json`;
    await saveFile(await download(`${path}/export`, name), { name, mimeType: 'application/json' });
  });

/** Deletes the account and the user's solo workspaces, all or nothing. */
export const useDeleteAccount = () => useAction(deleteAccount, { inline: true });

/** `kind` is workspace or project. */
export const useDeleteByName = (kind, record, onDone) =>
  useAction(
    async () => {
      await api.delete(`/${kind}s/${record.id}`);
      showToast(`${record.name} was deleted`);
    },
    { inline: true, changes: [kind], onDone },
  );

export const isErasureBusy = (erasure) => ['counting', 'erasing'].includes(erasure?.state);

export function useStartErasure(onDone) {
  const path = useWorkspacePath();
  return useAction((body) => api.post(`${path}/erasures`, body), { inline: true, onDone });
}

export const useErasure = (id) =>
  useRead(`/erasures/${id}`, {
    memoryOnly: true,
    watches: ['erasure'],
    refetchInterval: ({ state }) => isErasureBusy(state.data) && SECOND,
  });

export const useConfirmErasure = (id) =>
  useAction(() => api.post(`/erasures/${id}/confirm`), { changes: ['erasure'] });
