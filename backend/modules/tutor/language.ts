import { francAll } from 'franc-min';
import { LESSON_LANGUAGES, type LessonLanguage } from '../../../schemas/languages.ts';
import { countKnownWords } from '../answers/index.ts';
import type { Lesson } from './lesson.ts';

const ISO_639_3 = { en: 'eng', fr: 'fra', de: 'deu', es: 'spa', it: 'ita', pl: 'pol', uk: 'ukr' };
const FEWEST_WORDS = 4;
/** The best language scores 1. On a short text, the true one often comes a close second. */
const STILL_LIKELY = 0.7;

/**
 * The language of a text: the expected one, unless its letters and its common words both speak for
 * another. By its letters alone, "Which cities do you know?" is Spanish.
 */
export function languageOf(text: string, expected: LessonLanguage): LessonLanguage {
  const words = text.match(/\p{L}{2,}/gu) ?? [];
  const cyrillic = words.filter((word) => /\p{Script=Cyrillic}/u.test(word));
  if (cyrillic.length > (expected === 'uk' ? 0 : words.length / 2)) return 'uk';
  if (words.length < FEWEST_WORDS) return expected;

  const known = (language: LessonLanguage) => countKnownWords(text, language);
  const toBeat = known(expected);
  const rivals = LESSON_LANGUAGES.filter((language) => known(language) > toBeat);
  if (rivals.length === 0) return expected;

  const scores = new Map(francAll(words.join(' '), { only: Object.values(ISO_639_3) }));
  const scoreOf = (language: LessonLanguage) => scores.get(ISO_639_3[language]) ?? 0;
  const isClear = (language: LessonLanguage) =>
    known(language) > Math.max(1, 2 * toBeat)
      ? scoreOf(language) > STILL_LIKELY
      : scoreOf(language) === 1 && scoreOf(expected) <= STILL_LIKELY;
  return rivals.sort((a, b) => known(b) - known(a)).find(isClear) ?? expected;
}

export const chatLanguage = ({ history, lessonLanguage }: Lesson) =>
  history.findLast(({ role }) => role === 'child')?.language ?? lessonLanguage;
