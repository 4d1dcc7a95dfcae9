import { randomUUID } from 'node:crypto';
import type { Sql } from '../../db/database.ts';
import type { Deps } from '../../deps.ts';
import { notFound } from '../../errors.ts';
import type { Viewer } from '../auth/sign-ins.ts';

/** The row comes before the file, so that a crash in between leaves nothing unknown to the sweep. */
export async function storePhoto(
  { db, clock, photos }: Deps,
  childId: string,
  jpeg: Buffer
): Promise<string> {
  const imageKey = randomUUID();
  await db.run('INSERT INTO photos (imageKey, childId, createdAt) VALUES (?)', [
    [imageKey, childId, clock.now()],
  ]);
  try {
    await photos.write(imageKey, jpeg);
    // Had the child been deleted during the write, the sweep would have come too early.
    if (!(await db.one('SELECT 1 FROM children WHERE id = ?', [childId]))) throw notFound('child');
    return imageKey;
  } catch (error) {
    await photos.remove(imageKey).catch(() => undefined);
    await db.run('DELETE FROM photos WHERE imageKey = ?', [imageKey]);
    throw error;
  }
}

async function readFile({ photos }: Deps, imageKey: string) {
  const jpeg = await photos.read(imageKey);
  if (!jpeg) throw notFound('photo');
  return jpeg;
}

/** A parent gets any of the family's photos, a child only their own. */
export async function readPhoto(deps: Deps, { familyId, childId }: Viewer, imageKey: string) {
  const photo = await deps.db.one<{ imageKey: string }>(
    `SELECT p.imageKey FROM photos p JOIN children c ON c.id = p.childId
     WHERE p.imageKey = ? AND c.familyId = ? AND c.id = COALESCE(?, c.id)`,
    [imageKey, familyId, childId]
  );
  if (!photo) throw notFound('photo');
  return readFile(deps, photo.imageKey);
}

/** Reads a child's own upload, and keeps the sweep from it while the turn is under way. */
export async function takePhotoForTurn(deps: Deps, childId: string, imageKey: string) {
  const { affectedRows } = await deps.db.run(
    'UPDATE photos SET heldAt = ? WHERE imageKey = ? AND childId = ?',
    [deps.clock.now(), imageKey, childId]
  );
  if (!affectedRows) throw notFound('photo');
  return readFile(deps, imageKey);
}

export async function markPhotoSent(tx: Sql, childId: string, imageKey: string) {
  await tx.run('UPDATE photos SET sent = TRUE WHERE imageKey = ? AND childId = ?', [
    imageKey,
    childId,
  ]);
}
