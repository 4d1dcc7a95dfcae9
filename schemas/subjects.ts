import { z } from 'zod';
import { idSchema, requiredText } from './fields.ts';
import type { Locale } from './languages.ts';
import { MAX_SUBJECT_LENGTH } from './limits.ts';

const SUBJECT_KEYS = [
  'mathematics',
  'english',
  'biology',
  'geography',
  'reading',
  'physics',
  'chemistry',
  'economics',
] as const;
export type SubjectKey = (typeof SUBJECT_KEYS)[number];

/** For screens and notifications, and so that a family can't add one of these a second time. */
export const SUBJECT_NAMES: Record<Locale, Record<SubjectKey, string>> = {
  en: {
    mathematics: 'Mathematics',
    english: 'English Language',
    biology: 'Biology',
    geography: 'Geography',
    reading: 'Reading',
    physics: 'Physics',
    chemistry: 'Chemistry',
    economics: 'Economics',
  },
  uk: {
    mathematics: 'Математика',
    english: 'Англійська мова',
    biology: 'Біологія',
    geography: 'Географія',
    reading: 'Читання',
    physics: 'Фізика',
    chemistry: 'Хімія',
    economics: 'Економіка',
  },
};

export const newSubjectSchema = z.object({
  name: requiredText(MAX_SUBJECT_LENGTH, 'subject_too_long'),
});
export const subjectChangesSchema = newSubjectSchema.extend({ hidden: z.boolean() }).partial();
export type SubjectChanges = z.infer<typeof subjectChangesSchema>;

/** Enough to name and draw a subject. A built-in one is translated by its key. */
export const subjectLabelSchema = z.object({
  id: idSchema,
  key: z.enum(SUBJECT_KEYS).nullable(),
  name: z.string(),
});
export type SubjectLabel = z.infer<typeof subjectLabelSchema>;

export const subjectSchema = subjectLabelSchema.extend({
  builtIn: z.boolean(),
  hidden: z.boolean(),
});
export type Subject = z.infer<typeof subjectSchema>;
