import { expect, test, vi } from 'vitest';
import { atOnce } from '../../../../tests/server/support/at-once.ts';
import {
  backendForFile,
  converse,
  createFamily,
  ok,
  signInParent,
} from '../../../../tests/server/support/index.ts';
import { ApiError } from '../../../errors.ts';

const backend = await backendForFile();
const { mailbox } = backend;
const request = { replyTo: 'olena@askling.test', text: 'Як змінити <b>PIN</b>?\nДякую!' };

async function chat() {
  const family = await createFamily(backend);
  const { session, messages } = await (
    await converse(family.child, ['2x+3=11', 'x = 777.5'])
  ).read();
  const reportOf = (message) => ({
    sessionId: session.id,
    messageId: message.id,
    problem: 'wrong',
  });
  return { ...family, session, messages, reportOf };
}

test('a request reaches support as typed, ready to be answered', async () => {
  const parent = await signInParent(backend);
  await ok(parent.post('/support', request));
  expect(mailbox.received.at(-1)).toEqual({
    to: 'support@askling.test',
    replyTo: request.replyTo,
    subject: `Support request from family ${parent.familyId}`,
    text: expect.stringContaining(request.text),
  });
});

test.each([
  ['replyTo', 'a@askling.test\r\nBcc: b@askling.test'],
  ['text', ' '],
])('a %s of %j is refused at its field', async (field, value) => {
  const parent = await signInParent(backend);
  const { body } = await parent.post('/support', { ...request, [field]: value });
  expect(body.error).toMatchObject({ code: 'invalid_input', field });
});

test('a family sends ten requests a day, and a failed one is not among them', async () => {
  const parent = await signInParent(backend);
  vi.spyOn(mailbox, 'send').mockRejectedValueOnce(new ApiError('unavailable', 'Down.'));
  expect((await parent.post('/support', request)).code).toBe('unavailable');
  expect(await atOnce(11, () => parent.post('/support', request))).toEqual({
    ok: 10,
    daily_limit: 1,
  });
});

test('a report carries the question and the reply, but no name or other message', async () => {
  const { child, session, messages, reportOf } = await chat();
  await ok(child.post('/reports', reportOf(messages[1])));

  const { to, text } = mailbox.received.at(-1);
  expect(to).toBe('support@askling.test');
  expect(text).toContain(session.question);
  expect(text).toContain(messages[1].text);
  expect(text).not.toMatch(/Mia|777\.5/);
  expect((await child.post('/reports', reportOf(messages[0]))).code).toBe('not_found');
});

test('a child who reports everything does not use up the parent’s reports', async () => {
  const { parent, child, messages, reportOf } = await chat();
  const report = reportOf(messages[1]);
  expect(await atOnce(21, () => child.post('/reports', report))).toEqual({
    ok: 20,
    daily_limit: 1,
  });
  expect((await parent.post('/reports', report)).status).toBe(200);
});
