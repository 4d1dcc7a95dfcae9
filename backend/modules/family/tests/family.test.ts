import { expect, test } from 'vitest';
import {
  backendForFile,
  createFamily,
  ok,
  signInParent,
} from '../../../../tests/server/support/index.ts';
import { DAY } from '../../../clock.ts';

const backend = await backendForFile();
const { db, clock, visitor } = backend;
const rowOf = ({ familyId }) => db.one('SELECT * FROM families WHERE id = ?', [familyId]);

test('a change touches only what it names, and never the plan', async () => {
  const parent = await signInParent(backend);
  const before = await ok(parent.get('/family'));
  const first = { displayName: 'Олена', locale: 'uk', notifyWeekly: false };
  const second = { inactivityDays: 7, notifySessionEnd: false, notifyInactivity: false };

  await ok(parent.patch('/family', { ...first, subscriptionStatus: 'active' }));
  expect(await ok(parent.patch('/family', second))).toEqual({ ...before, ...first, ...second });
});

test.each([
  ['inactivityDays', 1],
  ['inactivityDays', 8],
  ['timezone', 'Mars/Olympus'],
  ['locale', 'fr'],
])('%s of %j is refused at its field', async (field, value) => {
  const { body } = await (await signInParent(backend)).patch('/family', { [field]: value });
  expect(body.error).toMatchObject({ code: 'invalid_input', field });
});

test('consent keeps its version and first time, and an older version is asked again', async () => {
  const parent = await signInParent(backend, { consent: false });
  expect((await ok(parent.post('/family/consent'))).consented).toBe(true);
  const { consentedAt } = await rowOf(parent);
  expect(consentedAt).toBeInstanceOf(Date);

  clock.advance(DAY);
  await ok(parent.post('/family/consent'));
  expect(await rowOf(parent)).toMatchObject({ consentVersion: 1, consentedAt });

  await db.run('UPDATE families SET consentVersion = 0 WHERE id = ?', [parent.familyId]);
  expect((await ok(parent.get('/family'))).consented).toBe(false);
});

test('a new code replaces the old one and signs out this family’s children', async () => {
  const [{ parent, child }, other] = [await createFamily(backend), await createFamily(backend)];
  const { familyCode } = await ok(parent.post('/family/code'));

  expect((await visitor.post('/child/lookup', { familyCode })).status).toBe(200);
  expect((await visitor.post('/child/lookup', { familyCode: parent.familyCode })).status).toBe(404);
  expect((await child.get('/subjects')).code).toBe('signed_out');
  expect((await parent.get('/subjects')).status).toBe(200);
  expect((await other.child.get('/subjects')).status).toBe(200);
});

test.each([
  ['Europe/Kyiv', '2027-03-22T05:00Z', '2027-03-22T06:00Z'],
  ['Europe/Kyiv', '2027-03-22T06:00Z', '2027-03-29T05:00Z'],
  ['Europe/Kiev', '2027-10-27T12:00Z', '2027-11-01T06:00Z'],
  ['America/Los_Angeles', '2027-01-11T02:00Z', '2027-01-11T16:00Z'],
])('a family in %s made at %s gets its first summary at %s', async (timezone, now, due) => {
  clock.set(now);
  const parent = await signInParent(backend, { timezone });
  expect((await rowOf(parent)).weeklyDueAt).toEqual(new Date(due));
});

test.each([
  ['2027-01-11T07:00Z', 'Europe/Kyiv', '2027-01-11T06:00Z'],
  ['2027-01-11T09:00Z', 'America/New_York', '2027-01-18T13:00Z'],
])(
  'a move from London at %s to %s neither skips nor repeats a Monday',
  async (now, timezone, due) => {
    clock.set(now);
    const parent = await signInParent(backend, { timezone: 'Europe/London' });
    await ok(parent.patch('/family', { timezone }));
    expect((await rowOf(parent)).weeklyDueAt).toEqual(new Date(due));
  }
);
