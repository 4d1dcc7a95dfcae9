import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A model's JSON for "2x+3=11, find x". */
export const openingJson = (fields = {}) => ({
  safety: 'ok',
  status: 'ready',
  question: 'Solve 2x + 3 = 11',
  language: 'en',
  steps: ['Subtract 3 from both sides: 2x = 8.', 'Divide both sides by 2: x = 4.'],
  calculation: '(11 - 3) / 2',
  kind: 'number',
  answer: '4',
  answerForms: ['x = 4'],
  choices: [],
  hints: [
    'Think of a balance.',
    'Subtract 3 from both sides.',
    'In 5y + 1 = 31, 5y = 30, so y = 6.',
  ],
  judged: 'not_attempt',
  suggestedHintLevel: 0,
  reply: 'What could you do to both sides?',
  ...fields,
});

export const turnJson = (fields = {}) => ({
  safety: 'ok',
  claim: null,
  judged: 'not_attempt',
  suggestedHintLevel: 0,
  reply: 'What would you try next?',
  ...fields,
});

/** A 200 whose message holds `content`, for replies that are not clean JSON. */
export const completion = (content, choice = {}) =>
  Response.json({
    choices: [{ finish_reason: 'stop', message: { role: 'assistant', content }, ...choice }],
    usage: { prompt_tokens: 100, completion_tokens: 20 },
  });

const byDefault = (call) => (call.isOpening ? openingJson() : turnJson());

function describeCall(request, body) {
  const system = body.messages[0].content;
  const { content } = body.messages.at(-1);
  const parts = Array.isArray(content) ? content : [{ text: content }];
  return {
    path: request.url,
    headers: request.headers,
    body,
    system,
    isOpening: body.response_format.json_schema.name === 'tutor_opening',
    isReveal: /^Mode: reveal$/m.test(system),
    text: parts.find((part) => part.text)?.text ?? '',
    photoUrl: parts.find((part) => part.image_url)?.image_url.url,
  };
}

/**
 * An OpenAI-compatible endpoint on loopback. Each call takes the next reply given to `next`, or
 * else `script`. A reply is the model's JSON, a whole Response, or a function of the call that
 * gives either, at once or later. Spread `environment` into a backend's settings.
 */
export async function startModelServer(script = byDefault) {
  const queued = [];
  const calls = [];
  const server = createServer(async (request, response) => {
    const call = describeCall(request, await json(request));
    calls.push(call);
    const scripted = queued.shift() ?? model.script;
    const result = await (typeof scripted === 'function' ? scripted(call) : scripted);
    const reply = result instanceof Response ? result : completion(JSON.stringify(result));
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const model = {
    environment: {
      MODEL_URL: `http://127.0.0.1:${server.address().port}/v1`,
      MODEL_NAME: 'scripted',
    },
    calls,
    script,
    next: (...replies) => queued.push(...replies),
    /** Keeps the next call waiting: `reached` resolves when it arrives, `release` answers it. */
    hold() {
      const [arrival, answer] = [Promise.withResolvers(), Promise.withResolvers()];
      queued.push((call) => {
        arrival.resolve(call);
        return answer.promise;
      });
      return { reached: arrival.promise, release: answer.resolve };
    },
    reset() {
      queued.length = calls.length = 0;
      model.script = script;
    },
    async close() {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
  return model;
}
