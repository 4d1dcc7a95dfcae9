import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';
import { AppState } from 'react-native';

import type { SecureStore } from '@/lib/services';

import { attempt } from './attempt';

// Readable while the phone is locked, and never restored to another device from a backup.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// The iOS keychain outlives an uninstall and plain storage doesn't,
// so a secret counts only while its marker exists.
const markerOf = (key: string) => `secret-marker.${key}`;

async function read(key: string) {
  if (await AsyncStorage.getItem(markerOf(key))) return getItemAsync(key, OPTIONS);
  await deleteItemAsync(key, OPTIONS);
  return null;
}

function inForeground() {
  return new Promise<void>((resolve) => {
    const check = (state: string | null | undefined) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    };
    const subscription = AppState.addEventListener('change', check);
    check(AppState.currentState);
  });
}

export const secureStore: SecureStore = {
  async getItem(key) {
    try {
      return await read(key);
    } catch {
      // iOS can start the app before the first unlock, which must not sign anybody out.
      await inForeground();
      return read(key).catch(() => null);
    }
  },

  setItem: (key, value) =>
    attempt(async () => {
      await setItemAsync(key, value, OPTIONS);
      await AsyncStorage.setItem(markerOf(key), 'stored');
    }),

  removeItem: (key) =>
    attempt(() =>
      Promise.all([AsyncStorage.removeItem(markerOf(key)), deleteItemAsync(key, OPTIONS)])
    ),
};
