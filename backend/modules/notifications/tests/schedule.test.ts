import { afterEach, describe, expect, test } from 'vitest';
import {
  backendForFile,
  converse,
  ok,
  signInParent,
} from '../../../../tests/server/support/index.ts';
import { MINUTE } from '../../../clock.ts';
import { JOBS } from '../../../jobs/timetable.ts';
import { endOfQuietHours } from '../quiet-hours.ts';
import { WORDING } from '../wording.ts';
import { addPhone, createHousehold, solve } from './household.ts';

const backend = await backendForFile();
afterEach(() => backend.db.run('DELETE FROM families'));

/** A family in Kyiv, two hours ahead of UTC in winter, with one kind of notification on. */
async function householdAt(instant, preferences) {
  backend.clock.set(instant);
  const household = await createHousehold(backend, { timezone: 'Europe/Kyiv' });
  const allOff = { notifySessionEnd: false, notifyInactivity: false, notifyWeekly: false };
  await ok(household.parent.patch('/family', { ...allOff, ...preferences }));
  return household;
}

describe('inactivity', () => {
  const on = { notifyInactivity: true };

  test('is told once per lapse', async () => {
    const { child, news } = await householdAt('2027-01-12T12:00Z', on);
    await solve(child);
    expect(await news('2027-01-15T11:59Z')).toEqual([]);
    expect(await news('2027-01-15T12:01Z')).toMatchObject([
      { title: 'Mia hasn’t studied for 3 days', target: { kind: 'inactivity', childId: child.id } },
    ]);
    expect(await news('2027-01-25T12:00Z')).toEqual([]);

    await solve(child);
    expect(await news('2027-01-28T12:01Z')).toHaveLength(1);
  });

  test('follows the parent’s number of days', async () => {
    const { parent, child, news } = await householdAt('2027-01-12T12:00Z', on);
    await solve(child);
    await ok(parent.patch('/family', { inactivityDays: 7, locale: 'uk' }));
    expect(await news('2027-01-17T13:00Z')).toEqual([]);
    await ok(parent.patch('/family', { inactivityDays: 2 }));
    expect(await news()).toMatchObject([{ title: 'Mia не займається вже 5 днів' }]);
  });

  test('is never told of a child who has not studied', async () => {
    const { news } = await householdAt('2027-01-12T12:00Z', on);
    expect(await news('2027-02-12T12:00Z')).toEqual([]);
  });

  test('is not told when switched off', async () => {
    const { child, news } = await householdAt('2027-01-12T12:00Z', {});
    await solve(child);
    expect(await news('2027-01-16T12:00Z')).toEqual([]);
  });

  test('waits for the parent’s morning', async () => {
    const { child, news } = await householdAt('2027-01-12T19:10Z', on);
    await solve(child);
    expect(await news('2027-01-15T19:15Z')).toEqual([]);
    expect(await news('2027-01-16T05:59Z')).toEqual([]);
    expect(await news('2027-01-16T06:00Z')).toHaveLength(1);
  });

  test('is dropped if the child studies before that morning', async () => {
    const { child, news } = await householdAt('2027-01-12T19:10Z', on);
    await solve(child);
    await news('2027-01-15T19:15Z');
    await solve(child);
    expect(await news('2027-01-16T06:00Z')).toEqual([]);
  });

  test.each([
    ['Europe/Kyiv', '2027-01-15T18:59Z', undefined],
    ['Europe/Kyiv', '2027-01-15T19:00Z', '2027-01-16T06:00Z'],
    ['Europe/Kyiv', '2027-03-27T20:00Z', '2027-03-28T05:00Z'],
    ['Europe/Kiev', '2027-10-31T00:30Z', '2027-10-31T06:00Z'],
    ['Asia/Kathmandu', '2027-01-15T20:00Z', '2027-01-16T02:15Z'],
    ['America/Los_Angeles', '2027-01-16T02:00Z', undefined],
  ])('in %s at %s waits until %s', (zone, now, morning) => {
    expect(endOfQuietHours(new Date(now), zone)).toEqual(morning && new Date(morning));
  });
});

