import type { AnswerKey } from '../key/answer-key.ts';
import { expectationOf, type Expectation } from '../key/expectation.ts';
import { MAX_ANSWER_PARTS, MAX_CLAIM_LENGTH } from '../limits.ts';
import { numbersIn } from '../maths/expression.ts';
import { formOf, shapeOf } from '../maths/shape.ts';
import { read, splitList, unknownsIn, type Reading } from '../notation/read.ts';
import { finalStatements, resultsOf, unknownNamedBy, type Result } from '../notation/statements.ts';
import { contentOf, holdsWord, mentions, wordingOf, wordsBesideValues } from '../notation/words.ts';
import { checkAnswer } from './check-answer.ts';
import { isOptionLetter, pickedOptions, picksSeveral } from './choices.ts';
import { yesOrNo } from './closed-questions.ts';
import { compareValues } from './compare.ts';
import { fitsTask } from './values.ts';

const MAX_GUESS_WORDS = 2;

const finalResults = ({ statements }: Reading) => finalStatements(statements).flatMap(resultsOf);

/** The results of a message that is maths and little else. */
function plainResults(
  message: Reading,
  { answer, question }: Expectation,
  words = wordsBesideValues(message)
): Result[] {
  return fitsTask(message, words, answer, question) ? finalResults(message) : [];
}

function holdsAsWritten({ amounts }: Reading, { expression }: Result): boolean {
  const shape = shapeOf(expression);
  return amounts.some((amount) =>
    [amount.expression, ...numbersIn(amount.expression)].some((held) => shapeOf(held) === shape)
  );
}

function soughtUnknowns({ question, answer }: Expectation): string[] {
  const named = answer.results.flatMap(({ unknown }) => unknown ?? []);
  const inQuestion = unknownsIn(question.amounts);
  // In "x + 3 = 7, find 2x", to find x is only a step.
  const asksForMore = question.statements.some(
    ({ terms }) => terms.length === 1 && !terms.some(unknownNamedBy) && unknownsIn(terms).size > 0
  );
  return named.length > 0 || asksForMore || inQuestion.size !== 1 ? named : [...inQuestion];
}

/**
 * Whether a message is a final answer whatever the tutor last asked: it names the unknown or an
 * option, or it is the key's value and echoes neither the question nor the tutor.
 */
export function isClaimByItself(key: AnswerKey, text: string, lastTutorMessage: string): boolean {
  if (text.length > MAX_CLAIM_LENGTH) return false;
  const expectation = expectationOf(key);
  const { context, question, answer, choice } = expectation;
  const message = read(text, context);
  const tutor = read(lastTutorMessage, context);

  if (choice && message.tokens.some((_, index) => isOptionLetter(message, index, choice.options))) {
    if (pickedOptions(message, choice, question).length > 0) return true;
  }

  const results = plainResults(message, expectation);
  const sought = soughtUnknowns(expectation);
  const namesSought = ({ unknown, expression }: Result) =>
    !!unknown && sought.includes(unknown) && formOf(expression) !== 'working';
  if (answer.results.length > 0 && results.some(namesSought)) return true;

  if (checkAnswer(key, text) !== 'right') return false;
  // A "yes" may answer anything that the tutor asked, so only the key's own word counts.
  if (yesOrNo(message) && wordingOf(message) !== wordingOf(answer)) return false;
  const isEchoOf = (source: Reading) =>
    answer.results.length > 0
      ? results.every((result) => holdsAsWritten(source, result))
      : contentOf(answer).every((word) => holdsWord(source, word));
  return !isEchoOf(question) && !isEchoOf(tutor);
}

