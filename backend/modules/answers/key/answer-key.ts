import type { LessonLanguage } from '../../../../schemas/languages.ts';

/** The answer as the model wrote it down. Nothing in it is taken on trust, `kind` least of all. */
export type AnswerKey = {
  question: string;
  language: LessonLanguage;
  kind: 'number' | 'expression' | 'choice' | 'words' | 'open';
  answer: string;
  answerForms: string[];
  choices: string[];
};

export type Verdict = 'right' | 'wrong' | 'unknown';

type KeyFacts = Pick<AnswerKey, 'question' | 'answer'> & Partial<AnswerKey>;

/** A key from a question and its answer alone. What kind of answer it is gets read from the text. */
export function keyFrom(facts: KeyFacts): AnswerKey {
  const {
    question,
    answer,
    language = 'en',
    kind = 'words',
    answerForms = [],
    choices = [],
  } = facts;
  return { question, answer, language, kind, answerForms, choices };
}
