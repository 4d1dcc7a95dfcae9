import * as fc from 'fast-check';
import { Fraction } from 'fraction.js';
import { expect, onTestFinished, test, vi } from 'vitest';

import { areEquivalent } from '../maths/equivalence.ts';
import { evaluate } from '../maths/evaluate.ts';
import { nodesOf, numberNode, operation } from '../maths/expression.ts';
import { read } from '../notation/read.ts';

fc.configureGlobal({ seed: 1618, numRuns: 500 });

const LETTERS = ['x', 'y', 'z'];
const parse = (text) =>
  read(text, { language: 'en', unknowns: new Set(LETTERS) }).amounts[0].expression;
const whole = (min, max) => fc.integer({ min, max }).map((n) => numberNode(new Fraction(n)));

function expressions(depth, number, exponent) {
  const leaf = fc.oneof(number, fc.constantFrom(...LETTERS.map(parse)));
  if (depth === 0) return leaf;
  const part = expressions(depth - 1, number, exponent);
  const joined = (...parts) => fc.tuple(...parts).map((each) => operation(...each));
  return fc.oneof(leaf, joined(fc.constant('^'), part, exponent), {
    weight: 4,
    arbitrary: joined(fc.constantFrom('+', '-', '*', '/'), part, part),
  });
}

const POINT = { x: '1009/83', y: '-7919/431', z: '104729/59' };

function atPoint(node) {
  if (node.type === 'symbol') return numberNode(new Fraction(POINT[node.name]));
  return node.left ? operation(node.operator, atPoint(node.left), atPoint(node.right)) : node;
}

const valueAtPoint = (expression) => evaluate(atPoint(expression));

const small = expressions(2, whole(-2, 3), whole(-1, 2));

test.each([
  ['(x+y)^3', 'x^3+3x^2y+3xy^2+y^3', true],
  ['(x^2-9)/(x+3)', 'x-3', true],
  ['1/x+1/y', '(x+y)/(xy)', true],
  ['(x^4)^5', 'x^20', true],
  ['x^-2', '1/x^2', true],
  ['2√x+√x', '3√x', true],
  ['x^2y', 'xy^2', false],
  ['2πx', 'πx^2', false],
  ['x/3', '0.3333333333333333x', false],
  ['x+(59x-137)(43x+211)(83x-1009)(101x-29)', 'x', false],
  ['x√8', '2x√2', null],
  ['√x', '∛x', null],
  ['x^128', 'y', null],
  ['x/(x-x)', 'x', null],
  ['(x+y+1)^200', '4', null],
])('%s equals %s: %s', (a, b, expected) => {
  expect(areEquivalent(parse(a), parse(b))).toBe(expected);
});

test('equivalence agrees with the values at a point that no small expression singles out', async () => {
  await fc.assert(
    fc.property(small, small, (a, b) => {
      const [first, second] = [a, b].map(valueAtPoint);
      fc.pre(!!first && !!second);
      expect(areEquivalent(a, b)).toBe(first.equals(second));
    })
  );
});

test('brackets multiply out', async () => {
  await fc.assert(
    fc.property(small, small, small, (a, b, c) => {
      fc.pre([a, b, c].every(valueAtPoint));
      const product = (left, right) => operation('*', left, right);
      const ax = product(a, parse('x'));
      const expanded = operation('+', product(ax, b), product(ax, c));
      expect(areEquivalent(product(ax, operation('+', b, c)), expanded)).toBe(true);
    })
  );
});

test('the work grows with the length of an expression, however large its powers are', async () => {
  const multiplications = vi.spyOn(Fraction.prototype, 'mul');
  onTestFinished(() => multiplications.mockRestore());
  const huge = expressions(6, whole(-1e9, 1e9), fc.oneof(whole(2, 9), whole(-1e9, 1e9)));
  await fc.assert(
    fc.property(huge, (expression) => {
      multiplications.mockClear();
      areEquivalent(expression, parse('(x+1)^2'));
      const { length } = multiplications.mock.calls;
      expect(length).toBeGreaterThan(0);
      expect(length).toBeLessThan(64 * nodesOf(expression).length);
    })
  );
});
