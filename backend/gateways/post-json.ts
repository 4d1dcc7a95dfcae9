import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { SECOND } from '../clock.ts';

type Options = { headers: OutgoingHttpHeaders; signal: AbortSignal };

// Many servers close an idle connection after five seconds. Ours must let go of it first.
const REUSE = { keepAlive: true, timeout: 4 * SECOND };
const plain = { request: http.request, agent: new http.Agent(REUSE) };
const secure = { request: https.request, agent: new https.Agent(REUSE) };

/**
 * For calls that every turn makes: `fetch` takes several times the processor time. `body` is
 * undefined unless the reply is whole JSON.
 */
export async function postJson(url: URL, content: object, { headers, signal }: Options) {
  const { request, agent } = url.protocol === 'https:' ? secure : plain;
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url, {
      agent,
      method: 'POST',
      headers: { Accept: 'application/json', 'Content-Type': 'application/json', ...headers },
      signal,
    })
      .on('response', resolve)
      .on('error', reject)
      .end(Buffer.from(JSON.stringify(content)));
  });
  return { status: response.statusCode, body: await json(response).catch(() => undefined) };
}
