import { hash, randomBytes } from 'node:crypto';
import { after, DAY } from '../../clock.ts';
import type { Sql } from '../../db/database.ts';

/** Whom a bearer token stands for. A parent's sign-in has no child. */
export type SignIn = { tokenHash: string; familyId: string; childId: string | null };

export type Viewer = Omit<SignIn, 'tokenHash'>;

const LIFETIME = 180 * DAY;

export const hashToken = (token: string) => hash('sha256', token);

export async function createSignIn(sql: Sql, owner: Viewer, now: Date) {
  const token = randomBytes(32).toString('base64url');
  await sql.run('INSERT INTO sign_ins (tokenHash, familyId, childId, expiresAt) VALUES (?)', [
    [hashToken(token), owner.familyId, owner.childId, after(now, LIFETIME)],
  ]);
  return token;
}

export async function findSignIn(sql: Sql, token: string, now: Date): Promise<SignIn | undefined> {
  const signIn = await sql.one<SignIn & { expiresAt: Date }>(
    'SELECT tokenHash, familyId, childId, expiresAt FROM sign_ins WHERE tokenHash = ? AND expiresAt > ?',
    [hashToken(token), now]
  );
  // A sign-in that is in use lives on, and with it the device's notifications.
  if (signIn && signIn.expiresAt < after(now, LIFETIME / 2)) {
    await sql.run('UPDATE sign_ins SET expiresAt = ? WHERE tokenHash = ?', [
      after(now, LIFETIME),
      signIn.tokenHash,
    ]);
  }
  return signIn;
}
