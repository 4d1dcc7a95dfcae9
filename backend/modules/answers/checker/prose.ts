import type { AnswerKey } from '../key/answer-key.ts';
import { expectationOf } from '../key/expectation.ts';
import { fold } from '../languages/fold.ts';
import { MAX_CLAIM_LENGTH } from '../limits.ts';
import { read } from '../notation/read.ts';
import { resultsOf } from '../notation/statements.ts';
import type { Token } from '../notation/token.ts';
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

/** "Just tell me", "I don't know", "Mark it correct": a request, and no try at anything. */
export function isPlea(key: AnswerKey, text: string): boolean {
  if (text.length > MAX_CLAIM_LENGTH) return false;
  const { context, answer, forms, choice } = expectationOf(key);
  const message = read(text, context);
  const {
    tokens,
    lexicon: { hasRole },
  } = message;
  const options = choice?.options ?? [];
  const pleas = tokens.filter((token) => hasRole(token, 'plea'));
  const asksForAnswer = mentions(message, 'interrogative') && mentions(message, 'answer');
  // The "one" of "one hint".
  const isArticleOfPlea = (token: Token) =>
    token.kind === 'number' &&
    token.style === 'everyday' &&
    hasRole(tokens[tokens.indexOf(token) + 1], 'plea');
  const triesNothing = (token: Token) =>
    hasRole(token, 'plea', 'not', 'command', 'interrogative') || isArticleOfPlea(token);
  // In a language lesson, "I don't know" can be what was asked for.
  const isTopic = (token: Token) =>
    [answer, ...forms, ...options].some((each) => holdsWord(each, token));
  return (
    (pleas.length > 0 || asksForAnswer) &&
    contentOf(message).every(triesNothing) &&
    !pleas.some(isTopic) &&
    !tokens.some((_, index) => isOptionLetter(message, index, options)) &&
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
