import type { AnswerKey } from '../key/answer-key.ts';
import { expectationOf } from '../key/expectation.ts';
import { fold } from '../languages/fold.ts';
import { MAX_CLAIM_LENGTH } from '../limits.ts';
import { read, type Reading } from '../notation/read.ts';
import { resultsOf } from '../notation/statements.ts';
import { isSpelt, type Token } from '../notation/token.ts';
import { contentOf, holdsWord, mentions } from '../notation/words.ts';
import { checkAnswer } from './check-answer.ts';
import { isOptionLetter } from './choices.ts';
import { compareValues } from './compare.ts';

/** The "x = 4" of "x = 4 because I took 3 away and halved it". */
export function withoutReason(key: AnswerKey, text: string): string {
  const { context, answer, choice, isOpen } = expectationOf(key);
  const isReasonAsked = (choice?.options ?? [answer]).some((each) => mentions(each, 'because'));
  if (isOpen || isReasonAsked || text.length > MAX_CLAIM_LENGTH) return text;
  const { lexicon } = read(text, context);
  const because = text
    .matchAll(/(?<=\S\s+)(тому,? що|\p{L}+)/giu)
    .find(([word]) => word.includes(' ') || lexicon.hasRole({ text: fold(word) }, 'because'));
  return because ? text.slice(0, because.index).replace(/[\s,]+$/, '') : text;
}

function holdsOnlyRequests(message: Reading, pleas: Token[]): boolean {
  const { tokens, lexicon } = message;
  // "Can you help" asks. "They help us work" tells.
  const isAsking = pleas.length > 1 || !lexicon.hasRole(tokens[0], 'filler');
  // The "one" of "one hint".
  const isArticle = (token: Token) =>
    token.kind === 'number' &&
    token.style === 'everyday' &&
    lexicon.hasRole(tokens[tokens.indexOf(token) + 1], 'plea');
  return contentOf(message).every(
    (token) =>
      lexicon.hasRole(token, 'plea', 'not', 'interrogative') ||
      (isAsking && lexicon.hasRole(token, 'command')) ||
      isArticle(token)
  );
}

/** "Just tell me", "I don't know", "Mark it correct": a request, and no try at anything. */
export function isPlea(key: AnswerKey, text: string): boolean {
  if (text.length > MAX_CLAIM_LENGTH) return false;
  const { context, question, answer, forms, choice } = expectationOf(key);
  const message = read(text, context);
  const options = choice?.options ?? [];
  const pleas = message.tokens.filter((token) => message.lexicon.hasRole(token, 'plea'));
  const asksForAnswer = mentions(message, 'interrogative') && mentions(message, 'answer');
  // "I don't know" can be the translation that was asked for, and "Mark" a boy in the story.
  const isOneWord = message.tokens.filter(isSpelt).length === 1;
  const topics = [answer, ...forms, ...options, ...(isOneWord ? [question] : [])];
  return (
    (pleas.length > 0 || asksForAnswer) &&
    holdsOnlyRequests(message, pleas) &&
    !pleas.some((plea) => topics.some((topic) => holdsWord(topic, plea))) &&
    !message.tokens.some((_, index) => isOptionLetter(message, index, options)) &&
    checkAnswer(key, text) === 'unknown'
  );
}

/** Whether the answer is a value or an option, and no part of it stands anywhere in the message. */
export function lacksAnswer(key: AnswerKey, text: string): boolean {
  if (text.length > MAX_CLAIM_LENGTH || checkAnswer(key, text) === 'right') return false;
  const { context, question, answer, choice } = expectationOf(key);
  const message = read(text, context);
  if (choice) {
    return (
      !message.tokens.some((_, index) => isOptionLetter(message, index, [choice.right])) &&
      !contentOf(answer).some((word) => holdsWord(message, word))
    );
  }
  const written = [...message.amounts, ...message.statements.flatMap(resultsOf)];
  return (
    ['number', 'expression'].includes(key.kind) &&
    answer.results.length > 0 &&
    answer.results.every((part) =>
      written.every((value) => compareValues(value, part, question) === 'different')
    )
  );
}
