import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { afterAll, expect, test } from 'vitest';
import {
  backendForFile,
  createClient,
  lastCodeFor,
  ok,
  signInParent,
  uniqueEmail,
} from '../../../../tests/server/support/index.ts';
import { systemClock } from '../../../clock.ts';
import { createFacebookGraph, facebookSettingsSchema } from '../../../gateways/facebook.ts';
import { listen } from '../../../listen.ts';

const APP_ID = 138483919580948;
const APP_SECRET = 'the-app-secret';
const issued = new Map();
const graphError = (code) =>
  Response.json({ error: { type: 'OAuthException', code } }, { status: 400 });

const graphRoutes = new Hono()
  .get('/v26.0/debug_token', (c) => {
    if (c.req.query('access_token') !== `${APP_ID}|${APP_SECRET}`) return graphError(190);
    const token = issued.get(c.req.query('input_token'));
    return token?.reply ?? c.json({ data: token?.data ?? { is_valid: false, scopes: [] } });
  })
  .get('/v26.0/me', (c) => {
    const { access_token: accessToken, appsecret_proof: proof } = c.req.query();
    const expected = createHmac('sha256', APP_SECRET).update(accessToken).digest('hex');
    return proof === expected ? c.json(issued.get(accessToken).user) : graphError(100);
  });
const graph = await listen(graphRoutes, { HOST: '127.0.0.1', PORT: 0 });
afterAll(graph.close);

const settings = facebookSettingsSchema.parse({
  FACEBOOK_APP_ID: String(APP_ID),
  FACEBOOK_APP_SECRET: APP_SECRET,
  FACEBOOK_GRAPH_URL: graph.url,
});
const backend = await backendForFile({
  deps: { facebook: createFacebookGraph(settings, systemClock) },
});
const withoutFacebook = await backendForFile({ deps: { facebook: undefined } });

function issueToken({
  id = String(randomInt(1e12)),
  user = {},
  data = {},
  reply = undefined,
} = {}) {
  const accessToken = `EAA${randomUUID()}`;
  const inAnHour = Math.round(Date.now() / 1000) + 3600;
  issued.set(accessToken, {
    reply,
    user: { id, name: 'Olena Koval', ...user },
    data: {
      app_id: APP_ID,
      type: 'USER',
      is_valid: true,
      user_id: id,
      expires_at: inAnHour,
      ...data,
    },
  });
  return accessToken;
}

const present = (accessToken, { visitor } = backend) =>
  visitor.post('/auth/facebook', { accessToken, locale: 'en', timezone: 'UTC' });

async function signIn(accessToken) {
  const parent = createClient(backend.url, (await ok(present(accessToken))).token);
  return { ...parent, family: await ok(parent.get('/family')) };
}

async function addEmail(parent, email) {
  await ok(backend.visitor.post('/auth/email/start', { email, locale: 'en' }));
  return parent.post('/family/email', { email, code: lastCodeFor(backend, email) });
}

test('one Facebook id is one family, also when its first sign-ins arrive at once', async () => {
  const user = { name: 'Sam Carter' };
  const parents = await Promise.all(
    [1, 2, 3, 4, 5].map(() => signIn(issueToken({ id: '7', user })))
  );
  expect(new Set(parents.map(({ family }) => family.id)).size).toBe(1);
  expect(parents[0].family).toMatchObject({ displayName: 'Sam Carter', email: null });
  expect(
    await backend.db.all("SELECT 1 FROM parents WHERE displayName = 'Sam Carter'")
  ).toHaveLength(1);
});

test('an address from Facebook gets alerts, but never joins two families', async () => {
  const { email, familyId } = await signInParent(backend);
  const { family } = await signIn(issueToken({ user: { email } }));
  expect(family.id).not.toBe(familyId);
  expect(family).toMatchObject({ email, hasEmailSignIn: false });
  expect((await signInParent(backend, { email })).familyId).toBe(familyId);
});

test('a long name is cut to fit', async () => {
  const name = 'Олександра-Марія Квітка-Основ’яненко';
  const { family } = await signIn(issueToken({ user: { name } }));
  expect(family.displayName).toBe(name.slice(0, 30));
});

test.each([
  ['issued to another app', { data: { app_id: 999 } }],
  ['that Graph says is another app’s', { reply: graphError(100) }],
  ['that is revoked', { data: { is_valid: false } }],
  ['that has expired', { data: { expires_at: 1 } }],
  ['of a page', { data: { type: 'PAGE' } }],
  ['of another user than it answers for', { data: { user_id: '1' } }],
])('a token %s is refused', async (_, token) => {
  const { status, body } = await present(issueToken(token));
  expect([status, body.error.reason]).toEqual([400, 'facebook_refused']);
});

test('a made-up token is refused', async () => {
  expect((await present('a&b=c#d')).body.error.reason).toBe('facebook_refused');
});

test.each([
  ['is down', new Response('<h1>Sorry</h1>', { status: 500 })],
  ['throttles us', graphError(4)],
])('when Facebook %s, the parent can try again and no secret is logged', async (_, reply) => {
  const accessToken = issueToken({ reply });
  expect((await present(accessToken)).code).toBe('unavailable');
  expect(backend.logLines.join()).not.toMatch(new RegExp(`${accessToken}|${APP_SECRET}`));
});

test('without its settings, the route says so', async () => {
  expect((await present(issueToken(), withoutFacebook)).code).toBe('not_configured');
});

test('a parent adds an e-mail sign-in by code, and a later one replaces it', async () => {
  const parent = await signIn(issueToken());
  const [first, second] = [uniqueEmail(), uniqueEmail()];
  expect((await parent.post('/family/email', { email: first, code: '123456' })).code).toBe(
    'wrong_code'
  );
  expect(await ok(addEmail(parent, first))).toMatchObject({ email: first, hasEmailSignIn: true });
  expect((await signInParent(backend, { email: first })).familyId).toBe(parent.family.id);

  await ok(addEmail(parent, second));
  expect((await signInParent(backend, { email: second })).familyId).toBe(parent.family.id);
  expect((await signInParent(backend, { email: first })).familyId).not.toBe(parent.family.id);
});

test('another family’s address is refused, and both keep their sign-ins', async () => {
  const [ours, theirs] = [await signInParent(backend), await signInParent(backend)];
  expect((await addEmail(ours, theirs.email)).body.error.reason).toBe('email_taken');
  for (const { email, familyId } of [ours, theirs]) {
    expect((await signInParent(backend, { email })).familyId).toBe(familyId);
  }
});