/** Whether the claim that the model reports really stands in the child's message. */
export function childWrote(key: AnswerKey, claimText: string, messageText: string): boolean {
  const { context, question, choice } = expectationOf(key);
  const [claim, message] = [read(claimText, context), read(messageText, context)];
  const isQuote = ` ${wordingOf(message)} `.includes(` ${wordingOf(claim)} `);
  if (!wordingOf(claim)) return false;
  if (claimText.length > MAX_CLAIM_LENGTH || finalResults(claim).length > MAX_ANSWER_PARTS) {
    return isQuote;
  }
  const [pick] = choice ? pickedOptions(claim, choice, question) : [];
  if (pick) {
    const hasLetter = message.tokens.some(
      ({ raw }, index) =>
        raw.toUpperCase() === pick.letter && isOptionLetter(message, index, [pick])
    );
    if (hasLetter || sameAnswer(key, claimText, messageText)) return true;
    if (claim.tokens.length === 1 && isOptionLetter(claim, 0, [pick])) return false;
  }

  const results = finalResults(claim).filter(({ number }) => number?.style !== 'everyday');
  if (results.length > 0) {
    const written = [...message.amounts, ...finalResults(message)].filter(
      ({ expression }) => formOf(expression) !== 'working' || isQuote
    );
    return (
      results.every((result) =>
        written.some((amount) => compareValues(amount, result, question) === 'same')
      ) || wordingOf(claim) === wordingOf(message)
    );
  }
  const words = contentOf(claim);
  return isQuote || (words.length > 0 && words.every((word) => holdsWord(message, word)));
}

/** "8" or "it's eight", as opposed to "x = 8" or a sentence. */
export function isBareValue(key: AnswerKey, text: string): boolean {
  if (text.length > MAX_CLAIM_LENGTH) return false;
  const expectation = expectationOf(key);
  const message = read(text, expectation.context);
  return (
    message.amounts.length === 1 &&
    plainResults(message, expectation).some((result) => !unknownNamedBy(result))
  );
}

/** "3 or 4 or 5", "A, B, C": more answers than the question has. */
export function isGuessList(key: AnswerKey, text: string): boolean {
  const expectation = expectationOf(key);
  const { context, question, answer, choice, isOpen } = expectation;
  if (isOpen || text.length > MAX_CLAIM_LENGTH || checkAnswer(key, text) === 'right') return false;
  const message = read(text, context);
  const saysOr = message.tokens.slice(1).some((token) => message.lexicon.hasRole(token, 'or'));

  if (choice) {
    const isOnePick = pickedOptions(message, choice, question).length > 0;
    return !isOnePick && picksSeveral(message, choice, question);
  }
  if (answer.results.length === 0) {
    const lengths = splitList(message)
      .map((item) => contentOf(item).length)
      .filter(Boolean);
    return saysOr && lengths.length > 1 && lengths.every((length) => length <= MAX_GUESS_WORDS);
  }
  // Begging makes a list no less of one: "I don't know, 3 or 4? Tell me".
  const words = wordsBesideValues(message).filter(
    (word) => !(mentions(message, 'plea') && message.lexicon.hasRole(word, 'plea', 'not'))
  );
  const results = plainResults(message, expectation, words);
  if (results.length > MAX_ANSWER_PARTS) return true;
  const distinct = results.filter(
    (result, index) =>
      !results
        .slice(0, index)
        .some((earlier) => compareValues(result, earlier, question) === 'same')
  );
  // Two numbers with no "or" may be a sincere answer in two parts.
  return distinct.length > answer.results.length + (saysOr ? 0 : 1);
}

/** Whether two claims are one answer: "5", "x = 5" and "five". */
export function sameAnswer(key: AnswerKey, firstText: string, secondText: string): boolean {
  const expectation = expectationOf(key);
  const { context, question, choice } = expectation;
  const [first, second] = [read(firstText, context), read(secondText, context)];
  if (wordingOf(first) === wordingOf(second)) return true;
  if (Math.max(firstText.length, secondText.length) > MAX_CLAIM_LENGTH) return false;
  // 6/8 and 3/4 are equal, yet only one of them may be right.
  if (checkAnswer(key, firstText) !== checkAnswer(key, secondText)) return false;

  const [pick] = choice ? pickedOptions(first, choice, question) : [];
  if (choice && pick) return pickedOptions(second, choice, question).includes(pick);

  const [these, those] = [plainResults(first, expectation), plainResults(second, expectation)];
  if ([these, those].some(({ length }) => length === 0 || length > MAX_ANSWER_PARTS)) {
    const [a, b] = [first, second].map((claim) => wordingOf({ tokens: contentOf(claim) }));
    return !!a && a === b;
  }
  const covers = (some: Result[], others: Result[]) =>
    some.every((a) =>
      others.some(
        (b) =>
          a.relation === b.relation &&
          (!a.unknown || !b.unknown || a.unknown === b.unknown) &&
          compareValues(a, b, question) === 'same'
      )
    );
  return covers(these, those) && covers(those, these);
}
