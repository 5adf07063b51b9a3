import { api } from '../../services/sync/http';
import { confirm } from '../../services/ui/confirm';
import { showToast } from '../../services/ui/toast';
import { useAction } from './useAction';
import { useWorkspacePath } from './workspaces';

const changes = ['member', 'workspace'];

export function useChangeRole() {
  const path = useWorkspacePath();
  return useAction(({ userId, role }) => api.post(`${path}/members/${userId}`, { role }), {
    changes,
  });
}

export function useRemoveMember() {
  const path = useWorkspacePath();
  return useAction(
    async ({ userId, label }) => {
      const agreed = await confirm({
        title: `Remove ${label}?`,
        message:
          'They lose access at once, and are taken off open alerts and items. Their comments stay, under their name.',
        action: 'Remove',
        danger: true,
      });
      if (!agreed) return;
      await api.delete(`${path}/members/${userId}`);
      showToast(`${label} was removed`);
    },
    { changes },
  );
}

/** Run it with `{workspace, member}`. It asks first. */
export const useTransferOwnership = () =>
  useAction(
    async ({ workspace, member: { userId, label } }) => {
      const agreed = await confirm({
        title: `Make ${label} the owner?`,
        message: `They will manage the members, projects and keys of ${workspace.name}. You become a developer, and only they can undo this.`,
        action: 'Transfer ownership',
      });
      if (!agreed) return;
      await api.post(`/workspaces/${workspace.id}/transfer`, { userId });
      showToast(`${label} now owns ${workspace.name}`);
    },
    { changes },
  );

export const useLeaveWorkspace = (workspace) =>
  useAction(
    async () => {
      const agreed = await confirm({
        title: `Leave ${workspace.name}?`,
        message: 'You lose access at once, and need a new invite to come back.',
        action: 'Leave',
        danger: true,
      });
      if (agreed) await api.post(`/workspaces/${workspace.id}/leave`, {}, { removes: true });
    },
    { changes: ['workspace'] },
  );
