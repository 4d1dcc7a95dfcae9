import type { Deps } from '../deps.ts';

export async function forgetExpired({ db, clock }: Deps) {
  const now = clock.now();
  await db.run('DELETE FROM email_codes WHERE expiresAt <= ?', [now]);
  await db.run('DELETE FROM sign_ins WHERE expiresAt <= ?', [now]);
  await db.run('DELETE FROM rate_limits WHERE resetsAt <= ?', [now]);
}
