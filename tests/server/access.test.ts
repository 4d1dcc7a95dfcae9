import { describe, expect, test } from 'vitest';
import { createApp } from '../../backend/app.ts';
import {
  addChild,
  backendForFile,
  converse,
  createClient,
  createFamily,
  ok,
} from './support/index.ts';
import { addPhoto } from './support/photos.ts';

const backend = await backendForFile();

async function furnishedFamily() {
  const { parent, child } = await createFamily(backend);
  const sibling = await addChild(parent, { name: 'Leo', pin: '7310' });
  const { id: subjectId } = await ok(parent.post('/subjects', { name: 'Algebra' }));
  const imageKey = await addPhoto(child);
  const { id: sessionId, read } = await converse(child, ['2x+3=11', 'x = 5', 'x = 6']);
  const messageId = (await read()).messages[1].id;
  return { parent, child, sibling, subjectId, imageKey, sessionId, messageId };
}

const PUBLIC = [
  'GET /health',
  'GET /legal/:page',
  'POST /auth/email/start',
  'POST /auth/email/verify',
  'POST /auth/facebook',
  'POST /auth/signout',
  'POST /child/lookup',
  'POST /child/signin',
];

const parent = ['parent'];
const child = ['child'];
const both = ['parent', 'child'];

/** `owner` says whose thing the request names: one child's, or the whole family's. */
const GUARDED = {
  'GET /family': { roles: parent },
  'PATCH /family': { roles: parent },
  'DELETE /family': { roles: parent },
  'GET /family/export': { roles: parent },
  'POST /family/consent': { roles: parent },
  'POST /family/code': { roles: parent },
  'POST /family/email': { roles: parent },
  'GET /children': { roles: parent },
  'POST /children': { roles: parent },
  'PATCH /children/:id': { roles: parent, owner: 'family', body: () => ({ name: 'Zoe' }) },
  'DELETE /children/:id': { roles: parent, owner: 'family' },
  'GET /subjects': { roles: both },
  'POST /subjects': { roles: parent },
  'PATCH /subjects/:id': { roles: parent, owner: 'family', body: () => ({ name: 'Music' }) },
  'DELETE /subjects/:id': { roles: parent, owner: 'family' },
  'GET /me': { roles: child },
  'PATCH /me': { roles: child },
  'POST /sessions': {
    roles: child,
    owner: 'family',
    body: ({ subjectId }) => ({ subjectId, lessonLanguage: 'en' }),
  },
  'POST /sessions/:id/messages': {
    roles: child,
    owner: 'child',
    body: () => ({ text: 'x = 4', inputMode: 'text' }),
  },
  'POST /sessions/:id/reveal': { roles: child, owner: 'child' },
  'POST /sessions/:id/finish': { roles: child, owner: 'child' },
  'GET /sessions': { roles: parent },
  'GET /sessions/:id': { roles: both, owner: 'child' },
  'GET /summary': { roles: parent },
  'GET /alerts': { roles: parent },
  'DELETE /alerts/:sessionId': { roles: parent, owner: 'family' },
  'POST /media': { roles: child },
  'GET /media/:key': { roles: both, owner: 'child' },
  'POST /support': { roles: parent },
  'POST /reports': {
    roles: both,
    owner: 'child',
    body: ({ sessionId, messageId }) => ({ sessionId, messageId, problem: 'wrong' }),
  },
  'PUT /devices': { roles: parent },
  'DELETE /devices': { roles: parent },
  'POST /billing/verify': { roles: parent },
};

/** Sends `route` as `client`, naming the things of `family`. */
function call(client, route, family) {
  const [method, pattern] = route.split(' ');
  const ids = {
    children: family.child.id,
    subjects: family.subjectId,
    sessions: family.sessionId,
    alerts: family.sessionId,
    media: family.imageKey,
  };
  const path = pattern.replace(/(\w+)\/:\w+/, (_, kind) => `${kind}/${ids[kind]}`);
  const body = method === 'GET' ? undefined : (GUARDED[route].body?.(family) ?? {});
  return client.request(method, path, body);
}

const stateOf = (family) =>
  Promise.all(
    ['/family', '/children', '/subjects', `/sessions/${family.sessionId}`].map((path) =>
      ok(family.parent.get(path))
    )
  );

const strangers = await createFamily(backend);

test('every route of the app is listed here, and each that takes an id has an owner', () => {
  const routes = createApp(backend.deps)
    .routes.map(({ method, path }) => `${method} ${path}`)
    .filter((route) => route !== 'ALL /*');
  expect(new Set(routes)).toEqual(new Set([...PUBLIC, ...Object.keys(GUARDED)]));
  expect(
    Object.keys(GUARDED).filter((route) => route.includes(':') && !GUARDED[route].owner)
  ).toEqual([]);
});

describe('only its own people get through, and the others change nothing', () => {
  test.each(Object.keys(GUARDED))('%s', async (route) => {
    const { roles, owner } = GUARDED[route];
    const family = await furnishedFamily();
    const before = await stateOf(family);
    const errorFor = async (client) => (await call(client, route, family)).code;

    expect(await errorFor(backend.visitor)).toBe('signed_out');
    expect(await errorFor(createClient(backend.url, 'made-up'))).toBe('signed_out');
    for (const role of both) {
      if (!roles.includes(role)) expect(await errorFor(family[role])).toBe('wrong_role');
      else if (owner) expect(await errorFor(strangers[role])).toBe('not_found');
    }
    if (owner === 'child') expect(await errorFor(family.sibling)).toBe('not_found');
    expect(await stateOf(family)).toEqual(before);

    // The same request works for its owner, so the refusals above were about who asked.
    const allowed = owner ? [undefined] : [undefined, 'invalid_input'];
    for (const role of roles) expect(allowed).toContain(await errorFor(family[role]));
  });
});

test('a child can’t send a sibling’s or a stranger’s photo as their own', async () => {
  const { imageKey, sibling } = await furnishedFamily();
  for (const sender of [sibling, strangers.child]) {
    const session = await converse(sender);
    expect((await session.say('', { imageKey, inputMode: 'photo' })).code).toBe('not_found');
  }
});
