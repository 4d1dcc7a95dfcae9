import { randomInt } from 'node:crypto';
import type { EmailProof } from '../../../schemas/auth.ts';
import type { Locale } from '../../../schemas/languages.ts';
import { EMAIL_CODE_LENGTH, EMAIL_CODE_MINUTES } from '../../../schemas/limits.ts';
import { after, DAY, HOUR, MINUTE } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { ApiError } from '../../errors.ts';
import { refund, spend, type RateLimit } from '../limits/rate-limit.ts';
import { CODE_MAIL } from './code-mail.ts';
import { hashSecret, matchesHash } from './secret-hash.ts';

const CODE_TRIES = 5;

// Each new code brings new tries, so the daily limit is what bounds guessing.
const ADDRESS_LIMITS: RateLimit[] = [
  { name: 'sign-in mails an hour to one address', max: 10, windowMs: HOUR },
  { name: 'sign-in mails a day to one address', max: 30, windowMs: DAY },
];

const clientLimit = ({ settings }: Deps): RateLimit => ({
  name: 'sign-in mails an hour from one client',
  max: settings.SIGN_IN_MAILS_PER_CLIENT,
  windowMs: HOUR,
});

export async function sendEmailCode(deps: Deps, email: string, locale: Locale, client: string) {
  await spend(deps, clientLimit(deps), client);
  for (const limit of ADDRESS_LIMITS) await spend(deps, limit, email);

  const code = String(randomInt(10 ** EMAIL_CODE_LENGTH)).padStart(EMAIL_CODE_LENGTH, '0');
  try {
    await deps.mailer.send({ to: email, ...CODE_MAIL[locale](code) });
  } catch (error) {
    for (const limit of ADDRESS_LIMITS) await refund(deps, limit, email);
    throw error;
  }

  // Stored only now, so that a failed send leaves the code before it working.
  const codeHash = hashSecret(deps.settings.APP_SECRET, code);
  const expiresAt = after(deps.clock.now(), EMAIL_CODE_MINUTES * MINUTE);
  await deps.db.run(
    `INSERT INTO email_codes (email, codeHash, expiresAt) VALUES (?)
     ON DUPLICATE KEY UPDATE codeHash = ?, expiresAt = ?, wrongTries = 0`,
    [[email, codeHash, expiresAt], codeHash, expiresAt]
  );
}

/** Uses the code up in the transaction that does `work`, so a failure of the work spares it. */
export async function redeemEmailCode<Result>(
  { db, clock, settings }: Deps,
  { email, code }: EmailProof,
  work: (tx: Sql) => Promise<Result>
) {
  const redeemed = await db.transaction(async (tx) => {
    const live = await tx.one<{ codeHash: string }>(
      `SELECT codeHash FROM email_codes
       WHERE email = ? AND expiresAt > ? AND wrongTries < ? FOR UPDATE`,
      [email, clock.now(), CODE_TRIES]
    );
    if (!live) return undefined;
    if (!matchesHash(settings.APP_SECRET, code, live.codeHash)) {
      await tx.run('UPDATE email_codes SET wrongTries = wrongTries + 1 WHERE email = ?', [email]);
      return undefined;
    }
    await tx.run('DELETE FROM email_codes WHERE email = ?', [email]);
    return { result: await work(tx) };
  });
  if (redeemed) return redeemed.result;
  throw new ApiError('wrong_code', 'The code is wrong, used or expired.', { field: 'code' });
}
