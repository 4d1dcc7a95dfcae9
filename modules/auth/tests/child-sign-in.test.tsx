import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type } from '@/tests/app/gestures';
import { FAMILY, MIA, refusal, renderApp } from '@/tests/app/render-app';

const { familyCode } = FAMILY;
const roster = { 'POST /child/lookup': { children: [MIA] } };

async function tap(...names) {
  for (const name of names) await fireEvent.press(await screen.findByRole('button', { name }));
}

async function openPad(reply) {
  const app = await renderApp('/sign-in/child', {
    familyCode,
    replies: { ...roster, 'POST /child/signin': reply },
  });
  await tap(/Mia/);
  return app;
}

test('a code typed with spaces and Cyrillic letters finds the family', async () => {
  const { sent } = await renderApp('/sign-in/child', { replies: roster });
  await type('Family code', ' кх7-р2м ');
  await tap('Next');

  expect(await screen.findByRole('button', { name: /Mia/ })).toBeOnTheScreen();
  expect(sent('POST /child/lookup')).toMatchObject([{ body: { familyCode } }]);
});

test('a remembered code that no longer works is asked for again', async () => {
  await renderApp('/sign-in/child', { familyCode });
  expect(await screen.findByText(/Your family code has changed/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Family code')).toBeOnTheScreen();
});

test('the fourth digit signs the child in, after a correction', async () => {
  const { sent, getPathname } = await openPad({ token: 'new-token' });
  await tap('4', '9', 'Delete the last digit', '8', '2', '1');

  await waitFor(() => expect(getPathname()).toBe('/child'));
  expect(sent('POST /child/signin')).toMatchObject([
    { body: { familyCode, childId: MIA.id, pin: '4821' } },
  ]);
});

test('a wrong PIN empties the pad, buzzes and says how many tries are left', async () => {
  const { services } = await openPad(refusal('wrong_pin', { triesLeft: 1 }));
  await tap(...'0000');

  expect(await screen.findByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 of 4 digits entered')).toBeOnTheScreen();
  expect(services.haptics.play).toHaveBeenLastCalledWith('error');
});

test('a lock counts down and then gives the pad back', async () => {
  await openPad(refusal('profile_locked', { retryAfterSeconds: 900 }));
  await tap(...'0000');
  expect(await screen.findByText('Try again in 15:00')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '1' })).toBeNull();

  await act(() => jest.advanceTimersByTime(895_000));
  expect(screen.getByText('Try again in 0:05')).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
});

test.each([
  [undefined, '/parent', '/'],
  [undefined, '/child', '/'],
  ['child', '/parent', '/child'],
  ['child', '/consent', '/child'],
  ['child', '/sign-in/parent', '/child'],
])('signed in as %s, %s leads to %s', async (as, url, landing) => {
  const { getPathname } = await renderApp(url, { as });
  await waitFor(() => expect(getPathname()).toBe(landing));
});
