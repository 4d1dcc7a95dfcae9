import type { Device, NotificationTarget } from '@/schemas/notifications';

/** `denied` can be changed only in the system's settings; `undetermined` can still be asked. */
export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

export type DeviceTokenResult = { status: 'ready'; token: Device } | { status: 'unavailable' };

export type RegistrationResult = { status: 'registered' } | { status: 'failed' };

type Unsubscribe = () => void;

export interface PushGateway {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** May take seconds, so nothing on screen should wait for it. */
  getToken: () => Promise<DeviceTokenResult>;
  /** Has the backend send the signed-in parent's notifications here, until they sign out. */
  register: (token: Device) => Promise<RegistrationResult>;
  /** The system replaced the device token: register the new one. */
  onTokenChange: (handler: (token: Device) => void) => Unsubscribe;
  /** A notification arrived while the app was open. The system shows it as well. */
  onReceive: (handler: (notification: PushNotification) => void) => Unsubscribe;
  /** Each tap is delivered once, including one that came before anybody subscribed. */
  onTap: (handler: (target: NotificationTarget) => void) => Unsubscribe;
  /** Clears delivered notifications and any waiting tap, for the next person on this device. */
  clear: () => void;
}
