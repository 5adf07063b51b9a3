import { useNavigation } from '@react-navigation/native';
import { useShownOnceKeys } from '../../services/session/shownOnceKeys';
import { api } from '../../services/sync/http';
import { showToast } from '../../services/ui/toast';
import { useRead } from './reads';
import { useAction } from './useAction';

/** `{publicUrl, lastEventAt, refusals}`, kept current as events arrive or are refused. */
export const useConnection = (projectId) =>
  useRead(`/projects/${projectId}/connection`, { watches: ['alert', 'project', 'refusal'] });

/** `{ingestKey, dsn}`, only just after the key was made. */
export const useFreshKey = (projectId) => useShownOnceKeys((keys) => keys[projectId]);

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
