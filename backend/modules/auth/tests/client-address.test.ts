import { expect, test } from 'vitest';
import { backendForFile, uniqueEmail } from '../../../../tests/server/support/index.ts';

const limit = { SIGN_IN_MAILS_PER_CLIENT: '1' };
const direct = await backendForFile({ environment: limit });
const proxied = await backendForFile({ environment: { ...limit, TRUSTED_PROXIES: '1' } });

async function askForMail(backend, forwardedFor) {
  const { status } = await fetch(`${backend.url}/auth/email/start`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': forwardedFor },
    body: JSON.stringify({ email: uniqueEmail(), locale: 'en' }),
  });
  return status;
}

test('with no trusted proxy, the forwarded address is ignored', async () => {
  expect(await askForMail(direct, '192.0.2.1')).toBe(200);
  expect(await askForMail(direct, '192.0.2.2')).toBe(429);
});

test.each([
  ['192.0.2.1', '192.0.2.2', 200],
  ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1', 429],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ['unknown', '', 429],
])('behind one proxy, "%s" and then "%s" is answered %i', async (first, second, status) => {
  expect(await askForMail(proxied, first)).toBe(200);
  expect(await askForMail(proxied, second)).toBe(status);
});
