import { useRoute } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { fetchTimeOfScreen } from '../../services/sync/cache/freshness';
import { useConnection } from '../../services/sync/connection';
import { queryClient } from '../../services/sync/queryClient';

const watchCache = (onChange) =>
  queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));

/** When what this screen shows was fetched. On a screen that reads nothing, when anything was. */
export function useFetchTime() {
  const { key } = useRoute();
  const lastFetch = useConnection(({ updatedAt }) => updatedAt);
  return useSyncExternalStore(watchCache, () => fetchTimeOfScreen(key)) ?? lastFetch;
}
