import { IDIOM, type Lexicon } from '../languages/lexicon.ts';
import { unitSpelling } from '../languages/units.ts';
import { PI } from '../maths/expression.ts';
import { isSign, isSpelt, mergeTokens, type Token } from './token.ts';

const LATIN_TWINS: Record<string, string> = { х: 'x', у: 'y', а: 'a', с: 'c' };
const OPERATORS = '+-*/÷^=<>≤≥≠±√';

/** Turns "divided by" into its sign and "ікс" into its letter. */
export function mergeSpokenSigns(tokens: Token[], lexicon: Lexicon): Token[] {
  return mergeTokens(tokens, (index) => {
    const phrase = lexicon.signs
      .get(tokens[index]?.text)
      ?.find(({ words }) => words.every((word, offset) => tokens[index + offset]?.text === word));
    if (!phrase) return null;
    const { words, meaning } = phrase;
    const end = index + words.length;
    if (meaning === IDIOM) return { end, meaning: { kind: 'word' } };
    if (/\p{L}/u.test(meaning)) return { end, meaning: { kind: 'symbol', name: meaning } };
    return { end, meaning: { kind: 'sign', sign: meaning } };
  });
}

/** "2:3" and "2 to 3" cancel and compare as 2/3 does. */
export function ratiosAsFractions(tokens: Token[], lexicon: Lexicon): Token[] {
  return tokens.map((token, index) => {
    const joinsNumbers =
      tokens[index - 1]?.kind === 'number' && tokens[index + 1]?.kind === 'number';
    const isRatio = joinsNumbers && (isSign(token, ':') || lexicon.hasRole(token, 'to'));
    return isRatio ? { ...token, kind: 'sign', sign: '/' } : token;
  });
}

/** The x of "3 x 4" and "3x4", but not of "3x(x + 1)". */
function isTimesSign(tokens: Token[], index: number, unknowns: ReadonlySet<string>): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (before?.kind !== 'number' && !isSign(before, ')%')) return false;
  // With an unknown x about, "3x2" is more likely 3x² typed without the raised digit.
  if (after?.kind === 'number') return !(after.glued && unknowns.has('x'));
  return isSign(after, '(') && !token?.glued && !after?.glued;
}

function standsInFormula(tokens: Token[], index: number, lexicon: Lexicon): boolean {
  const [before, token, after] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (!token) return false;
  const isWord = lexicon.hasRole(token, 'filler', 'auxiliary', 'and', 'or');
  const isOperator = (sign: Token | undefined) =>
    isSign(sign, OPERATORS) && !(isWord && isSpelt(sign));
  const isUnit = (word: Token | undefined) => !!word && lexicon.units.has(unitSpelling(word.raw));

  if (isUnit(token)) {
    if (isSign(before, '/') && isUnit(tokens[index - 2])) return false;
    if (before?.kind === 'number') {
      return (
        token.glued &&
        isSign(after, '+-(=') &&
        !isSign(tokens[index + 2], '_?.') &&
        !isUnit(tokens[index + 3])
      );
    }
  }
  if (token.glued && (before?.kind === 'number' || isSign(before, ')'))) return true;
  // The "y" of "3 y -3" is followed by a negative number, not by a subtraction.
  const startsNumber = isSign(after, '-+±√') && !after?.glued && tokens[index + 2]?.glued === true;
  return (
    isOperator(isSign(before, '(') ? tokens[index - 2] : before) ||
    (isOperator(after) && !startsNumber) ||
    (isSign(after, '(') && !!after?.glued)
  );
}

/** Decides which letters are unknowns. The rest are words or units: "a", "y", "5 m". */
export function markSymbols(
  tokens: Token[],
  lexicon: Lexicon,
  unknowns: ReadonlySet<string>
): Token[] {
  return tokens.flatMap((token, index): Token | Token[] => {
    if (token.text === PI) return { ...token, kind: 'symbol', name: PI };
    if (token.kind !== 'word' || token.raw.length > 3) return token;
    const letters = Array.from(token.raw.toLowerCase(), (letter) => LATIN_TWINS[letter] ?? letter);
    const name = letters.join('');
    if (!/^[a-z]+$/.test(name)) return token;
    if (name === 'x' && isTimesSign(tokens, index, unknowns)) {
      return { ...token, kind: 'sign', sign: '*' };
    }

    const isKnown = letters.every((letter) => unknowns.has(letter));
    const inFormula = standsInFormula(tokens, index, lexicon);
    const isPlainWord =
      lexicon.hasRole(token, 'filler', 'auxiliary', 'and', 'or') &&
      index + 1 < tokens.length &&
      !isSign(tokens[index + 1], '=+².?:');
    const isSymbol =
      letters.length > 1
        ? isKnown && inFormula
        : name === 'x' || inFormula || (isKnown && !isPlainWord);
    if (!isSymbol) return token;
    return letters.map((letter, at) => ({
      kind: 'symbol',
      name: letter,
      text: letter,
      raw: token.raw.charAt(at),
      glued: token.glued || at > 0,
    }));
  });
}
