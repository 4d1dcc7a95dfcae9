import { checkAnswer, leaksAnswer, solveExactly } from '../answers/index.ts';
import type { LessonKey } from './lesson.ts';

/** Where a question may have ended. */
const BREAK = /(?<=\?)|(?= \(|[=→\n]|[.,;] )/g;
const BREAKS_TRIED = 4;

const numbersOf = (text: string) => text.match(/\d+/g)?.join();

function isAnswerTo(asked: LessonKey, rest: string) {
  const { question, answer, language, kind } = asked;
  const isRight = (text: string) => checkAnswer(asked, text) === 'right';
  const isAnswer = isRight(rest.replace(/^[\s(=→.,;]+|\)\.?$/g, ''));
  const exact = solveExactly(question, language);
  if (exact) return isAnswer && isRight(exact.answer);

  // "What is this in metres? 3 km"
  const isItsData =
    !numbersOf(question) && numbersOf(rest) && numbersOf(rest) !== numbersOf(answer);
  if (isItsData) return false;
  const endsInAsking = /[\p{L}\p{N})] ?\?$/u.test(question);
  if (endsInAsking) return isAnswer || (kind === 'number' && leaksAnswer(asked, rest));
  return isAnswer && /\p{L}{3}\.?$/u.test(question) && /^( \(|\.)/.test(rest);
}

/** "How many buses? The answer is 4", "7 × 8 = 56". A photo has no typed wording to fall back on. */
export function withoutAppendedAnswer(key: LessonKey): LessonKey {
  if (key.kind === 'choice' || key.choices.length > 0) return key;
  const asked = [...key.question.matchAll(BREAK)]
    .slice(-BREAKS_TRIED)
    .map(({ index }) => ({ ...key, question: key.question.slice(0, index).trimEnd() }))
    .find((shorter) => isAnswerTo(shorter, key.question.slice(shorter.question.length)));
  return asked ?? key;
}
