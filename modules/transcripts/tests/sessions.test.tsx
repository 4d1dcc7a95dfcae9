import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { aMessage, aSession, DASHBOARD_REPLIES, idOf } from '@/tests/app/dashboard-data';
import { refusal, renderApp } from '@/tests/app/render-app';

const TRANSCRIPT = `GET /sessions/${idOf(1)}`;
const CLEAR_ALERT = `DELETE /alerts/${idOf(1)}`;
const transcriptUrl = `/parent/transcript/${idOf(1)}`;
const stillGoing = aSession(1, { status: 'active', outcome: null, endedAt: null });

const open = (url, replies = {}) =>
  renderApp(url, {
    as: 'parent',
    replies: {
      ...DASHBOARD_REPLIES,
      'GET /sessions': { sessions: [aSession(1)], nextCursor: null },
      ...replies,
    },
  });

test('a row counts the right answer among the attempts, and opens its transcript', async () => {
  const messages = [aMessage(2, { text: 'x = 5', judged: 'incorrect' })];
  await open('/parent/sessions', { [TRANSCRIPT]: { session: aSession(1), messages } });
  expect(await screen.findByText('2 attempts')).toBeOnTheScreen();

  await fireEvent.press(screen.getByText('Question 1'));
  expect(await screen.findByText('x = 5')).toBeOnTheScreen();
  expect(screen.getByText('Wrong attempt')).toBeOnTheScreen();
});

test('a filter for a child who has been deleted is dropped', async () => {
  await open(`/parent/sessions?childId=${idOf(404)}`, {
    'GET /sessions': (_, { childId }) => ({
      sessions: childId ? [] : [aSession(1)],
      nextCursor: null,
    }),
  });
  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});

test('a session that is still going is followed', async () => {
  const { replies } = await open(transcriptUrl, {
    [TRANSCRIPT]: { session: stillGoing, messages: [aMessage(2)] },
  });
  expect(await screen.findByText('Still going')).toBeOnTheScreen();

  replies[TRANSCRIPT] = { session: aSession(1), messages: [aMessage(2), aMessage(3)] };
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('an alert is cleared only once its transcript has loaded', async () => {
  const { replies, sent } = await open(transcriptUrl, {
    [TRANSCRIPT]: refusal('internal'),
    [CLEAR_ALERT]: {},
  });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  expect(sent(CLEAR_ALERT)).toHaveLength(0);

  const messages = [aMessage(2, { flagged: true, safety: 'self_harm' })];
  replies[TRANSCRIPT] = { session: stillGoing, messages };
  await fireEvent.press(retry);
  expect(await screen.findByText('How you can help')).toBeOnTheScreen();
  await waitFor(() => expect(sent(CLEAR_ALERT)).toHaveLength(1));
});

test('a link to a deleted session says so, and leads to the list', async () => {
  await open(transcriptUrl);
  expect(await screen.findByText('This session is gone')).toBeOnTheScreen();

  await fireEvent.press(screen.getByRole('button', { name: 'See all sessions' }));
  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});
