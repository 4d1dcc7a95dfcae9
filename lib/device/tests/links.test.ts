import { expect, test } from '@jest/globals';
import { Linking } from 'react-native';

import { nativeBrowser } from './native-modules';
import { links } from '../links';

const PAGE = 'http://127.0.0.1/legal/privacy';

test("opens the app's page in the system's settings", async () => {
  expect(await links.openSettings()).toEqual({ status: 'done' });
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('opens a web page', async () => {
  expect(await links.openPage(PAGE)).toEqual({ status: 'done' });
  expect(nativeBrowser.openBrowserAsync.mock.lastCall?.[0]).toBe(PAGE);
});

test('a device with no browser is a failure', async () => {
  nativeBrowser.openBrowserAsync.mockRejectedValueOnce(new Error('No matching activity'));

  expect(await links.openPage(PAGE)).toEqual({ status: 'failed' });
});
