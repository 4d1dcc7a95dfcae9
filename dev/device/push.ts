import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { registerDevice } from '@/lib/device/register-device';
import type { PushGateway, PushNotification } from '@/lib/services';
import type { NotificationTarget } from '@/schemas/notifications';

import { listenForPushes } from './push-relay';
import { recordCall, setSwitches, switches } from './switchboard';
import { clearBanners, showBanner } from './system-ui';
import { tabValue } from './tab-storage';

const tabToken = tabValue('askling.device.push-token', z.string());
const receiveHandlers = new Set<(notification: PushNotification) => void>();
const tapHandlers = new Set<(target: NotificationTarget) => void>();

const permission = () => switches().pushPermission ?? 'undetermined';

function deliverPendingTap() {
  const target = switches().pendingTap;
  if (!target || tapHandlers.size === 0) return;
  setSwitches({ pendingTap: undefined });
  tapHandlers.forEach((handler) => handler(target));
}

listenForPushes(tabToken.read, (notification) => {
  if (permission() !== 'granted') return;
  recordCall({ call: 'notify', ...notification });
  showBanner(notification, () => {
    setSwitches({ pendingTap: notification.target });
    deliverPendingTap();
  });
  receiveHandlers.forEach((handler) => handler(notification));
});

export const push: PushGateway = {
  getPermission: () => Promise.resolve(permission()),

  requestPermission() {
    if (permission() === 'undetermined') {
      setSwitches({ pushPermission: switches().pushPrompt ?? 'granted' });
    }
    return Promise.resolve(permission());
  },

  getToken() {
    if (switches().pushToken) return Promise.resolve({ status: 'unavailable' });
    const token = tabToken.read() ?? `tab-${randomUUID()}`;
    tabToken.write(token);
    return Promise.resolve({ status: 'ready', token: { platform: 'ios', token } });
  },

  register: registerDevice,

  // A tab keeps its token for life.
  onTokenChange: () => () => undefined,

  onReceive(handler) {
    receiveHandlers.add(handler);
    return () => void receiveHandlers.delete(handler);
  },

  onTap(handler) {
    tapHandlers.add(handler);
    deliverPendingTap();
    return () => void tapHandlers.delete(handler);
  },

  clear() {
    setSwitches({ pendingTap: undefined });
    clearBanners();
  },
};
