import type { Locale } from './languages.ts';
import type { Outcome } from './sessions.ts';
import type { SubjectKey } from './subjects.ts';

type Labels = { outcomes: Record<Outcome, string>; subjects: Record<SubjectKey, string> };

/** The words that screens and notifications share. */
export const LABELS = {
  en: {
    outcomes: {
      solved_alone: 'Solved alone',
      solved_with_hints: 'Solved with hints',
      revealed: 'Answer revealed',
      abandoned: 'Not finished',
    },
    subjects: {
      mathematics: 'Mathematics',
      english: 'English Language',
      biology: 'Biology',
      geography: 'Geography',
      reading: 'Reading',
      physics: 'Physics',
      chemistry: 'Chemistry',
      economics: 'Economics',
    },
  },
  uk: {
    outcomes: {
      solved_alone: 'Самостійно',
      solved_with_hints: 'З підказками',
      revealed: 'Відповідь відкрито',
      abandoned: 'Не завершено',
    },
    subjects: {
      mathematics: 'Математика',
      english: 'Англійська мова',
      biology: 'Біологія',
      geography: 'Географія',
      reading: 'Читання',
      physics: 'Фізика',
      chemistry: 'Хімія',
      economics: 'Економіка',
    },
  },
} as const satisfies Record<Locale, Labels>;
