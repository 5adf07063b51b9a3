import { rememberKey } from '../../services/session/shownOnceKeys';
import { api } from '../../services/sync/http';
import { confirm } from '../../services/ui/confirm';
import { showToast } from '../../services/ui/toast';
import { useRead } from './reads';
import { useAction } from './useAction';
import { useProject, useWorkspacePath } from './workspaces';

const changes = ['project'];

/** From the open workspace's list, which is there offline, or else from the server. */
export function useProjectById(id) {
  const listed = useProject(id);
  const fetched = useRead(`/projects/${id}`, { watches: changes, enabled: !listed });
  return listed ? { data: listed } : fetched;
}

export function useCreateProject(onDone) {
  const path = useWorkspacePath();
  return useAction((fields) => api.post(`${path}/projects`, fields), {
    inline: true,
    changes,
    onDone(project) {
      rememberKey(project.id, project);
      onDone(project);
    },
  });
}

export const useRenameProject = (id, onDone) =>
  useAction((name) => api.post(`/projects/${id}`, { changes: { name } }), {
    inline: true,
    changes,
    onDone,
  });

export const useArchiveProject = ({ id, name }) =>
  useAction(
    async () => {
      const agreed = await confirm({
        title: `Archive ${name}?`,
        message:
          'Its events are refused and it sends no pushes. Its alerts and work stay readable, and you can restore it at any time.',
        action: 'Archive',
      });
      if (agreed) await api.post(`/projects/${id}/archive`);
    },
    { changes },
  );

export const useRestoreProject = ({ id }) =>
  useAction(() => api.post(`/projects/${id}/restore`), { changes });

/** Asks first. The new key is then in `useShownOnceKeys`, and `onRotated` is called. */
export const useRotateKey = (projectId, onRotated) =>
  useAction(async () => {
    const agreed = await confirm({
      title: 'Rotate the ingest key?',
      message:
        'The old key stops working at once. Events are refused until you give your apps the new one.',
      action: 'Rotate ingest key',
      danger: true,
    });
    if (!agreed) return;
    rememberKey(projectId, await api.post(`/projects/${projectId}/rotate-key`));
    showToast('Ingest key rotated. Copy the new one now');
    onRotated?.();
  });
