import { createRequire } from 'node:module';

export const DEV_APP = import.meta.dirname;
export const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo's command line with no account, network, window or browser of its own. */
export const expoEnvironment = (apiUrl: string) => ({
  ...process.env,
  EXPO_PUBLIC_API_URL: apiUrl,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
});
