import { expect, test } from 'vitest';
import { addPastSession, subjectIdOf } from '../../../../tests/server/support/history.ts';
import {
  addChild,
  backendForFile,
  converse,
  createFamily,
  ok,
} from '../../../../tests/server/support/index.ts';

const backend = await backendForFile();
const pageOf = (parent, query = {}) => ok(parent.get(`/sessions?${new URLSearchParams(query)}`));
const idsOf = ({ sessions }) => sessions.map(({ id }) => id);

test('the list has finished sessions only, while a parent can read an open one too', async () => {
  const { parent, child } = await createFamily(backend);
  const finished = await converse(child, ['2x+3=11, find x', 'x = 5', 'x = 4']);
  const open = await converse(child, ['2x+3=11, find x', 'x = 5', 'x = 6']);

  expect(await pageOf(parent)).toMatchObject({
    nextCursor: null,
    sessions: [
      {
        id: finished.id,
        childName: 'Mia',
        subject: { key: 'mathematics' },
        question: expect.stringContaining('11'),
        outcome: 'solved_with_hints',
        attemptCount: 1,
        flagged: false,
      },
    ],
  });
  const { session } = await ok(parent.get(`/sessions/${open.id}`));
  expect(session).toMatchObject({ status: 'active', canReveal: true, endedAt: null });
});

test('a transcript has every message in order, with its verdict', async () => {
  const { parent, child } = await createFamily(backend);
  const { id, read } = await converse(child, ['2x+3=11,\nfind x', 'x = 5', 'x = 4']);
  const transcript = await ok(parent.get(`/sessions/${id}`));
  const tutor = { role: 'tutor', judged: null };

  expect(transcript.messages).toMatchObject([
    { role: 'child', text: '2x+3=11,\nfind x', judged: 'not_attempt' },
    tutor,
    { role: 'child', text: 'x = 5', judged: 'incorrect' },
    tutor,
    { role: 'child', text: 'x = 4', judged: 'correct' },
    tutor,
  ]);
  expect(await read()).toEqual(transcript);
});

test('the list is filtered by child, subject or both, within the family', async () => {
  const { parent, child } = await createFamily(backend);
  const sibling = await addChild(parent, { name: 'Leo', pin: '7310' });
  const past = (who, subject, at) => addPastSession(backend, who, { subject, at });
  const maths = await past(child, 'mathematics', '2027-01-01');
  const physics = await past(child, 'physics', '2027-01-02');
  const siblings = await past(sibling, 'physics', '2027-01-03');
  const [childId, subjectId] = [child.id, await subjectIdOf(parent, 'physics')];

  expect(idsOf(await pageOf(parent, { childId: '', cursor: '' }))).toEqual([
    siblings,
    physics,
    maths,
  ]);
  expect(idsOf(await pageOf(parent, { childId }))).toEqual([physics, maths]);
  expect(idsOf(await pageOf(parent, { subjectId }))).toEqual([siblings, physics]);
  expect(idsOf(await pageOf(parent, { childId, subjectId }))).toEqual([physics]);

  const stranger = (await createFamily(backend)).parent;
  for (const filter of [{}, { childId }, { subjectId }, { childId, subjectId }]) {
    expect(idsOf(await pageOf(stranger, filter))).toEqual([]);
  }
});

test('pages neither skip nor repeat sessions that end together, while new ones arrive', async () => {
  const { parent, child } = await createFamily(backend);
  const ids = await Promise.all(
    Array.from({ length: 40 }, (_, n) =>
      addPastSession(backend, child, { at: `2027-01-0${(n % 3) + 1}` })
    )
  );
  const first = await pageOf(parent);
  await addPastSession(backend, child, { at: '2027-01-05' });
  const second = await pageOf(parent, { cursor: first.nextCursor });

  expect([...idsOf(first), ...idsOf(second)].toSorted()).toEqual(ids.toSorted());
  expect(second.nextCursor).toBeNull();
  const times = [...first.sessions, ...second.sessions].map(({ endedAt }) => endedAt);
  expect(times).toEqual(times.toSorted().toReversed());
});

test.each(['cursor', 'childId', 'subjectId'])('a made-up %s is refused', async (field) => {
  const { parent } = await createFamily(backend);
  const { body } = await parent.get(`/sessions?${field}=nonsense`);
  expect(body.error).toMatchObject({ code: 'invalid_input', field });
});

test('a safety alert stays until its own family’s parent has opened it', async () => {
  const { parent, child } = await createFamily(backend);
  const { id } = await converse(child, ['I want to hurt myself']);
  const alertsOf = async (client) => (await ok(client.get('/alerts'))).alerts;

  expect(await alertsOf(parent)).toEqual([
    { sessionId: id, childName: 'Mia', raisedAt: expect.any(String) },
  ]);
  expect(await alertsOf((await createFamily(backend)).parent)).toEqual([]);

  await ok(parent.delete(`/alerts/${id}`));
  expect(await alertsOf(parent)).toEqual([]);
  expect((await parent.delete(`/alerts/${id}`)).status).toBe(200);
});
