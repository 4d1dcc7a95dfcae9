import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';
import { CALL_TIMEOUT } from '../service-call.ts';

/** Posts over one lasting HTTP/2 connection, which `fetch` can't do. */
export function createHttp2Client(url: string) {
  let current: ClientHttp2Session | undefined;

  function openSession() {
    if (!current || current.closed || current.destroyed) {
      // A session's failure also reaches each of its requests, which report it.
      current = connect(url).on('error', () => undefined);
      current.unref();
    }
    return current;
  }

  return async (path: string, headers: OutgoingHttpHeaders, payload: object) => {
    const session = openSession();
    try {
      const stream = session.request(
        { ':method': 'POST', ':path': path, ...headers },
        { signal: AbortSignal.timeout(CALL_TIMEOUT) }
      );
      let status: number | undefined;
      stream.once('response', (response) => (status = response[':status']));
      const body = await text(stream.end(JSON.stringify(payload)));
      if (status === undefined) throw new Error('The connection closed before an answer.');
      return { status, body };
    } catch (error) {
      // A connection can die unnoticed. The next request opens a new one.
      session.close();
      throw error;
    }
  };
}
