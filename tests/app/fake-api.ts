import { jest } from '@jest/globals';

import { ERROR_STATUS, type ErrorCode, type ErrorDetails } from '@/schemas/errors';

/** A reply for `fakeApi` that is one of the API's errors. */
export const refusal =
  (code: ErrorCode, details: ErrorDetails = {}) =>
  () =>
    new Response(
      JSON.stringify({ error: { code, message: code, requestId: 'request', ...details } }),
      {
        status: ERROR_STATUS[code],
      }
    );

/**
 * Answers `fetch` from a table such as `{ 'GET /children': { children: [] } }`. A function there
 * is given the request's body and query. A route that is missing answers `not_found`.
 */
export function fakeApi(replies) {
  const requests = [];
  globalThis.fetch = jest.fn(async (url, { method = 'GET', headers, body: sent }) => {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const route = `${method} ${pathname}`;
    const body = typeof sent === 'string' ? JSON.parse(sent) : sent;
    const query = Object.fromEntries(searchParams);
    requests.push({ route, body, query, authorization: new Headers(headers).get('Authorization') });

    const canned = replies[route] ?? refusal('not_found');
    const reply = typeof canned === 'function' ? await canned(body, query) : canned;
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  });

  return { replies, sent: (route) => requests.filter((request) => request.route === route) };
}
