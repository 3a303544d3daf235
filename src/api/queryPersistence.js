import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { serializeQueryCache } from '../utils/serializeQueryCache';
import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

let activePersistence = null;

// The default keeps only queries whose last fetch succeeded, which would drop cached lists offline.
const shouldDehydrateQuery = (query) =>
  query.state.data !== undefined && query.meta?.persist !== false;

/** Loads the cache that `userId` left on this phone, and keeps saving it. */
export async function restoreQueryCache(userId) {
  activePersistence?.unsubscribe();
  queryClient.clear();

  const persister = createAsyncStoragePersister({
    storage: AsyncStorage,
    key: `headroom.queryCache.${userId}`,
    serialize: serializeQueryCache,
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: CACHE_MAX_AGE_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
  });
  activePersistence = { persister, unsubscribe };

  // The library discards an unreadable cache before it rejects, and an empty cache is usable.
  await restoration.catch(() => undefined);
}

export async function clearQueryCache() {
  const persistence = activePersistence;
  activePersistence = null;
  persistence?.unsubscribe();
  queryClient.clear();
  await persistence?.persister.removeClient();
}
