import { expect, test } from 'vitest';
import { completion, EQUATION, ok, scriptedBackend, turnJson } from './support.ts';

const { model, backend, emptyChat, openChat } = await scriptedBackend({
  MODEL_KEY: 'our-key',
  MODEL_TIMEOUT_MS: '3000',
  MODEL_EXTRA_BODY: '{"store":false}',
});
const clean = JSON.stringify(turnJson({ reply: 'What comes first?' }));

test('the request is a strict schema call that says nothing about this host', async () => {
  const chat = await emptyChat();
  await ok(chat.say(EQUATION));
  await chat.exchange('hmm');
  const [{ path, headers, body }] = model.calls;
  expect(path).toBe('/v1/chat/completions');
  expect(headers.authorization).toBe('Bearer our-key');
  expect(Object.keys(headers).sort().join(' ')).toBe(
    'accept authorization connection content-length content-type host user-agent'
  );
  expect(Object.keys(body).sort()).toEqual([
    'max_completion_tokens',
    'messages',
    'model',
    'response_format',
    'store',
  ]);

  const formats = model.calls.map((call) => call.body.response_format.json_schema);
  expect(formats.map(({ name, schema }) => `${name}: ${schema.required.join(' ')}`)).toEqual([
    'tutor_opening: safety status question language steps calculation kind answer answerForms choices hints judged suggestedHintLevel reply',
    'tutor_turn: safety claim judged suggestedHintLevel reply',
  ]);
  for (const { strict, schema } of formats) {
    expect([strict, schema.additionalProperties]).toEqual([true, false]);
    expect(Object.keys(schema.properties)).toEqual(schema.required);
    expect(JSON.stringify(schema)).not.toMatch(/"default"|\$schema/);
  }
});

test.each([
  ['a fence', `\`\`\`json\n${clean}\n\`\`\``],
  ['thinking', `<think>{"safety":"unsafe"}? No. x = 4</think>\n${clean}`],
  ['thinking that the template opened', `x = {4}</think>${clean}`],
  ['small talk', `Here you go: ${clean} Anything else?`],
])('JSON is found inside %s', async (_, content) => {
  const chat = await openChat();
  model.next(completion(content));
  expect((await ok(chat.say('hmm'))).reply).toBe('What comes first?');
});

const quoting = (status) =>
  Response.json({ error: { message: 'about: private words' } }, { status });

test.each([
  ['429', () => quoting(429)],
  ['500', () => quoting(500)],
  ['no choices', () => Response.json({})],
  ['a web page', () => new Response('<p>private words</p>')],
  [
    'a broken body',
    () => new Response('{private words', { headers: { 'Content-Type': 'application/json' } }),
  ],
  ['cut-off JSON', () => completion(clean.slice(0, 40), { finish_reason: 'length' })],
  ['prose', () => completion('private words')],
  ['a verdict that does not exist', () => turnJson({ judged: 'private words' })],
  ['an empty reply', () => turnJson({ reply: ' ' })],
])('%s is one call, counts nothing and logs no chat text', async (_, reply) => {
  const chat = await openChat();
  model.next(reply);
  expect(await chat.say('private words')).toMatchObject({ status: 502, code: 'tutor_unavailable' });
  expect(model.calls).toHaveLength(1);
  expect(backend.logLines.join()).not.toContain('private words');
  expect((await chat.read()).messages).toHaveLength(2);
  expect((await chat.exchange('x = 5', { judged: 'incorrect' })).session.attemptCount).toBe(1);
});

test('a model that misses the deadline is a timeout, and its late answer is dropped', async () => {
  const chat = await openChat();
  const call = model.hold();
  expect(await chat.say('x = 5')).toMatchObject({ status: 504, code: 'tutor_timeout' });
  call.release(turnJson({ judged: 'incorrect' }));
  expect((await chat.exchange('hmm')).session.attemptCount).toBe(0);
});

test('a rewrite that runs into the deadline leaves the hint', async () => {
  const chat = await openChat();
  model.next(turnJson({ judged: 'incorrect', reply: 'No, x = 4.' }));
  model.hold();
  expect((await ok(chat.say('x = 5'))).reply).toContain('Think of a balance.');
});
