import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify } from 'jose';
import { after, HOUR } from '../../../backend/clock.ts';
import { keyFile, toPem } from './keys.ts';
import { serveForFile } from './serve.ts';

const EMAIL = 'backend@askling.iam.gserviceaccount.test';

export const googleError = (code, status, details?, headers?) =>
  Response.json({ error: { code, message: status, status, details } }, { status: code, headers });

/** Google's sign-in for service accounts, and a guard that takes only the tokens it gave out. */
export async function startGoogleAccount(clock, scope) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const tokens = new Map();

  const url = await serveForFile(
    new Hono().post('/token', async (c) => {
      const form = await c.req.parseBody();
      const { payload } = await jwtVerify(form.assertion, publicKey, {
        algorithms: ['RS256'],
        issuer: EMAIL,
        audience: `${url}/token`,
        requiredClaims: ['iat', 'exp'],
        currentDate: clock.now(),
      });
      const isJwtGrant = form.grant_type === 'urn:ietf:params:oauth:grant-type:jwt-bearer';
      if (!isJwtGrant || payload.scope !== scope || payload.exp - payload.iat > 3600) {
        return c.json({ error: 'invalid_grant' }, 400);
      }
      const token = randomUUID();
      tokens.set(`Bearer ${token}`, after(clock.now(), HOUR));
      return c.json({ access_token: token, expires_in: 3599, token_type: 'Bearer' });
    })
  );

  return {
    tokens,
    keyFile: keyFile(
      JSON.stringify({
        type: 'service_account',
        project_id: 'askling',
        client_email: EMAIL,
        private_key: toPem(privateKey),
        token_uri: `${url}/token`,
      })
    ),
    guard: (c, next) =>
      tokens.get(c.req.header('Authorization')) > clock.now()
        ? next()
        : googleError(401, 'UNAUTHENTICATED'),
  };
}
