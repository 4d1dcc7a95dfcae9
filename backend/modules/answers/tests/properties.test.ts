import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { LESSON_LANGUAGES } from '../../../../schemas/languages.ts';
import * as answers from '../index.ts';

const { checkAnswer, keyFrom, leaksAnswer, solveExactly } = answers;

fc.configureGlobal({ seed: 2718, numRuns: 400 });

const language = fc.constantFrom(...LESSON_LANGUAGES);
const PIECES =
  String.raw`0 1 9 007 1.000 3,5 1e999 0.(3) .(3) 99999999999999999999 ^ ^9 ! / : * - + ± = < ≥ % √ π ∞ ( ) [ ] { }
  $ € ° ½ ² , . ... ; x y х A) B) В km/h h pm \frac{ \sqrt[0]{ }{ ** one half point million tausend
  третіх or not and __proto__ constructor`.split(/\s+/);
const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  {
    weight: 6,
    arbitrary: fc.string({ unit: fc.constantFrom(...PIECES, ' ', ' ', '\n'), maxLength: 12 }),
  },
  fc
    .tuple(fc.constantFrom(...PIECES), fc.constantFrom(...PIECES, ' '), fc.nat(5000))
    .map(([a, b, count]) => (a + b).repeat(count))
);
const oddKey = fc.record({
  question: oddText,
  language,
  kind: fc.constantFrom('number', 'expression', 'choice', 'words', 'open'),
  answer: fc.oneof(oddText, fc.constantFrom('4', '3:30', '2x+1', '1500 m', 'B')),
  answerForms: fc.array(oddText, { maxLength: 2 }),
  choices: fc.array(oddText, { maxLength: 3 }),
});

test('odd input gets an answer from every function, and never an error', async () => {
  await fc.assert(
    fc.property(oddKey, oddText, oddText, (key, text, other) => {
      expect(['right', 'wrong', 'unknown']).toContain(checkAnswer(key, text));
      expect([true, false, null]).toContain(answers.calculationAgrees(text, other, key.language));
      expect(solveExactly(text, key.language)).toBeTypeOf('object');
      const decisions = [
        leaksAnswer(key, text, [{ role: 'child', text: other }]),
        answers.statesAnswer(key, text),
        answers.isClaimByItself(key, text, other),
        answers.childWrote(key, text, other),
        answers.sameAnswer(key, text, other),
        answers.isBareValue(key, text),
        answers.isGuessList(key, answers.withoutReason(key, text)),
        answers.isPlea(key, text),
        answers.lacksAnswer(key, text),
      ];
      for (const decision of decisions) expect(decision).toBeTypeOf('boolean');
    })
  );
});

test.each(LESSON_LANGUAGES)('any whole number is read in %s words', async (code) => {
  const { [code]: vocabulary } = await import(`../languages/${code}.ts`);
  const number = fc.oneof(
    fc.integer({ min: 10, max: 3000 }),
    fc.integer({ min: 10, max: 9_999_999 })
  );
  await fc.assert(
    fc.property(number, (value) => {
      const key = (answer) => keyFrom({ question: '?', answer: String(answer), language: code });
      for (const words of vocabulary.cardinals(value)) {
        expect(checkAnswer(key(value), words), words).toBe('right');
        expect(checkAnswer(key(value + 1), words), words).toBe('wrong');
        expect(leaksAnswer(key(value), words), words).toBe(true);
      }
    })
  );
});

test('any number is read as its language prints it', async () => {
  await fc.assert(
    fc.property(language, fc.integer({ min: -1e9, max: 1e9 }), (code, cents) => {
      const printed = new Intl.NumberFormat(code).format(cents / 100);
      const key = keyFrom({ question: '?', answer: String(cents / 100), language: code });
      expect(checkAnswer(key, printed), printed).toBe('right');
      expect(leaksAnswer(key, `x = ${printed}.`), printed).toBe(true);
    })
  );
});

test('a linear equation is solved, checked and guarded alike', async () => {
  const whole = fc.integer({ min: -40, max: 40 });
  await fc.assert(
    fc.property(
      language,
      fc.integer({ min: 2, max: 20 }),
      fc.nat(40),
      whole,
      (code, a, b, root) => {
        const question = `${a}x + ${b} = ${a * root + b}`;
        const key = keyFrom({ question, language: code, ...solveExactly(question, code) });
        expect(checkAnswer(key, `x = ${root}`)).toBe('right');
        expect(checkAnswer(key, `x = ${root + 1}`)).toBe('wrong');
        expect(leaksAnswer(key, `x = ${root}`)).toBe(true);
        expect(leaksAnswer(key, question)).toBe(false);
      }
    )
  );
});
