import { MAX_MENTIONS } from '../limits.ts';
import type { Span } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, isSpelt, type Token } from '../notation/token.ts';
import { contentOf, formsIn, holdsWord } from '../notation/words.ts';
import { isStatedAsResult } from './stating.ts';

/** A sentence is given away by most of its words, a short answer only by all of them. */
const TELLING_SHARE = 0.7;
const SLACK_PER_WORD = 3;
/** Shorter words fall into two others by chance: "a bout". */
const LONG_WORD = 8;

/** "Heartbeat" holds "heart", but "ironic" does not hold "iron". */
const isBuiltOn = (long: Token, word: Token) =>
  word.kind === 'word' &&
  word.text.length >= 5 &&
  long.text.length >= word.text.length + 4 &&
  long.text.startsWith(word.text);

/** Where a reply has enough of the words close together. */
export function findWords({ tokens, lexicon }: Reading, words: Token[]): Span[] {
  const needed = Math.ceil(new Set(words.map(({ raw }) => raw)).size * TELLING_SHARE);
  const hits = tokens.flatMap((token, index) => {
    // "An interesting guess" does not tell "interest".
    const forms = formsIn({ tokens: words, lexicon }, token).filter(
      (word) =>
        !lexicon.hasRole(token, 'filler') || word.isKeyword === true || word.text === token.text
    );
    const matched = forms.length > 0 ? forms : words.filter((word) => isBuiltOn(token, word));
    return matched.length > 0 ? [{ index, matched }] : [];
  });
  const reach = words.length * SLACK_PER_WORD;

  return hits.flatMap((first, position) => {
    const found = new Set<Token>();
    for (const { index, matched } of hits.slice(position, position + reach)) {
      if (index - first.index > reach) break;
      for (const word of matched) found.add(word);
      if (found.size >= needed) return { start: first.index, end: index + 1 };
    }
    return [];
  });
}

/** "P-A-R-I-S", "p a r i s", "mito-chon-dria" */
export function spellsOut({ tokens }: Reading, word: string): boolean {
  const pieces = tokens.filter((token) => isSpelt(token) || !isSign(token, '-.,*_—/\n'));
  return (
    word.length > 2 &&
    pieces.some((first, index) => {
      if (first.text === word || !word.startsWith(first.text)) return false;
      let spelt = '';
      for (const [count, piece] of pieces.slice(index, index + word.length).entries()) {
        spelt += piece.kind === 'symbol' ? piece.raw.toLowerCase() : piece.text;
        if (spelt === word) return count > 1 || word.length >= LONG_WORD;
      }
      return false;
    })
  );
}

/** "Shakespeare" gives away "William Shakespeare", and "Pacific" the "Pacific Ocean". */
function tellingWords(phrase: Reading, question: Reading): Token[] {
  const words = contentOf(phrase).filter((word) => !holdsWord(question, word));
  const isName = words.length <= 3 && words.every(({ raw }) => /^\p{Lu}\p{Ll}/u.test(raw));
  return isName
    ? words.slice(-1)
    : words.filter((word) => word.kind !== 'number' || word.style !== 'everyday');
}

/** Where a reply has these very words in a row. */
export function quotations({ tokens }: Reading, words: Token[]): Span[] {
  return tokens.flatMap((_, start) => {
    const isQuote =
      words.length > 0 && words.every(({ text }, offset) => tokens[start + offset]?.text === text);
    return isQuote ? { start, end: start + words.length } : [];
  });
}

/** A word that any reply may need is the answer in "the roots", "turn left" and "the symbol He". */
function isUsedAsName({ tokens, lexicon }: Reading, { start, end }: Span): boolean {
  const [before, word] = [tokens[start - 1], tokens[start]];
  if (!word || !isSpelt(before)) return false;
  const endsStatement = end === tokens.length || isSign(tokens[end], '.');
  return (
    /^\p{Lu}./u.test(word.raw) ||
    (!!word.isKeyword && (endsStatement || lexicon.hasRole(before, 'particle')))
  );
}

export function leaksPhrase(reply: Reading, phrase: Reading, question: Reading): boolean {
  const telling = tellingWords(phrase, question);
  const isCommon = (word: Token) =>
    !!word.isKeyword ||
    word.text.length === 1 ||
    phrase.lexicon.hasRole(word, 'not', 'interrogative');
  if (!telling.every(isCommon)) {
    return (
      findWords(reply, telling).length > 0 ||
      spellsOut(reply, telling.map(({ text }) => text).join(''))
    );
  }

  const content = contentOf(phrase);
  const words = content.length > 0 ? content : phrase.tokens.filter(isSpelt);
  const isOnShow = quotations(question, words).length > 0;
  // The question has "baby" and asks for "babies", or has "angle" and asks for "right angle".
  if (!isOnShow && telling.length < content.length && quotations(reply, words).length > 0) {
    return true;
  }

  const spans = findWords(reply, words).filter(
    ({ start, end }) => end - start <= phrase.tokens.length + 1
  );
  const isTelling = (span: Span) =>
    !isOnShow &&
    telling.length === content.length &&
    (words.length > 1 || isUsedAsName(reply, span));
  return (
    spans.length > MAX_MENTIONS ||
    spans.some((span) => isTelling(span) || isStatedAsResult(reply, span, question))
  );
}
