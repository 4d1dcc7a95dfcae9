import { expect, test } from 'vitest';

import { calculationAgrees, formatExpression, readTask, solveExactly } from '../index.ts';

test.each([
  ['en', '2x+3=11, find x', '4'],
  ['en', 'what is twelve times three', '36'],
  ['en', 'whats 7x8', '56'],
  ['en', 'a) 1,000 + 250 = ?', '1250'],
  ['en', '0.1+0.2', '0.3'],
  ['en', '3/4 + 1/2', '5/4'],
  ['en', '1/2 ÷ 3/4', '2/3'],
  ['en', '1/2 / 3/4', '2/3'],
  ['en', '6 ÷ 4/2', '3'],
  ['en', '2/3 ÷ 4/1', '1/6'],
  ['en', '8/4/2', '1'],
  ['en', '-3^2', '−9'],
  ['en', 'What is 20% of 50?', '10'],
  ['en', 'Solve for y: 3(y-1)=2y+5', '8'],
  ['en', '3t=12', '4'],
  ['en', 'x²=9', 'x = −3; x = 3'],
  ['fr', 'combien font sept fois huit ?', '56'],
  ['fr', 'Calcule 7 : 2', '3,5'],
  ['de', 'Löse 2x + 3 = 11 nach x auf', '4'],
  ['de', '1.000 + 250', '1250'],
  ['es', '¿cuánto es 20 entre 4?', '5'],
  ['es', 'Resuelve 2y + 1 = 7', '3'],
  ['it', 'quanto fa sei per sette?', '42'],
  ['pl', 'ile to jest sześć razy siedem', '42'],
  ['uk', 'скільки буде 7 × 8?', '56'],
  ['uk', 'два ікс плюс три дорівнює одинадцять', '4'],
  ['uk', 'Розв’яжи рівняння х : 4 = 5', '20'],
])('%s: %s comes to %s', (language, question, answer) => {
  expect(solveExactly(question, language)).toEqual({ answer, kind: 'number' });
});

test.each([
  'Round 7 ÷ 3',
  'Estimate 49 × 21',
  '2x+3=11, find 2x',
  'What is the remainder of 17 ÷ 5?',
  '101 + 11 in binary',
  'Tom has 3 + 4 apples and eats one',
  'Simplify 6/8',
  'Is 3+4=7?',
  'what is 3 less than 10',
  '3 + 5!',
  '6÷2(1+2)',
  '1939-1945',
  '10:30 + 1:45',
  '50 + 10%',
  '5 m + 30 cm',
  '5 + 3 = _ + 2',
  '_ + 3 + 4',
  '2x > 6',
  '|x|=3',
  'x+y=3',
  'x=x',
  'x²=2',
  '(x²-1)/(x-1)=2',
  '1/0',
  '9^9^9^9',
])('"%s" is left to the model', (question) => {
  expect(solveExactly(question, 'en')).toBeNull();
});

test.each([
  ['3*500', '1500 m', true],
  ['(11-3)/2', 'x = 4', true],
  ['2x+3=11', '4', true],
  ['14/50', '28%', true],
  ['130/40', '4 buses', false],
  ['6*7=41', '41', false],
  ['10/3', '3.33', null],
  ['ceil(130/40)', '4', null],
  ['2+2', 'Venus', null],
])('%s agrees with %s: %s', (calculation, answer, expected) => {
  expect(calculationAgrees(calculation, answer, 'en')).toBe(expected);
});

test.each([
  ['en', '-(2+3)*4^2-6÷(1.5*2)', '−(2 + 3) × 4² − 6 ÷ (1.5 × 2)'],
  ['uk', '2,5*(-4)-(8:2)', '2,5 · (−4) − 8 : 2'],
])('%s: %s is written as in a schoolbook', (language, question, written) => {
  expect(formatExpression(readTask(question, language).expression, language)).toBe(written);
});
