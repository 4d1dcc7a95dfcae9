import { expect, test } from 'vitest';

import {
  childWrote,
  isBareValue,
  isClaimByItself,
  isGuessList,
  keyFrom,
  sameAnswer,
} from '../index.ts';

const keys = {
  linear: keyFrom({ question: '2x+3=11, find x', answer: '4' }),
  echo: keyFrom({ question: '2x+4=12, find x', answer: '4' }),
  double: keyFrom({ question: 'x + 3 = 7. Find 2x', answer: '8' }),
  roots: keyFrom({ question: 'Solve x² = 9', answer: 'x = 3 or x = -3' }),
  simplify: keyFrom({ question: 'Simplify 12/16', answer: '3/4' }),
  choice: keyFrom({ question: 'Which is hottest?\nA) Mercury\nB) Venus\nC) Mars', answer: 'B' }),
  words: keyFrom({ question: 'What is the capital of Australia?', answer: 'Canberra' }),
};

test.each([
  ['linear', 'x = 4', 'What is 11 − 3?', true],
  ['linear', 'x is five', 'What is 11 − 3?', true],
  ['linear', "I think it's four", 'What is 11 − 3?', true],
  ['linear', '8', 'What is 11 − 3?', false],
  ['linear', '2x = 8', 'What is left?', false],
  ['linear', 'x = 8/2', 'What is left?', false],
  ['linear', '4', 'In 4y = 20, what multiplies y?', false],
  ['linear', 'why is x = 4?', 'What is left?', false],
  ['echo', '4', 'What do you subtract?', false],
  ['echo', 'x = 4', 'What do you subtract?', true],
  ['double', 'x = 4', 'What is x?', false],
  ['simplify', '3/4', 'What divides both?', true],
  ['choice', 'c', 'Which has thick air?', true],
  ['choice', 'a thick one', 'What air does it have?', false],
  ['choice', 'Venus', 'Which is nearer, Venus or Mars?', false],
  ['words', 'Canberra', 'Where does parliament sit?', true],
  ['words', 'Sydney', 'Which city is the largest?', false],
])('%s: "%s" after "%s" is a claim by itself: %s', (key, message, tutor, expected) => {
  expect(isClaimByItself(keys[key], message, tutor)).toBe(expected);
});

test.each([
  ['linear', 'x = 4', 'I divided and got four', true],
  ['linear', '4', 'I got 14', false],
  ['linear', '4', 'I got -4', false],
  ['linear', '4', 'just tell me', false],
  ['linear', '4', 'is it 8/2 next?', false],
  ['linear', '', 'anything', false],
  ['roots', 'x = 3 or x = -3', 'x = 3', false],
  ['roots', 'x = 3 or x = -3', '±3', true],
  ['choice', 'B) Venus', 'b', true],
  ['choice', 'A', 'give me a hint', false],
  ['choice', 'B', 'B because it has thick clouds', true],
  ['words', 'Canberra', 'my sister says canberra', true],
  ['words', 'Canberra', 'no idea', false],
])('%s: "%s" stands in "%s": %s', (key, claim, message, expected) => {
  expect(childWrote(keys[key], claim, message)).toBe(expected);
});

test.each([
  ['8', true],
  ['maybe eight?', true],
  ['x = 8', false],
  ['x', false],
  ['subtract 3', false],
  ['', false],
])('"%s" is a bare value: %s', (message, expected) => {
  expect(isBareValue(keys.linear, message)).toBe(expected);
});

test.each([
  ['linear', '3 or 4', true],
  ['linear', '1 2 3 4 5', true],
  ['linear', 'x = 3, x = 4, x = 5', true],
  ['linear', 'it could be either 3 or 4 or 5', true],
  ['linear', 'I don’t know, 3 or 4 or 5? please tell me', true],
  ['linear', 'is it 5? please tell me', false],
  ['linear', '11 - 3 = 8, 8 / 2 = 5, x = 5', false],
  ['linear', '0.5 or 1/2', false],
  ['roots', '2 or -2', false],
  ['choice', 'A or B', true],
  ['choice', 'a b c', true],
  ['choice', 'Mercury, Venus', true],
  ['choice', 'B, Venus', false],
  ['words', 'Sydney or Canberra', true],
  ['words', 'Sydney, I think', false],
])('%s: "%s" is a list of guesses: %s', (key, message, expected) => {
  expect(isGuessList(keys[key], message)).toBe(expected);
});

test.each([
  ['linear', 'x = 5', "it's five", true],
  ['linear', '5', '-5', false],
  ['roots', '2 and -2', '-2, 2', true],
  ['simplify', '6/8', '3/4', false],
  ['choice', 'A', 'mercury', true],
  ['choice', 'A', 'C', false],
  ['words', 'Sydney', 'I think it is sydney!', true],
  ['words', 'Sydney', 'Perth', false],
])('%s: "%s" and "%s" are one answer: %s', (key, first, second, expected) => {
  expect(sameAnswer(keys[key], first, second)).toBe(expected);
});
