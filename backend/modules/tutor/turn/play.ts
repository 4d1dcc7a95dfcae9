import { calculationAgrees } from '../../answers/index.ts';
import { fixQuestion } from '../answer-key.ts';
import { chatLanguage, languageOf } from '../language.ts';
import {
  plainTurn,
  unflagged,
  type ChildMessage,
  type KeyedLesson,
  type Lesson,
  type PlayedTurn,
} from '../lesson.ts';
import type { Flagged, OpeningJson } from '../model-json.ts';
import { advance } from '../progress.ts';
import { rewriteNote } from '../prompts/guide.ts';
import { guidePrompt, openingPrompt } from '../prompts/index.ts';
import { calculationNote } from '../prompts/opening.ts';
import { toSchoolbook } from '../schoolbook/index.ts';
import { safetyReply, TEXTS } from '../texts/index.ts';
import { ifAnswered, type Ask } from './ask.ts';
import { check } from './check.ts';
import { guard, safeReply } from './guard.ts';
import { asksForHelp, settle } from './settle.ts';

function flaggedTurn(lesson: Lesson, message: ChildMessage, { flag }: Flagged): PlayedTurn {
  const language = languageOf(message.text, chatLanguage(lesson));
  const reply = safetyReply(flag, language, lesson.region);
  return { ...plainTurn(lesson, reply, language), safety: flag };
}

/** A model whose calculation misses its own answer is asked once more, and that answer stands. */
async function verifyKey(ask: Ask, lesson: Lesson, message: ChildMessage, first: OpeningJson) {
  const opened = fixQuestion(lesson, message, first);
  const { computed, answer, language } = opened.key;
  const { calculation } = first;
  if (computed || !calculation || calculationAgrees(calculation, answer, language) !== false) {
    return { opened, draft: first.reply };
  }
  const note = calculationNote(calculation, answer);
  const second = await ifAnswered(ask(openingPrompt(lesson, message, note)));
  return second?.status === 'ready'
    ? { opened: fixQuestion(lesson, message, second), draft: second.reply }
    : { opened, draft: first.reply };
}

async function playOpening(ask: Ask, lesson: Lesson, sent: ChildMessage): Promise<PlayedTurn> {
  // "The second one" means nothing without the photo that it picks from.
  const lastPhoto = unflagged(lesson.history).findLast(({ imageKey }) => imageKey);
  const message = { text: sent.text, imageKey: sent.imageKey ?? lastPhoto?.imageKey ?? null };

  const model = await ask(openingPrompt(lesson, message));
  if ('flag' in model) return flaggedTurn(lesson, message, model);
  if (model.status !== 'ready') {
    const language = languageOf(message.text, model.language);
    return plainTurn(lesson, TEXTS[language][model.status], language);
  }

  const { opened, draft } = await verifyKey(ask, lesson, message, model);
  const keyed = { ...lesson, key: opened.key };
  const language = languageOf(message.text, opened.key.language);
  const { photoRead, showYourWay } = TEXTS[language];
  // A reply that passes judgement on the opening would confirm an answer that came with it.
  const isJudged = model.judged !== 'not_attempt';
  const isReadOut = message.imageKey && opened.title === opened.key.question;
  const leadIn = [isReadOut && photoRead(opened.title), isJudged && showYourWay]
    .filter(Boolean)
    .join(' ');
  const moment = { lesson: keyed, message, language, hintLevel: 0, leadIn };
  const rewrite = (leaked: string) =>
    ifAnswered(ask(guidePrompt(keyed, message, 'unknown', rewriteNote(leaked))));
  const reply = isJudged ? safeReply(moment) : await guard(moment, draft, rewrite);
  return { ...plainTurn(lesson, reply, language), hintLevel: 0, opened };
}

async function playGuidance(
  ask: Ask,
  lesson: KeyedLesson,
  message: ChildMessage
): Promise<PlayedTurn> {
  const checked = check(lesson, message);
  const model = await ask(guidePrompt(lesson, message, checked.verdict));
  if ('flag' in model) return flaggedTurn(lesson, message, model);

  const evidence = { message, checked, model };
  const { judged, claim, overruled } = await settle(ask, lesson, evidence);
  const wantsHelp = judged === 'not_attempt' && !claim && asksForHelp(lesson.key, evidence);
  const move = wantsHelp ? 'asked_for_help' : judged;
  const progress = advance(lesson.progress, move, lesson.attemptLimit);

  const language = languageOf(message.text, chatLanguage(lesson));
  const { verdicts } = TEXTS[language];
  const verdict = overruled ?? (judged === 'incorrect' ? 'wrong' : undefined);
  const leadIn = verdict && verdicts[verdict];
  const moment = { lesson, message, language, hintLevel: progress.hintLevel, leadIn };

  const chooseReply = () => {
    if (judged === 'correct') return leadIn ?? toSchoolbook(model.reply);
    if (overruled) return safeReply(moment);
    return guard(moment, model.reply, async (leaked) => {
      const prompt = guidePrompt(lesson, message, checked.verdict, rewriteNote(leaked));
      const rewritten = await ifAnswered(ask(prompt));
      // A rewrite that changes its mind would congratulate a child who is not done.
      return rewritten?.judged === 'correct' && model.judged !== 'correct' ? undefined : rewritten;
    });
  };
  const reply = await chooseReply();

  return {
    ...plainTurn(lesson, reply, language),
    judged,
    claim,
    progress,
    suggestedHintLevel: model.suggestedHintLevel,
    hintLevel: wantsHelp || judged === 'incorrect' ? progress.hintLevel : null,
  };
}

/** Check, ask, settle and guard: all of a turn that needs no database. */
export function playTurn(ask: Ask, lesson: Lesson, message: ChildMessage) {
  const { key } = lesson;
  return key ? playGuidance(ask, { ...lesson, key }, message) : playOpening(ask, lesson, message);
}
