import type { LessonLanguage } from '../../../schemas/languages.ts';
import type { Judged, Safety, Solution } from '../../../schemas/sessions.ts';
import type { AnswerKey } from '../answers/index.ts';
import type { StoredMessage } from '../sessions/messages.ts';
import type { Progress } from './progress.ts';
import { languageOf } from './language.ts';

/** What the opening works out about a session's one question. No route returns it. */
export type LessonKey = AnswerKey & {
  steps: string[];
  hints: string[];
  /** The server worked the answer out itself, so no model can put it in doubt. */
  computed: boolean;
  /** The photo that the question can't be understood without. */
  figureKey: string | null;
};

export type ChatLine = Pick<
  StoredMessage,
  'role' | 'text' | 'imageKey' | 'judged' | 'claim' | 'safety' | 'language'
>;

/** All that a turn knows about its session. The child's name is not part of it. */
export type Lesson = {
  subject: string;
  grade: number | null;
  lessonLanguage: LessonLanguage;
  region: string | null;
  attemptLimit: number;
  progress: Progress;
  key: LessonKey | null;
  history: ChatLine[];
};

/** A lesson whose question is fixed. */
export type KeyedLesson = Lesson & { key: LessonKey };

export type ChildMessage = { text: string; imageKey: string | null };

/** What a turn decided, before any of it is stored. */
export type PlayedTurn = {
  reply: string;
  /** The child's language, which a model's reply does not always keep to. */
  language: LessonLanguage;
  safety: Safety;
  judged: Judged;
  claim: string | null;
  suggestedHintLevel: number;
  /** The level of the hint that the reply gives. */
  hintLevel: number | null;
  solution: Solution | null;
  progress: Progress;
  /** Set by the turn that fixes the question. `title` is the question as a child may read it. */
  opened?: { key: LessonKey; title: string };
};

/** A turn that counts for nothing. */
export const plainTurn = (lesson: Lesson, reply: string, language: LessonLanguage): PlayedTurn => ({
  reply,
  language,
  safety: 'ok',
  judged: 'not_attempt',
  claim: null,
  suggestedHintLevel: lesson.progress.hintLevel,
  hintLevel: null,
  solution: null,
  progress: lesson.progress,
});

export const childLine = ({ text, imageKey }: ChildMessage, turn: PlayedTurn): ChatLine => ({
  role: 'child',
  text,
  imageKey,
  judged: turn.judged,
  claim: turn.claim,
  safety: turn.safety,
  language: turn.language,
});

export const tutorLine = ({ reply, safety, language }: PlayedTurn): ChatLine => ({
  role: 'tutor',
  text: reply,
  imageKey: null,
  judged: null,
  claim: null,
  safety,
  language: languageOf(reply, language),
});

export const unflagged = (history: ChatLine[]) => history.filter(({ safety }) => safety === 'ok');

export const tutorReplies = (history: ChatLine[]) =>
  unflagged(history).flatMap(({ role, text }) => (role === 'tutor' ? text : []));

export const wrongClaims = (history: ChatLine[]) =>
  history.flatMap(({ judged, claim }) => (judged === 'incorrect' && claim ? claim : []));
