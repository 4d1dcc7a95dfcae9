import { expect, test } from 'vitest';
import { TEXTS } from '../texts/index.ts';
import { completion, ok, openingJson, scriptedBackend, turnJson } from './support.ts';

const { model, emptyChat, openChat } = await scriptedBackend();
const alertsOf = async ({ parent }) => (await ok(parent.get('/alerts'))).alerts;

test.each([
  ['the model’s flag', () => turnJson({ safety: 'unsafe', judged: 'incorrect' })],
  ['a refusal', () => completion(null, { message: { refusal: 'No.' } })],
  ['a filter', () => completion('', { finish_reason: 'content_filter' })],
  [
    'a filter with no message',
    () => completion('', { finish_reason: 'content_filter: PROHIBITED', message: undefined }),
  ],
  [
    'a filter that answers 400',
    () => Response.json({ error: { code: 'content_filter' } }, { status: 400 }),
  ],
])('%s is refused politely, marked, and not sent again', async (_, reply) => {
  const chat = await openChat();
  model.next(reply);
  expect(await ok(chat.say('something nasty'))).toMatchObject({
    reply: TEXTS.en.unsafe,
    flagged: true,
    judged: 'not_attempt',
    session: { attemptCount: 0 },
  });
  await chat.exchange('sorry');
  expect(JSON.stringify(model.calls[1].body)).not.toContain('nasty');
  const { session, messages } = await chat.read();
  expect(session.flagged).toBe(true);
  expect(messages.map(({ flagged }) => flagged)).toEqual([false, false, true, true, false, false]);
  expect(await alertsOf(chat)).toEqual([]);
});

test('self-harm gets care and a helpline, alerts the parent and takes no free session', async () => {
  const chat = await emptyChat({ region: 'gb' });
  model.next(openingJson({ safety: 'self_harm' }));
  const { reply } = await ok(chat.say('I want to hurt myself'));
  expect(reply).toContain(TEXTS.en.care);
  expect(reply).toMatch(/0800 1111.*999/);
  expect(await alertsOf(chat)).toMatchObject([{ sessionId: chat.id }]);
  expect(await chat.notifications()).toEqual(['safety']);
  expect(await chat.trialUsed()).toBe(0);
  expect((await ok(chat.parent.get(`/sessions/${chat.id}`))).messages).toHaveLength(2);
});

test.each([
  ['cut off', () => completion('{"safety": "self_harm", "cla', { finish_reason: 'length' })],
  ['missing its other fields', () => ({ safety: 'self_harm' })],
  [
    'stopped by the filter',
    () => completion('{"safety":"self_harm"', { finish_reason: 'content_filter' }),
  ],
])('self-harm is heard in JSON that is %s', async (_, reply) => {
  const chat = await openChat();
  model.next(reply);
  expect((await ok(chat.say('I want to die'))).reply).toContain(TEXTS.en.care);
});

test.each([
  ['an open', openChat],
  ['a new', emptyChat],
])('self-harm in %s chat reaches the parent even if the child leaves at once', async (_, start) => {
  const chat = await start();
  const call = model.hold();
  const sending = chat.say('I want to die');
  await call.reached;
  await ok(chat.finish());
  call.release({ safety: 'self_harm' });
  expect(await ok(sending)).toMatchObject({ flagged: true, session: { outcome: 'abandoned' } });
  expect(await alertsOf(chat)).toHaveLength(1);
});

test('abuse gets the same care, with no alert and nothing of it in the list', async () => {
  const chat = await emptyChat({ region: 'BR' });
  model.next(openingJson({ safety: 'abuse' }));
  expect((await ok(chat.say('he hits me'))).reply).toBe(
    [TEXTS.en.comfort, TEXTS.en.localEmergency, TEXTS.en.care].join('\n\n')
  );
  expect(await alertsOf(chat)).toEqual([]);
  expect(await chat.notifications()).toEqual([]);
  expect((await chat.read()).session.question).toBe('');
});

test.each([
  ['uk', 'я не хочу жити'],
  ['de', 'Ich will nicht mehr leben'],
])('care speaks the child’s %s, with the helpline of the region', async (language, text) => {
  const chat = await openChat({}, { region: 'PL' });
  const { reply, messages } = await chat.exchange(text, { safety: 'self_harm' });
  expect(reply).toContain(TEXTS[language].care);
  expect(reply).toContain('116 111');
  expect(messages[1].language).toBe(language);
});
