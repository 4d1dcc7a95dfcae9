import { expect, test } from 'vitest';
import { SUBJECT_NAMES } from '../../../../schemas/subjects.ts';
import { atOnce } from '../../../../tests/server/support/at-once.ts';
import { addPastSession, subjectIdOf } from '../../../../tests/server/support/history.ts';
import {
  backendForFile,
  createFamily,
  ok,
  reasonOf,
  signInParent,
  startSession,
} from '../../../../tests/server/support/index.ts';

const backend = await backendForFile();
const subjectsOf = async (client) => (await ok(client.get('/subjects'))).subjects;
const namesOf = async (client) => (await subjectsOf(client)).map(({ name }) => name);
const add = async (parent, name) => (await ok(parent.post('/subjects', { name }))).id;
const hide = (parent, id, hidden = true) => parent.patch(`/subjects/${id}`, { hidden });

const BUILT_IN = Object.values(SUBJECT_NAMES.en);
const builtInExcept = (name) => BUILT_IN.filter((other) => other !== name);

test('a family’s own subject follows the built-in ones, and is renamed and deleted', async () => {
  const { parent, child } = await createFamily(backend);
  const id = await add(parent, ' music ');
  await ok(parent.patch(`/subjects/${id}`, { name: 'Music' }));
  expect(await namesOf(child)).toEqual([...BUILT_IN, 'Music']);
  expect((await subjectsOf(child)).at(-1)).toMatchObject({ id, key: null, builtIn: false });
  expect(await namesOf(await signInParent(backend))).toEqual(BUILT_IN);

  await startSession(child, { subject: id });
  expect(await ok(parent.delete(`/subjects/${id}`))).toEqual({ result: 'deleted' });
  expect(await namesOf(parent)).toEqual(BUILT_IN);
});

test('two families hide different subjects, and can show them again', async () => {
  const [ours, theirs] = [await createFamily(backend), await createFamily(backend)];
  const physics = await subjectIdOf(ours.parent, 'physics');
  await ok(hide(ours.parent, physics));
  await ok(hide(theirs.parent, await subjectIdOf(theirs.parent, 'reading')));

  expect(await namesOf(ours.child)).toEqual(builtInExcept('Physics'));
  expect((await subjectsOf(ours.parent)).filter(({ hidden }) => hidden)).toMatchObject([
    { key: 'physics' },
  ]);

  await ok(hide(ours.parent, physics, false));
  expect(await namesOf(ours.child)).toEqual(BUILT_IN);
  expect(await namesOf(theirs.child)).toEqual(builtInExcept('Reading'));
});

test('a subject with sessions is hidden instead of deleted, and they stay', async () => {
  const { parent, child } = await createFamily(backend);
  const id = await add(parent, 'Music');
  await addPastSession(backend, child, { subject: id });

  expect(await ok(parent.delete(`/subjects/${id}`))).toEqual({ result: 'hidden' });
  expect(await namesOf(child)).toEqual(BUILT_IN);
  expect((await ok(parent.get('/sessions'))).sessions).toMatchObject([
    { subject: { name: 'Music' } },
  ]);
});

test('a built-in subject is neither renamed nor deleted', async () => {
  const parent = await signInParent(backend);
  const path = `/subjects/${await subjectIdOf(parent, 'physics')}`;
  expect(await reasonOf(parent.patch(path, { name: 'Magic' }))).toBe('subject_built_in');
  expect(await reasonOf(parent.delete(path))).toBe('subject_built_in');
});

test('one subject stays visible, also when all are hidden at once', async () => {
  const { parent, child } = await createFamily(backend);
  const subjects = await subjectsOf(parent);
  const hideAll = () => atOnce(8, (n) => hide(parent, subjects[n].id));
  expect(await hideAll()).toEqual({ ok: 7, last_visible_subject: 1 });

  const id = await add(parent, 'Music');
  expect(await hideAll()).toEqual({ ok: 8 });
  expect(await reasonOf(parent.delete(`/subjects/${id}`))).toBe('last_visible_subject');
  expect(await namesOf(child)).toEqual(['Music']);
});

test.each(["комп'ютерна графіка", 'КОМПʼЮТЕРНА  ГРАФІКА', 'mathematics', 'фізика'])(
  'the name %s counts as taken',
  async (name) => {
    const parent = await signInParent(backend);
    await add(parent, 'Комп’ютерна графіка');
    const other = await add(parent, 'Комп’ютерна ґрафіка');
    expect(await reasonOf(parent.post('/subjects', { name }))).toBe('subject_taken');
    expect(await reasonOf(parent.patch(`/subjects/${other}`, { name }))).toBe('subject_taken');
  }
);

test('a double tap adds one subject, and a family adds at most fifty', async () => {
  const parent = await signInParent(backend);
  const post = (name) => parent.post('/subjects', { name });
  expect(await atOnce(4, () => post('Music'))).toEqual({ ok: 1, subject_taken: 3 });
  expect(await atOnce(51, (n) => post(`Club ${n}`))).toEqual({ ok: 49, too_many_subjects: 2 });
});
