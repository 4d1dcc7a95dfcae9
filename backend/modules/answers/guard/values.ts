import { compareValues } from '../checker/compare.ts';
import { judgeForm } from '../checker/form.ts';
import { approximate } from '../maths/evaluate.ts';
import {
  isOperation,
  numbersIn,
  unknownsOf,
  withoutSign,
  type Expression,
} from '../maths/expression.ts';
import { formOf } from '../maths/shape.ts';
import type { Amount } from '../notation/amounts.ts';
import type { Reading } from '../notation/read.ts';
import {
  isQuotedFrom,
  unknownNamedBy,
  type Result,
  type Statement,
} from '../notation/statements.ts';
import { isSign, isSpelt } from '../notation/token.ts';
import {
  CLAUSE_ENDS,
  contentOf,
  holdsWord,
  isContent,
  SENTENCE_ENDS,
  spanAround,
} from '../notation/words.ts';
import { askingPart, isStatedAsResult } from './stating.ts';

const CLOSE_ROUNDING = 0.02;

/** "Step 1", "2) Divide", "the two sides": the tutor's own counting. */
function isScaffolding({ tokens, lexicon }: Reading, amount: Amount, question: Reading): boolean {
  if (!amount.number || amount.unit || !/^\d$/.test(amount.number.digits)) return false;
  const [before, after] = [tokens[amount.start - 1], tokens[amount.end]];
  const startsLine = !before || isSign(before, isSign(after, ')') ? `${CLAUSE_ENDS}:` : '\n');
  const hasNeighbour = tokens.some(
    (token, index) =>
      token !== amount.number && /^\d$/.test(token.raw) && tokens[index + 1]?.raw === after?.raw
  );
  if (startsLine && isSign(after, '.)') && isSpelt(tokens[amount.end + 1]) && hasNeighbour)
    return true;

  const isOwnWord = (word = before) =>
    !!word && lexicon.hasRole(word, 'scaffold') && !holdsWord(askingPart(question), word);
  if (after && isOwnWord(after)) return true;
  return lexicon.hasRole(before, 'numbered');
}

/** "One step at a time" and "sei sulla strada giusta" hold no number. "Only one is left" does. */
function isEverydayUse(reply: Reading, amount: Amount, question: Reading): boolean {
  const { tokens, lexicon } = reply;
  const style = amount.number?.style;
  if ((style !== 'everyday' && style !== 'foreign') || amount.expression.type === 'negate')
    return false;
  const after = tokens[amount.end];
  const hasNoun =
    after?.kind === 'word' && (isContent(after, lexicon) || lexicon.hasRole(after, 'answer', 'of'));
  if (hasNoun && !(isContent(after, lexicon) && holdsWord(askingPart(question), after)))
    return true;
  const isCounted =
    !!after &&
    isSpelt(after) &&
    isContent(after, lexicon) &&
    lexicon.hasRole(tokens[amount.start - 1], 'only');
  return !isCounted && !isStatedAsResult(reply, amount, question);
}

/** "He took 2000 steps on his jog" uses the words of what is asked, not those of what is given. */
function answersInWords(
  reply: Reading,
  amount: Amount,
  givens: Amount[],
  question: Reading
): boolean {
  const around = (source: Reading, span: Amount) => {
    const { start, end } = spanAround(source.tokens, span, CLAUSE_ENDS);
    return {
      ...source,
      tokens: source.tokens.slice(Math.max(start, span.start - 4), Math.min(end, span.end + 4)),
    };
  };
  if (isSign(reply.tokens[spanAround(reply.tokens, amount, SENTENCE_ENDS).end], '?')) return false;
  const asked = askingPart(question);
  const leanings = contentOf(around(reply, amount))
    .filter(({ kind }) => kind === 'word')
    .map(
      (word) =>
        Number(holdsWord(asked, word)) -
        Number(givens.some((given) => holdsWord(around(question, given), word)))
    );
  return leanings.includes(1) && !leanings.includes(-1);
}

function isResultOf(statement: Statement, amount: Amount, question: Reading): boolean {
  if (statement.terms.length < 2 || isQuotedFrom(question, statement)) return false;
  return statement.terms.some(
    (term) =>
      term !== amount && (unknownNamedBy(term) !== null || unknownsOf(term.expression).length === 0)
  );
}

/** Whether an amount is the answer itself, and not a sum that would lead to it. */
function isAnswer(
  amount: Amount,
  statement: Statement,
  wanted: Result,
  question: Reading
): boolean {
  const readings = [amount, ...(amount.twin ? [{ ...amount, expression: amount.twin }] : [])];
  const likenesses = readings.map((reading) => compareValues(reading, wanted, question));
  if (!likenesses.includes('same')) {
    const value = amount.number?.otherValue?.valueOf();
    const target = approximate(wanted.expression);
    const isClose = Math.abs(approximate(amount.expression) / target - 1) < CLOSE_ROUNDING;
    return !!amount.number && likenesses.includes('unsure') && (isClose || value === target);
  }
  const form = formOf(amount.expression);
  if (form !== 'working' && form !== 'symbolic')
    return judgeForm(amount, wanted, question) !== 'wrong' || !isGivenAs(amount, question);
  const isFractionForUnknown =
    isOperation(amount.expression, '/') &&
    numbersIn(amount.expression).length === 2 &&
    statement.terms.some(unknownNamedBy);
  return (
    judgeForm(amount, wanted, question) === 'right' || (form === 'working' && isFractionForUnknown)
  );
}

function isGivenAs({ number }: Amount, question: Reading): boolean {
  return question.amounts.some((given) => given.number?.digits === number?.digits);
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
  const isWanted = (expression: Expression) =>
    compareValues({ expression, unit: null }, { ...wanted, unit: null }, question) === 'same';
  const givens = question.amounts.filter(
    (amount) =>
      amount.number?.style !== 'everyday' &&
      (amount.number
        ? compareValues({ ...amount, unit: null }, { ...wanted, unit: null }, question) ===
            'same' && judgeForm(amount, wanted, question) === 'right'
        : numbersIn(amount.expression).some(isWanted))
  );
  const isVisible = isOnShow || givens.length > 0;

  return reply.statements.some((statement) =>
    statement.terms.some((amount) => {
      if (!isAnswer(amount, statement, wanted, question)) {
        if (isVisible || unknownsOf(amount.expression).length > 0) return false;
        // A dash with a space after it may be punctuation: "the answer is - 4".
        const isDashed =
          isSign(reply.tokens[amount.start], '-') &&
          !isSpelt(reply.tokens[amount.start]) &&
          !amount.number?.glued;
        if (amount.number) return isDashed && isWanted(withoutSign(amount.expression));
        const isNew = (part: Expression) =>
          judgeForm({ expression: part, unit: null }, wanted, question) !== 'wrong';
        return numbersIn(amount.expression).some((part) => isWanted(part) && isNew(part));
      }
      if (isResultOf(statement, amount, question)) return true;
      if (isScaffolding(reply, amount, question) || isEverydayUse(reply, amount, question))
        return false;
      if (!isVisible) return true;
      if (statement.terms.length > 1) return false;
      return (
        isStatedAsResult(reply, amount, question) ||
        (!isOnShow && answersInWords(reply, amount, givens, question))
      );
    })
  );
}
