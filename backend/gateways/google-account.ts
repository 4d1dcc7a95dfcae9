import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { after, HOUR, MINUTE, type Clock } from '../clock.ts';
import { callService, reusedToken, unexpectedAnswer } from './service-call.ts';
import { addressSetting, keyFileSetting } from './service-settings.ts';

const accountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z
    .string()
    .transform((pem) => createPrivateKey(pem))
    .refine((key) => key.asymmetricKeyType === 'rsa'),
  token_uri: addressSetting('https://oauth2.googleapis.com/token'),
});
type Account = z.infer<typeof accountSchema>;

const grantSchema = z.object({ access_token: z.string() });

export const googleAccountSetting = keyFileSetting(
  'a readable JSON key file of a Google service account',
  (json) => accountSchema.parse(JSON.parse(json))
);

async function signIn(account: Account, scope: string, now: Date) {
  const assertion = await new SignJWT({ scope })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt(now)
    .setExpirationTime(after(now, HOUR))
    .sign(account.private_key);
  const response = await callService(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
  });
  if (!response.ok) throw unexpectedAnswer('Google’s sign-in', response.status);
  return grantSchema.parse(await response.json()).access_token;
}

/** Calls Google's APIs as the service account: a GET, or a POST when there is a body. */
export function createGoogleCaller(account: Account, scope: string, clock: Clock) {
  const token = reusedToken(clock, 50 * MINUTE, (now) => signIn(account, scope, now));

  return async (url: string, body?: object) => {
    const response = await callService(url, {
      method: body ? 'POST' : 'GET',
      headers: { Authorization: `Bearer ${await token.get()}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (response.status === 401) token.forget();
    return response;
  };
}
