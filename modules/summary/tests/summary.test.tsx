import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { aSession, DASHBOARD_REPLIES, MATHEMATICS } from '@/tests/app/dashboard-data';
import { MIA, renderApp } from '@/tests/app/render-app';

const tally = (alone, revealed, minutes) => ({
  sessions: alone + revealed,
  minutes,
  outcomes: { solved_alone: alone, solved_with_hints: 0, revealed, abandoned: 0 },
});

const total = tally(2, 3, 75);
const perSubject = [{ ...total, subject: MATHEMATICS }];
const thisWeek = {
  weekStart: '2026-03-02',
  earlierWeek: '2026-02-23',
  laterWeek: null,
  total,
  weekBefore: tally(2, 0, 90),
  perChild: [{ ...total, childId: MIA.id, name: MIA.name, perSubject }],
  perSubject,
  neededHelp: [aSession(1)],
};
const firstWeek = {
  ...thisWeek,
  weekStart: '2026-02-23',
  earlierWeek: null,
  laterWeek: '2026-03-02',
  total: tally(0, 0, 0),
};

const open = (url) =>
  renderApp(url, {
    as: 'parent',
    replies: {
      ...DASHBOARD_REPLIES,
      'GET /summary': (_, { weekStart }) => (weekStart ? firstWeek : thisWeek),
    },
  });

test('the chart is read out in words', async () => {
  await open('/parent/summary');
  const name = 'Solved alone: 2, Solved with hints: 0, Answer revealed: 3, Not finished: 0';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});

test('a rise, a fall and no change from the week before are each shown', async () => {
  await open('/parent/summary');
  for (const text of ['+3', '−15', 'No change']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('weeks can be paged no further than the first and the present', async () => {
  await open('/parent/summary');
  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();

  await fireEvent.press(screen.getByRole('button', { name: 'Previous week' }));
  expect(await screen.findByText('A quiet week')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

test('a link with a garbled week opens this one', async () => {
  await open('/parent/summary?week=soon');
  expect(await screen.findByText('Question 1')).toBeOnTheScreen();
});
