import type { Turn } from '../../../../schemas/sessions.ts';
import type { Deps } from '../../../deps.ts';
import { spend } from '../../limits/rate-limit.ts';
import { takePhotoForTurn } from '../../media/photos.ts';
import { MODEL_CALLS } from '../../sessions/limits.ts';
import type { Lesson } from '../lesson.ts';
import { admit, releaseLease } from './admit.ts';
import { createAsk } from './ask.ts';
import { commit } from './commit.ts';
import { playTurn } from './play.ts';
import { revealLocked, turnId, type TurnRequest } from './request.ts';
import { playReveal } from './reveal.ts';

function play(deps: Deps, { message, familyId, childId }: TurnRequest, lesson: Lesson) {
  const ask = createAsk({
    model: deps.model,
    timeoutMs: deps.settings.MODEL_TIMEOUT_MS,
    readPhoto: (imageKey) =>
      imageKey === message?.imageKey
        ? takePhotoForTurn(deps, childId, imageKey)
        : deps.photos.read(imageKey),
    beforeExtraCall: () => spend(deps, MODEL_CALLS, familyId),
  });
  if (message) return playTurn(ask, lesson, message);
  if (!lesson.key) throw revealLocked();
  return playReveal(ask, { ...lesson, key: lesson.key });
}

/** Two short transactions with the model between them, so no connection waits on the model. */
async function takeTurn(deps: Deps, request: TurnRequest) {
  const admitted = await admit(deps, request);
  if ('stored' in admitted) return admitted.stored;
  const { lesson, leaseHolder } = admitted;
  try {
    return await commit(deps, request, admitted, await play(deps, request, lesson));
  } catch (error) {
    // If the database is what failed, the lease runs out by itself.
    await releaseLease(deps.db, request.sessionId, leaseHolder).catch(() => undefined);
    throw error;
  }
}

/**
 * Copies of a message that reach this process together share one turn. That only saves model
 * calls: the commit is what makes a message count once, across processes. Once the sender has hung
 * up, a retry takes the turn over and gets a whole deadline of its own.
 */
export function createTurnTaker(deps: Deps) {
  const underWay = new Map<string, { turn: Promise<Turn>; hangUp?: AbortSignal }>();
  return (request: TurnRequest, hangUp?: AbortSignal) => {
    const name = `${request.childId} ${request.sessionId} ${turnId(request)}`;
    const shared = underWay.get(name);
    if (shared && !shared.hangUp?.aborted) return shared.turn;
    const turn: Promise<Turn> = takeTurn(deps, request).finally(() => {
      if (underWay.get(name)?.turn === turn) underWay.delete(name);
    });
    underWay.set(name, { turn, hangUp });
    return turn;
  };
}
