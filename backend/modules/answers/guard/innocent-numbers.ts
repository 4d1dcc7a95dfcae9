import { MONEY } from '../languages/units.ts';
import type { Amount } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import { isSign, isSpelt } from '../notation/token.ts';
import { CLAUSE_ENDS, holdsWord, isContent } from '../notation/words.ts';
import { askingPart } from './clause.ts';
import { isStatedAsResult } from './stating.ts';

/** The "2." of a list. It takes a "1." or a "3." to tell it from a bare answer. */
function isListMarker({ tokens }: Reading, { start, end, number }: Amount): boolean {
  const mark = tokens[end];
  const startsItem = start === 0 || isSign(tokens[start - 1], `${CLAUSE_ENDS}:(`);
  if (!number || !startsItem || !isSign(mark, '.)')) return false;
  return tokens.some(
    (token, index) =>
      token.kind === 'number' &&
      tokens[index + 1]?.raw === mark?.raw &&
      token.value.sub(number.value).abs().equals(1)
  );
}

/** "Step 1", "the two sides": the tutor's own counting. */
function isScaffolding(reply: Reading, amount: Amount, question: Reading): boolean {
  if (amount.unit || amount.number?.digits.length !== 1) return false;
  const { tokens, lexicon } = reply;
  const [before, after] = [tokens[amount.start - 1], tokens[amount.end]];
  const isAdjective =
    after?.kind === 'word' &&
    isContent(after, lexicon) &&
    !lexicon.hasRole(after, 'scaffold') &&
    !holdsWord(question, after);
  const noun = isAdjective ? tokens[amount.end + 1] : after;
  if (noun && lexicon.hasRole(noun, 'scaffold')) {
    // "A triangle has three sides" tells how many corners it has.
    const isProperty =
      lexicon.hasRole(before, 'auxiliary') && !lexicon.hasRole(noun, 'answer', 'numbered');
    return amount.number.value.lte(3) && !isProperty && !holdsWord(askingPart(question), noun);
  }
  return lexicon.hasRole(before, 'numbered') || isListMarker(reply, amount);
}

/** "Fais un dessin" and "sei sulla strada giusta" hold no number. "Only one is left" does. */
function isEverydayWord(reply: Reading, amount: Amount, question: Reading): boolean {
  const style = amount.number?.style;
  if ((style !== 'everyday' && style !== 'foreign') || amount.expression.type === 'negate') {
    return false;
  }
  const { tokens, lexicon } = reply;
  const [before, after] = [tokens[amount.start - 1], tokens[amount.end]];
  // "Es bleibt nur ein Apfel"
  if (lexicon.hasRole(before, 'only') && lexicon.hasRole(tokens[amount.start - 2], 'yields')) {
    return false;
  }
  const followsCue =
    isSign(before, '=') || lexicon.hasRole(before, 'is', 'auxiliary', 'yields', 'only');
  if (lexicon.hasRole(after, 'answer')) return true;
  // "That is one of the ways", but not "that is half of it".
  if (lexicon.hasRole(after, 'of')) return !followsCue || amount.number?.digits === '1';
  if (!after || !isSpelt(after) || !isContent(after, lexicon)) {
    return !amount.unit && !followsCue && !isStatedAsResult(reply, amount, question);
  }

  const countsWhatIsAsked = holdsWord(askingPart(question), after);
  const isArticle = lexicon.hasRole(amount.number, 'filler');
  return isArticle ? !(countsWhatIsAsked && followsCue) : !countsWhatIsAsked && !followsCue;
}

/** Whether a number has the answer's value by chance, in a sentence about something else. */
export function isInnocentNumber(reply: Reading, amount: Amount, question: Reading): boolean {
  return isScaffolding(reply, amount, question) || isEverydayWord(reply, amount, question);
}

/** "$150" does not tell how many cards there were. */
export function isPriceForCount({ unit }: Amount, question: Reading): boolean {
  if (!unit?.measure.startsWith(MONEY)) return false;
  const { tokens, lexicon } = askingPart(question);
  const namesMoney = tokens.some(({ text }) => lexicon.units.get(text)?.measure.startsWith(MONEY));
  return !namesMoney && tokens.some((token) => lexicon.hasRole(token, 'manyThings'));
}
