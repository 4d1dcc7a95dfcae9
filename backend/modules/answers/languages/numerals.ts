import { foldWords } from './fold.ts';
import type { Vocabulary } from './vocabulary.ts';

/** Looks up the number words of one language. Every word is given folded. */
export type Numerals = {
  cardinal: (words: string[]) => number | undefined;
  ordinal: (word: string) => number | undefined;
  denominator: (word: string) => number | undefined;
  scale: (word: string) => number | undefined;
};

const upTo = (last: number) => Array.from({ length: last + 1 }, (_, value) => value);

function valuesByWord(lists: Record<string, string>): Map<string, number> {
  return new Map(
    Object.entries(lists).flatMap(([value, list]) =>
      foldWords(list).map((word) => [word, Number(value)] as const)
    )
  );
}

/** n2words only spells numbers, so reading them is a table of its spellings, turned round. */
export function buildNumerals(vocabulary: Vocabulary): Numerals {
  const { inflections = [], ordinalEnding } = vocabulary;
  const plainForm = (word: string) => {
    const rule = inflections.find(([pattern]) => word.search(pattern) >= 0);
    return rule ? word.replace(...rule) : word;
  };
  // Spaces and hyphens are dropped, as dictation puts them anywhere.
  const spelling = (words: string[]) => words.map(plainForm).join('');

  const small = valuesByWord(vocabulary.numbers);
  for (const value of upTo(999)) {
    for (const text of vocabulary.cardinals(value)) small.set(spelling(foldWords(text)), value);
  }

  const ordinals = new Map<string, number>();
  for (const value of [...upTo(100).slice(1), 1000]) {
    const words = foldWords(vocabulary.ordinal(value));
    const stem = words.at(-1)?.replace(ordinalEnding, '');
    if (stem && !ordinals.has(stem)) ordinals.set(stem, value);
  }

  const parts = valuesByWord(vocabulary.parts);
  const scales = valuesByWord(vocabulary.scales);
  const largestFirst = [...scales].sort(([a, x], [b, y]) => y - x || b.length - a.length);
  const anyScale = new RegExp([...scales.keys()].join('|'));
  const leadingAnd = new RegExp(`^(${foldWords(vocabulary.roles.and).join('|')})(?=.)`);

  function valueOf(text: string, below = Infinity): number | undefined {
    if (small.has(text) || !anyScale.test(text)) return small.get(text);
    for (const [word, scale] of largestFirst) {
      const at = scale < below ? text.indexOf(word) : -1;
      if (at < 0) continue;
      const [head, tail] = [text.slice(0, at), text.slice(at + word.length)];
      const count = head ? valueOf(head, scale) : 1;
      const rest = tail
        ? (valueOf(tail, scale) ?? valueOf(tail.replace(leadingAnd, ''), scale))
        : 0;
      if (count !== undefined && rest !== undefined) return count * scale + rest;
    }
    return undefined;
  }

  const ordinal = (word: string) => ordinals.get(word.replace(ordinalEnding, ''));
  return {
    cardinal: (words) => valueOf(spelling(words)),
    ordinal,
    denominator: (word) =>
      parts.get(word) ?? ((ordinal(word) ?? 0) > 2 ? ordinal(word) : undefined),
    scale: (word) => scales.get(word),
  };
}
