import { ATTEMPT_LIMIT } from '../../../../schemas/limits.ts';
import type { Judged } from '../../../../schemas/sessions.ts';
import {
  checkAnswer,
  isBareValue,
  keyFrom,
  lacksAnswer,
  leaksAnswer,
  readTask,
  sameAnswer,
  solveExactly,
  statesAnswer,
} from '../../answers/index.ts';
import { keyFromModel } from '../answer-key.ts';
import {
  tutorReplies,
  wrongClaims,
  type ChildMessage,
  type KeyedLesson,
  type LessonKey,
} from '../lesson.ts';
import type { TurnJson } from '../model-json.ts';
import { blindPrompt } from '../prompts/index.ts';
import { toSchoolbook } from '../schoolbook/index.ts';
import type { FixedTexts } from '../texts/fixed-texts.ts';
import { sameWording } from '../wording.ts';
import type { Ask } from './ask.ts';
import { checkModelClaim, type Checked } from './check.ts';

type Settled = {
  judged: Judged;
  claim: string | null;
  /** Why the model's reply, written for another verdict, must not be shown. */
  overruled?: keyof FixedTexts['verdicts'];
};

type Evidence = { message: ChildMessage; checked: Checked; model: TurnJson };

const MAX_SYNONYM_WORDS = 4;

/** The model calls right what its own key calls wrong. A fresh solution decides between them. */
async function isWrongOnSecondLook(ask: Ask, lesson: KeyedLesson, claim: string) {
  const second = await ask(blindPrompt(lesson));
  if ('flag' in second || second.status !== 'ready') return true;
  return checkAnswer(keyFromModel(second, lesson.key.question), claim) === 'wrong';
}

/** A value that answers the tutor's smaller question, or working that is still to be finished. */
function isOnlyAStep(key: LessonKey, text: string, claim: string | null) {
  if (checkAnswer(key, text) === 'right') return false;
  const isWorking = key.computed && readTask(text, key.language) !== null;
  return isWorking || (claim === null && (isBareValue(key, text) || lacksAnswer(key, text)));
}

/** A model that saw a final answer where there is none, and asks nothing more, strands the child. */
function overruleClosingWords(key: LessonKey, { message, model }: Evidence) {
  if (!model.claim || model.reply.includes('?')) return undefined;
  return isBareValue(key, message.text) ? 'rightStep' : 'noAnswer';
}

/** The tutor ended on a plain sum, and this is its result. */
function answersTutorsSum({ key, history }: KeyedLesson, text: string) {
  const { language } = key;
  const question =
    tutorReplies(history)
      .at(-1)
      ?.split(/(?<=[.!?]|\p{L}[:,])\s+/u)
      .at(-1) ?? '';
  const sum =
    readTask(question, language)?.kind === 'arithmetic' && solveExactly(question, language);
  return !!sum && checkAnswer(keyFrom({ ...sum, question, language }), text) === 'right';
}

/** Praise that tells an answer which the child neither gave nor can have given in other words. */
function isRevealInDisguise(key: LessonKey, { message, model }: Evidence, claim: string | null) {
  const mayBeSynonym =
    claim !== null && claim.split(/\s+/).length <= MAX_SYNONYM_WORDS && !lacksAnswer(key, claim);
  return (
    !mayBeSynonym && leaksAnswer(key, toSchoolbook(model.reply)) && !statesAnswer(key, message.text)
  );
}

async function weigh(ask: Ask, lesson: KeyedLesson, evidence: Evidence): Promise<Settled> {
  const { key } = lesson;
  const { message, checked, model } = evidence;
  const { claim, verdict } = checked.claim ? checked : checkModelClaim(key, message, model.claim);
  const agreed = { judged: model.judged, claim };

  if (model.judged !== 'correct') {
    return verdict === 'right' ? { judged: 'correct', claim, overruled: 'right' } : agreed;
  }
  if (verdict === 'unknown') {
    if (!message.imageKey && isOnlyAStep(key, message.text, claim)) {
      return { judged: 'not_attempt', claim: null, overruled: overruleClosingWords(key, evidence) };
    }
    return isRevealInDisguise(key, evidence, claim) ? { ...agreed, overruled: 'right' } : agreed;
  }
  if (claim === null || verdict === 'right') return agreed;
  const isWrong = key.computed || (await isWrongOnSecondLook(ask, lesson, claim));
  return isWrong ? { judged: 'incorrect', claim, overruled: 'wrong' } : agreed;
}

/** Comparing values costs time, so it covers only as many attempts as an unlock can need. */
function isRepeated({ key, history }: KeyedLesson, claim: string) {
  const tried = wrongClaims(history);
  return (
    tried.some((earlier) => sameWording(earlier, claim)) ||
    tried.slice(-ATTEMPT_LIMIT.max).some((earlier) => sameAnswer(key, earlier, claim))
  );
}

/** The final verdict on a message, from the checker's and the model's. */
export async function settle(ask: Ask, lesson: KeyedLesson, evidence: Evidence): Promise<Settled> {
  const { message, checked, model } = evidence;
  if (checked.noAttempt) {
    const overruled = model.judged === 'not_attempt' ? undefined : checked.noAttempt;
    return { judged: 'not_attempt', claim: null, overruled };
  }

  const settled = await weigh(ask, lesson, evidence);
  if (settled.judged !== 'incorrect') return settled;
  if (!checked.claim && answersTutorsSum(lesson, message.text)) {
    return { judged: 'not_attempt', claim: null, overruled: 'rightStep' };
  }

  // Two photos of different working may come with the same words.
  const claim = settled.claim ?? (message.imageKey ? null : message.text);
  return claim !== null && isRepeated(lesson, claim)
    ? { judged: 'not_attempt', claim, overruled: 'repeated' }
    : { ...settled, claim };
}

/** The model's suggestion is the sign, but a value or a line of working is no call for help. */
export const asksForHelp = (key: LessonKey, { message, checked, model }: Evidence) =>
  model.suggestedHintLevel > 0 &&
  checked.noAttempt !== 'guessing' &&
  !isBareValue(key, message.text) &&
  readTask(message.text, key.language) === null;
