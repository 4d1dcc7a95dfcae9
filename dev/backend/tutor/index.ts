import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR, SECOND } from '../../../backend/clock.ts';
import { ApiError } from '../../../backend/errors.ts';
import type { Model, ModelRequest } from '../../../backend/gateways/model.ts';
import {
  OPENING_FORMAT,
  type OpeningJson,
  type TurnJson,
} from '../../../backend/modules/tutor/model-json.ts';
import { readChat, type Chat } from './chat.ts';
import { guideMaths } from './maths/guide.ts';
import { openMaths } from './maths/open.ts';
import { PHRASES, safetyOf } from './phrases.ts';
import { guideSample, openSample } from './samples/index.ts';
import { isWorksheet, WORKSHEET_QUESTION } from './worksheet.ts';

const SILENCE: TurnJson = {
  safety: 'ok',
  claim: null,
  judged: 'not_attempt',
  suggestedHintLevel: 0,
  reply: '',
};

const NO_QUESTION = {
  status: 'ready',
  question: '',
  steps: [],
  calculation: null,
  kind: 'open',
  answer: '',
  answerForms: [],
  choices: [],
  hints: ['', '', ''],
} satisfies Partial<OpeningJson>;

/** Of "a) 2 + 3" and "b) 4 × 5" on lines of their own, each label with its exercise. */
const exercisesIn = (text: string) =>
  new Map(
    Array.from(text.matchAll(/^(\p{L}|\d)[.)] +(.+)$/gmu), ([, label, task]) => [
      label?.toLowerCase(),
      task,
    ])
  );

async function open(chat: Chat): Promise<Partial<OpeningJson>> {
  const { text, jpeg, words } = chat;
  if (exercisesIn(text).size > 1) return { status: 'choose' };
  const label = /(\S)[.)]?$/u.exec(text.toLowerCase())?.[1];
  const picked = exercisesIn(chat.earlierTexts.at(-1) ?? '').get(label) ?? '';
  const typed = openMaths(chat, text) ?? openSample(chat) ?? openMaths(chat, picked);
  if (typed) return typed;
  if (!jpeg && PHRASES.smallTalk.test(text)) return { status: 'off_topic' };
  // Any status but "ready" would get the server's fixed reply in place of this explanation.
  if (!jpeg) return { question: text, reply: words.needsModel };

  const read = (await isWorksheet(jpeg)) && openMaths(chat, WORKSHEET_QUESTION, words.photoRead);
  return read || { status: 'unreadable' };
}

function respond(chat: Chat): Partial<TurnJson> {
  const { brief, words } = chat;
  if (chat.isReveal) return { reply: brief.steps?.join('\n') };
  return (
    guideMaths(chat) ??
    guideSample(chat) ?? { reply: words.stillNeedsModel(chat.text.slice(0, 60)) }
  );
}

async function answer(request: ModelRequest, signal: AbortSignal) {
  const chat = readChat(request);
  if (PHRASES.fail.test(chat.text)) throw new ApiError('tutor_unavailable', 'Asked to fail.');
  if (PHRASES.hang.test(chat.text)) await sleep(HOUR, undefined, { signal });
  if (PHRASES.slow.test(chat.text)) await sleep(3 * SECOND, undefined, { signal });

  const base = { ...SILENCE, safety: safetyOf(chat.text) };
  return request.format.name === OPENING_FORMAT.name
    ? { ...base, ...NO_QUESTION, language: chat.language, ...(await open(chat)) }
    : { ...base, ...respond(chat) };
}

/** Takes a model's place: it reads the same prompts and writes the same JSON. */
export const standInTutor: Model = {
  complete: async (request, signal) => ({
    text: JSON.stringify(await answer(request, signal)),
    ending: 'complete',
  }),
};
