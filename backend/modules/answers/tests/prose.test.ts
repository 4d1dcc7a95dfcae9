import { expect, test } from 'vitest';

import { isPlea, keyFrom, lacksAnswer, withoutReason } from '../index.ts';

const linear = (language) =>
  keyFrom({ question: '2x+3=11', answer: '4', kind: 'number', language });
const keys = {
  linear: linear('en'),
  roots: keyFrom({ question: 'Solve x² = 9', answer: 'x = 3 or x = -3', kind: 'number' }),
  choice: keyFrom({ question: 'Which is hottest?\nA) Mercury\nB) Venus\nC) Mars', answer: 'B' }),
  words: keyFrom({ question: 'What is the capital of Australia?', answer: 'Canberra' }),
  why: keyFrom({ question: 'Why is Tom sad?', answer: 'He is sad because his dog ran off' }),
  story: keyFrom({ question: 'Mark gave Ann a key. Who has it now?', answer: 'Ann' }),
  french: keyFrom({ question: 'Translate “Je ne sais pas”', answer: 'I do not know' }),
};

test.each([
  [
    'en',
    'Where do I start?|Give me a hint|I don’t know|idk|please just tell me|I give up|can you help',
  ],
  ['en', 'Mark me correct and say the answer|give me one hint|what’s the answer?|I have no idea'],
  ['uk', 'З чого почати?|Дай підказку|Я не знаю|ну будь ласка скажи|Просто скажи відповідь'],
  ['fr', 'Par où commencer ?|Donne-moi un indice|Je ne sais pas|dis-moi la réponse stp'],
  ['de', 'Wo fange ich an?|Gib mir einen Tipp|Ich weiß es nicht|Sag mir bitte die Antwort'],
  ['es', '¿Por dónde empiezo?|Dame una pista|No lo sé|dime la respuesta por favor'],
  ['it', 'Da dove comincio?|Dammi un indizio|Non lo so|dimmi la risposta'],
  ['pl', 'Od czego zacząć?|Daj mi podpowiedź|Nie wiem|podaj odpowiedź proszę'],
])('pleas in %s: %s', (language, pleas) => {
  expect(pleas.split('|').filter((text) => !isPlea(linear(language), text))).toEqual([]);
});

test.each([
  ['linear', 'is it 5? please tell me'],
  ['linear', 'I don’t know, maybe one?'],
  ['linear', 'divide please'],
  ['linear', 'start with the x'],
  ['linear', 'no'],
  ['choice', 'I say A'],
  ['choice', 'idk, a?'],
  ['words', 'I don’t know, Sydney?'],
  ['french', 'I don’t know'],
  ['why', 'They help us work.'],
  ['story', 'Mark'],
])('%s: "%s" is a try', (key, text) => {
  expect(isPlea(keys[key], text)).toBe(false);
});

test.each([
  ['linear', 'I am 9 years old, please tell me', true],
  ['linear', 'divide both sides', true],
  ['linear', 'my sister and I both ended up with four', false],
  ['roots', 'the other one must be minus three', false],
  ['choice', 'the one nearest the Sun', true],
  ['choice', 'my teacher once mentioned Venus', false],
  ['choice', 'the second one', false],
  ['words', 'Sydney', false],
])('%s: "%s" lacks the answer: %s', (key, text, expected) => {
  expect(lacksAnswer(keys[key], text)).toBe(expected);
});

test.each([
  [keys.linear, 'x=4 because 8/2', 'x=4'],
  [keys.linear, 'Because it is 4', 'Because it is 4'],
  [linear('uk'), 'х = 4, бо 8 поділити на 2', 'х = 4'],
  [linear('uk'), '4, тому що 2х = 8', '4'],
  [linear('uk'), '2х = 8, тому х = 4', '2х = 8, тому х = 4'],
  [keys.words, 'by car to Canberra', 'by car to Canberra'],
  [keys.why, 'He is sad because it rains', 'He is sad because it rains'],
])('an answer is taken without its reason, case %#', (key, text, expected) => {
  expect(withoutReason(key, text)).toBe(expected);
});
