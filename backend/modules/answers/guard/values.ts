import { compareValues } from '../checker/compare.ts';
import { judgeForm } from '../checker/form.ts';
import { MAX_MENTIONS } from '../limits.ts';
import { areEquivalent } from '../maths/equivalence.ts';
import {
  numbersIn,
  substituted,
  unknownsOf,
  withoutSign,
  type Expression,
} from '../maths/expression.ts';
import { piecesOf, shapeOf } from '../maths/shape.ts';
import type { Amount } from '../notation/amounts.ts';
import { unknownsIn, type Reading } from '../notation/read.ts';
import {
  isQuotedFrom,
  isWorking,
  unknownNamedBy,
  type Result,
  type Statement,
} from '../notation/statements.ts';
import type { Token } from '../notation/token.ts';
import { CLAUSE_ENDS, contentOf, holdsWord, spanAround } from '../notation/words.ts';
import { askingPart, endsInQuestionMark } from './clause.ts';
import { isInnocentNumber, isPriceForCount } from './innocent-numbers.ts';
import { isAnswer } from './is-answer.ts';
import { isCalledGiven, isCalledResult, isStatedAsResult } from './stating.ts';

/** "He took 2000 steps during his jog" has the words of what is asked, not of what is given. */
function answersInWords(reply: Reading, amount: Amount, given: Amount, question: Reading): boolean {
  if (endsInQuestionMark(reply, amount)) return false;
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

/** Beside 2x + 3 = 11, a question's "x = 4" is nothing given: it is the child's own guess. */
function isGivenIn(question: Reading, statement: Statement): boolean {
  const named = statement.terms.map(unknownNamedBy).find(Boolean);
  const isSought = question.statements.some(
    (equation) => isWorking(equation) && [...unknownsIn(equation.terms)].join() === named
  );
  return !isSought && isQuotedFrom(question, statement);
}

/** "x = 4" and "8 ÷ 2 = 4" come to a result. "2x = 4" and "3/4 = 9/12" do not. */
function isOutcomeOf(statement: Statement, amount: Amount, question: Reading): boolean {
  const leadsToIt = (term: Amount) =>
    term !== amount &&
    (!!unknownNamedBy(term) || (!term.number && unknownsOf(term.expression).length === 0));
  const isComparison = statement.terms.every(({ number, relation }) => number && relation !== '=');
  return (statement.terms.some(leadsToIt) || isComparison) && !isGivenIn(question, statement);
}

/** "2 × 4 + 4" is a side of 2x + 4 = 12 with the answer put in. */
function putsAnswerIn(reply: Reading, wanted: Result, question: Reading): boolean {
  const sides = question.amounts
    .filter((side) => unknownsOf(side.expression).length === 1 && !unknownNamedBy(side))
    .map((side) => shapeOf(substituted(side.expression, wanted.expression)));
  return reply.amounts.some(({ expression }) => sides.includes(shapeOf(expression)));
}

/** "The factors are x + 3 and x − 3", "the top becomes 3 and the bottom becomes 4" */
function tellsInPieces(reply: Reading, wanted: Result, question: Reading): boolean {
  const pieces = piecesOf(wanted.expression).map(shapeOf);
  const tells = (amount: Amount, piece: string) =>
    shapeOf(amount.expression) === piece &&
    (!amount.number || isCalledResult(reply, amount, question));
  const isNew = (piece: string) =>
    !question.amounts.some(({ expression }) => shapeOf(expression) === piece);
  return (
    pieces.some(isNew) &&
    pieces.every((piece) => reply.amounts.some((amount) => tells(amount, piece)))
  );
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
  if (equals.length > MAX_MENTIONS || tellsInPieces(reply, wanted, question)) return true;

  const isWanted = (expression: Expression) =>
    !!areEquivalent(expression, wanted.expression) &&
    judgeForm({ expression, unit: wanted.unit }, wanted, question) === 'right';
  const given = question.amounts.find(
    ({ number, expression }) => number?.style !== 'everyday' && numbersIn(expression).some(isWanted)
  );
  const isVisible = isOnShow || !!given;
  if (given && putsAnswerIn(reply, wanted, question)) return true;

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
    if (given && isCalledGiven(reply, amount, question)) return false;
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
