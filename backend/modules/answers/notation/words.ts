import type { Lexicon } from '../languages/lexicon.ts';
import type { Role } from '../languages/vocabulary.ts';
import { remember } from '../remember.ts';
import type { Span } from './amounts.ts';
import { tokensOutside, type Reading } from './read.ts';
import { isSign, isSpelt, type Token } from './token.ts';

export const SENTENCE_ENDS = '.!?\n';
export const CLAUSE_ENDS = `${SENTENCE_ENDS},;`;

const MATHS_SIGNS = '+*/÷^√%<>≤≥≠±|∞';
const MAX_ENDING = 2;
// Genotypes (Aa, AA, aa) and some units (mW, MW) differ by their capitals alone.
const CASE_MATTERS = /^(?:([a-z])\1)+$|^m(?:[jvwω]|hz)$/;

/** Whether a token says something of its own, unlike punctuation and "I think it's". */
export function isContent(token: Token, { hasRole }: Lexicon): boolean {
  if (token.kind === 'symbol' || token.isKeyword) return true;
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

/** "It's not 4" denies. "No it's 4" more likely corrects, and "isn't it 4" suggests. */
export function isDenial({ tokens, lexicon: { hasRole } }: Reading): boolean {
  const at = tokens.findLastIndex(
    (token, index) =>
      hasRole(token, 'not') && (!hasRole(token, 'no') || hasRole(tokens[index - 1], 'is'))
  );
  const next = tokens[at + 1];
  const isQuestion =
    tokens.some((token) => isSign(token, '?')) ||
    (hasRole(next, 'filler') && !hasRole(next, 'particle'));
  return at >= 0 && !isQuestion && !isSign(next, CLAUSE_ENDS);
}

export function contentOf({ tokens, lexicon }: Pick<Reading, 'tokens' | 'lexicon'>): Token[] {
  return tokens.filter((token) => isContent(token, lexicon));
}

/** The text without what never changes an answer: capitals, spaces, quotes, the full stop. */
export function wordingOf({ tokens }: Pick<Reading, 'tokens'>): string {
  return tokens
    .filter((token) => !isSign(token, `${SENTENCE_ENDS}"'«»“”„¿¡`))
    .map((token) => (CASE_MATTERS.test(token.text) ? token.raw : token.text))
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

// "Root" and "power" are read as signs, but inflect like any other word.
const isWord = (token: Token) => token.kind === 'word' || (token.kind === 'sign' && isSpelt(token));

function sharedLength(a: string, b: string): number {
  let length = 0;
  while (length < a.length && a[length] === b[length]) length++;
  return length;
}

/** Strict, for the checker: the same word but for a short ending. "Solute" is not "solution". */
export function isSameWord(a: Token, b: Token, { stem }: Lexicon): boolean {
  if (a.text === b.text) return !CASE_MATTERS.test(a.text) || a.raw === b.raw;
  if (a.kind === 'number' && b.kind === 'number') return a.value.equals(b.value);
  if (!isWord(a) || !isWord(b)) return false;
  const shared = sharedLength(a.text, b.text);
  const ending = Math.max(a.text.length, b.text.length) - shared;
  return shared > 2 && ending <= MAX_ENDING && stem(a.raw) === stem(b.raw);
}

const stemsOf = remember(({ stem, root }: Lexicon) =>
  remember(({ raw, text }: Token) => ({ stem: stem(raw), root: root(text) }))
);

/** Generous, for the guard: any form of the word would give it away. */
function isFormOfWord(a: Token, b: Token, lexicon: Lexicon): boolean {
  if (!isWord(a) || !isWord(b) || a.text === b.text) return isSameWord(a, b, lexicon);
  const shared = sharedLength(a.text, b.text);
  if (shared < 2) return false;
  const ending = Math.max(a.text.length, b.text.length) - shared;
  // "Herzschlag" holds "Herz".
  if (lexicon.compoundSeam && shared > 3 && shared === Math.min(a.text.length, b.text.length)) {
    return true;
  }
  // Stemmers miss mitochondria and mitochondrion, or photosynthesis and photosynthetic.
  if (shared >= 6 && ending <= (shared >= 9 ? 5 : MAX_ENDING)) return true;
  const [first, second] = [stemsOf(lexicon)(a), stemsOf(lexicon)(b)];
  return (
    (shared > 2 && first.stem === second.stem) ||
    (first.root.length > 2 && first.root === second.root)
  );
}

// Every form of a word starts with the same two letters.
const openingOf = (token: Token) =>
  token.kind === 'number' ? token.value.toFraction() : token.text.slice(0, 2);

const byOpening = remember((tokens: Token[]) =>
  Map.groupBy(new Map(tokens.map((token) => [token.kind + token.raw, token])).values(), openingOf)
);

/** The different forms of a word that a text holds. */
export function formsIn(
  { tokens, lexicon }: Pick<Reading, 'tokens' | 'lexicon'>,
  word: Token
): Token[] {
  return (
    byOpening(tokens)
      .get(openingOf(word))
      ?.filter((token) => isFormOfWord(token, word, lexicon)) ?? []
  );
}

export function holdsWord(text: Pick<Reading, 'tokens' | 'lexicon'>, word: Token): boolean {
  return formsIn(text, word).length > 0;
}
