import { PushGateway } from '../../services/push/gateway';
import { usePushPermission } from '../../services/push/inbox';
import { allowPushes } from '../../services/push/startPush';
import { api } from '../../services/sync/http';
import { enqueueWrite } from '../../services/sync/writeQueue';
import { showToast } from '../../services/ui/toast';
import { useRead, useRecord } from './reads';
import { useAction } from './useAction';
import { useProfile, useWorkspaceId, useWorkspacePath } from './workspaces';

const LIST = { select: (reply) => reply.data };
const CHANGES_DESTINATIONS = { changes: ['destination'] };

/** `openSettings` is null where the app cannot open them, as in a browser. */
export const usePermission = () => ({
  ...usePushPermission(),
  allow: allowPushes,
  openSettings: PushGateway.openSettings,
  openChannelSettings: PushGateway.openChannelSettings,
});

/** A record that is changed by posting some of its fields, with `change(values)` to queue that. */
function useSettings(kind, id, url, label) {
  const change = (values) =>
    enqueueWrite({ label, url, body: values, kind, patch: { ids: [id], values } });
  return { ...useRecord(kind, id, url), change };
}

export const usePushPreferences = () =>
  useSettings('notifyPref', useProfile()?.id, '/me/notifications', 'Change notification settings');

export const useOptOuts = () =>
  useSettings(
    'optOuts',
    useWorkspaceId(),
    `${useWorkspacePath()}/opt-outs`,
    'Choose projects and environments for pushes',
  );

export const useEnvironmentNames = () =>
  useRead(`${useWorkspacePath()}/alerts/environments`, LIST).data ?? [];

export const useDestinations = () =>
  useRead('/me/channels', { watches: ['destination', 'session'], ...LIST });

export const useCoverage = (enabled) =>
  useRead(`${useWorkspacePath()}/push-coverage`, {
    watches: ['destination', 'optOuts', 'member', 'project', 'delivery'],
    enabled,
    ...LIST,
  });

export const useDeliveryLog = (alertId) =>
  useRead(`/alerts/${alertId}/deliveries`, { watches: ['delivery', 'alert'], ...LIST });

export const useAddChannel = (onDone) =>
  useAction((fields) => api.post('/me/channels', fields), {
    ...CHANGES_DESTINATIONS,
    inline: true,
    onDone,
  });

/** Gets the member's topic on the team's ntfy server, and sends it a test. */
export const useSetUpTopic = (onDone) =>
  useAction(() => api.post('/me/notifications/ntfy'), { ...CHANGES_DESTINATIONS, onDone });

export const useConfirmChannel = (id, onDone) =>
  useAction((fields) => api.post(`/me/channels/${id}/confirm`, fields), {
    ...CHANGES_DESTINATIONS,
    inline: true,
    onDone,
  });

export const useResendCode = (id) =>
  useAction(() => api.post(`/me/channels/${id}/resend`), {
    onDone: () => showToast('The code is on its way again'),
  });

export const useRemoveChannel = () =>
  useAction((id) => api.delete(`/me/channels/${id}`), {
    ...CHANGES_DESTINATIONS,
    onDone: () => showToast('Channel removed'),
  });

export const useTestPush = () =>
  useAction(() => api.post('/me/notifications/test'), {
    onDone: () => showToast('Test sent. Each channel and device shows how it went'),
  });
