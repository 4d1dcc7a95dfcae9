import { beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { codedError, keychain, nativeSecureStore, setAppState, settle } from './native-modules';
import { secureStore } from '../secure-store';

const KEY = 'askling.sign-in';
const KEYCHAIN_ERROR = codedError('ERR_KEY_CHAIN');

beforeEach(async () => {
  keychain.clear();
  await AsyncStorage.clear();
  setAppState('active');
  await secureStore.setItem(KEY, 'secret-token');
});

test('keeps a secret until it is removed', async () => {
  expect(await secureStore.getItem(KEY)).toBe('secret-token');
  expect(await secureStore.removeItem(KEY)).toEqual({ status: 'done' });
  expect(keychain.size).toBe(0);
  expect(await secureStore.getItem(KEY)).toBeNull();
});

test('the secret is readable on a locked phone, and stays out of backups and plain storage', async () => {
  expect(nativeSecureStore.setValueWithKeyAsync).toHaveBeenCalledWith('secret-token', KEY, {
    keychainAccessible: nativeSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(plain)).not.toContain('secret-token');
});

test('a token that outlived an uninstall is wiped', async () => {
  await AsyncStorage.clear();

  expect(await secureStore.getItem(KEY)).toBeNull();
  expect(keychain.size).toBe(0);
});

test('a read on a locked phone waits for the foreground instead of signing out', async () => {
  setAppState('background');
  nativeSecureStore.getValueWithKeyAsync.mockRejectedValueOnce(KEYCHAIN_ERROR);
  const answered = jest.fn();

  const reading = secureStore.getItem(KEY).finally(answered);
  await settle();
  expect(answered).not.toHaveBeenCalled();

  setAppState('active');
  expect(await reading).toBe('secret-token');
});

test('a secret that stays unreadable counts as missing, and is not deleted', async () => {
  nativeSecureStore.getValueWithKeyAsync
    .mockRejectedValueOnce(KEYCHAIN_ERROR)
    .mockRejectedValueOnce(KEYCHAIN_ERROR);

  expect(await secureStore.getItem(KEY)).toBeNull();
  expect(await secureStore.getItem(KEY)).toBe('secret-token');
});

test('a sign-out holds even when the keychain refuses to delete', async () => {
  nativeSecureStore.deleteValueWithKeyAsync.mockRejectedValueOnce(KEYCHAIN_ERROR);

  expect(await secureStore.removeItem(KEY)).toEqual({ status: 'failed' });
  expect(await secureStore.getItem(KEY)).toBeNull();
});

test('a key that the library refuses is a failed write', async () => {
  expect(await secureStore.setItem('askling:token', 'secret')).toEqual({ status: 'failed' });
});
