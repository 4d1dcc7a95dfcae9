import { isDuplicate, type Sql } from '../../db/database.ts';
import { ApiError } from '../../errors.ts';
import { createFamily, lockFamily, type NewParent } from '../family/families.ts';
import { createSignIn } from './sign-ins.ts';

/** A proven way in. An address that Facebook reports is never one: nobody proved it to us. */
type Identity = { provider: 'email' | 'facebook'; account: string };

/** False if the identity already belongs to someone. */
async function claimIdentity(tx: Sql, { provider, account }: Identity, userId: string) {
  try {
    await tx.run('INSERT INTO identities (provider, account, userId) VALUES (?)', [
      [provider, account, userId],
    ]);
    return true;
  } catch (error) {
    if (isDuplicate(error)) return false;
    throw error;
  }
}

/** Returns a token. An identity's first sign-in creates its family. */
export async function signInParent(
  tx: Sql,
  identity: Identity,
  newParent: NewParent,
  now: Date
): Promise<string> {
  const known = await tx.one<{ familyId: string }>(
    'SELECT familyId FROM identities JOIN parents USING (userId) WHERE provider = ? AND account = ?',
    [identity.provider, identity.account]
  );
  if (known) return createSignIn(tx, { familyId: known.familyId, childId: null }, now);

  const { familyId, userId } = await createFamily(tx, newParent, now);
  // Of two first sign-ins at once, the slower one gives its family up and joins the other.
  if (!(await claimIdentity(tx, identity, userId))) {
    await tx.run('DELETE FROM families WHERE id = ?', [familyId]);
  }
  return signInParent(tx, identity, newParent, now);
}

/** Makes a proven address the parent's only one, for signing in and for alerts. */
export async function setEmailSignIn(tx: Sql, familyId: string, email: string) {
  const { ownerUserId } = await lockFamily(tx, familyId);
  await tx.run("DELETE FROM identities WHERE userId = ? AND provider = 'email'", [ownerUserId]);
  if (!(await claimIdentity(tx, { provider: 'email', account: email }, ownerUserId))) {
    throw new ApiError('invalid_input', 'This address signs in to another family.', {
      field: 'email',
      reason: 'email_taken',
    });
  }
  await tx.run('UPDATE parents SET email = ? WHERE userId = ?', [email, ownerUserId]);
}
