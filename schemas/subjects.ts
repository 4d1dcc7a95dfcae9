import { z } from 'zod';
import { idSchema, requiredText } from './fields.ts';
import { MAX_SUBJECT_LENGTH } from './limits.ts';

export const SUBJECT_KEYS = [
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
