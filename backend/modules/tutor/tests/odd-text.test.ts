import { array, assert, asyncProperty, constantFrom, record } from 'fast-check';
import { expect, test } from 'vitest';
import { openingJson, scriptedBackend, turnJson } from './support.ts';

const { model, emptyChat } = await scriptedBackend();

const PIECES = [
  '4',
  '12 7',
  'x = ',
  '9^9^9',
  '$',
  '\\frac{',
  '}',
  '\\(',
  '**',
  '\n1. ',
  '?',
  'так',
  '😀',
  '\0',
  '\ud800',
  '"',
  ' ',
];
const text = array(constantFrom(...PIECES), { maxLength: 8 }).map(
  (pieces) => `a${pieces.join('')}`
);
const modelFields = record({
  question: text,
  answer: text,
  calculation: text,
  claim: text,
  reply: text,
  steps: array(text, { maxLength: 2 }),
  hints: array(text, { maxLength: 4 }),
  choices: array(text, { maxLength: 3 }),
  kind: constantFrom('number', 'expression', 'choice', 'words', 'open'),
  judged: constantFrom('correct', 'incorrect'),
});

test('odd text from the child and the model never breaks a turn', () =>
  assert(
    asyncProperty(text, text, modelFields, async (question, answer, fields) => {
      model.script = ({ isOpening }) => (isOpening ? openingJson(fields) : turnJson(fields));
      const chat = await emptyChat({ child: { attemptLimit: 1 } });
      const replies = [await chat.say(question), await chat.say(answer)];
      if (replies[1].body.session?.canReveal) replies.push(await chat.reveal());
      for (const { body } of replies)
        expect(body).toMatchObject({ reply: expect.stringMatching(/\S/) });
    }),
    { seed: 4821, numRuns: 40 }
  ));
