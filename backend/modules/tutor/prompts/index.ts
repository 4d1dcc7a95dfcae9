import type { LessonLanguage } from '../../../../schemas/languages.ts';
import type { Verdict } from '../../answers/index.ts';
import {
  unflagged,
  wrongClaims,
  type ChatLine,
  type ChildMessage,
  type KeyedLesson,
  type Lesson,
  type LessonKey,
} from '../lesson.ts';
import { OPENING_FORMAT, TURN_FORMAT, type Format } from '../model-json.ts';
import { GUIDE } from './guide.ts';
import { OPENING } from './opening.ts';
import { quote } from './quote.ts';
import { REVEAL } from './reveal.ts';
import { TEACHER } from './teacher.ts';

/** An even count, so that the chat still starts with the child. */
const HISTORY_LINES = 12;
const WRONG_ANSWERS_SHOWN = 10;
const WRONG_ANSWER_LENGTH = 200;
export const BRIEF_LABEL = 'Lesson: ';

type PromptLine = Pick<ChatLine, 'role' | 'text' | 'imageKey'>;
export type Prompt<Json> = { format: Format<Json>; system: string; chat: PromptLine[] };

/** What the model is told about the session, after the unchanging instructions. */
export type Brief = Partial<Pick<LessonKey, 'question' | 'kind' | 'answer' | 'steps'>> & {
  subject: string;
  grade: number | null;
  lessonLanguage: LessonLanguage;
  wrongAnswers?: string[];
  hintLevel?: number;
  checker?: Verdict;
};

const systemMessage = (task: string, mode: 'guide' | 'reveal', brief: Brief, note = '') =>
  `${TEACHER}\n\n${task}\n\nMode: ${mode}\n${BRIEF_LABEL}${quote(brief)}\n${note}`.trim();

const settingOf = ({ subject, grade, lessonLanguage }: Lesson): Brief => ({
  subject,
  grade,
  lessonLanguage,
});

function briefOf(lesson: KeyedLesson): Brief {
  const { question, kind, answer, steps } = lesson.key;
  const wrongAnswers = wrongClaims(lesson.history)
    .slice(-WRONG_ANSWERS_SHOWN)
    .map((claim) => claim.slice(0, WRONG_ANSWER_LENGTH));
  return { ...settingOf(lesson), question, kind, answer, steps, wrongAnswers };
}

const chatOf = ({ history }: Lesson, message: ChildMessage): PromptLine[] => [
  ...unflagged(history)
    .slice(-HISTORY_LINES)
    .map(({ role, text }) => ({ role, text: text || '(a photo)', imageKey: null })),
  { role: 'child', ...message },
];

export const openingPrompt = (lesson: Lesson, message: ChildMessage, note?: string) => ({
  format: OPENING_FORMAT,
  system: systemMessage(OPENING, 'guide', settingOf(lesson), note),
  chat: chatOf(lesson, message),
});

export function guidePrompt(
  lesson: KeyedLesson,
  { text, imageKey }: ChildMessage,
  checker: Verdict,
  note?: string
) {
  const brief = { ...briefOf(lesson), hintLevel: lesson.progress.hintLevel, checker };
  return {
    format: TURN_FORMAT,
    system: systemMessage(GUIDE, 'guide', brief, note),
    chat: chatOf(lesson, { text, imageKey: imageKey ?? lesson.key.figureKey }),
  };
}

const questionAlone = ({ key }: KeyedLesson) => ({ text: key.question, imageKey: key.figureKey });

/** Shows the model neither the key nor what the child said. */
export const blindPrompt = (lesson: KeyedLesson) =>
  openingPrompt({ ...lesson, history: [] }, questionAlone(lesson));

/** Leaves the chat out, so that a question pasted into it can't be revealed instead. */
export const revealPrompt = (lesson: KeyedLesson) => ({
  format: TURN_FORMAT,
  system: systemMessage(REVEAL, 'reveal', briefOf(lesson)),
  chat: chatOf({ ...lesson, history: [] }, questionAlone(lesson)),
});
