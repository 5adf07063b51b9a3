import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Reconnecting refetches everything, so a failed call needs no retries of its own.
    queries: { networkMode: 'always', retry: false, gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Loads an account's cache and keeps it stored. Resolves to a function that stops that. */
export async function startCache(account) {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: `${account}:cache` }),
    maxAge: Infinity,
    dehydrateOptions: {
      // By default only successful queries are kept, so one failed refetch would empty the cache.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.memoryOnly,
      shouldDehydrateMutation: () => false,
    },
  };
  await persistQueryClientRestore(options);
  const stopSaving = persistQueryClientSubscribe(options);
  return () => {
    stopSaving();
    queryClient.clear();
  };
}
