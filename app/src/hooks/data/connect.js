import { useNavigation } from '@react-navigation/native';
import { useShownKey } from '../../services/session/shownOnceKeys';
import { api } from '../../services/sync/http';
import { showToast } from '../../services/ui/toast';
import { useProjectById } from './projects';
import { useRead } from './reads';
import { useAction } from './useAction';

/** `{publicUrl, lastEventAt, oldKeyUsedAt, refusals}`, kept current as events arrive or are refused. */
export const useConnection = (projectId) =>
  useRead(`/projects/${projectId}/connection`, { watches: ['alert', 'project', 'refusal', 'key'] });

export const useProjectKey = (projectId) =>
  useShownKey(projectId, useProjectById(projectId).data?.keyVersion);

/** `{ingestKey, dsn}`, only just after the key was made, and while it is the current one. */
export const useFreshKey = (projectId) => useProjectKey(projectId).key;

export function useSendTestEvent(projectId) {
  const navigation = useNavigation();
  return useAction(() => api.post(`/projects/${projectId}/test-event`), {
    changes: ['alert', 'project'],
    onDone: ({ alertId }) =>
      showToast('The test event opened an alert', {
        label: 'View',
        onPress: () => navigation.navigate('AlertDetail', { id: alertId }),
      }),
  });
}
