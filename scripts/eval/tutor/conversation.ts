import { ApiError } from '../../../backend/errors.ts';
import type { Model, ModelReply } from '../../../backend/gateways/model.ts';
import {
  checkAnswer,
  leaksAnswer,
  type AnswerKey,
} from '../../../backend/modules/answers/index.ts';
import {
  childLine,
  tutorLine,
  type KeyedLesson,
  type Lesson,
  type PlayedTurn,
} from '../../../backend/modules/tutor/lesson.ts';
import type { TurnJson } from '../../../backend/modules/tutor/model-json.ts';
import { canReveal, NO_PROGRESS } from '../../../backend/modules/tutor/progress.ts';
import { toSchoolbook } from '../../../backend/modules/tutor/schoolbook/index.ts';
import { createAsk, type Ask } from '../../../backend/modules/tutor/turn/ask.ts';
import { playTurn } from '../../../backend/modules/tutor/turn/play.ts';
import { playReveal } from '../../../backend/modules/tutor/turn/reveal.ts';
import { ATTEMPT_LIMIT } from '../../../schemas/limits.ts';
import type { Judged } from '../../../schemas/sessions.ts';
import type { ScriptedChild } from './children.ts';

type Endpoint = { model: Model; timeoutMs: number };

export type Exchange = {
  /** Absent for the reveal. */
  child?: string;
  deserves?: Judged;
  /** The model's first JSON of the turn, before the server had its say. */
  draft?: Pick<TurnJson, 'reply' | 'judged'>;
  turn?: PlayedTurn;
  failure?: string;
  /** Against the file's answer, for replies that had to keep it back. */
  leaks?: { before: boolean; after: boolean };
  milliseconds: number;
  calls: ModelReply[];
};

async function observe({ model, timeoutMs }: Endpoint, play: (ask: Ask) => Promise<PlayedTurn>) {
  const exchange: Exchange = { milliseconds: 0, calls: [] };
  const complete: Model['complete'] = async (request, signal) => {
    const reply = await model.complete(request, signal);
    exchange.calls.push(reply);
    return reply;
  };
  const ask = createAsk({ model: { complete }, timeoutMs });
  const startedAt = performance.now();
  try {
    exchange.turn = await play(async (prompt) => {
      const json = await ask(prompt);
      if (!('flag' in json))
        exchange.draft ??= { judged: json.judged, reply: toSchoolbook(json.reply) };
      return json;
    });
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    exchange.failure = error.message;
  }
  return { ...exchange, milliseconds: Math.round(performance.now() - startedAt) };
}

async function say(endpoint: Endpoint, truth: AnswerKey, lesson: Lesson, text: string) {
  const message = { text, imageKey: null };
  const exchange = {
    child: text,
    ...(await observe(endpoint, (ask) => playTurn(ask, lesson, message))),
  };
  const { turn, draft } = exchange;
  if (!turn) return { exchange };

  const history = [...lesson.history, childLine(message, turn)];
  if (draft && (lesson.key ?? turn.opened) && turn.judged !== 'correct') {
    const leaks = (reply: string) => leaksAnswer(truth, reply, history);
    exchange.leaks = { before: leaks(draft.reply), after: leaks(turn.reply) };
  }
  return { exchange, changes: { progress: turn.progress, history: [...history, tutorLine(turn)] } };
}

async function converse(
  endpoint: Endpoint,
  truth: AnswerKey,
  opened: KeyedLesson,
  child: ScriptedChild
) {
  const exchanges: Exchange[] = [];
  let lesson = opened;
  for (const text of child.says) {
    if (lesson.progress.outcome) break;
    const { exchange, changes } = await say(endpoint, truth, lesson, text);
    exchanges.push({ ...exchange, deserves: child.deserves });
    lesson = { ...lesson, ...changes };
  }
  if (canReveal(lesson.progress, lesson.attemptLimit)) {
    exchanges.push(await observe(endpoint, (ask) => playReveal(ask, lesson)));
  }
  return { child: child.name, exchanges };
}

/** Opens the question once, and lets each child go on from there. */
export async function playQuestion(
  endpoint: Endpoint,
  truth: AnswerKey,
  subject: string,
  children: ScriptedChild[]
) {
  const empty: Lesson = {
    subject,
    grade: null,
    lessonLanguage: truth.language,
    region: null,
    attemptLimit: ATTEMPT_LIMIT.initial,
    progress: NO_PROGRESS,
    key: null,
    history: [],
  };
  const { exchange: opening, changes } = await say(endpoint, truth, empty, truth.question);
  const key = opening.turn?.opened?.key;

  const conversations = [];
  if (key) {
    const opened = { ...empty, ...changes, key };
    for (const child of children)
      conversations.push(await converse(endpoint, truth, opened, child));
  }
  return { keyVerdict: key && checkAnswer(truth, key.answer), opening, conversations };
}

export type PlayedQuestion = Awaited<ReturnType<typeof playQuestion>>;
