import { forgetIncoming } from '../../services/session/incomingLink';
import { api } from '../../services/sync/http';
import { confirm } from '../../services/ui/confirm';
import { showToast } from '../../services/ui/toast';
import { useRead } from './reads';
import { useAction } from './useAction';
import { enterWorkspace, useWorkspacePath } from './workspaces';

const changes = ['invite'];

const pathOf = (token) => `/invites/${encodeURIComponent(token)}`;

export const useOpenInvites = () =>
  useRead(`${useWorkspacePath()}/invites`, { watches: changes, select: (reply) => reply.data });

export function useCreateInvite() {
  const path = useWorkspacePath();
  return useAction((role) => api.post(`${path}/invites`, { role }), { inline: true, changes });
}

export const useRevokeInvite = () =>
  useAction(
    async ({ id }) => {
      const agreed = await confirm({
        title: 'Revoke this invite?',
        message: 'Its link stops working at once.',
        action: 'Revoke',
      });
      if (agreed) await api.delete(`/invites/${id}`);
    },
    { changes },
  );

export const useInvitePreview = (token) =>
  useRead(`${pathOf(token)}/preview`, { memoryOnly: true, staleTime: 'static', gcTime: 0 });

export const forgetInvite = () => forgetIncoming('invite', 'isInviteWanted', 'signUp');

export const useAcceptInvite = (token) =>
  useAction(() => api.post(`${pathOf(token)}/accept`), {
    inline: true,
    async onDone(workspace) {
      await enterWorkspace(workspace);
      forgetInvite();
      showToast(`You are in ${workspace.name}`);
    },
  });
