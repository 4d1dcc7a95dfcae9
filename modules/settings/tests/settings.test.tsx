import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { editDraft, getDraft } from '@/state/drafts';
import { usePreferences } from '@/state/preferences';
import { openAsParent } from '@/tests/app/as-parent';
import { tap, type } from '@/tests/app/gestures';
import { FAMILY, MIA, refusal } from '@/tests/app/render-app';

const weekly = () => screen.getByRole('switch', { name: /Weekly summary/ });

test('a switch moves at once, and goes back when its save fails', async () => {
  const answer = Promise.withResolvers();
  await openAsParent('/parent/settings', {
    replies: { 'PATCH /family': () => answer.promise.then(refusal('internal')) },
  });
  await tap(/Weekly summary/, 'switch');
  await waitFor(() => expect(weekly()).not.toBeChecked());

  await act(() => answer.resolve());
  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  await waitFor(() => expect(weekly()).toBeChecked());
});

test.each([
  [FAMILY.familyCode, 'NEW234'],
  ['THEYRS', 'THEYRS'],
  [null, null],
])('a device that remembered the code %s remembers %s after a change', async (familyCode, next) => {
  const replies = { 'POST /family/code': { ...FAMILY, familyCode: 'NEW234' } };
  await openAsParent('/parent/settings', { familyCode, replies });
  await tap(/Get a new code/);
  await tap('Replace the code');

  expect(await screen.findByText('Your family has a new code')).toBeOnTheScreen();
  expect(usePreferences.getState().familyCode).toBe(next);
});

test('a deleted family leaves the device', async () => {
  const { getPathname } = await openAsParent('/parent/settings', {
    familyCode: FAMILY.familyCode,
    replies: { 'DELETE /family': {} },
  });
  await tap('Delete family');
  const place = { childId: MIA.id, screen: 'ask', id: 'mathematics' };
  editDraft(place, { text: 'Not sent yet' });
  await tap('Delete everything');

  await waitFor(() => expect(getPathname()).toBe('/'));
  expect(usePreferences.getState().familyCode).toBeNull();
  expect(getDraft(place)).toBeUndefined();
});

test('a parent can sign out even when the family won’t load', async () => {
  await openAsParent('/parent/settings', { replies: { 'GET /family': refusal('internal') } });
  expect(await screen.findByText('This didn’t load')).toBeOnTheScreen();
  await tap('Sign out');
  expect(screen.getByText('Sign out of this device?')).toBeOnTheScreen();
});

test('a parent with no address is asked where Support should reply', async () => {
  const { sent } = await openAsParent('/parent/support', {
    family: { email: null, hasEmailSignIn: false },
    replies: { 'POST /support': {} },
  });
  await type('How can we help?', 'Hello');
  await tap('Send message');
  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();

  await fireEvent.changeText(screen.getByLabelText('E-mail for our reply'), ' Sam@Askling.test ');
  await tap('Send message');
  expect(await screen.findByText('Message sent')).toBeOnTheScreen();
  expect(sent('POST /support')).toMatchObject([
    { body: { replyTo: 'sam@askling.test', text: 'Hello' } },
  ]);
});

test('a refused export says why', async () => {
  const { services } = await openAsParent('/parent/settings', {
    replies: { 'GET /family/export': refusal('rate_limited', { retryAfterSeconds: 600 }) },
  });
  await tap(/Export your data/);

  expect(await screen.findByText(/Try again in 10 minutes/)).toBeOnTheScreen();
  expect(services.sharing.share).not.toHaveBeenCalled();
});
