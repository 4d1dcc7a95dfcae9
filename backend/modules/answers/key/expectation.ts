import { MAX_ANSWER_LENGTH, MAX_FORM_LENGTH, MAX_FORMS, MAX_TEXT_LENGTH } from '../limits.ts';
import { read, type Context, type Reading } from '../notation/read.ts';
import { isSpelt, type Token } from '../notation/token.ts';
import { contentOf, holdsWord, spellingOf, wordingOf } from '../notation/words.ts';
import { remember } from '../remember.ts';
import type { AnswerKey } from './answer-key.ts';
import { readAnswer, type Answer } from './answer.ts';
import { contextOf } from './context.ts';
import { optionsLettered, splitLabel, splitOptions } from './options.ts';

export type Option = Answer & { letter: string };
export type Choice = { options: Option[]; right: Option };

/** A key, read once for the checker and the guard. */
export type Expectation = {
  context: Context;
  /** Without its options. */
  question: Reading;
  answer: Answer;
  /** Other wordings of an answer in words. */
  forms: Reading[];
  choice: Choice | null;
  isOpen: boolean;
};

// "Ribosomes (found in the cytoplasm)"
const REMARK = /(?<=\S) \((?=[^()]*\p{L}{2} \p{L}{2})[^()]*\)\.?$/u;

function rightOption(key: AnswerKey, options: Option[], context: Context): Option | undefined {
  const { letter, text } = splitLabel(key.answer.slice(0, MAX_ANSWER_LENGTH));
  const answer = read(text, context);
  const whole = letter ? read(key.answer, context) : answer;
  const words = contentOf(answer).filter((token) => !answer.lexicon.hasRole(token, 'option'));
  const gist = (tokens: Token[]) => wordingOf({ tokens });
  const lastToken = answer.tokens.findLast(isSpelt)?.raw ?? '';

  return [
    // The initial in "B. Franklin" is no label.
    options.filter((option) => spellingOf(option) === spellingOf(whole)),
    options.filter((option) => wordingOf(option) === wordingOf(answer)),
    optionsLettered(options, letter || (words.length <= 1 ? lastToken : '')),
    options.filter(
      (option) =>
        words.length > 0 &&
        gist(contentOf(option)) === gist(words.filter(({ raw }) => raw !== option.letter))
    ),
  ].find((matches) => matches.length === 1)?.[0];
}

function readKey(key: AnswerKey): Expectation {
  const { language } = key;
  // A long passage ends in what it asks.
  const wholeQuestion = key.question.slice(-MAX_TEXT_LENGTH);
  const listed = splitOptions(wholeQuestion, key);
  const draft = read(listed.stem, { language });

  const texts = listed.options.length > 0 ? listed.options.map(({ text }) => text) : [key.answer];
  const answers = texts.map((text) => text.slice(0, MAX_ANSWER_LENGTH));
  const context = contextOf({ question: listed.stem, answers }, draft, language);

  const options = listed.options.map(({ letter, text }) => ({
    ...readAnswer(text, context, draft),
    letter,
  }));
  const right = options.length > 0 ? rightOption(key, options, context) : undefined;
  const text = right ? listed.stem : wholeQuestion;
  const isDraftFinal = text === listed.stem && !context.unknowns?.size && !context.colon;
  const question = isDraftFinal ? draft : read(text, context);
  const answer =
    right ??
    readAnswer(key.answer.slice(0, MAX_TEXT_LENGTH).replace(REMARK, ''), context, question);

  // The reader knows every form of a value, and a form that only echoes the question is junk.
  const forms = (answer.results.length > 0 || right ? [] : key.answerForms.slice(0, MAX_FORMS))
    .map((form) => read(form.slice(0, MAX_FORM_LENGTH), context))
    .filter((form) => contentOf(form).some((word) => !holdsWord(question, word)));
  const isOpen = key.kind === 'open' && !right && answer.results.length === 0;
  return { context, question, answer, forms, choice: right ? { options, right } : null, isOpen };
}

export const expectationOf = remember(readKey);
