import type { Reading } from '../notation/read.ts';
import { isSign, isSpelt, type Token } from '../notation/token.ts';
import { contentOf, mentions } from '../notation/words.ts';

const ELEMENT_OR_TWO = /^[A-Z][A-Za-z]$/;

const spells = ({ tokens }: Reading, word: Token) =>
  tokens.some(({ raw }) => raw.toLowerCase() === word.raw.toLowerCase());

/** A grammar term, a gap to fill, or the answer's twin: "Mutter" beside "Mütter". */
function asksAboutWording(question: Reading, phrase: Reading): boolean {
  const isGap = (token: Token, index: number) =>
    isSign(token, '_') || (isSign(token, '.') && isSign(question.tokens[index + 1], '.'));
  const isTwin = (token: Token) =>
    !spells(phrase, token) && phrase.tokens.some(({ text }) => text === token.text);
  return (
    mentions(question, 'grammar') || question.tokens.some(isGap) || question.tokens.some(isTwin)
  );
}

/** Cobalt is Co, while CO is a gas. */
function changesSymbol(claim: Reading, { tokens, lexicon }: Reading): boolean {
  return tokens
    .filter(({ raw, text }) => ELEMENT_OR_TWO.test(raw) && !lexicon.knows(text))
    .some((symbol) =>
      claim.tokens.some(
        ({ raw, text }) => text === symbol.text && raw !== symbol.raw && ELEMENT_OR_TWO.test(raw)
      )
    );
}

/** Accents, endings, apostrophes and articles are forgiven, unless the question is about them. */
export function isSpeltWellEnough(claim: Reading, phrase: Reading, question: Reading): boolean {
  if (changesSymbol(claim, phrase)) return false;
  if (!asksAboutWording(question, phrase)) return true;

  const { hasRole } = question.lexicon;
  const isArticle = (word: Token) => hasRole(word, 'particle');
  const asksForArticle = contentOf(phrase).every((word) => spells(question, word));
  const isMissing = (word: Token) =>
    isSpelt(word) && !spells(claim, word) && (asksForArticle || !isArticle(word));
  const isAdded = (word: Token) =>
    !spells(phrase, word) &&
    (hasRole(word, 'auxiliary') || (isArticle(word) && phrase.tokens.some(isArticle)));
  // Quotation marks come in pairs, unlike the apostrophe of "the dogs' bowls".
  const looseApostrophes = ({ tokens }: Reading) =>
    tokens.filter((token) => isSign(token, "'")).length % 2;

  return (
    !phrase.tokens.some(isMissing) &&
    !claim.tokens.some(isAdded) &&
    looseApostrophes(claim) === looseApostrophes(phrase)
  );
}
