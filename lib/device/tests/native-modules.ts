// Stand-ins for the Swift and Kotlin halves of the libraries, whose JavaScript runs for real.
// Import this file before the adapter under test.
import { EventEmitter } from 'node:events';

import { jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';

// Jest's preset poses as Expo Go, which has no push notifications.
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  isRunningInExpoGo: () => false,
}));

type Listener = (payload: unknown) => void;

const call = (result?: unknown) => jest.fn((..._args: unknown[]) => result);
const asyncCall = (result?: unknown) => jest.fn(async (..._args: unknown[]) => result);

function eventSource() {
  const events = new EventEmitter();
  return {
    addListener(event: string, listener: Listener) {
      events.on(event, listener);
      return { remove: () => void events.off(event, listener) };
    },
    removeAllListeners: (event: string) => void events.removeAllListeners(event),
    listenerCount: (event: string) => events.listenerCount(event),
    emit: (event: string, payload?: unknown) => void events.emit(event, payload),
  };
}

function install<Members extends object>(name: string, members: Members) {
  const module = { ...eventSource(), ...members };
  globalThis.expo.modules[name] = module;
  return module;
}

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const DENIED = { status: 'denied', granted: false, canAskAgain: false };

export const codedError = (code: string) => Object.assign(new Error(code), { code });

/** Lets every promise that waits on nothing else settle. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

const appStateEvents = eventSource();
jest.mocked(AppState.addEventListener).mockImplementation(appStateEvents.addListener);

export function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  appStateEvents.emit('change', state);
}

export const keychain = new Map<string, string>();
export const nativeSecureStore = install('ExpoSecureStore', {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
  setValueWithKeyAsync: jest.fn(async (value: string, key: string, _options: object) => {
    keychain.set(key, value);
  }),
  deleteValueWithKeyAsync: jest.fn(async (key: string) => void keychain.delete(key)),
});

export const nativePicker = install('ExponentImagePicker', {
  requestCameraPermissionsAsync: asyncCall(GRANTED),
  launchCameraAsync: asyncCall(),
  launchImageLibraryAsync: asyncCall(),
  getPendingResultAsync: asyncCall(null),
});

export const nativeRecognizer = install('ExpoSpeechRecognition', {
  isRecognitionAvailable: call(true),
  requestPermissionsAsync: asyncCall(GRANTED),
  getDefaultRecognitionService: call({ packageName: '' }),
  getSpeechRecognitionServices: call([]),
  start: call(),
  stop: call(),
  abort: call(),
});

export const nativeVoice = install('ExpoSpeech', {
  getVoices: asyncCall([{ language: 'en-GB' }, { language: 'uk-UA' }]),
  speak: jest.fn(async (_id: string, _text: string, _options: object) => {}),
  stop: asyncCall(),
});

export const nativePush = {
  permissions: install('ExpoNotificationPermissionsModule', {
    getPermissionsAsync: asyncCall(GRANTED),
    requestPermissionsAsync: asyncCall(GRANTED),
  }),
  channels: install('ExpoNotificationChannelManager', { setNotificationChannelAsync: asyncCall() }),
  tokens: install('ExpoPushTokenManager', { getDevicePushTokenAsync: asyncCall('a1b2') }),
  handler: install('ExpoNotificationsHandlerModule', { handleNotificationAsync: asyncCall() }),
  presenter: install('ExpoNotificationPresenter', { dismissAllNotificationsAsync: asyncCall() }),
  lastResponse: null as unknown,
  emitter: install('ExpoNotificationsEmitter', {
    getLastNotificationResponse: (): unknown => nativePush.lastResponse,
    clearLastNotificationResponse: (): void => void (nativePush.lastResponse = null),
  }),
};
install('ExpoNotificationChannelGroupManager', {});

export const nativeBrowser = install('ExpoWebBrowser', {
  openAuthSessionAsync: jest.fn<(url: string, redirect: string, options: object) => unknown>(),
  openBrowserAsync: jest.fn(async (_url: string, _options: object) => ({ type: 'opened' })),
});

export const nativeShareSheet = install('ExpoSharing', { shareAsync: asyncCall() });

export const nativeHaptics = install('ExpoHaptics', {
  selectionAsync: asyncCall(),
  impactAsync: asyncCall(),
  notificationAsync: asyncCall(),
});
