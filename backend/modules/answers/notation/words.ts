import type { Lexicon } from '../languages/lexicon.ts';
import type { Role } from '../languages/vocabulary.ts';
import type { Span } from './amounts.ts';
import { tokensOutside, type Reading } from './read.ts';
import { isSign, isSpelt, type Token } from './token.ts';

export const SENTENCE_ENDS = '.!?\n';
export const CLAUSE_ENDS = `${SENTENCE_ENDS},;`;

const MATHS_SIGNS = '+*/÷^√%<>≤≥≠±|∞';
const MAX_ENDING = 2;
// Genotypes differ by their capitals alone: Aa, AA, aa.
const GENOTYPE = /^(?:([a-z])\1)+$/;

/** Whether a token says something of its own, unlike punctuation and "I think it's". */
export function isContent(token: Token, { hasRole }: Lexicon): boolean {
  if (token.kind === 'symbol') return true;
  if (token.kind === 'sign' && !isSpelt(token)) return isSign(token, MATHS_SIGNS);
  return (
    !isSign(token, '=') &&
    !hasRole(token, 'filler', 'is', 'auxiliary', 'only', 'yields', 'answer', 'and')
  );
}

/** The words of a text beside its maths, without "I think it's about" and the like. */
export function wordsBesideValues({ tokens, statements, lexicon }: Reading): Token[] {
  return tokensOutside(tokens, statements).filter(
    (token) =>
      isContent(token, lexicon) && !lexicon.hasRole(token, 'or', 'roughly', 'remainder', 'era')
  );
}

export function mentions({ tokens, lexicon }: Reading, ...roles: Role[]): boolean {
  return tokens.some((token) => lexicon.hasRole(token, ...roles));
}

export function contentOf({ tokens, lexicon }: Pick<Reading, 'tokens' | 'lexicon'>): Token[] {
  return tokens.filter((token) => isContent(token, lexicon));
}

/** The text without what never changes an answer: capitals, spaces, quotes, the full stop. */
export function wordingOf({ tokens }: Pick<Reading, 'tokens'>): string {
  return tokens
    .filter((token) => !isSign(token, `${SENTENCE_ENDS}"'«»“”„¿¡`))
    .map((token) => (GENOTYPE.test(token.text) ? token.raw : token.text))
    .join(' ');
}

export function spellingOf({ tokens }: Pick<Reading, 'tokens'>): string {
  return tokens.map(({ raw }) => raw).join(' ');
}

/** The sentence or clause around a span. */
export function spanAround(tokens: Token[], span: Span, ends: string, reach = 40): Span {
  let { start, end } = span;
  while (start > Math.max(0, span.start - reach) && !isSign(tokens[start - 1], ends)) start--;
  while (end < Math.min(tokens.length, span.end + reach) && !isSign(tokens[end], ends)) end++;
  return { start, end };
}

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** Strict, for the checker: the same word but for a short ending. "Solute" is not "solution". */
export function isSameWord(a: Token, b: Token, { stem }: Lexicon): boolean {
  if (a.text === b.text) return !GENOTYPE.test(a.text) || a.raw === b.raw;
  if (a.kind === 'number' && b.kind === 'number') return a.value.equals(b.value);
  if (a.kind !== 'word' || b.kind !== 'word') return false;
  const shared = sharedLength(a.text, b.text);
  const ending = Math.max(a.text.length, b.text.length) - shared;
  return shared > 2 && ending <= MAX_ENDING && stem(a.raw) === stem(b.raw);
}

/** Generous, for the guard: any form of the word would give it away. */
export function isFormOfWord(a: Token, b: Token, lexicon: Lexicon): boolean {
  if (a.kind !== 'word' || b.kind !== 'word' || a.text === b.text) return isSameWord(a, b, lexicon);
  const shared = sharedLength(a.text, b.text);
  if (shared < 2) return false;
  const ending = Math.max(a.text.length, b.text.length) - shared;
  // Stemmers miss mitochondria and mitochondrion, or photosynthesis and photosynthetic.
  if (shared >= 6 && ending <= (shared >= 9 ? 3 : MAX_ENDING)) return true;
  if (shared > 2 && lexicon.stem(a.raw) === lexicon.stem(b.raw)) return true;
  const root = lexicon.root(a.text);
  return root.length > 2 && root === lexicon.root(b.text);
}

export function holdsWord(
  { tokens, lexicon }: Pick<Reading, 'tokens' | 'lexicon'>,
  word: Token
): boolean {
  return tokens.some((token) => isFormOfWord(token, word, lexicon));
}
