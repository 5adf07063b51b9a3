import { QueryCache, QueryClient } from '@tanstack/react-query';
import { noteConnection } from './connection';

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onSuccess: () => noteConnection({ updatedAt: Date.now() }) }),
  defaultOptions: {
    // Reconnecting and coming back to the app refetch everything, so queries need do neither.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const findQueries = (filters) => queryClient.getQueryCache().findAll(filters);
