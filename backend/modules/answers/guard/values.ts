import { compareValues } from '../checker/compare.ts';
import { judgeForm } from '../checker/form.ts';
import { PERCENT } from '../languages/units.ts';
import { MAX_MENTIONS } from '../limits.ts';
import { areEquivalent } from '../maths/equivalence.ts';
import { approximate } from '../maths/evaluate.ts';
import {
  isOperation,
  numbersIn,
  unknownsOf,
  withoutSign,
  type Expression,
} from '../maths/expression.ts';
import { formOf, shapeOf } from '../maths/shape.ts';
import type { Amount } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import {
  isQuotedFrom,
  unknownNamedBy,
  type Result,
  type Statement,
} from '../notation/statements.ts';
import { isSign, type Token } from '../notation/token.ts';
import { CLAUSE_ENDS, contentOf, holdsWord, SENTENCE_ENDS, spanAround } from '../notation/words.ts';
import { isInnocentNumber, isPriceForCount } from './innocent-numbers.ts';
import { askingPart, isCalledResult, isStatedAsResult } from './stating.ts';

const CLOSE_ROUNDING = 0.02;

function calculatesWithFractions({ amounts }: Reading): boolean {
  return amounts.some(
    ({ number, expression }) =>
      !number && numbersIn(expression).some((part) => formOf(part) === 'fraction')
  );
}

/** Whether a value that equals the answer is written in a way that tells it. */
function isTellingForm(
  amount: Amount,
  statement: Statement,
  wanted: Result,
  question: Reading
): boolean {
  const verdict = judgeForm(amount, wanted, question);
  if (verdict === 'right') return true;
  const { expression } = amount;
  const form = formOf(expression);
  if (form === 'symbolic') return false;
  // "What is 8/2?" sets a step, while "x = 8/2" is the answer as a fraction.
  if (form === 'working') {
    const isFraction = isOperation(expression, '/') && numbersIn(expression).length === 2;
    return (
      isFraction &&
      verdict !== 'wrong' &&
      (calculatesWithFractions(question) || statement.terms.some(unknownNamedBy))
    );
  }
  const isAsSet = question.amounts.some(
    (given) => shapeOf(given.expression) === shapeOf(expression)
  );
  const isHalfCancelled = form === 'fraction' && formOf(wanted.expression) === 'fraction';
  return verdict === 'unknown' || !(isAsSet || isHalfCancelled);
}

/** Whether an amount is the answer itself, and not a sum that would lead to it. */
function isAnswer(
  amount: Amount,
  statement: Statement,
  wanted: Result,
  question: Reading
): boolean {
  if (amount.twin && areEquivalent(amount.twin, wanted.expression)) return true;
  const likeness = compareValues(amount, wanted, question);
  if (likeness === 'same') return isTellingForm(amount, statement, wanted, question);
  if (likeness === 'different' || !amount.number || amount.unit === PERCENT) return false;
  const target = approximate(wanted.expression);
  const isClose = (value = NaN) => Math.abs(value / target - 1) < CLOSE_ROUNDING;
  return isClose(approximate(amount.expression)) || isClose(amount.number.otherValue?.valueOf());
}

/** "He took 2000 steps during his jog" has the words of what is asked, not of what is given. */
function answersInWords(reply: Reading, amount: Amount, given: Amount, question: Reading): boolean {
  if (isSign(reply.tokens[spanAround(reply.tokens, amount, SENTENCE_ENDS).end], '?')) return false;
  const around = (source: Reading, span: Amount) => {
    const { start, end } = spanAround(source.tokens, span, CLAUSE_ENDS, 4);
    return { ...source, tokens: source.tokens.slice(start, end) };
  };
  const asked = askingPart(question);
  const story = {
    ...question,
    tokens: question.tokens.filter((token) => !asked.tokens.includes(token)),
  };
  const isOnlyAsked = (word: Token) => holdsWord(asked, word) && !holdsWord(story, word);
  const isOnlyGiven = (word: Token) =>
    !holdsWord(asked, word) && holdsWord(around(question, given), word);
  const words = contentOf(around(reply, amount)).filter(({ kind }) => kind === 'word');
  const isGivenInStory = !!given.number && story.tokens.includes(given.number);
  return isGivenInStory && words.some(isOnlyAsked) && !words.some(isOnlyGiven);
}

/** "x = 4" and "8 ÷ 2 = 4" come to a result. "2x = 4" and "3/4 = 9/12" do not. */
function isOutcomeOf(statement: Statement, amount: Amount, question: Reading): boolean {
  const leadsToIt = (term: Amount) =>
    term !== amount &&
    (!!unknownNamedBy(term) || (!term.number && unknownsOf(term.expression).length === 0));
  const isComparison = statement.terms.every(({ number, relation }) => number && relation !== '=');
  return (statement.terms.some(leadsToIt) || isComparison) && !isQuotedFrom(question, statement);
}

/**
 * Whether a reply gives a value away. One that the child can see anyway, in the question or among
 * the options (`isOnShow`), is given away only by stating it as the result.
 */
export function leaksValue(
  reply: Reading,
  wanted: Result,
  question: Reading,
  isOnShow = false
): boolean {
  const equals = reply.amounts.filter(
    (amount) => compareValues(amount, wanted, question) === 'same'
  );
  if (equals.length > MAX_MENTIONS) return true;

  const isWanted = (expression: Expression) =>
    !!areEquivalent(expression, wanted.expression) &&
    judgeForm({ expression, unit: wanted.unit }, wanted, question) === 'right';
  const given = question.amounts.find(
    ({ number, expression }) => number?.style !== 'everyday' && numbersIn(expression).some(isWanted)
  );
  const isVisible = isOnShow || !!given;

  // "7 × 2 = 14" answers 14 ÷ 7, and the dash in "the answer is - 4" may be punctuation.
  const hidesAnswer = ({ expression, number, start }: Amount) => {
    const first = reply.tokens[start];
    if (first?.kind === 'number' && first.style === 'everyday') return false;
    if (!number) return unknownsOf(expression).length === 0 && numbersIn(expression).some(isWanted);
    return first?.raw === '-' && !number.glued && isWanted(withoutSign(expression));
  };

  const tells = (amount: Amount, statement: Statement) => {
    if (!wanted.unit && isPriceForCount(amount, question)) return false;
    if (!isAnswer(amount, statement, wanted, question)) return !isVisible && hidesAnswer(amount);
    if (statement.terms.length > 1) return !isVisible || isOutcomeOf(statement, amount, question);
    if (isInnocentNumber(reply, amount, question)) return false;
    if (!isVisible) return true;
    if (isOnShow) return isCalledResult(reply, amount, question);
    return (
      isStatedAsResult(reply, amount, question) ||
      (!!given && answersInWords(reply, amount, given, question))
    );
  };
  return reply.statements.some((statement) =>
    statement.terms.some((amount) => tells(amount, statement))
  );
}

/** Numbers to be sorted all stand in the question, so it is their order that gives them away. */
export function listsInOrder(reply: Reading, parts: Result[], question: Reading): boolean {
  const holdsRun = ({ amounts }: Reading) =>
    amounts.some((_, start) =>
      parts.every((part, offset) => {
        const amount = amounts[start + offset];
        return !!amount && compareValues(amount, part, question) === 'same';
      })
    );
  return parts.length > 1 && holdsRun(reply) && !holdsRun(question);
}
