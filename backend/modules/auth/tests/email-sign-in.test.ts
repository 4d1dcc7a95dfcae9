import { expect, test, vi } from 'vitest';
import { atOnce } from '../../../../tests/server/support/at-once.ts';
import {
  backendForFile,
  createClient,
  lastCodeFor,
  ok,
  signInParent,
  uniqueEmail,
} from '../../../../tests/server/support/index.ts';
import { HOUR, MINUTE } from '../../../clock.ts';
import { ApiError } from '../../../errors.ts';

const backend = await backendForFile();
const { visitor, mailbox, clock } = backend;

const start = (email, locale = 'en') => visitor.post('/auth/email/start', { email, locale });
const verify = (email, code) =>
  visitor.post('/auth/email/verify', { email, code, locale: 'uk', timezone: 'Europe/Kyiv' });

async function askForCode(email = uniqueEmail()) {
  await ok(start(email));
  const code = lastCodeFor(backend, email);
  return { email, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('the first sign-in creates a family with the device’s language and zone', async () => {
  const { email, code } = await askForCode();
  const { token } = await ok(verify(email, code));
  expect(await ok(createClient(backend.url, token).get('/family'))).toMatchObject({
    familyCode: expect.stringMatching(/^[2-9A-HJKMNP-Z]{6}$/),
    email,
    locale: 'uk',
    timezone: 'Europe/Kyiv',
    consented: false,
    inactivityDays: 3,
    trialSessionsUsed: 0,
    subscriptionStatus: 'trial',
  });
});

test('case and spaces, in the address or the code, lead to the same family', async () => {
  const { email, familyId } = await signInParent(backend);
  await ok(start(` ${email.toUpperCase()} `));
  const code = lastCodeFor(backend, email).replace(/.../, '$& ');
  const { token } = await ok(verify(email.replace('p', 'P'), code));
  expect((await ok(createClient(backend.url, token).get('/family'))).id).toBe(familyId);
});

test.each([
  ['en', /^\d{6} is your Askling code$/],
  ['uk', /^\d{6} — ваш код для Askling$/],
])('the mail asked for in %s has the code in its subject', async (locale, subject) => {
  await ok(start(uniqueEmail(), locale));
  expect(mailbox.received.at(-1).subject).toMatch(subject);
});

test('no reply tells whether an address has an account', async () => {
  async function repliesFor(email) {
    const refusal = (await verify(email, '123456')).body.error;
    const { status, body } = await start(email);
    return [refusal.code, refusal.message, status, body];
  }
  const { email } = await signInParent(backend);
  expect(await repliesFor(email)).toEqual(await repliesFor(uniqueEmail()));
});

test('a code works once, also when it arrives ten times at once', async () => {
  const { email, code } = await askForCode();
  expect(await atOnce(10, () => verify(email, code))).toEqual({ ok: 1, wrong_code: 9 });
});

test.each([
  [4, undefined],
  [5, 'wrong_code'],
])('after %i wrong tries at once, the right code’s error is %s', async (tries, error) => {
  const { email, code, wrong } = await askForCode();
  expect(await atOnce(tries, () => verify(email, wrong))).toEqual({ wrong_code: tries });
  expect((await verify(email, code)).code).toBe(error);
  expect((await verify(email, (await askForCode(email)).code)).status).toBe(200);
});

test('a code lasts ten minutes', async () => {
  const [early, late] = [await askForCode(), await askForCode()];
  clock.advance(9 * MINUTE);
  expect((await verify(early.email, early.code)).status).toBe(200);
  clock.advance(MINUTE);
  expect((await verify(late.email, late.code)).code).toBe('wrong_code');
});

test('failed sends spare the earlier code and the address’s allowance', async () => {
  const { email, code } = await askForCode();
  const send = vi.spyOn(mailbox, 'send').mockRejectedValue(new ApiError('unavailable', 'Down.'));
  for (let tries = 0; tries < 12; tries += 1) expect((await start(email)).code).toBe('unavailable');
  send.mockRestore();

  expect((await verify(email, code)).status).toBe(200);
  expect((await start(email)).status).toBe(200);
});

test('an address gets ten mails an hour and thirty a day', async () => {
  const email = uniqueEmail();
  for (let hour = 0; hour < 3; hour += 1) {
    expect(await atOnce(12, () => start(email))).toEqual({ ok: 10, rate_limited: 2 });
    clock.advance(HOUR);
  }
  expect((await start(email)).body.error.reason).toBe('daily_limit');
  expect((await start(uniqueEmail())).status).toBe(200);
});

test('signing out ends that sign-in alone, and always succeeds', async () => {
  const phone = await signInParent(backend);
  const tablet = await signInParent(backend, { email: phone.email });
  await ok(phone.post('/auth/signout'));

  expect((await phone.get('/family')).code).toBe('signed_out');
  expect((await tablet.get('/family')).status).toBe(200);
  expect((await phone.post('/auth/signout')).status).toBe(200);
  expect((await visitor.post('/auth/signout')).status).toBe(200);
});
