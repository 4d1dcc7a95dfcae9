import { expect, test } from 'vitest';
import { addPastSession } from '../../../../tests/server/support/history.ts';
import {
  addChild,
  backendForFile,
  converse,
  createFamily,
  ok,
} from '../../../../tests/server/support/index.ts';

const backend = await backendForFile();
const summaryOf = (parent, day?) => ok(parent.get(day ? `/summary?weekStart=${day}` : '/summary'));

test('a week adds up by child, subject and outcome, without open sessions or idle time', async () => {
  backend.clock.set('2027-01-14T12:00Z');
  const { parent, child: mia } = await createFamily(backend);
  const leo = await addChild(parent, { name: 'Leo', pin: '7310' });
  await addChild(parent, { name: 'Zoe', pin: '1111' });
  const past = (who, fields) => addPastSession(backend, who, { at: '2027-01-12', ...fields });
  await past(mia, { minutes: 2.6, subject: 'physics' });
  await past(mia, { minutes: 2.6, subject: 'physics', outcome: 'revealed' });
  await past(mia, { minutes: 4, idleMinutes: 30, outcome: 'abandoned' });
  await past(leo, { minutes: 0.2, subject: 'physics' });
  await past(leo, { minutes: 9, at: '2027-01-05' });
  await converse(mia);

  const summary = await summaryOf(parent);
  expect(summary).toMatchObject({
    weekStart: '2027-01-11',
    total: {
      sessions: 4,
      minutes: 11,
      outcomes: { solved_alone: 2, solved_with_hints: 0, revealed: 1, abandoned: 1 },
    },
    weekBefore: { sessions: 1, minutes: 9 },
    perChild: [
      { name: 'Mia', sessions: 3, minutes: 10, perSubject: [{ minutes: 6 }, { minutes: 4 }] },
      { name: 'Leo', sessions: 1, minutes: 1 },
      { name: 'Zoe', sessions: 0, minutes: 0, perSubject: [] },
    ],
    perSubject: [
      { subject: { key: 'physics' }, sessions: 3, minutes: 7 },
      { subject: { key: 'mathematics' }, sessions: 1, minutes: 4 },
    ],
  });
  const { sessions } = await ok(parent.get('/sessions'));
  expect(sessions.reduce((sum, { minutes }) => sum + minutes, 0)).toBe(11 + 9);
});

const CLOCK_CHANGES = [
  [
    '2027-03-22',
    ['03-21T23:59+02:00', '03-22T00:00+02:00', '03-28T23:59+03:00', '03-29T00:00+03:00'],
  ],
  [
    '2027-10-25',
    ['10-24T23:59+03:00', '10-25T00:00+03:00', '10-31T23:59+02:00', '11-01T00:00+02:00'],
  ],
] as const;

test.each(['Europe/Kyiv', 'Europe/Kiev'])(
  'weeks in %s turn at midnight on both sides of a clock change',
  async (timezone) => {
    const { parent, child } = await createFamily(backend, { timezone });
    for (const [weekStart, edges] of CLOCK_CHANGES) {
      for (const [index, edge] of edges.entries()) {
        await addPastSession(backend, child, { at: `2027-${edge}`, minutes: 2 ** index });
      }
      expect(await summaryOf(parent, weekStart)).toMatchObject({
        weekBefore: { minutes: 1 },
        total: { minutes: 2 + 4 },
      });
    }
  }
);

test('weeks lead from this one back to the family’s first, and any day names its week', async () => {
  backend.clock.set('2026-12-30T12:00Z');
  const { parent } = await createFamily(backend, { timezone: 'America/Los_Angeles' });
  backend.clock.set('2027-01-10T23:00-08:00');

  expect(await summaryOf(parent)).toMatchObject({
    weekStart: '2027-01-04',
    earlierWeek: '2026-12-28',
    laterWeek: null,
  });
  expect(await summaryOf(parent, '2027-01-03')).toMatchObject({
    weekStart: '2026-12-28',
    earlierWeek: null,
    laterWeek: '2027-01-04',
  });
});

test('the five hardest questions come first by reveal, then by attempts', async () => {
  const { parent, child } = await createFamily(backend);
  const past = (outcome, attemptCount) =>
    addPastSession(backend, child, { at: '2027-01-05', outcome, attemptCount });
  await past('abandoned', 9);
  await past('revealed', 2);
  for (const attempts of [1, 5, 3, 6, 4]) await past('solved_with_hints', attempts);

  const { neededHelp } = await summaryOf(parent, '2027-01-05');
  expect(neededHelp.map(({ attemptCount }) => attemptCount)).toEqual([2, 6, 5, 4, 3]);
});

test.each(['2027-02-30', 'monday', '0000-01-01', '9999-12-31'])(
  'the week %s is refused',
  async (day) => {
    const { parent } = await createFamily(backend);
    expect((await parent.get(`/summary?weekStart=${day}`)).code).toBe('invalid_input');
  }
);
