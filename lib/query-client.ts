import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { persistQueryClient, removeOldestQuery } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isApiError } from '@/lib/api/errors';

const SAVED_PREFIX = 'askling.queries.';
const KEPT_MS = 14 * 24 * 60 * 60 * 1000;
// Android cannot read back a stored value over 2 MB, and a Cyrillic letter takes two bytes.
const MAX_SAVED_CHARACTERS = 900_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEPT_MS,
      retry: (failures, error) => failures < 1 && isApiError(error, 'unreachable', 'unavailable'),
    },
    // Offline, a change fails at once. Paused, it would be sent when nobody expects it.
    mutations: { networkMode: 'always' },
  },
});

/** A sign-in can end with no sign-out, as when the system drops its token. Its copy must go too. */
async function eraseCopiesExcept(ownKey: string) {
  const keys = await AsyncStorage.getAllKeys();
  const strays = keys.filter((key) => key.startsWith(SAVED_PREFIX) && key !== ownKey);
  await Promise.all(strays.map((key) => AsyncStorage.removeItem(key)));
}

/**
 * Restores one sign-in's loaded screens and keeps saving them, so that they read offline after a
 * restart. Resolves with the function that erases them.
 */
export async function openSavedQueries(signInId: string): Promise<() => Promise<void>> {
  const ownKey = SAVED_PREFIX + signInId;
  let open = true;
  const persister = createAsyncStoragePersister({
    key: ownKey,
    retry: removeOldestQuery,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: async (key, value) => {
        if (value.length > MAX_SAVED_CHARACTERS) throw new RangeError('Too many saved queries');
        // Saves are throttled, so one may still be waiting when the person signs out.
        if (open) await AsyncStorage.setItem(key, value);
      },
    },
  });

  const [stopSaving, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_MS,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state, meta }) =>
        meta?.saved !== false && state.data !== undefined && !isApiError(state.error, 'not_found'),
    },
  });
  // A copy that cannot be read is dropped, and the screens load afresh.
  await Promise.allSettled([restored, eraseCopiesExcept(ownKey)]);

  return async () => {
    open = false;
    stopSaving();
    queryClient.clear();
    await persister.removeClient();
  };
}
