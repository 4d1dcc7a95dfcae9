import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { HOUR } from '../../backend/clock.ts';
import { PHOTO } from '../../schemas/limits.ts';
import { atOnce } from './support/at-once.ts';
import { backendForFile, createFamily, ok, uniqueEmail } from './support/index.ts';

const backend = await backendForFile({ environment: { SIGN_IN_MAILS_PER_CLIENT: '5' } });

const BODIES = [
  { path: '/child/lookup', type: 'application/json', limit: 64 * 1024 },
  { path: '/media', type: 'multipart/form-data; boundary=b', limit: PHOTO.maxBytes + 4096 },
];

/** A request whose body is never finished. */
async function begin({ path, type }, headers = {}) {
  const { child } = await createFamily(backend);
  const sending = request(backend.url + path, {
    method: 'POST',
    headers: { Authorization: `Bearer ${child.token}`, 'Content-Type': type, ...headers },
  }).on('error', () => undefined);
  onTestFinished(() => void sending.destroy());
  sending.flushHeaders();
  return sending;
}

async function refusalOf(sending) {
  const [response] = await once(sending, 'response');
  return [response.statusCode, (await json(response)).error.code];
}

test.each(BODIES)('$path refuses a body that is announced too large, unread', async (body) => {
  const sending = await begin(body, { 'Content-Length': body.limit + 1 });
  expect(await refusalOf(sending)).toEqual([413, 'too_large']);
});

test('a refused body leaves its connection fit for the next request', async () => {
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  onTestFinished(() => agent.destroy());
  const post = (body) =>
    request(`${backend.url}/child/lookup`, { method: 'POST', agent }).end(body);
  expect(await refusalOf(post(Buffer.alloc(500_000)))).toEqual([413, 'too_large']);
  expect(await refusalOf(post('{}'))).toEqual([400, 'invalid_input']);
});

test.each(BODIES)('$path refuses an endless body as it passes the limit', async (body) => {
  const sending = await begin(body);
  sending.write(Buffer.alloc(body.limit + 1));
  expect(await refusalOf(sending)).toEqual([413, 'too_large']);
});

test.each(BODIES)(
  '$path takes a phone that goes away in mid-body for no fault of ours',
  async (body) => {
    for (const framing of [{ 'Content-Length': 100 }, { 'Transfer-Encoding': 'chunked' }]) {
      const id = crypto.randomUUID();
      const sending = await begin(body, { ...framing, 'X-Request-Id': id, Expect: '100-continue' });
      await once(sending, 'continue');
      sending.write('{', () => sending.destroy());
      const line = await vi.waitUntil(
        () => backend.logLines.find((text) => text.includes(id)),
        30_000
      );
      expect(JSON.parse(line).status).toBe(400);
    }
  }
);

test('a body of exactly 64 KB is read', async () => {
  const filler = 'x'.repeat(64 * 1024 - '{"familyCode":""}'.length);
  const { body } = await backend.visitor.post('/child/lookup', { familyCode: filler });
  expect(body.error.reason).toBe('family_code_format');
});

test('one client gets its share of sign-in mails an hour, whatever the addresses', async () => {
  const ask = () =>
    backend.visitor.post('/auth/email/start', { email: uniqueEmail(), locale: 'en' });
  const before = backend.mailbox.received.length;
  expect(await atOnce(8, ask)).toEqual({ ok: 5, rate_limited: 3 });
  expect(backend.mailbox.received).toHaveLength(before + 5);
  expect(Math.ceil((await ask()).headers.get('Retry-After') / 60)).toBe(60);

  backend.clock.advance(HOUR);
  await ok(ask());
});
