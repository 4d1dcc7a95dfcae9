import { LESSON_LANGUAGES, type LessonLanguage } from '../../../../schemas/languages.ts';
import { de } from './de.ts';
import { en } from './en.ts';
import { es } from './es.ts';
import { fold, foldWords } from './fold.ts';
import { fr } from './fr.ts';
import { it } from './it.ts';
import { buildNumerals, type Numerals } from './numerals.ts';
import { pl } from './pl.ts';
import { uk } from './uk.ts';
import { buildUnitNames, type Unit } from './units.ts';
import type { Role, Vocabulary } from './vocabulary.ts';

type Phrase<Meaning> = { words: string[]; meaning: Meaning };

/** A vocabulary made ready for looking up folded words. */
export type Lexicon = {
  numerals: Numerals;
  everyday: Set<string>;
  units: Map<string, Unit>;
  /** By first word, longest first. */
  signs: Map<string | undefined, Phrase<string>[]>;
  times: Phrase<number>[];
  compoundSeam: RegExp | undefined;
  stem: (word: string) => string;
  /** A looser stem of a folded word, in the languages that need one. */
  root: (word: string) => string;
  hasRole: (word: { text: string } | undefined, ...roles: Role[]) => boolean;
  knows: (word: string) => boolean;
};

export const IDIOM = 'idiom';

const WRITTEN_TIMES = { 'H h M min': 0, 'H : M h': 0, 'H : M': 0, 'H h M': 0, 'H M': 0, 'H h': 0 };

const longestFirst = <Meaning>(phrases: Phrase<Meaning>[]) =>
  phrases.sort((a, b) => b.words.length - a.words.length);

function buildLexicon(language: LessonLanguage, vocabulary: Vocabulary): Lexicon {
  const numerals = buildNumerals(vocabulary);
  const { filler, particle } = vocabulary.roles;
  const roles = new Map(
    Object.entries({ ...vocabulary.roles, filler: `${filler} ${particle}` }).map(([role, list]) => [
      role,
      new Set(foldWords(list)),
    ])
  );
  const signs = Object.entries({ ...vocabulary.signs, [IDIOM]: vocabulary.idioms }).flatMap(
    ([meaning, list]) => list.split(',').map((phrase) => ({ words: foldWords(phrase), meaning }))
  );
  const times = Object.entries({ ...vocabulary.times, ...WRITTEN_TIMES }).map(
    ([pattern, meaning]) => ({
      words: pattern.split(' ').map((word) => (/^[HMN]$/.test(word) ? word : fold(word))),
      meaning,
    })
  );
  const units = buildUnitNames(language, vocabulary.units);
  // "4 in each box" holds no inches.
  for (const word of roles.get('filler') ?? []) units.delete(word);
  const known = new Set([
    ...[...roles.values()].flatMap((words) => [...words]),
    ...signs.flatMap(({ words }) => words),
    ...units.keys(),
  ]);

  return {
    numerals,
    everyday: new Set(foldWords(vocabulary.everyday)),
    units,
    signs: Map.groupBy(longestFirst(signs), ({ words }) => words[0]),
    times: longestFirst(times),
    compoundSeam: vocabulary.compoundSeam,
    stem: (word) => fold(vocabulary.stem(word.toLowerCase())),
    root: (word) =>
      (vocabulary.stemChanges ?? []).reduce((root, change) => root.replace(...change), word),
    hasRole: (word, ...wanted) => !!word && wanted.some((role) => roles.get(role)?.has(word.text)),
    knows: (word) => known.has(word) || numerals.cardinal([word]) !== undefined,
  };
}

export const LEXICONS: Record<LessonLanguage, Lexicon> = {
  en: buildLexicon('en', en),
  fr: buildLexicon('fr', fr),
  de: buildLexicon('de', de),
  es: buildLexicon('es', es),
  it: buildLexicon('it', it),
  pl: buildLexicon('pl', pl),
  uk: buildLexicon('uk', uk),
};

const WORDS_SAMPLED = 30;

const sampleOf = (text: string) =>
  (text.match(/\p{L}[\p{L}']+/gu) ?? []).slice(0, WORDS_SAMPLED).map(fold);

export const countKnownWords = (text: string, language: LessonLanguage) =>
  sampleOf(text).filter(LEXICONS[language].knows).length;

/** Models and children both slip into another language than the lesson's. */
export function languageToRead(text: string, expected: LessonLanguage): LessonLanguage {
  const words = sampleOf(text);
  // One word proves nothing: "Au" is gold as well as French.
  if (words.length < 2) return expected;
  const score = (language: LessonLanguage) => words.filter(LEXICONS[language].knows).length;
  const expectedScore = score(expected);
  if (expectedScore * 2 > words.length) return expected;

  let best = { language: expected, score: Math.max(expectedScore * 2, words.length / 3) };
  for (const language of LESSON_LANGUAGES) {
    const candidate = { language, score: score(language) };
    if (candidate.score > best.score) best = candidate;
  }
  return best.language;
}
