import { compareValues } from '../checker/compare.ts';
import type { AnswerKey } from '../key/answer-key.ts';
import { expectationOf, type Expectation } from '../key/expectation.ts';
import { MAX_TEXT_LENGTH, read, type Reading } from '../notation/read.ts';
import { finalStatements, isWorking, resultsOf, type Result } from '../notation/statements.ts';
import { leaksChoice } from './choices.ts';
import { leaksPhrase } from './phrases.ts';
import { leaksValue, listsInOrder } from './values.ts';

type History = readonly { role: 'child' | 'tutor'; text: string }[];

const MESSAGES_RECALLED = 20;
const SPELT_OUT = /(?<!\p{L})\p{L}(?:[-., ]{1,3}\p{L}(?!\p{L})){2,}/gu;

function leaksWords(reply: Reading, { question, answer, forms, choice }: Expectation): boolean {
  if (choice) return leaksChoice(reply, choice, question);
  return [answer, ...forms].some((phrase) => leaksPhrase(reply, phrase, question));
}

function childFound(part: Result, history: History, { context, question }: Expectation): boolean {
  const messages = history.filter(({ role }) => role === 'child').slice(-MESSAGES_RECALLED);
  return messages
    .flatMap(({ text }) => finalStatements(read(text, context).statements))
    .filter((statement) => !isWorking(statement))
    .flatMap(resultsOf)
    .some((result) => compareValues(result, part, question) === 'same');
}

/** Whether a reply would give the answer away. Parts that the child has found may be named. */
export function leaksAnswer(key: AnswerKey, replyText: string, history: History = []): boolean {
  // What cannot be read to its end cannot be cleared.
  if (replyText.length > MAX_TEXT_LENGTH) return true;
  const expectation = expectationOf(key);
  const { context, question, answer, choice } = expectation;
  const reply = read(replyText, context);
  if (choice || answer.results.length === 0) return leaksWords(reply, expectation);

  const joined = replyText.replace(SPELT_OUT, (letters) => letters.replace(/\P{L}/gu, ''));
  const readings = joined === replyText ? [reply] : [reply, read(joined, context)];
  const leaked = answer.results.filter((part) =>
    readings.some((each) => leaksValue(each, part, question))
  );
  if (listsInOrder(reply, answer.results, question)) return true;
  if (leaked.length === answer.results.length) return true;
  return leaked.some((part) => !childFound(part, history, expectation));
}

/** Whether a reveal holds the whole answer. An open question has no wording to look for. */
export function statesAnswer(key: AnswerKey, replyText: string): boolean {
  const expectation = expectationOf(key);
  const { context, question, answer, choice, isOpen } = expectation;
  if (isOpen) return replyText.trim() !== '';
  const reply = read(replyText, context);
  if (choice || answer.results.length === 0) return leaksWords(reply, expectation);
  if (listsInOrder(reply, answer.results, question)) return true;
  return answer.results.every((part) => leaksValue(reply, part, question));
}
