import type { Fraction } from 'fraction.js';

type Written = {
  /** As written. */
  raw: string;
  /** Folded, for looking up. */
  text: string;
  /** Whether it touches the token before it. */
  glued: boolean;
  /** A word of the answer, and so no filler: "left", the "right" of "right angle". */
  isKeyword?: boolean;
};

export type NumberMeaning = {
  kind: 'number';
  value: Fraction;
  /** The number in plain digits: "0.50", "3/4", "1 1/4". */
  digits: string;
  /** What it would be to someone who reads "1.250" or "3:30" the other way. */
  otherValue?: Fraction;
  /** `everyday` and `foreign` words may be no numbers at all. A `time` counts minutes of the day. */
  style: 'digits' | 'words' | 'everyday' | 'foreign' | 'time';
};

type Meaning =
  | NumberMeaning
  | { kind: 'word' }
  | { kind: 'sign'; sign: string }
  | { kind: 'symbol'; name: string };

export type Token = Written & Meaning;
export type NumberToken = Written & NumberMeaning;

/** What the tokens from some index up to `end` mean together. */
export type Merge = { end: number; meaning: Meaning };

export function isSign(token: Token | undefined, signs: string): boolean {
  return token?.kind === 'sign' && signs.includes(token.sign);
}

export function isSpelt(token: Token | undefined): boolean {
  return token !== undefined && /^\p{L}/u.test(token.raw);
}

export function wholeNumber(token: Token | undefined): NumberToken | undefined {
  const isWhole = token?.kind === 'number' && token.style !== 'time' && /^\d+$/.test(token.digits);
  return isWhole ? token : undefined;
}

/** Replaces each run of tokens that `mergeAt` recognises with a single token. */
export function mergeTokens(tokens: Token[], mergeAt: (index: number) => Merge | null): Token[] {
  const merged: Token[] = [];
  let next = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < next) continue;
    const merge = mergeAt(index);
    if (!merge) {
      merged.push(token);
      continue;
    }
    const run = tokens.slice(index, merge.end);
    const join = (field: 'raw' | 'text') => run.map((part) => part[field]).join(' ');
    merged.push({ raw: join('raw'), text: join('text'), glued: token.glued, ...merge.meaning });
    next = merge.end;
  }
  return merged;
}
