import { expect, test, vi } from 'vitest';
import { addPhone, solve } from '../../backend/modules/notifications/tests/household.ts';
import { times } from './support/at-once.ts';
import { clusterForTest } from './support/cluster.ts';
import {
  addChild,
  converse,
  createClient,
  createFamily,
  ok,
  signInParent,
  startSession,
} from './support/index.ts';

test('of six children racing for the last free session, one gets it', async () => {
  const cluster = await clusterForTest('2027-01-12T12:00Z');
  const backends = await times(2, () => cluster.start());
  const parent = await signInParent(backends[0]);
  await addPhone(parent);
  await cluster.db.run('UPDATE families SET trialSessionsUsed = 14');
  const sessions = await times(6, async (index) => {
    const { token } = await addChild(parent, { name: `Child ${index}`, pin: `100${index}` });
    return startSession(createClient(backends[index % 2].url, token));
  });

  const replies = await Promise.all(sessions.map((session) => session.say('2x+3=11, find x')));

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 402, 402, 402, 402, 402]);
  expect((await ok(parent.get('/family'))).trialSessionsUsed).toBe(15);
  expect(await cluster.db.all('SELECT DISTINCT sessionId FROM messages')).toHaveLength(1);
  await vi.waitUntil(() => cluster.pushes.length, 30_000);
  expect(await cluster.moveTo('2027-01-12T12:00:59Z')).toMatchObject([
    { target: { kind: 'trial', sessionsLeft: 0 } },
  ]);
});

// Kyiv is two hours ahead of UTC in winter and three in summer. The clocks change early on Sunday,
// while an inactivity alert from Saturday night waits for the morning.
test.each([
  {
    change: 'forward',
    joined: '2027-03-21T12:00Z',
    firstMonday: '2027-03-22T06:00Z',
    studied: '2027-03-24T20:00Z',
    lapsed: '2027-03-27T20:10Z',
    sunday: '2027-03-28T05:00Z',
    secondMonday: '2027-03-29T05:00Z',
  },
  {
    change: 'back',
    joined: '2027-10-24T12:00Z',
    firstMonday: '2027-10-25T05:00Z',
    studied: '2027-10-27T19:00Z',
    lapsed: '2027-10-30T19:10Z',
    sunday: '2027-10-31T06:00Z',
    secondMonday: '2027-11-01T06:00Z',
  },
])('each notification comes once, on time, as the clocks go $change', async (calendar) => {
  const cluster = await clusterForTest(calendar.joined);
  const backends = await times(2, () => cluster.start());
  const families = await times(12, async (index) => {
    const family = await createFamily(backends[index % 2], { timezone: 'Europe/Kyiv' });
    return { ...family, token: await addPhone(family.parent) };
  });

  async function expectOneEach(kind, instant) {
    expect(await cluster.moveTo(new Date(instant).getTime() - 10 * 60_000)).toEqual([]);
    const pushes = await cluster.moveTo(instant);
    expect(pushes.map(({ token, target }) => `${target.kind} ${token}`).sort()).toEqual(
      families.map(({ token }) => `${kind} ${token}`).sort()
    );
  }

  await expectOneEach('weekly', calendar.firstMonday);
  expect(await cluster.moveTo(calendar.studied)).toEqual([]);
  await Promise.all(families.map(({ child }) => converse(child)));
  await expectOneEach('session_end', Date.parse(calendar.studied) + 35 * 60_000);
  expect(await cluster.moveTo(calendar.lapsed)).toEqual([]);
  await expectOneEach('inactivity', calendar.sunday);
  await expectOneEach('weekly', calendar.secondMonday);
  expect(await cluster.db.all('SELECT 1 FROM weekly_summaries')).toHaveLength(24);
});

test('what a killed process was sending is sent by the next, under the same id', async () => {
  const cluster = await clusterForTest('2027-01-12T12:00Z');
  const doomed = await cluster.start({ pushHangs: true });
  const { parent, child } = await createFamily(doomed);
  await addPhone(parent);
  await solve(child);
  const interrupted = await vi.waitUntil(() => cluster.pushes.pop(), 30_000);
  await doomed.kill();

  await times(2, () => cluster.start());
  expect(await cluster.moveTo('2027-01-12T12:05Z')).toEqual([interrupted]);
  expect(await cluster.moveTo('2027-01-12T14:00Z')).toEqual([]);
});

test('what fell due while every process was down is done once', async () => {
  const cluster = await clusterForTest('2027-01-12T12:00Z');
  const backend = await cluster.start();
  const { parent, child } = await createFamily(backend);
  await addPhone(parent);
  await converse(child);
  await backend.kill();

  const now = '2027-01-19T12:00Z';
  await times(2, () => cluster.start({ now }));
  const kinds = (await cluster.moveTo(now)).map(({ target }) => target.kind);
  expect(kinds.sort()).toEqual(['inactivity', 'session_end', 'weekly']);
});
