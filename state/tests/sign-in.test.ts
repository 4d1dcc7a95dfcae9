import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { api, download, unwrap } from '@/lib/api';
import { watchRevocations } from '@/lib/api/revocations';
import { queryClient } from '@/lib/query-client';
import { fakeApi, refusal } from '@/tests/app/fake-api';
import { fakeServices } from '@/tests/app/fake-services';

import { restoreSignIn, SIGN_IN_KEY, signIn, signOut, useSignIn } from '../sign-in';

let services;
const settle = () => jest.advanceTimersByTimeAsync(3000);

beforeEach(async () => {
  jest.useFakeTimers();
  services = fakeServices();
  fakeApi({});
  await signIn(services, 'first-token', { role: 'parent' });
});

afterEach(async () => {
  onlineManager.setOnline(true);
  await signOut(services);
  await settle();
});

test('signing out offline leaves no sign-in, chat or photo behind', async () => {
  const clearPhotos = jest.spyOn(Image, 'clearDiskCache');
  queryClient.setQueryData(['transcript'], 'saved');
  await settle();
  expect(await AsyncStorage.getAllKeys()).toHaveLength(1);

  queryClient.setQueryData(['transcript'], 'being saved');
  queryClient.setQueryData(['transcript'], 'waiting to be saved');
  onlineManager.setOnline(false);
  await signOut(services);
  await settle();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryData(['transcript'])).toBeUndefined();
  expect(await services.secureStore.getItem(SIGN_IN_KEY)).toBeNull();
  expect(clearPhotos).toHaveBeenCalled();
  expect(services.push.clear).toHaveBeenCalled();
});

test.each([
  ['accepts', {}],
  ['no longer knows', refusal('signed_out')],
])(
  'an offline sign-out is sent once, on reconnecting, to a server that %s it',
  async (_, reply) => {
    const { sent } = fakeApi({ 'POST /auth/signout': reply });
    onlineManager.setOnline(false);
    await signOut(services);
    await signIn(services, 'second-token', { role: 'child', id: 'mia', name: 'Mia' });
    const stop = watchRevocations(services.secureStore);

    for (const online of [false, true, false, true]) {
      onlineManager.setOnline(online);
      await settle();
    }
    stop();

    expect(sent('POST /auth/signout')).toMatchObject([{ authorization: 'Bearer first-token' }]);
    expect(useSignIn.getState().person).toMatchObject({ name: 'Mia' });
  }
);

test('only the server’s own refusal of the token signs someone out', async () => {
  fakeApi({ 'GET /family': () => new Response('Log in to this Wi-Fi', { status: 401 }) });
  await expect(api.family.$get()).rejects.toMatchObject({ code: 'unreachable' });
  expect(useSignIn.getState().person).toEqual({ role: 'parent' });

  fakeApi({ 'GET /family': refusal('signed_out') });
  await expect(api.family.$get()).rejects.toMatchObject({ code: 'signed_out' });
  expect(useSignIn.getState()).toEqual({ person: null, endedFor: 'parent' });
});

test.each([
  ['answer', () => ({ familyCode: 'KX7P2M' })],
  ['refusal', refusal('signed_out')],
])('a late %s to the last person never touches the next', async (_, reply) => {
  fakeApi({
    'GET /family': () => new Promise((resolve) => setTimeout(() => resolve(reply()), 5000)),
  });
  const late = unwrap(api.family.$get()).catch(({ code }) => code);
  await settle();

  await signOut(services);
  await signIn(services, 'second-token', { role: 'child', id: 'mia', name: 'Mia' });
  await settle();

  expect(await late).toBe('signed_out');
  expect(useSignIn.getState().person).toMatchObject({ name: 'Mia' });
});

test('a restart brings back the sign-in and what it had loaded', async () => {
  queryClient.setQueryData(['transcript'], 'saved');
  await settle();
  const secret = await services.secureStore.getItem(SIGN_IN_KEY);
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await signOut(services);

  await services.secureStore.setItem(SIGN_IN_KEY, secret);
  await AsyncStorage.multiSet(disk);
  await restoreSignIn(services);

  expect(useSignIn.getState().person).toEqual({ role: 'parent' });
  expect(queryClient.getQueryData(['transcript'])).toBe('saved');
});

test('a parent’s download ends when they sign out, so no child is offered the file', async () => {
  const body = new ReadableStream({ pull: (stream) => stream.enqueue(Uint8Array.of(1)) });
  globalThis.fetch = async () => ({ ok: true, body });
  const file = (await download('/family/export')).getReader();
  expect(await file.read()).toMatchObject({ done: false });

  await signOut(services);

  await expect(file.read()).rejects.toMatchObject({ code: 'signed_out' });
});

test('chats saved under a sign-in that was lost are erased by the next one', async () => {
  queryClient.setQueryData(['transcript'], 'the parent’s');
  await settle();
  const disk = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await signOut(services);
  await AsyncStorage.multiSet(disk);

  await signIn(services, 'second-token', { role: 'child', id: 'mia', name: 'Mia' });
  await settle();

  const left = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(disk.join()).toContain('the parent’s');
  expect(left.join()).not.toContain('the parent’s');
});
