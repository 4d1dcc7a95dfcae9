import { INACTIVITY_DAYS } from '../../../schemas/limits.ts';
import { before, DAY } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import { enqueue } from './outbox.ts';

const BATCH = 500;

type Lapse = { childId: string; familyId: string; lastStudiedAt: Date };

function findLapses({ db, clock }: Deps) {
  const now = clock.now();
  // The first bound lets the index skip children who are studying or were already reported.
  return db.all<Lapse>(
    `SELECT children.id AS childId, familyId, lastStudiedAt
     FROM children STRAIGHT_JOIN families ON families.id = familyId
     WHERE lapseReported = FALSE AND lastStudiedAt <= ?
       AND lastStudiedAt + INTERVAL inactivityDays DAY <= ?
     LIMIT ?`,
    [before(now, INACTIVITY_DAYS.min * DAY), now, BATCH]
  );
}

const report = ({ db, clock }: Deps, { childId, familyId, lastStudiedAt }: Lapse) =>
  db.transaction(async (tx) => {
    await tx.one('SELECT 1 FROM families WHERE id = ? LOCK IN SHARE MODE', [familyId]);
    // Matches nothing if another process came first, or the child has just studied.
    const { affectedRows } = await tx.run(
      'UPDATE children SET lapseReported = TRUE WHERE id = ? AND NOT lapseReported AND lastStudiedAt = ?',
      [childId, lastStudiedAt]
    );
    if (affectedRows) await enqueue(tx, familyId, { kind: 'inactivity', childId }, clock.now());
  });

export async function reportLapses(deps: Deps, stopping?: AbortSignal) {
  while (!stopping?.aborted) {
    const lapses = await findLapses(deps);
    for (const lapse of lapses) await report(deps, lapse);
    if (lapses.length < BATCH) return;
  }
}
