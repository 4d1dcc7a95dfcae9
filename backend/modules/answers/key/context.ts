import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { read, unknownsIn, type Context, type Reading } from '../notation/read.ts';
import { isSign, isSpelt } from '../notation/token.ts';
import { contentOf, isContent, mentions } from '../notation/words.ts';

const MAX_SHORT_ANSWER = 2;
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

function keywordsOf({ tokens, amounts, lexicon }: Reading): string[] {
  const leadEnd = tokens.findLastIndex(
    (token) => lexicon.hasRole(token, 'is') || isSign(token, ':')
  );
  // Without the lead of "The answer is left" and the pronoun of "It doubles".
  const words = tokens
    .slice(leadEnd + 1)
    .filter((token) => isSpelt(token) && !lexicon.hasRole(token, 'particle', 'and'));
  if (amounts.length > 0 || words.length > MAX_SHORT_ANSWER) return [];
  return words
    .filter((word) => !isContent(word, lexicon) && word.text.length > 2)
    .map(({ raw }) => lexicon.stem(raw));
}

type Texts = {
  question: string;
  /** The answer, or every option. */
  answers: string[];
};

/** Works out from a question and its answer how the rest of the conversation is to be read. */
export function contextOf(texts: Texts, question: Reading, language: LessonLanguage): Context {
  const answers = texts.answers.map((text) => read(text, { language }));
  const context = {
    language,
    unknowns: unknownsIn([question, ...answers.slice(0, 1)].flatMap(({ amounts }) => amounts)),
    counted: countedWord(question),
    keywords: answers.flatMap(keywordsOf),
  };
  const [answer = ''] = texts.answers;
  if (mentions(question, 'ratio', 'simplify')) {
    return /\d ?: ?\d/.test(answer) ? { ...context, colon: 'ratio' } : context;
  }
  const givesTime = TIME_OF_DAY.test(texts.question) && question.amounts.length > 1;
  const isTime = TIME_OF_DAY.test(answer) || (givesTime && isSpokenTime(answer, language));
  return isTime ? { ...context, colon: 'time' } : context;
}
