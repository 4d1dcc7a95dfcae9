import {
  addNotificationReceivedListener,
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
  type DevicePushToken,
  type Notification,
  type NotificationPermissionsStatus,
  type NotificationResponse,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceTokenResult, PushGateway, PushPermission } from '@/lib/services';
import { deviceSchema, notificationTargetSchema, type Device } from '@/schemas/notifications';

import { attempt } from './attempt';
import { registerDevice } from './register-device';

const TOKEN_TIMEOUT_MS = 10_000;

const toDevice = (token: DevicePushToken) =>
  deviceSchema.safeParse({ platform: token.type, token: token.data as unknown }).data;

const targetOf = ({ request }: Notification) =>
  notificationTargetSchema.safeParse(request.content.data).data;

async function readPermission(
  source: () => Promise<NotificationPermissionsStatus>
): Promise<PushPermission> {
  try {
    // Android shows neither the permission prompt nor a banner until a channel exists.
    if (Platform.OS === 'android') {
      await setNotificationChannelAsync('default', {
        name: 'Askling',
        importance: AndroidImportance.HIGH,
      });
    }
    const { granted, canAskAgain } = await source();
    if (granted) return 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  } catch {
    return 'undetermined';
  }
}

function onTokenChange(handler: (token: Device) => void) {
  const subscription = addPushTokenListener((issued) => {
    const token = toDevice(issued);
    if (token) handler(token);
  });
  return () => subscription.remove();
}

/** The call throws on Android without Firebase. On iOS it can hang, or answer only the listener. */
function getToken() {
  return new Promise<DeviceTokenResult>((resolve) => {
    function settle(token?: Device) {
      clearTimeout(deadline);
      unsubscribe();
      resolve(token ? { status: 'ready', token } : { status: 'unavailable' });
    }
    const unsubscribe = onTokenChange(settle);
    const deadline = setTimeout(() => settle(), TOKEN_TIMEOUT_MS);
    getDevicePushTokenAsync().then(
      (issued) => settle(toDevice(issued)),
      () => settle()
    );
  });
}

export const push: PushGateway = {
  getPermission: () => readPermission(getPermissionsAsync),
  requestPermission: () => readPermission(requestPermissionsAsync),
  getToken,
  register: registerDevice,
  onTokenChange,

  onReceive(handler) {
    const subscription = addNotificationReceivedListener((notification) => {
      const { title, body } = notification.request.content;
      const target = targetOf(notification);
      if (target) handler({ title: title ?? '', body: body ?? '', target });
    });
    return () => subscription.remove();
  },

  onTap(handler) {
    function deliver(response: NotificationResponse | null) {
      if (!response) return;
      // A response that stays would be replayed to every later subscriber.
      clearLastNotificationResponse();
      const target = targetOf(response.notification);
      if (target) handler(target);
    }
    const subscription = addNotificationResponseReceivedListener(deliver);
    deliver(getLastNotificationResponse());
    return () => subscription.remove();
  },

  clear() {
    clearLastNotificationResponse();
    void attempt(dismissAllNotificationsAsync);
  },
};
