import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

type Part = { text?: string; image_url?: { url: string } };
type Body = {
  messages: [{ content: string }, ...{ role: string; content: string | Part[] }[]];
  response_format: { json_schema: { name: string } };
};

export type ModelCall = ReturnType<typeof describeCall>;

/** A 200 whose message holds `content`, for replies that are not clean JSON. */
export const completion = (content: string, choice = {}) =>
  Response.json({
    choices: [{ finish_reason: 'stop', message: { role: 'assistant', content }, ...choice }],
    usage: { prompt_tokens: 100, completion_tokens: 20 },
  });

function describeCall(request: IncomingMessage, body: Body) {
  const system = body.messages[0].content;
  const content = body.messages.at(-1)?.content;
  const parts: Part[] = Array.isArray(content) ? content : [{ text: content }];
  return {
    path: request.url,
    headers: request.headers,
    body,
    system,
    isOpening: body.response_format.json_schema.name === 'tutor_opening',
    isReveal: /^Mode: reveal$/m.test(system),
    text: parts.find((part) => part.text)?.text ?? '',
    photoUrl: parts.find((part) => part.image_url)?.image_url?.url,
  };
}

/**
 * An OpenAI-compatible endpoint on loopback. `answer` gives the model's JSON or a whole Response,
 * at once or later. Spread `environment` into a backend's settings.
 */
export async function serveModel(answer: (call: ModelCall) => unknown) {
  async function respond(request: IncomingMessage, response: ServerResponse) {
    const result = await answer(describeCall(request, (await json(request)) as Body));
    const reply = result instanceof Response ? result : completion(JSON.stringify(result));
    response.writeHead(reply.status, Object.fromEntries(reply.headers)).end(await reply.text());
  }

  const server = createServer((request, response) => void respond(request, response));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    environment: {
      MODEL_URL: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
      MODEL_NAME: 'scripted',
    },
    close: async () => {
      server.closeAllConnections();
      await server[Symbol.asyncDispose]();
    },
  };
}
