/** What a word does in a sentence about an answer. A word may have several roles. */
export type Role =
  | 'and'
  | 'or'
  | 'not'
  /** The two answers to a closed question, "true" and "false" among them. */
  | 'yes'
  | 'no'
  /** "20% of 50" */
  | 'of'
  /** Joins a whole number to its fraction, besides "and". */
  | 'whole'
  | 'roughly'
  | 'point'
  | 'per'
  | 'square'
  | 'cubic'
  | 'morning'
  | 'afternoon'
  | 'is'
  | 'auxiliary'
  /** Verbs that lead to a result: "you get 4", "try 4". */
  | 'yields'
  /** Words that call something the answer. */
  | 'answer'
  /** "The missing number", "the number you need" */
  | 'sought'
  /** The parts that a task's own numbers play: "the coefficient is 4", "4 groups". */
  | 'given'
  /** "Replace x with 4", "4 in place of x" */
  | 'replace'
  /** "4 left", where a language has no verb of `yields` for it. */
  | 'left'
  | 'option'
  | 'interrogative'
  | 'many'
  /** A "how many" that cannot also mean "how much". */
  | 'manyThings'
  /** Words that ask for nothing but the value: "work out", "please". */
  | 'command'
  /** Words of a child who begs or is stuck: "tell me", "I don't know". */
  | 'plea'
  | 'because'
  /** Articles and prepositions. Each is a filler too. */
  | 'particle'
  /** Pronouns, hedges and the like, which leave an answer as it is. */
  | 'filler'
  /** What a tutor counts while teaching: "the two sides". */
  | 'scaffold'
  /** What a tutor numbers: "step 1". */
  | 'numbered'
  | 'only'
  | 'simplify'
  /** Names of notations that a task may ask for. */
  | 'notation'
  /** Terms that make a task one of spelling or word forms. */
  | 'grammar'
  | 'ratio'
  /** The word in the ratio "2 to 3". */
  | 'to'
  | 'remainder'
  /** Centuries and years, which are told in ordinals and Roman numerals. */
  | 'era'
  | 'order';

/**
 * One lesson language. Word lists are split at spaces and phrase lists at commas.
 * Patterns see words in lower case and without accents.
 */
export type Vocabulary = {
  cardinals: (value: number) => string[];
  ordinal: (value: number) => string;
  stem: (word: string) => string;
  /** The ending that gender, case and number add to an ordinal. */
  ordinalEnding: RegExp;
  /** Rules that take an inflected number word back to its plain form. */
  inflections?: [RegExp, string][];
  /** Rules that undo what inflection does to a stem, where the stemmer does not. */
  stemChanges?: [RegExp, string][];
  /** Where to cut words that are written together. */
  compoundSeam?: RegExp;
  /** Number words that `cardinals` does not spell, by value. */
  numbers: Record<string, string>;
  scales: Record<string, string>;
  /** Denominators that are not ordinals, by value. */
  parts: Record<string, string>;
  /** Number words that are everyday words too. */
  everyday: string;
  /** Phrases whose number words count nothing. */
  idioms: string;
  /** Phrases, by the sign or unknown that they stand for. ↓ makes the amount before it negative. */
  signs: Record<string, string>;
  /** Unit names that `Intl` lacks, by the unit's symbol. */
  units: Record<string, string>;
  /** Spoken times and the minutes they add. H is the hour, M minutes past it, N minutes to it. */
  times: Record<string, number>;
  roles: Record<Role, string>;
};
