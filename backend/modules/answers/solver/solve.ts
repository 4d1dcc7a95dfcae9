import type { Fraction } from 'fraction.js';

import type { LessonLanguage } from '../../../../schemas/languages.ts';
import { compareValues } from '../checker/compare.ts';
import { keyFrom } from '../key/answer-key.ts';
import { expectationOf } from '../key/expectation.ts';
import { splitLabel } from '../key/options.ts';
import { evaluate } from '../maths/evaluate.ts';
import {
  nodesOf,
  numberNode,
  operation,
  unknownsOf,
  type Expression,
} from '../maths/expression.ts';
import { formatNumber } from '../maths/format.ts';
import { coefficientsOf, rationalRoots } from '../maths/polynomial.ts';
import { read, tokensOutside } from '../notation/read.ts';
import { unknownNamedBy } from '../notation/statements.ts';
import { readTask, type Task } from './task.ts';

const MAX_ANSWER_LENGTH = 40;
const MAX_CALCULATION_LENGTH = 500;

const expressionOf = (task: Task) =>
  task.kind === 'arithmetic' ? task.expression : operation('-', task.left, task.right);

function solutionsOf(task: Task): Fraction[] {
  if (task.kind === 'arithmetic') return [evaluate(task.expression) ?? []].flat();
  const coefficients = coefficientsOf(expressionOf(task), task.unknown);
  return coefficients ? rationalRoots(coefficients) : [];
}

/** The answer to plain arithmetic or an equation. It overrules the model, so doubt gives null. */
export function solveExactly(
  question: string,
  language: LessonLanguage
): { answer: string; kind: 'number' } | null {
  const task = readTask(question, language);
  if (!task) return null;
  const usesFractions = nodesOf(expressionOf(task)).some(
    (node) => node.type === 'number' && node.text.includes('/')
  );
  const values = solutionsOf(task).map((value) =>
    formatNumber(value, language, usesFractions ? 'fraction' : 'decimal')
  );
  const isList = task.kind === 'equation' && values.length > 1;
  const answer = values.map((value) => (isList ? `${task.unknown} = ${value}` : value)).join('; ');
  return answer && answer.length <= MAX_ANSWER_LENGTH ? { answer, kind: 'number' } : null;
}

function outcomesOf(calculation: string, language: LessonLanguage): Expression[] {
  const task = readTask(calculation, language);
  if (task?.kind === 'equation') return solutionsOf(task).map((root) => numberNode(root));
  const { tokens, statements, amounts } = read(calculation, { language });
  if (statements.length !== 1 || tokensOutside(tokens, statements).some(({ raw }) => raw !== '.')) {
    return [];
  }
  const sum = amounts.find((amount) => !unknownNamedBy(amount));
  return sum && unknownsOf(sum.expression).length === 0 ? [sum.expression] : [];
}

/** Whether a model's calculation comes to its own answer. Null when either is not plain maths. */
export function calculationAgrees(
  calculation: string,
  answer: string,
  language: LessonLanguage
): boolean | null {
  if (Math.max(calculation.length, answer.length) > MAX_CALCULATION_LENGTH) return null;
  const expectation = expectationOf(
    keyFrom({ question: '', answer: splitLabel(answer).text, language })
  );
  // Models calculate with a decimal point whatever language they speak.
  const likenesses = [...new Set([language, 'en' as const])]
    .flatMap((notation) => outcomesOf(calculation, notation))
    .flatMap((expression) =>
      expectation.answer.results.map((result) =>
        compareValues({ expression, unit: null }, result, expectation.question)
      )
    );
  if (likenesses.includes('same')) return true;
  return likenesses.length === 0 || likenesses.includes('unsure') ? null : false;
}
