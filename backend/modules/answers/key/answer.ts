import { compareValues } from '../checker/compare.ts';
import { MAX_ANSWER_LENGTH, MAX_ANSWER_PARTS } from '../limits.ts';
import { shapeOf } from '../maths/shape.ts';
import { read, splitReading, unknownsIn, type Context, type Reading } from '../notation/read.ts';
import {
  finalStatements,
  isWorking,
  resultsOf,
  unknownNamedBy,
  type Result,
} from '../notation/statements.ts';
import { isSign, isSpelt, type Token } from '../notation/token.ts';
import { contentOf, holdsWord, wordsBesideValues } from '../notation/words.ts';

/** A key's answer, or one of its options. */
export type Answer = Reading & {
  /** Empty unless the answer is maths. */
  results: Result[];
  /** The words beside the value: the "buses" of "4 buses". */
  label: Token[];
  /** The members of a list in words: "glucose and oxygen". */
  items: Reading[];
};

const MAX_NEW_WORDS = 2;
const MAX_ITEM_WORDS = 2;
// Models write a decimal point in every language, and end no decimal in a zero.
const THREE_DECIMALS = /(?<![\d.])(\d{1,3})\.(?=\d\d[1-9](?![.,]?\d))/g;

/** "Apollo 11", "Henry VIII" and "2x + 3y = 6" hold numbers, but are not values. */
function isValue({ tokens, statements }: Reading, label: Token[], question: Reading): boolean {
  const newWords = label.filter((word) => !holdsWord(question, word));
  const lead = tokens.slice(0, statements[0]?.start);
  if (newWords.length > MAX_NEW_WORDS || newWords.some((word) => lead.includes(word))) return false;

  const final = finalStatements(statements);
  const isEquation = final.some((each) => isWorking(each) && unknownsIn(each.terms).size > 0);
  const mayBeWord = (result: Result) =>
    result.number?.style === 'foreign' ||
    (label.length > 0 && (result.number?.style === 'everyday' || !!unknownNamedBy(result)));
  return !isEquation && label.every(isSpelt) && !final.flatMap(resultsOf).some(mayBeWord);
}

/** "3/4 or 0.75" is one answer, while the point (2, 2) has two parts. */
function withoutRestatements(results: Result[], question: Reading): Result[] {
  const restates = (result: Result, earlier: Result) => {
    const likeness = compareValues(result, earlier, question);
    const mayBeRounding = likeness === 'unsure' && unknownsIn([result, earlier]).size === 0;
    return (
      (likeness === 'same' || mayBeRounding) &&
      shapeOf(result.expression) !== shapeOf(earlier.expression) &&
      (result.unknown ?? earlier.unknown) === earlier.unknown
    );
  };
  return results.filter(
    (result, index) => !results.slice(0, index).some((earlier) => restates(result, earlier))
  );
}

function itemsOf(reading: Reading): Reading[] {
  const items = splitReading(
    reading,
    (token) => isSign(token, ',;') || reading.lexicon.hasRole(token, 'and')
  );
  const isList =
    items.length > 1 &&
    items.every(
      (item) => item.tokens.filter(isSpelt).length <= MAX_ITEM_WORDS && contentOf(item).length > 0
    );
  return isList ? items.slice(0, MAX_ANSWER_PARTS) : [];
}

export function readAnswer(source: string, context: Context, question: Reading): Answer {
  const text = source.slice(0, MAX_ANSWER_LENGTH);
  const reading = read(
    context.language === 'en' ? text : text.replace(THREE_DECIMALS, '$1,'),
    context
  );
  const label = wordsBesideValues(reading);
  const results = finalStatements(reading.statements).flatMap(resultsOf);
  const isWithinLimits = source.length <= MAX_ANSWER_LENGTH && results.length <= MAX_ANSWER_PARTS;
  return isWithinLimits && results.length > 0 && isValue(reading, label, question)
    ? { ...reading, label, results: withoutRestatements(results, question), items: [] }
    : { ...reading, label, results: [], items: itemsOf(reading) };
}
