import { LEXICONS, type Lexicon } from '../languages/lexicon.ts';
import { numberFrom } from './digits.ts';
import { isSign, isSpelt, mergeTokens, wholeNumber, type Merge, type Token } from './token.ts';

const MAX_WORDS = 16;
const SHORTEST_FOREIGN_WORD = 4;
const ROMAN = /^(?=.)(X{0,3})(IX|IV|V?I{0,3})$/;
const ROMAN_ONES = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

type Matcher = (tokens: Token[], index: number, lexicon: Lexicon) => Merge | null;

/** "two hundred and five", "zweihundertfünf", "двохсот п'яти" */
const cardinal: Matcher = (tokens, index, { numerals, everyday, hasRole }) => {
  const words: string[] = [];
  let longest: Merge | null = null;
  for (const token of tokens.slice(index, index + MAX_WORDS)) {
    if (token.kind !== 'word') break;
    words.push(token.text);
    if (longest && hasRole(token, 'and')) continue;
    const isNumberWord: boolean = !longest || numerals.cardinal([token.text]) !== undefined;
    const value: number | undefined = isNumberWord ? numerals.cardinal(words) : undefined;
    if (value === undefined) break;
    const style = everyday.has(words.join(' ')) ? 'everyday' : 'words';
    longest = { end: index + words.length, meaning: numberFrom(String(value), style) };
  }
  return longest;
};

function romanValue({ raw }: Token): number | undefined {
  // A Ukrainian keyboard has its own І and Х.
  const [, tens, ones = ''] = ROMAN.exec(raw.replaceAll('І', 'I').replaceAll('Х', 'X')) ?? [];
  return tens === undefined ? undefined : tens.length * 10 + ROMAN_ONES.indexOf(ones);
}

/** "nineteen forty-five", "the tenth century", "siglo XV", "дев'ятсот вісімдесят восьмий рік" */
const date: Matcher = (tokens, index, { hasRole, numerals }) => {
  const [first, second] = [wholeNumber(tokens[index]), wholeNumber(tokens[index + 1])];
  if (first?.style === 'words' && second?.style === 'words') {
    const year = `${first.digits} ${second.digits}`;
    return /^(1\d|20) \d\d$/.test(year) && !second.value.equals(first.value.add(1))
      ? { end: index + 2, meaning: numberFrom(year.replace(' ', ''), 'words') }
      : null;
  }
  const head = first?.style === 'words' ? first : undefined;
  const end = index + (head ? 2 : 1);
  const word = tokens[end - 1];
  if (
    word?.kind !== 'word' ||
    !(hasRole(tokens[end], 'era') || hasRole(tokens[index - 1], 'era'))
  ) {
    return null;
  }
  const value = romanValue(word) ?? numerals.ordinal(word.text);
  return value
    ? { end, meaning: numberFrom(String(value + Number(head?.digits ?? 0)), 'words') }
    : null;
};

/** A Roman numeral, or one number word of another language: "the answer is cuatro". */
const foreign: Matcher = (tokens, index, lexicon) => {
  const token = tokens[index];
  if (token?.kind !== 'word') return null;
  const endsSentence = !tokens[index + 1] || tokens[index + 1]?.kind === 'sign';
  let value = /^\p{Lu}{2}/u.test(token.raw) ? romanValue(token) : undefined;
  if (endsSentence && token.text.length >= SHORTEST_FOREIGN_WORD && !lexicon.knows(token.text)) {
    for (const { numerals } of Object.values(LEXICONS)) value ??= numerals.cardinal([token.text]);
  }
  return value === undefined
    ? null
    : { end: index + 1, meaning: numberFrom(String(value), 'foreign') };
};

/** "three point one four", "trois virgule quatorze" */
const spokenDecimal: Matcher = (tokens, index, { hasRole }) => {
  const whole = wholeNumber(tokens[index]);
  const from = index + (whole ? 2 : 1);
  if (!hasRole(tokens[from - 1], 'point')) return null;
  // "It's point three", but not "at this point three are left".
  const startsValue = !isSpelt(tokens[index - 1]) || hasRole(tokens[index - 1], 'is');
  if (!whole && !(startsValue && isSpelt(tokens[from]))) return null;
  const places: string[] = [];
  for (const token of tokens.slice(from, from + MAX_WORDS)) {
    const next = wholeNumber(token);
    if (!next || next.digits.length > 3) break;
    places.push(next.digits);
  }
  if (places.length === 0) return null;
  const meaning = numberFrom(`${whole?.digits ?? 0}.${places.join('')}`, 'words');
  return { end: from + places.length, meaning };
};