describe('the weekly summary', () => {
  const on = { notifyWeekly: true };
  const storedWeeks = () => backend.db.all('SELECT * FROM weekly_summaries ORDER BY weekStart');

  test('comes on Monday at 08:00, and stores what the Summary tab shows', async () => {
    const { parent, child, news } = await householdAt('2027-01-12T12:00Z', on);
    for (const replies of [['x = 4'], ['x = 5', 'x = 4']]) {
      const chat = await converse(child);
      backend.clock.advance(5.75 * MINUTE);
      for (const text of replies) await ok(chat.say(text));
    }

    expect(await news('2027-01-18T05:59Z')).toEqual([]);
    expect(await news('2027-01-18T06:00Z')).toEqual([
      {
        title: 'Your weekly summary',
        body: '2 sessions, 12 minutes. Solved alone: 1. With help: 1.',
        target: { kind: 'weekly', weekStart: '2027-01-11' },
      },
    ]);
    expect(await news('2027-01-24T12:00Z')).toEqual([]);

    const { perChild } = await ok(parent.get('/summary?weekStart=2027-01-11'));
    const [stored] = await storedWeeks();
    expect(JSON.parse(stored.perChild)).toEqual({ [child.id]: perChild[0] });
  });

  test('after a long outage is stored for every week and announced for the last', async () => {
    const { news } = await householdAt('2027-01-12T12:00Z', on);
    expect(await news('2027-02-03T12:00Z')).toMatchObject([
      { body: 'There were no sessions last week.', target: { weekStart: '2027-01-25' } },
    ]);
    const weeks = (await storedWeeks()).map(({ weekStart }) => weekStart);
    expect(weeks).toEqual(['2027-01-11', '2027-01-18', '2027-01-25']);
  });

  test('is stored but not announced when switched off', async () => {
    const { news } = await householdAt('2027-01-12T12:00Z', {});
    expect(await news('2027-01-18T06:00Z')).toEqual([]);
    expect(await storedWeeks()).toHaveLength(1);
  });

  test('follows a parent who flies west, and does not come twice', async () => {
    const { parent, news } = await householdAt('2027-01-12T12:00Z', on);
    expect(await news('2027-01-18T06:00Z')).toHaveLength(1);
    await ok(parent.patch('/family', { timezone: 'America/New_York' }));
    expect(await news('2027-01-25T12:59Z')).toEqual([]);
    expect(await news('2027-01-25T13:00Z')).toHaveLength(1);
  });

  test('skips a family without children', async () => {
    backend.clock.set('2027-01-12T12:00Z');
    const token = await addPhone(await signInParent(backend));
    backend.clock.set('2027-01-19T12:00Z');
    await backend.runJobs();
    expect([backend.pushRelay.drain(token), await storedWeeks()]).toEqual([[], []]);
  });

  test.each([
    ['en', 1, '1 session, 1 minute.'],
    ['uk', 1, '1 заняття, 1 хвилина.'],
    ['uk', 3, '3 заняття, 3 хвилини.'],
    ['uk', 11, '11 занять, 11 хвилин.'],
    ['uk', 21, '21 заняття, 21 хвилина.'],
  ])('counts in %s to %i', (locale, count, words) => {
    const week = { sessions: count, minutes: count, alone: 0, withHelp: 0 };
    expect(WORDING[locale].weekly(week).body).toContain(words);
  });
});

test('ten passes of each job at the same moment tell each thing once', async () => {
  const allOn = { notifySessionEnd: true, notifyInactivity: true, notifyWeekly: true };
  const { child, news } = await householdAt('2027-01-12T12:00Z', allOn);
  await converse(child);
  backend.clock.set('2027-01-19T12:00Z');
  for (const job of JOBS)
    await Promise.all(Array.from({ length: 10 }, () => job.run(backend.deps)));

  const kinds = (await news()).map(({ target }) => target.kind);
  expect(kinds.sort()).toEqual(['inactivity', 'session_end', 'weekly']);
});
