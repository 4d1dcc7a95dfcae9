import { once } from 'node:events';
import { createServer } from 'node:http2';
import { json } from 'node:stream/consumers';
import { afterAll } from 'vitest';
import { APP_ID, createAppleKey } from './keys.ts';

const TEAM = 'TEAM123456';

/** APNs, on HTTP/2 only. `answers` maps a token to a function that gives `[status, reason]`. */
export async function startApns(clock) {
  const key = createAppleKey(clock);
  const requests = [];
  const answers = new Map();
  const sessions = [];

  async function answer(token, headers) {
    if (!(await key.signed(headers.authorization, { issuer: TEAM }))) {
      return [403, 'InvalidProviderToken'];
    }
    if (headers['apns-topic'] !== APP_ID) return [400, 'DeviceTokenNotForTopic'];
    return (await answers.get(token)?.()) ?? [200];
  }

  const server = createServer(async (request, response) => {
    const token = request.url.replace('/3/device/', '');
    requests.push({ token, headers: request.headers, payload: await json(request) });
    const [status, reason] = await answer(token, request.headers);
    response.statusCode = status;
    response.end(reason && JSON.stringify({ reason }));
  }).on('session', (session) => sessions.push(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const dropConnections = () => sessions.forEach((session) => session.destroy());
  afterAll(() => {
    dropConnections();
    server.close();
  });

  return {
    answers,
    sessions,
    dropConnections,
    sentTo: (token) => requests.filter((request) => request.token === token),
    environment: {
      APNS_BUNDLE_ID: APP_ID,
      APNS_TEAM_ID: TEAM,
      APNS_KEY_ID: key.id,
      APNS_KEY_FILE: key.file,
      APNS_URL: `http://127.0.0.1:${server.address().port}`,
    },
  };
}
