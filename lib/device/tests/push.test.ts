import { afterEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { setCredentials } from '@/lib/api/transport';

import { DENIED, GRANTED, nativePush, settle } from './native-modules';
import { push } from '../push';

const target = { kind: 'session_end', sessionId: '0b0f8f2e-5c0a-4b57-9d0e-3f6a1c2d4e5f' };
const device = { platform: 'ios', token: 'a1b2' } as const;

/** Android hands the payload over as a JSON string, iOS as an object. */
function notificationWith(data: object) {
  const payload = Platform.OS === 'android' ? { dataString: JSON.stringify(data) } : { data };
  return { request: { content: { title: 'Mia finished', body: 'Mathematics', ...payload } } };
}

function tap(data: object) {
  nativePush.lastResponse = { notification: notificationWith(data) };
  nativePush.emitter.emit('onDidReceiveNotificationResponse', nativePush.lastResponse);
}

function tapsDuring(action = () => {}) {
  const targets: unknown[] = [];
  const unsubscribe = push.onTap((tapped) => targets.push(tapped));
  action();
  unsubscribe();
  return targets;
}

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  [GRANTED, 'granted'],
  [DENIED, 'denied'],
  [{ ...DENIED, canAskAgain: true }, 'undetermined'],
])('the permission %j reads as %s', async (permission, expected) => {
  nativePush.permissions.getPermissionsAsync.mockResolvedValueOnce(permission);
  nativePush.permissions.requestPermissionsAsync.mockResolvedValueOnce(permission);

  expect(await push.getPermission()).toBe(expected);
  expect(await push.requestPermission()).toBe(expected);
});

test('Android has its channel by the time that permission is asked', async () => {
  let channels: unknown[] = [];
  nativePush.permissions.requestPermissionsAsync.mockImplementationOnce(async () => {
    channels = nativePush.channels.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return GRANTED;
  });

  await push.requestPermission();

  expect(channels).toEqual(Platform.OS === 'android' ? ['default'] : []);
});

test("gets the system's own token", async () => {
  expect(await push.getToken()).toEqual({
    status: 'ready',
    token: { platform: Platform.OS, token: 'a1b2' },
  });
});

test('a build without Firebase has no token', async () => {
  nativePush.tokens.getDevicePushTokenAsync.mockRejectedValueOnce(new Error('No FirebaseApp'));

  expect(await push.getToken()).toEqual({ status: 'unavailable' });
});

test('a token call that hangs is given up, unless the listener hears the token', async () => {
  const hanging = Promise.withResolvers();
  nativePush.tokens.getDevicePushTokenAsync.mockReturnValueOnce(hanging.promise);
  jest.useFakeTimers();

  const unanswered = push.getToken();
  jest.runAllTimers();
  const announced = push.getToken();
  nativePush.tokens.emit('onDevicePushToken', { devicePushToken: 'c3d4' });

  expect(await unanswered).toEqual({ status: 'unavailable' });
  expect(await announced).toMatchObject({ status: 'ready', token: { token: 'c3d4' } });
  hanging.resolve('late');
});

test("registers the token under the parent's sign-in, and reports a failure", async () => {
  setCredentials({ token: 'parent', onRejected: () => {} });
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValueOnce(new Response(null, { status: 204 }))
    .mockRejectedValueOnce(new TypeError('Network request failed'));

  expect(await push.register(device)).toEqual({ status: 'registered' });
  expect(await push.register(device)).toEqual({ status: 'failed' });

  const [url, request] = fetch.mock.calls[0] ?? [];
  expect(url).toMatch(/\/devices$/);
  expect(request).toMatchObject({ method: 'PUT', body: JSON.stringify(device) });
  expect(new Headers(request?.headers).get('Authorization')).toBe('Bearer parent');
});

test('a notification that arrives in the open app is shown and handed on', async () => {
  const notification = notificationWith(target);
  const handler = jest.fn();
  const unsubscribe = push.onReceive(handler);

  nativePush.handler.emit('onHandleNotification', { id: 'n1', notification });
  nativePush.emitter.emit('onDidReceiveNotification', notification);
  unsubscribe();
  nativePush.emitter.emit('onDidReceiveNotification', notification);
  await settle();

  expect(handler.mock.calls).toEqual([[{ title: 'Mia finished', body: 'Mathematics', target }]]);
  expect(nativePush.handler.handleNotificationAsync).toHaveBeenCalledWith(
    'n1',
    expect.objectContaining({ shouldShowBanner: true })
  );
});

test('a tap in the running app is delivered once', () => {
  expect(tapsDuring(() => tap(target))).toEqual([target]);
  expect(tapsDuring()).toEqual([]);
});

test('the tap that started the app waits for a subscriber, and is delivered once', () => {
  tap(target);

  expect(tapsDuring()).toEqual([target]);
  expect(tapsDuring()).toEqual([]);
});

test('a tap with a malformed payload opens nothing', () => {
  expect(tapsDuring(() => tap({ kind: 'session_end', sessionId: '../settings' }))).toEqual([]);
});

test("clearing leaves nothing of the parent's for the next person", () => {
  tap(target);

  push.clear();

  expect(tapsDuring()).toEqual([]);
  expect(nativePush.presenter.dismissAllNotificationsAsync).toHaveBeenCalled();
});
