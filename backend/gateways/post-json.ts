import http, { type IncomingMessage, type OutgoingHttpHeaders } from 'node:http';
import https from 'node:https';
import { json } from 'node:stream/consumers';

type Options = { headers: OutgoingHttpHeaders; signal: AbortSignal };

/**
 * For calls that every turn makes: `fetch` takes several times the processor time. `body` is
 * undefined unless the reply is whole JSON.
 */
export async function postJson(url: URL, content: object, { headers, signal }: Options) {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    (url.protocol === 'https:' ? https : http)
      .request(url, {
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
