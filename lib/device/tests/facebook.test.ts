import { expect, jest, test } from '@jest/globals';
import { Linking, Platform } from 'react-native';

import { nativeBrowser, setAppState, settle } from './native-modules';
import { createFacebookLogin } from '../facebook';

const facebook = createFacebookLogin('1234');

/** iOS answers the call itself. Android gets a deep link, or only comes back to the foreground. */
function browserSession() {
  if (Platform.OS === 'android') {
    return {
      opened: nativeBrowser.openBrowserAsync.mock,
      close(url?: string) {
        if (url) jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
        setAppState('active');
      },
    };
  }
  const { promise, resolve } = Promise.withResolvers();
  nativeBrowser.openAuthSessionAsync.mockReturnValueOnce(promise);
  return {
    opened: nativeBrowser.openAuthSessionAsync.mock,
    close: (url?: string) => resolve(url ? { type: 'success', url } : { type: 'cancel' }),
  };
}

/** `reply` is what Facebook appends to the return address, with STATE for the request's state. */
async function signIn(reply?: string, reauthenticate = false) {
  const browser = browserSession();
  const signingIn = facebook.signIn({ reauthenticate });
  await settle();
  expect(browser.opened.calls).toHaveLength(1);

  const [address, query] = String(browser.opened.calls[0]?.[0]).split('?');
  const params = Object.fromEntries(new URLSearchParams(query));
  browser.close(reply && `fb1234://authorize${reply.replace('STATE', String(params.state))}`);
  const result = await signingIn;
  await settle();
  return { result, address, params, options: browser.opened.calls[0]?.at(-1) };
}

test("returns the token that Facebook's dialog grants", async () => {
  const { result, address, params } = await signIn('#access_token=EAAB&state=STATE');

  expect(result).toEqual({ status: 'authorized', accessToken: 'EAAB' });
  expect(address).toBe('https://www.facebook.com/v26.0/dialog/oauth');
  expect(params).toEqual({
    client_id: '1234',
    redirect_uri: 'fb1234://authorize',
    response_type: 'token',
    scope: 'public_profile email',
    state: expect.stringMatching(/^\w{10,}$/),
  });
});

test('another account means a fresh login in a browser without cookies', async () => {
  const { params, options } = await signIn('#access_token=EAAB&state=STATE', true);

  expect(params.auth_type).toBe('reauthenticate');
  expect(options).toMatchObject({ preferEphemeralSession: true });
});

test.each([
  ['closing the browser', undefined, 'cancelled'],
  ["Cancel on Facebook's page", '?error=access_denied&state=STATE', 'cancelled'],
  ['an error from Facebook', '?error=server_error&state=STATE', 'failed'],
  ['a reply with no token', '#state=STATE', 'failed'],
  ['a token that answers another request', '#access_token=EAAB&state=other', 'failed'],
])('%s signs nobody in', async (_name, reply, status) => {
  expect((await signIn(reply)).result).toEqual({ status });
});

test('a build with no app id does not offer Facebook', async () => {
  const unconfigured = createFacebookLogin(undefined);

  expect([facebook.available, unconfigured.available]).toEqual([true, false]);
  expect(await unconfigured.signIn({ reauthenticate: false })).toEqual({ status: 'failed' });
});

test('a device with no browser is a failure', async () => {
  const open = Platform.OS === 'android' ? 'openBrowserAsync' : 'openAuthSessionAsync';
  nativeBrowser[open].mockReturnValueOnce(Promise.reject(new Error('No matching activity')));

  expect(await facebook.signIn({ reauthenticate: false })).toEqual({ status: 'failed' });
});
