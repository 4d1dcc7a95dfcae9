import { before, DAY } from '../../clock.ts';
import type { Deps } from '../../deps.ts';

const BATCH = 200;

/** Uploads that no message has taken for a day lose their owner, like a deleted child's photos. */
export async function abandonUnsentPhotos({ db, clock }: Deps) {
  const dayAgo = before(clock.now(), DAY);
  await db.run(
    `UPDATE photos SET childId = NULL
     WHERE sent = FALSE AND createdAt <= ? AND (heldAt IS NULL OR heldAt <= ?)`,
    [dayAgo, dayAgo]
  );
}

/** A row goes only after its file, so a failure or a crash is made good by the next run. */
export async function removeOwnerlessPhotos({ db, photos }: Deps, stopping?: AbortSignal) {
  let batch: { imageKey: string }[];
  do {
    batch = await db.all('SELECT imageKey FROM photos WHERE childId IS NULL LIMIT ?', [BATCH]);
    const results = await Promise.allSettled(batch.map(({ imageKey }) => photos.remove(imageKey)));
    const removed = batch.filter((_, index) => results[index]?.status === 'fulfilled');
    if (removed.length > 0) {
      await db.run('DELETE FROM photos WHERE imageKey IN (?)', [
        removed.map(({ imageKey }) => imageKey),
      ]);
    }
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  } while (batch.length === BATCH && !stopping?.aborted);
}
