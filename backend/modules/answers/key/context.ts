import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { read, unknownsIn, type Context, type Reading } from '../notation/read.ts';
import { contentOf, mentions } from '../notation/words.ts';

const TIME_OF_DAY =
  /(?<![\d:])(?:[01]?\d|2[0-4]):[0-5]\d(?![\d:])|\d ?h ?[0-5]\d(?! ?m)|\d ?(?:[ap]\.?m\b|o'clock|uhr)/i;

function isSpokenTime(answer: string, language: LessonLanguage): boolean {
  const [only, ...others] = contentOf(read(answer, { language, colon: 'time' }));
  return only?.kind === 'number' && only.style === 'time' && others.length === 0;
}

function countedWord({ tokens, lexicon }: Reading): string | undefined {
  const at = tokens.findLastIndex((token) => lexicon.hasRole(token, 'many'));
  const word = at < 0 ? undefined : tokens[at + (lexicon.hasRole(tokens[at + 1], 'of') ? 2 : 1)];
  if (!word) return undefined;
  return (lexicon.numerals.denominator(word.text) ?? lexicon.numerals.scale(word.text))
    ? word.raw
    : undefined;
}

/** Works out from a question and its answer how the rest of the conversation is to be read. */
export function contextOf(
  text: { question: string; answer: string },
  question: Reading,
  language: LessonLanguage
): Context {
  const context = {
    language,
    unknowns: unknownsIn([...question.amounts, ...read(text.answer, { language }).amounts]),
    counted: countedWord(question),
  };
  if (mentions(question, 'ratio', 'simplify')) {
    return /\d ?: ?\d/.test(text.answer) ? { ...context, colon: 'ratio' } : context;
  }
  const givesTime = TIME_OF_DAY.test(text.question) && question.amounts.length > 1;
  const isTime =
    TIME_OF_DAY.test(text.answer) || (givesTime && isSpokenTime(text.answer, language));
  return isTime ? { ...context, colon: 'time' } : context;
}
