import { expect, test } from 'vitest';
import {
  addChild,
  backendForFile,
  converse,
  createFamily,
  ok,
  startSession,
} from '../../../../tests/server/support/index.ts';
import { MINUTE } from '../../../clock.ts';
import { abandonIdleSessions } from '../abandon-idle.ts';
import { CHILD_MESSAGES } from '../limits.ts';

const backend = await backendForFile();
const listOf = async (parent) => (await ok(parent.get('/sessions'))).sessions;
const notificationsOf = ({ familyId }) =>
  backend.db.all('SELECT sessionId FROM notifications WHERE familyId = ?', [familyId]);
const firstSubject = async (client) => (await ok(client.get('/subjects'))).subjects[0].id;
const start = (child, subjectId) => child.post('/sessions', { subjectId, lessonLanguage: 'en' });

test('the profile remembers the lesson language and offers the open session', async () => {
  const { child } = await createFamily(backend);
  expect(await ok(child.get('/me'))).toEqual({
    id: child.id,
    name: 'Mia',
    grade: null,
    lessonLanguage: null,
    openSession: null,
  });
  const session = await startSession(child, { lessonLanguage: 'uk' });
  expect(await ok(child.get('/me'))).toMatchObject({ lessonLanguage: 'uk', openSession: null });
  await ok(session.say('2x+3=11'));
  expect(await ok(child.patch('/me', { lessonLanguage: 'fr' }))).toMatchObject({
    lessonLanguage: 'fr',
    openSession: { id: session.id, question: '2x+3=11', subject: { key: 'mathematics' } },
  });
});

test('Done abandons once, and keeps an earlier outcome', async () => {
  const { parent, child } = await createFamily(backend);
  const open = await converse(child);
  const results = await Promise.all([ok(open.finish()), ok(open.finish())]);
  expect(results).toMatchObject([{ outcome: 'abandoned' }, { outcome: 'abandoned' }]);
  const solved = await converse(child, ['2x+3=11', 'x = 4']);
  expect((await ok(solved.finish())).outcome).toBe('solved_alone');
  expect((await ok(parent.get('/children'))).children).toMatchObject([
    { aloneCount: 1, helpCount: 0, abandonedCount: 1, lastStudiedAt: expect.any(String) },
  ]);
  expect(await notificationsOf(parent)).toHaveLength(2);
});

test('new questions, even at once, leave one session open', async () => {
  const { parent, child } = await createFamily(backend);
  const first = await converse(child);
  await Promise.all([1, 2, 3, 4].map(() => startSession(child)));
  expect(await listOf(parent)).toMatchObject([{ id: first.id, outcome: 'abandoned' }]);
  const open = await backend.db.all(
    "SELECT id FROM sessions WHERE childId = ? AND status = 'active'",
    [child.id]
  );
  expect(open).toHaveLength(1);
});

test('a session with no message vanishes, however it ends', async () => {
  const { parent, child } = await createFamily(backend);
  await ok((await startSession(child)).finish());
  await startSession(child);
  await startSession(child);
  backend.clock.advance(31 * MINUTE);
  await abandonIdleSessions(backend.deps);
  expect(await backend.db.all('SELECT id FROM sessions WHERE childId = ?', [child.id])).toEqual([]);
  expect(await notificationsOf(parent)).toEqual([]);
  expect((await ok(parent.get('/children'))).children).toMatchObject([
    { abandonedCount: 0, lastStudiedAt: null },
  ]);
});

test('a refused start leaves the open session to be finished', async () => {
  const { parent, child } = await createFamily(backend);
  const session = await converse(child);
  await backend.db.run('UPDATE families SET trialSessionsUsed = 15 WHERE id = ?', [
    parent.familyId,
  ]);
  expect(await start(child, await firstSubject(child))).toMatchObject({
    status: 402,
    code: 'sessions_used_up',
  });
  expect((await ok(session.say('x = 4'))).session.outcome).toBe('solved_alone');
});

test('nobody is tutored without consent', async () => {
  const { child } = await createFamily(backend, { consent: false });
  expect(await start(child, await firstSubject(child))).toMatchObject({
    status: 403,
    code: 'consent_needed',
  });
});

test('a hidden subject, or another family’s, starts nothing', async () => {
  const [{ parent, child }, other] = [await createFamily(backend), await createFamily(backend)];
  const hidden = await firstSubject(parent);
  await ok(parent.patch(`/subjects/${hidden}`, { hidden: true }));
  const foreign = await ok(other.parent.post('/subjects', { name: 'Chess' }));
  expect((await start(child, hidden)).code).toBe('not_found');
  expect((await start(child, foreign.id)).code).toBe('not_found');
});

test.each(['messages', 'reveal', 'finish'])(
  'a sibling can’t reach a session’s %s',
  async (action) => {
    const { parent, child } = await createFamily(backend);
    const { id } = await converse(child);
    const sibling = await addChild(parent, { name: 'Leo', pin: '1357' });
    const reply = await sibling.post(`/sessions/${id}/${action}`, {
      text: 'x = 4',
      inputMode: 'text',
    });
    expect(reply.code).toBe('not_found');
  }
);

test('thirty idle minutes abandon a session once, and are not counted as study', async () => {
  const { parent, child } = await createFamily(backend);
  const session = await converse(child);
  backend.clock.advance(5 * MINUTE);
  await ok(session.say('x = 5'));
  backend.clock.advance(29 * MINUTE);
  await abandonIdleSessions(backend.deps);
  expect(await listOf(parent)).toEqual([]);
  backend.clock.advance(MINUTE);
  await Promise.all([abandonIdleSessions(backend.deps), abandonIdleSessions(backend.deps)]);
  expect(await listOf(parent)).toMatchObject([{ outcome: 'abandoned', minutes: 5 }]);
  expect(await notificationsOf(parent)).toEqual([{ sessionId: session.id }]);
});

test('new sessions count as messages', async () => {
  const { child } = await createFamily(backend);
  const subjectId = await firstSubject(child);
  for (let count = 0; count < CHILD_MESSAGES.max; count += 1) await ok(start(child, subjectId));
  expect((await start(child, subjectId)).code).toBe('rate_limited');
});
