import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { MINUTE } from '../../../backend/clock.ts';
import { storePhoto } from '../../../backend/modules/media/photos.ts';
import { finishSession } from '../../../backend/modules/sessions/end-session.ts';
import type { Pupil } from '../../../backend/modules/sessions/pupil.ts';
import { startSession } from '../../../backend/modules/sessions/start-session.ts';
import { createTurnTaker } from '../../../backend/modules/tutor/turn/index.ts';
import type { NewSession } from '../../../schemas/sessions.ts';
import type { DevBackend } from '../server.ts';
import { SENDS_PHOTO, SHOW_ME, type Move } from './homework.ts';

const WORKSHEET = new URL('../../assets/worksheet.jpg', import.meta.url);
const THINKING_TIME = 3 * MINUTE;

async function messageFor({ deps }: DevBackend, childId: string, move: Move) {
  const id = randomUUID();
  if (move === SHOW_ME) return undefined;
  if (move !== SENDS_PHOTO) return { id, text: move, imageKey: null, inputMode: 'text' as const };
  const imageKey = await storePhoto(deps, childId, await readFile(WORKSHEET));
  return { id, text: '', imageKey, inputMode: 'photo' as const };
}

/** Plays one session from the clock's present time. One that is still open ends with Done. */
export async function playHomework(
  backend: DevBackend,
  pupil: Pupil,
  wish: NewSession,
  moves: Move[]
) {
  const takeTurn = createTurnTaker(backend.deps);
  const { id: sessionId } = await startSession(backend.deps, pupil, wish);
  for (const move of moves) {
    const message = await messageFor(backend, pupil.childId, move);
    await takeTurn({ ...pupil, sessionId, message });
    backend.clock.advance(THINKING_TIME);
  }
  await finishSession(backend.deps, pupil.childId, sessionId);
}
