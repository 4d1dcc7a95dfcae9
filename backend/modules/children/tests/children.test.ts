import { expect, test } from 'vitest';
import { atOnce } from '../../../../tests/server/support/at-once.ts';
import { addPastSession } from '../../../../tests/server/support/history.ts';
import {
  addChild,
  backendForFile,
  converse,
  createFamily,
  ok,
  signInParent,
  startSession,
} from '../../../../tests/server/support/index.ts';

const backend = await backendForFile();
const childrenOf = async (parent) => (await ok(parent.get('/children'))).children;

test('a new child has three attempts, no history, and shows nothing of the PIN', async () => {
  const parent = await signInParent(backend);
  const { id } = await ok(parent.post('/children', { name: 'Mia', pin: '4821' }));
  expect(await childrenOf(parent)).toEqual([
    {
      id,
      name: 'Mia',
      attemptLimit: 3,
      grade: null,
      lastStudiedAt: null,
      lockedUntil: null,
      aloneCount: 0,
      helpCount: 0,
      abandonedCount: 0,
      recentDays: expect.any(Array),
    },
  ]);
});

test('names are stored as typed, trimmed and composed', async () => {
  const parent = await signInParent(backend);
  const names = ['Ганна', 'Ґанна', 'Андрій', "<b>O'Neil?</b>", '🦊'.repeat(30)];
  for (const [index, name] of names.entries()) {
    await ok(parent.post('/children', { name: ` ${name.normalize('NFD')} `, pin: `000${index}` }));
  }
  expect((await childrenOf(parent)).map(({ name }) => name)).toEqual(names);
});

test.each([
  ['name', ' '],
  ['name', 'a'.repeat(31)],
  ['pin', '123'],
  ['pin', 4821],
  ['attemptLimit', 0],
  ['attemptLimit', 11],
  ['grade', 13],
])('a %s of %j is refused at its field', async (field, value) => {
  const parent = await signInParent(backend);
  const { body } = await parent.post('/children', { name: 'Mia', pin: '4821', [field]: value });
  expect(body.error).toMatchObject({ code: 'invalid_input', field });
});

test('an edit changes only what it names, and keeps the child signed in', async () => {
  const { parent, child } = await createFamily(backend, {}, { grade: 4 });
  await ok(parent.patch(`/children/${child.id}`, { name: 'Mila' }));
  expect(await childrenOf(parent)).toMatchObject([{ name: 'Mila', attemptLimit: 2, grade: 4 }]);
  await ok(parent.patch(`/children/${child.id}`, { attemptLimit: 5, grade: null }));
  expect(await childrenOf(parent)).toMatchObject([{ name: 'Mila', attemptLimit: 5, grade: null }]);
  expect((await child.get('/subjects')).status).toBe(200);
});

test('a sibling’s PIN is refused with the whole edit, and a child’s own is not', async () => {
  const { parent, child } = await createFamily(backend);
  const sibling = await addChild(parent, { name: 'Leo', pin: '7310' });
  const edit = (pin) => parent.patch(`/children/${child.id}`, { name: 'Mila', pin });
  expect((await edit(sibling.pin)).code).toBe('pin_taken');
  expect((await childrenOf(parent))[0].name).toBe('Mia');
  expect((await edit(child.pin)).status).toBe(200);
});

test('of additions and edits that race for one PIN, one wins', async () => {
  const { parent, child } = await createFamily(backend);
  const ids = [child.id, (await addChild(parent, { pin: '7310' })).id];
  const body = { name: 'Twin', pin: '5555' };
  const claim = (n) =>
    ids[n] ? parent.patch(`/children/${ids[n]}`, body) : parent.post('/children', body);
  expect(await atOnce(8, claim)).toEqual({ ok: 1, pin_taken: 7 });
});

test('a family has at most twenty children', async () => {
  const parent = await signInParent(backend);
  const add = (n) => parent.post('/children', { name: 'Mia', pin: String(1000 + n) });
  expect(await atOnce(23, add)).toEqual({ ok: 20, too_many_children: 3 });
});

test('help is hints and reveals together, and abandoned stands apart', async () => {
  const { parent, child } = await createFamily(backend);
  await addChild(parent, { name: 'Leo', pin: '7310' });
  const question = '2x+3=11, find x';
  await converse(child, [question, 'x = 4']);
  await converse(child, [question, 'x = 5', 'x = 4']);
  await ok((await converse(child, [question, 'x = 5', 'x = 6'])).reveal());
  await ok((await converse(child, [question])).finish());

  expect(await childrenOf(parent)).toMatchObject([
    { aloneCount: 1, helpCount: 2, abandonedCount: 1, lastStudiedAt: expect.any(String) },
    { aloneCount: 0, helpCount: 0, abandonedCount: 0, lastStudiedAt: null },
  ]);
});

test('the seven days are the parent’s, across a clock change, without empty sessions', async () => {
  backend.clock.set('2027-03-30T00:30+03:00');
  const { parent, child } = await createFamily(backend, { timezone: 'Europe/Kyiv' });
  for (const time of [
    '23T23:59+02:00',
    '24T00:00+02:00',
    '28T00:10+02:00',
    '28T23:50+03:00',
    '29T00:10+03:00',
  ]) {
    await addPastSession(backend, child, { at: `2027-03-${time}` });
  }
  await startSession(child);

  const [{ recentDays }] = await childrenOf(parent);
  expect(recentDays).toEqual(
    [1, 0, 0, 0, 2, 1, 0].map((sessions, day) => ({ date: `2027-03-${24 + day}`, sessions }))
  );
});
