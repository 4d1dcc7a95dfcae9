import { compareValues } from '../checker/compare.ts';
import type { AnswerKey } from '../key/answer-key.ts';
import { expectationOf, type Expectation } from '../key/expectation.ts';
import { MAX_ANSWER_PARTS, MAX_CLAIM_LENGTH } from '../limits.ts';
import { read, type Reading } from '../notation/read.ts';
import { isWorking, resultsOf } from '../notation/statements.ts';
import { leaksChoice } from './choices.ts';
import { settlesClosedQuestion } from './closed-questions.ts';
import { leaksPhrase } from './phrases.ts';
import { leaksValue, listsInOrder } from './values.ts';

type History = readonly { role: 'child' | 'tutor'; text: string }[];

const MESSAGES_RECALLED = 20;
// "S-E-V-E-N" and "1 5"
const SPELT_OUT =
  /(?<!\p{L}['’]?)\p{L}([-., ]{1,3})\p{L}(?:\1\p{L}(?!\p{L}))+|(?<![\d.,/^])\d(?: \d(?![\d/]))+/gu;

function childMessages(history: History, { context }: Expectation): Reading[] {
  return history
    .filter(({ role, text }) => role === 'child' && text.length <= MAX_CLAIM_LENGTH)
    .slice(-MESSAGES_RECALLED)
    .map(({ text }) => read(text, context));
}

/** A reply with its spelt-out words joined, and with "(4,7)" as two parts rather than a decimal. */
function otherReadings(text: string, { context, answer, choice }: Expectation): Reading[] {
  if (choice) return [];
  const joined = text.replace(SPELT_OUT, (pieces) => pieces.replace(/[-., ]/g, ''));
  const parted = answer.results.length > 1 ? text.replace(/,(?=\d)/g, ', ') : text;
  return [joined, parted].filter((other) => other !== text).map((other) => read(other, context));
}

function tellsWhole(reply: Reading, expectation: Expectation): boolean {
  const { question, answer, forms, choice } = expectation;
  if (settlesClosedQuestion(reply, expectation)) return true;
  if (choice) return leaksChoice(reply, choice, question);
  const { results } = answer;
  if (results.length === 0) {
    return [answer, ...forms].some((phrase) => leaksPhrase(reply, phrase, question));
  }
  return (
    listsInOrder(reply, results, question) ||
    results.every((part) => leaksValue(reply, part, question))
  );
}

function tellsUnfoundPart(reply: Reading, expectation: Expectation, history: History): boolean {
  const { question, answer, choice } = expectation;
  if (choice || answer.results.length === 1) return false;
  const values = answer.results.filter((part) => leaksValue(reply, part, question));
  const items = answer.items.filter((item) => leaksPhrase(reply, item, question));
  if (values.length + items.length === 0) return false;

  const messages = childMessages(history, expectation);
  const found = messages
    .flatMap(({ statements }) => statements.slice(-MAX_ANSWER_PARTS))
    .filter((statement) => !isWorking(statement))
    .flatMap(resultsOf);
  return (
    values.some(
      (part) => !found.some((value) => compareValues(value, part, question) === 'same')
    ) || items.some((item) => !messages.some((message) => leaksPhrase(message, item, question)))
  );
}

/** Whether a reply would give the answer away. Parts that the child has found may be named. */
export function leaksAnswer(key: AnswerKey, replyText: string, history: History = []): boolean {
  const expectation = expectationOf(key);
  const reply = read(replyText, expectation.context);
  // What cannot be read to its end cannot be cleared.
  if (reply.isCutShort) return true;
  return [reply, ...otherReadings(replyText, expectation)].some(
    (each) => tellsWhole(each, expectation) || tellsUnfoundPart(each, expectation, history)
  );
}

/** Whether a reveal holds the whole answer. An open question has no wording to look for. */
export function statesAnswer(key: AnswerKey, replyText: string): boolean {
  const expectation = expectationOf(key);
  if (expectation.isOpen) return replyText.trim() !== '';
  return tellsWhole(read(replyText, expectation.context), expectation);
}
