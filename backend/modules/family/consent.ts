import type { Sql } from '../../db/database.ts';
import { ApiError } from '../../errors.ts';

type Consent = { consentVersion: number | null };

/** Raise it when what is stored, or who receives it, changes: every parent is then asked again. */
const CONSENT_VERSION = 1;

export const hasConsented = ({ consentVersion }: Consent) =>
  (consentVersion ?? 0) >= CONSENT_VERSION;

/** Agreeing to one version twice keeps the first time. */
export async function recordConsent(sql: Sql, familyId: string, now: Date) {
  await sql.run(
    `UPDATE families SET consentVersion = ?, consentedAt = ?
     WHERE id = ? AND COALESCE(consentVersion, 0) < ?`,
    [CONSENT_VERSION, now, familyId, CONSENT_VERSION]
  );
}

export const consentNeeded = () => new ApiError('consent_needed', 'A parent has to agree first.');

export async function requireConsent(sql: Sql, familyId: string) {
  const family = await sql.one<Consent>('SELECT consentVersion FROM families WHERE id = ?', [
    familyId,
  ]);
  if (!family || !hasConsented(family)) throw consentNeeded();
}
