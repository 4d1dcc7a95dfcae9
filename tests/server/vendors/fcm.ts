import { Hono } from 'hono';
import { googleError, startGoogleAccount } from './google-account.ts';
import { serveForFile } from './serve.ts';

export const fcmError = (code, status, errorCode, headers?) =>
  googleError(
    code,
    status,
    [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
    headers
  );

/** FCM's HTTP v1 API. `answers` maps a token to a function that gives the response. */
export async function startFcm(clock) {
  const account = await startGoogleAccount(
    clock,
    'https://www.googleapis.com/auth/firebase.messaging'
  );
  const messages = [];
  const answers = new Map();

  const url = await serveForFile(
    new Hono().use(account.guard).post('*', async (c) => {
      if (c.req.path !== '/v1/projects/askling/messages:send') return googleError(404, 'NOT_FOUND');
      const { message } = await c.req.json();
      messages.push(message);
      return answers.get(message.token)?.() ?? c.json({ name: 'projects/askling/messages/1' });
    })
  );

  return {
    answers,
    accessTokens: account.tokens,
    sentTo: (token) => messages.filter((message) => message.token === token),
    environment: { FCM_KEY_FILE: account.keyFile, FCM_URL: url },
  };
}
