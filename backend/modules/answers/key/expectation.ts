import { MAX_TEXT_LENGTH, read, unknownsIn, type Context, type Reading } from '../notation/read.ts';
import {
  finalStatements,
  isWorking,
  resultsOf,
  unknownNamedBy,
  type Result,
} from '../notation/statements.ts';
import { isSpelt, type Token } from '../notation/token.ts';
import {
  contentOf,
  holdsWord,
  spellingOf,
  wordingOf,
  wordsBesideValues,
} from '../notation/words.ts';
import type { AnswerKey } from './answer-key.ts';
import { contextOf } from './context.ts';
import { optionsLettered, splitLabel, splitOptions } from './options.ts';

/** An answer or option: `results` when it is maths, and otherwise only words. */
export type Answer = Reading & {
  results: Result[];
  /** The words beside the value: the "buses" of "4 buses". */
  label: Token[];
};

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

const MAX_FORMS = 12;
const MAX_ANSWER_LENGTH = 1000;
const MAX_PARTS = 8;
const MAX_NEW_WORDS = 2;

function readAnswer(text: string, context: Context, question: Reading): Answer {
  // Models write a decimal point in every language, and end no decimal in a zero.
  const decimal = context.language === 'en' ? '$&' : '$1,';
  const source = text
    .slice(0, MAX_ANSWER_LENGTH)
    .replace(/(?<![\d.])(\d{1,3})\.(?=\d\d[1-9](?![\d.,]))/g, decimal);
  const reading = read(source, context);
  const { tokens, statements } = reading;
  const label = wordsBesideValues(reading);
  const newWords = label.filter((word) => !holdsWord(question, word));
  const firstValueAt = statements[0]?.start ?? 0;
  const final = finalStatements(statements);
  const results = final.flatMap(resultsOf);

  // "Apollo 11", "Henry VIII" and "2x + 3y = 6" hold numbers, but are not values.
  const isValue =
    results.length <= MAX_PARTS &&
    newWords.length <= MAX_NEW_WORDS &&
    newWords.every((word) => tokens.indexOf(word) > firstValueAt) &&
    label.every(isSpelt) &&
    !results.some(
      ({ number }) =>
        number?.style === 'foreign' || (number?.style === 'everyday' && label.length > 0)
    ) &&
    !(label.length > 0 && results.some(unknownNamedBy)) &&
    !final.some((statement) => isWorking(statement) && unknownsIn(statement.terms).size > 0);
  return { ...reading, label, results: isValue ? results : [] };
}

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
  const wholeQuestion = key.question.slice(0, MAX_TEXT_LENGTH);
  const listed = splitOptions(wholeQuestion, key);
  const draft = read(listed.stem, { language });

  const answerText = key.answer.slice(0, MAX_ANSWER_LENGTH);
  const context = contextOf(
    { question: listed.stem, answer: listed.options[0]?.text ?? answerText },
    draft,
    language
  );

  const options = listed.options.map(({ letter, text }) => ({
    ...readAnswer(text, context, draft),
    letter,
  }));
  const right = options.length > 0 ? rightOption(key, options, context) : undefined;
  const text = right ? listed.stem : wholeQuestion;
  const isDraftFinal = text === listed.stem && !context.unknowns?.size && !context.colon;
  const question = isDraftFinal ? draft : read(text, context);
  const answer = right ?? readAnswer(answerText, context, question);

  // The reader knows every form of a value, and a form that only echoes the question is junk.
  const forms = (answer.results.length > 0 || right ? [] : key.answerForms.slice(0, MAX_FORMS))
    .map((form) => read(form.slice(0, MAX_ANSWER_LENGTH), context))
    .filter((form) => contentOf(form).some((word) => !holdsWord(question, word)));
  const isOpen = key.kind === 'open' && !right && answer.results.length === 0;
  return { context, question, answer, forms, choice: right ? { options, right } : null, isOpen };
}

const readKeys = new WeakMap<AnswerKey, Expectation>();

export function expectationOf(key: AnswerKey): Expectation {
  const expectation = readKeys.get(key) ?? readKey(key);
  readKeys.set(key, expectation);
  return expectation;
}
