import { randomUUID } from 'node:crypto';
import { familySchema, type FamilyChanges } from '../../../schemas/family.ts';
import type { Locale } from '../../../schemas/languages.ts';
import { INACTIVITY_DAYS } from '../../../schemas/limits.ts';
import { before, DAY } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';
import { notFound } from '../../errors.ts';
import { statusAt, type Plan } from '../billing/access.ts';
import { nextWeeklyDue } from '../summary/weeks.ts';
import { hasConsented } from './consent.ts';
import { saveFreshCode } from './family-code.ts';

export type NewParent = {
  displayName: string;
  email: string | null;
  locale: Locale;
  timezone: string;
};

type FamilyRow = Plan & {
  consentVersion: number | null;
  emailSignIns: number;
};

export async function createFamily(tx: Sql, parent: NewParent, now: Date) {
  const familyId = randomUUID();
  const userId = randomUUID();
  const weeklyDueAt = nextWeeklyDue(now, parent.timezone);
  await saveFreshCode((code) =>
    tx.run(
      `INSERT INTO families
         (id, ownerUserId, familyCode, locale, inactivityDays, weeklyDueAt, createdAt) VALUES (?)`,
      [[familyId, userId, code, parent.locale, INACTIVITY_DAYS.initial, weeklyDueAt, now]]
    )
  );
  await tx.run('INSERT INTO parents (userId, familyId, displayName, email, timezone) VALUES (?)', [
    [userId, familyId, parent.displayName, parent.email, parent.timezone],
  ]);
  return { familyId, userId };
}

/** Puts the family's changes in single file, so that a check still holds when its write lands. */
export async function lockFamily(tx: Sql, familyId: string) {
  const family = await tx.one<{ ownerUserId: string; weeklyDueAt: Date }>(
    'SELECT ownerUserId, weeklyDueAt FROM families WHERE id = ? FOR UPDATE',
    [familyId]
  );
  if (!family) throw notFound('family');
  return family;
}

export async function readFamily(sql: Sql, familyId: string, now: Date) {
  const row = await sql.one<FamilyRow>(
    `SELECT f.*, p.displayName, p.email, p.timezone,
       (SELECT COUNT(*) FROM identities WHERE userId = p.userId AND provider = 'email') AS emailSignIns
     FROM families f JOIN parents p ON p.familyId = f.id WHERE f.id = ?`,
    [familyId]
  );
  if (!row) throw notFound('family');
  return familySchema.parse({
    ...row,
    consented: hasConsented(row),
    hasEmailSignIn: row.emailSignIns > 0,
    subscriptionStatus: statusAt(row, now),
    subscriptionExpiresAt: row.subscriptionExpiresAt?.toISOString() ?? null,
  });
}

/** What the family's days and weeks are counted by. */
export async function readCalendar(sql: Sql, familyId: string) {
  const calendar = await sql.one<{ timezone: string; createdAt: Date }>(
    'SELECT timezone, createdAt FROM families f JOIN parents p ON p.familyId = f.id WHERE f.id = ?',
    [familyId]
  );
  if (!calendar) throw notFound('family');
  return calendar;
}

export async function changeFamily(tx: Sql, familyId: string, changes: FamilyChanges) {
  const { weeklyDueAt } = await lockFamily(tx, familyId);
  await tx.run(
    `UPDATE families SET
       locale = COALESCE(?, locale),
       inactivityDays = COALESCE(?, inactivityDays),
       notifySessionEnd = COALESCE(?, notifySessionEnd),
       notifyInactivity = COALESCE(?, notifyInactivity),
       notifyWeekly = COALESCE(?, notifyWeekly),
       weeklyDueAt = ?
     WHERE id = ?`,
    [
      changes.locale,
      changes.inactivityDays,
      changes.notifySessionEnd,
      changes.notifyInactivity,
      changes.notifyWeekly,
      // The same Monday in the new zone, so that a move neither skips a summary nor repeats one.
      changes.timezone
        ? nextWeeklyDue(before(weeklyDueAt, 2 * DAY), changes.timezone)
        : weeklyDueAt,
      familyId,
    ]
  );
  await tx.run(
    `UPDATE parents SET displayName = COALESCE(?, displayName), timezone = COALESCE(?, timezone)
     WHERE familyId = ?`,
    [changes.displayName, changes.timezone, familyId]
  );
}

export async function regenerateCode(tx: Sql, familyId: string) {
  await saveFreshCode((code) =>
    tx.run('UPDATE families SET familyCode = ? WHERE id = ?', [code, familyId])
  );
  await tx.run('DELETE FROM sign_ins WHERE familyId = ? AND childId IS NOT NULL', [familyId]);
}

/** Foreign keys take everything else along, and leave the photos to their sweep. */
export async function deleteFamily(tx: Sql, familyId: string) {
  await tx.run(
    'DELETE FROM email_codes WHERE email = (SELECT email FROM parents WHERE familyId = ?)',
    [familyId]
  );
  await tx.run('DELETE FROM families WHERE id = ?', [familyId]);
}