/** "1.5 million", "25 тисяч", "a quarter of a million" */
const scaled: Matcher = (tokens, index, { numerals, hasRole }) => {
  const count = tokens[index];
  if (count?.kind !== 'number') return null;
  let at = index + 1;
  if (count.value.lt(1) && hasRole(tokens[at], 'of')) at++;
  if (count.value.lt(1) && tokens[at]?.text === 'a') at++;
  const scale = numerals.scale(tokens[at]?.text ?? '');
  if (!scale || (at > index + 1 && scale < 1e6)) return null;
  return { end: at + 1, meaning: numberFrom(count.value.mul(scale).toFraction(), 'digits') };
};

/** "three quarters", "дві третіх", and "half" on its own */
const spokenFraction: Matcher = (tokens, index, { numerals, units }) => {
  const first = tokens[index];
  const count = wholeNumber(first);
  const end = index + (count || first?.text === 'a' ? 2 : 1);
  const part = tokens[end - 1];
  const denominator = part?.kind === 'word' && numerals.denominator(part.text);
  if (!denominator) return null;

  if (!count) {
    const isOrdinal = part === first && numerals.ordinal(part.text) !== undefined;
    return isOrdinal ? null : { end, meaning: numberFrom(`1/${denominator}`, 'everyday') };
  }
  // Neither "25 third graders" nor the cents of "3 euro e 50 centesimi" are fractions.
  if (count.style === 'digits' && count.value.gte(denominator)) return null;
  if (units.has(part.text) && units.has(tokens[index - 2]?.text ?? '')) return null;
  return { end, meaning: numberFrom(`${count.digits}/${denominator}`, 'words') };
};

/** "3/4" is one number. "12/4" is a division, and so is the slash in "2^3/4". */
const writtenFraction: Matcher = (tokens, index) => {
  if (!isSign(tokens[index + 1], '/')) return null;
  const [top, bottom] = [wholeNumber(tokens[index]), wholeNumber(tokens[index + 2])];
  if (!top || !bottom || bottom.value.n === 0n) return null;
  const before = tokens[index - (isSign(tokens[index - 1], '-') ? 2 : 1)];
  if (top.value.divisible(bottom.value) && !isSign(before, '/÷:')) return null;
  const isDivisor = isSign(before, '/') && before?.glued === tokens[index + 1]?.glued;
  if (isDivisor || isSign(before, '^√∛') || isSign(tokens[index + 3], '^²³')) return null;
  return { end: index + 3, meaning: numberFrom(`${top.digits}/${bottom.digits}`, 'digits') };
};

/** "1 1/4", "two and a half", "три цілих п'ять десятих" */
const mixedNumber: Matcher = (tokens, index, { hasRole }) => {
  const whole = wholeNumber(tokens[index]);
  if (!whole || isSign(tokens[index - 1], '^/')) return null;
  let at = index + 1;
  while (at < index + 3 && hasRole(tokens[at], 'and', 'whole')) at++;
  const part = tokens[at];
  if (part?.kind !== 'number' || !/^\d+\/\d+$/.test(part.digits) || part.value.gte(1)) return null;
  // Tenths and hundredths are how Polish and Ukrainian say a decimal.
  const isDecimal = part.style !== 'digits' && /\/10+$/.test(part.digits);
  const digits = isDecimal
    ? whole.value.add(part.value).toString()
    : `${whole.digits} ${part.digits}`;
  return {
    end: at + 1,
    meaning: numberFrom(digits, whole.style === 'digits' ? 'digits' : 'words'),
  };
};

function mergeAll(matchers: Matcher[], tokens: Token[], lexicon: Lexicon): Token[] {
  return matchers.reduce(
    (current, match) => mergeTokens(current, (index) => match(current, index, lexicon)),
    tokens
  );
}

export function mergeWholeNumbers(tokens: Token[], lexicon: Lexicon): Token[] {
  return mergeAll([cardinal], tokens, lexicon);
}

export function mergeFractions(tokens: Token[], lexicon: Lexicon): Token[] {
  const matchers = [
    spokenDecimal,
    date,
    spokenFraction,
    writtenFraction,
    mixedNumber,
    scaled,
    foreign,
  ];
  return mergeAll(matchers, tokens, lexicon);
}
