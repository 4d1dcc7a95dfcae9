import type { Fraction } from 'fraction.js';

import { remember } from '../remember.ts';

export type Operator = '+' | '-' | '*' | '/' | '^';

export type Expression =
  /** `text` is the number in digits, in the form it was given: "0.50", "6/8", "1 1/4". */
  | { type: 'number'; value: Fraction; text: string }
  | { type: 'symbol'; name: string }
  | { type: 'negate'; operand: Expression }
  | { type: 'percent'; operand: Expression }
  | { type: 'root'; operand: Expression; degree: number }
  | { type: 'operation'; operator: Operator; left: Expression; right: Expression };

export const PI = 'π';

export function numberNode(value: Fraction, text = value.toFraction()): Expression {
  return { type: 'number', value, text };
}

export function operation(operator: Operator, left: Expression, right: Expression): Expression {
  return { type: 'operation', operator, left, right };
}

export function isOperation(expression: Expression, ...operators: Operator[]): boolean {
  return expression.type === 'operation' && operators.includes(expression.operator);
}

export function childrenOf(expression: Expression): Expression[] {
  if (expression.type === 'operation') return [expression.left, expression.right];
  return 'operand' in expression ? [expression.operand] : [];
}

export function nodesOf(expression: Expression): Expression[] {
  const nodes = [expression];
  for (const node of nodes) nodes.push(...childrenOf(node));
  return nodes;
}

/** A lone number or letter costs less to work out again than to remember. */
export function rememberCompound<Result>(workOut: (expression: Expression) => Result) {
  const remembered = remember(workOut);
  return (expression: Expression): Result =>
    expression.type === 'number' || expression.type === 'symbol'
      ? workOut(expression)
      : remembered(expression);
}

export const unknownsOf = rememberCompound((expression): string[] => {
  const names = nodesOf(expression).flatMap((node) => (node.type === 'symbol' ? [node.name] : []));
  return [...new Set(names)].filter((name) => name !== PI);
});

/** The expression with a value in the place of every unknown. */
export function substituted(expression: Expression, value: Expression): Expression {
  if (unknownsOf(expression).length === 0) return expression;
  if (expression.type === 'operation') {
    const { operator, left, right } = expression;
    return operation(operator, substituted(left, value), substituted(right, value));
  }
  return 'operand' in expression
    ? { ...expression, operand: substituted(expression.operand, value) }
    : value;
}

export function withoutSign(expression: Expression): Expression {
  return expression.type === 'negate' ? expression.operand : expression;
}

/** The numbers that a calculation works on, each with its sign. Exponents are left out. */
export function numbersIn(expression: Expression): Expression[] {
  if (withoutSign(expression).type === 'number' || expression.type === 'percent') {
    return [expression];
  }
  const operands = childrenOf(expression).slice(0, isOperation(expression, '^') ? 1 : 2);
  return operands.flatMap(numbersIn);
}
