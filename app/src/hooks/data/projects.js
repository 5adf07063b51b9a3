import { rememberKey, replaceKey } from '../../services/session/shownOnceKeys';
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
  const fetched = useRead(`/projects/${id}`, { watches: changes, enabled: Boolean(id) && !listed });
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

/** Run it with the hours for which the old key stays. The new one is then in `useShownKey`. */
export const useRotateKey = (projectId, onDone) =>
  useAction(
    (graceHours) =>
      replaceKey(projectId, api.post(`/projects/${projectId}/rotate-key`, { graceHours })),
    {
      inline: true,
      changes,
      onDone({ keyVersion, shownKeyVersion }) {
        if (keyVersion === shownKeyVersion) showToast('Ingest key rotated. Copy the new one now');
        onDone();
      },
    },
  );

export const useEndOldKeys = (projectId) =>
  useAction(
    async () => {
      const agreed = await confirm({
        title: 'End the old key now?',
        message: 'Events from any source that still has it are refused from then on.',
        action: 'End the old key',
        danger: true,
      });
      if (agreed) await api.post(`/projects/${projectId}/end-old-keys`);
    },
    { changes },
  );
