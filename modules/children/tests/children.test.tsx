import { expect, jest, test } from '@jest/globals';
import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/lib/query-client';
import { aChild, aSession, DASHBOARD_REPLIES, idOf } from '@/tests/app/dashboard-data';
import { tap, type } from '@/tests/app/gestures';
import { MIA, refusal, renderApp } from '@/tests/app/render-app';

const open = (url, replies = {}, locale = 'en') =>
  renderApp(url, { as: 'parent', locale, replies: { ...DASHBOARD_REPLIES, ...replies } });

async function fillIn(fields) {
  for (const [label, text] of Object.entries(fields)) {
    await type(label, text);
  }
}

test('a card tells when and how the child studied', async () => {
  const lastStudiedAt = new Date().toISOString();
  const children = [aChild({ lastStudiedAt, aloneCount: 4, helpCount: 2, abandonedCount: 1 })];
  await open('/parent', { 'GET /children': { children } });

  for (const text of ['Last studied today', '4 alone', '2 with help', '1 not finished']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByRole('img', { name: /^Mon: 0 sessions, Tue: 2 sessions/ })).toBeOnTheScreen();
});

test('the count of sessions is declined in Ukrainian', async () => {
  const children = [aChild({ lastStudiedAt: new Date().toISOString() })];
  await open('/parent', { 'GET /children': { children } }, 'uk');
  expect(await screen.findByText('5 занять')).toBeOnTheScreen();
});

test('a lock leaves the card by itself when it ends', async () => {
  const { replies } = await open('/parent', {
    'GET /children': { children: [aChild({ lockedUntil: '2026-03-03T12:15:00.000Z' })] },
  });
  expect(await screen.findByText(/^Locked until/)).toBeOnTheScreen();

  replies['GET /children'] = { children: [aChild()] };
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  await waitFor(() => expect(screen.queryByText(/^Locked until/)).toBeNull());
});

test('a PIN that is taken is named at its field, until it is changed', async () => {
  await open('/parent/children/new', { 'POST /children': refusal('pin_taken') });
  await fillIn({ Name: 'Leo', PIN: '4821', 'Repeat PIN': '4821' });
  await tap('Save');
  expect(await screen.findByText(/has this PIN/)).toBeOnTheScreen();

  await fillIn({ PIN: '482' });
  await waitFor(() => expect(screen.queryByText(/has this PIN/)).toBeNull());
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Leo');
});

test('mending the first PIN clears the complaint under the second', async () => {
  await open('/parent/children/new');
  await fillIn({ Name: 'Leo', PIN: '4812', 'Repeat PIN': '4821' });
  await tap('Save');
  expect(await screen.findByText('The two PINs don’t match.')).toBeOnTheScreen();

  await fillIn({ PIN: '4821' });
  await waitFor(() => expect(screen.queryByText('The two PINs don’t match.')).toBeNull());
});

test('deleting a child drops their saved transcripts, and keeps a sibling’s', async () => {
  const { getPathname } = await open(`/parent/children/${MIA.id}`, {
    [`DELETE /children/${MIA.id}`]: {},
  });
  await tap('Delete profile');
  queryClient.setQueryData(['transcript', 'own'], { session: aSession(1) });
  queryClient.setQueryData(['transcript', 'sibling'], {
    session: aSession(2, { childId: idOf(7) }),
  });
  await tap('Delete');

  await waitFor(() => expect(getPathname()).toBe('/parent'));
  expect(queryClient.getQueryData(['transcript', 'own'])).toBeUndefined();
  expect(queryClient.getQueryData(['transcript', 'sibling'])).toBeDefined();
});

test('a link to a deleted child says so', async () => {
  await open(`/parent/children/${idOf(404)}`);
  expect(await screen.findByText('This profile is gone')).toBeOnTheScreen();
});
