import { afterEach, expect, jest, test } from '@jest/globals';

function configFor(NODE_ENV, EXPO_PUBLIC_API_URL) {
  jest.replaceProperty(process, 'env', { NODE_ENV, EXPO_PUBLIC_API_URL });
  jest.resetModules();
  return jest.requireActual('@/app.config').default;
}

jest.mock('expo/config-plugins', () => ({ withAndroidManifest: (config) => config }));
afterEach(() => jest.restoreAllMocks());

test.each([undefined, '', 'api.askling.test', 'http://api.askling.test', 'https://'])(
  'a release build refuses the backend address %j',
  (address) => {
    expect(() => configFor('production', address)).toThrow('Set EXPO_PUBLIC_API_URL');
  }
);

test('a debug build may talk to a backend on the local network', () => {
  expect(configFor('development', 'http://192.168.1.20:8787').name).toBe('Askling');
});

test('Android backs nothing of a family up to the cloud', () => {
  expect(configFor('production', 'https://api.askling.test').android.allowBackup).toBe(false);
});
