import { randomUUID } from 'node:crypto';
import { childSchema, type ChildChanges, type NewChild } from '../../../schemas/children.ts';
import { MAX_CHILDREN } from '../../../schemas/limits.ts';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { ApiError, notFound } from '../../errors.ts';
import { hashSecret, matchesHash } from '../auth/secret-hash.ts';
import { lockFamily } from '../family/families.ts';

type StoredChild = Omit<NewChild, 'pin'> & { id: string; pinHash: string };

const childNamesSchema = childSchema.pick({ id: true, name: true }).array();

export async function listChildNames(sql: Sql, familyId: string) {
  return childNamesSchema.parse(
    await sql.all('SELECT id, name FROM children WHERE familyId = ? ORDER BY createdAt, id', [
      familyId,
    ])
  );
}

async function lockChildren(tx: Sql, familyId: string) {
  await lockFamily(tx, familyId);
  return tx.all<StoredChild>(
    'SELECT id, name, attemptLimit, grade, pinHash FROM children WHERE familyId = ?',
    [familyId]
  );
}

/** Salted hashes can't be compared with each other, so the PIN is tried against each sibling's. */
function hashUniquePin({ settings }: Deps, pin: string, siblings: StoredChild[]) {
  if (siblings.some(({ pinHash }) => matchesHash(settings.APP_SECRET, pin, pinHash))) {
    throw new ApiError('pin_taken', 'Another child in the family has this PIN.', { field: 'pin' });
  }
  return hashSecret(settings.APP_SECRET, pin);
}

export const addChild = (deps: Deps, familyId: string, child: NewChild) =>
  deps.db.transaction(async (tx) => {
    const siblings = await lockChildren(tx, familyId);
    if (siblings.length >= MAX_CHILDREN) {
      throw new ApiError('invalid_input', `A family has at most ${MAX_CHILDREN} children.`, {
        reason: 'too_many_children',
      });
    }
    const id: string = randomUUID();
    const pinHash = hashUniquePin(deps, child.pin, siblings);
    await tx.run(
      'INSERT INTO children (id, familyId, name, pinHash, attemptLimit, grade, createdAt) VALUES (?)',
      [[id, familyId, child.name, pinHash, child.attemptLimit, child.grade, deps.clock.now()]]
    );
    return id;
  });

export const changeChild = (deps: Deps, familyId: string, childId: string, changes: ChildChanges) =>
  deps.db.transaction(async (tx) => {
    const children = await lockChildren(tx, familyId);
    const child = children.find(({ id }) => id === childId);
    if (!child) throw notFound('child');

    const { name, attemptLimit, grade, pin } = { ...child, ...changes };
    await tx.run('UPDATE children SET name = ?, attemptLimit = ?, grade = ? WHERE id = ?', [
      name,
      attemptLimit,
      grade,
      childId,
    ]);
    if (!pin) return;

    const siblings = children.filter((other) => other !== child);
    await tx.run(
      'UPDATE children SET pinHash = ?, failedPinCount = 0, lockedUntil = NULL WHERE id = ?',
      [hashUniquePin(deps, pin, siblings), childId]
    );
    await tx.run('DELETE FROM sign_ins WHERE childId = ?', [childId]);
  });

/** Foreign keys take the child's sessions and sign-ins along, and leave the photos to their sweep. */
export const deleteChild = ({ db }: Deps, familyId: string, childId: string) =>
  db.transaction(async (tx) => {
    const children = await lockChildren(tx, familyId);
    if (!children.some(({ id }) => id === childId)) throw notFound('child');
    await tx.run('DELETE FROM children WHERE id = ?', [childId]);
    await tx.run(
      'UPDATE weekly_summaries SET perChild = JSON_REMOVE(perChild, ?) WHERE familyId = ?',
      [`$."${childId}"`, familyId]
    );
  });
