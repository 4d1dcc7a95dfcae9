import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { rememberFacebookFamily, rememberFamilyCode } from '@/state/preferences';
import { returnToApp, tap, type } from '@/tests/app/gestures';
import { FAMILY, refusal, renderApp } from '@/tests/app/render-app';

const replies = {
  'POST /auth/email/start': {},
  'POST /auth/email/verify': { token: 'new-token' },
  'POST /auth/facebook': { token: 'new-token' },
  'GET /family': { ...FAMILY, consented: false },
};

async function askForCode(extraReplies = {}) {
  const app = await renderApp('/sign-in/parent', { replies: { ...replies, ...extraReplies } });
  await type('E-mail', ' Olena@Askling.test ');
  await tap('Send code');
  return app;
}

test('Welcome switches to Ukrainian', async () => {
  await renderApp('/');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Українська' }));
  await tap(/Я мама чи тато/);
  expect(await screen.findByRole('heading', { name: 'Вхід для батьків' })).toBeOnTheScreen();
});

test('a pasted code signs a new parent in, who then sees the family code', async () => {
  const { sent } = await askForCode();
  await type('6-digit code', 'Your Askling code is 123 456.');

  expect(await screen.findByText(FAMILY.familyCode)).toBeOnTheScreen();
  expect(sent('POST /auth/email/verify')).toMatchObject([
    { body: { email: 'olena@askling.test', code: '123456', locale: 'en' } },
  ]);
  expect(sent('GET /family')[0].authorization).toBe('Bearer new-token');
});

test('a double tap mails one code, since a second would cancel the first', async () => {
  const { sent } = await askForCode({ 'POST /auth/email/start': () => new Promise(() => {}) });
  await fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(sent('POST /auth/email/start')).toHaveLength(1);
});

test('agreeing is not undone by a slow refresh that began before it', async () => {
  const app = await renderApp('/parent', {
    as: 'parent',
    replies: { ...replies, 'POST /family/consent': FAMILY },
  });
  await tap('Read the privacy notice');
  const refresh = Promise.withResolvers();
  app.replies['GET /family'] = () => refresh.promise;
  await returnToApp();
  await act(() => jest.advanceTimersByTimeAsync(100));
  app.replies['GET /family'] = () => new Promise(() => {});
  await tap('I agree');
  await waitFor(() => expect(app.getPathname()).toBe('/parent'));

  refresh.resolve({ ...FAMILY, consented: false });
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(app.getPathname()).toBe('/parent');
});

test('a wrong code is named, and a new one can be sent after a pause', async () => {
  const { sent } = await askForCode({ 'POST /auth/email/verify': refusal('wrong_code') });
  await type('6-digit code', '000000');
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /New code in/ })).toBeDisabled();

  await act(() => jest.advanceTimersByTime(30_000));
  await tap('Send a new code');
  await waitFor(() => expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(''));
  expect(sent('POST /auth/email/start')).toHaveLength(2);
});

test('a parent who has not agreed reaches only the consent screen', async () => {
  const { getPathname, services } = await renderApp('/parent', { as: 'parent', replies });
  await tap('Read the privacy notice');

  expect(getPathname()).toBe('/consent');
  expect(services.links.openPage).toHaveBeenCalledWith('/legal/privacy?lang=en');
});

test('closing Facebook is no error, and a failure there is one', async () => {
  const { services, sent } = await renderApp('/sign-in/parent', { replies });
  services.facebook.signIn.mockResolvedValueOnce({ status: 'cancelled' });
  await tap('Continue with Facebook');
  await act(() => jest.advanceTimersByTimeAsync(100));
  expect(screen.queryByText(/Facebook didn’t confirm/)).toBeNull();

  services.facebook.signIn.mockResolvedValueOnce({ status: 'failed' });
  await tap('Continue with Facebook');
  expect(await screen.findByText(/Facebook didn’t confirm/)).toBeOnTheScreen();
  expect(sent('POST /auth/facebook')).toEqual([]);
});

test('when the same Facebook account comes back, declining it ends its token', async () => {
  const { services, sent } = await renderApp('/sign-in/parent', { replies });
  rememberFacebookFamily(FAMILY.id);
  await tap('Use another Facebook account');
  await tap('Cancel');

  expect(services.facebook.signIn).toHaveBeenCalledWith({ reauthenticate: true });
  await waitFor(() =>
    expect(sent('POST /auth/signout')).toMatchObject([{ authorization: 'Bearer new-token' }])
  );
  expect(screen.getByRole('heading', { name: 'Parent sign-in' })).toBeOnTheScreen();
});

test('an unknown link offers the way back', async () => {
  const { getPathname } = await renderApp('/nowhere');
  await tap('Go to the start');
  expect(getPathname()).toBe('/');
});

test.each([
  ['a parent’s own device', [], false],
  ['a device that children use', [FAMILY.familyCode], true],
  ['one where a child cleared the family code', [FAMILY.familyCode, null], true],
])('whether Facebook asks for the password on %s', async (_, codes, reauthenticate) => {
  const { services } = await renderApp('/sign-in/parent', { replies });
  await act(() => codes.forEach(rememberFamilyCode));
  await tap('Continue with Facebook');

  await waitFor(() => expect(services.facebook.signIn).toHaveBeenCalledWith({ reauthenticate }));
});
