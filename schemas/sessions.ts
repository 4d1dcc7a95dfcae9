import { z } from 'zod';
import { reason } from './errors.ts';
import { idSchema, instantSchema, isBlank, typedText } from './fields.ts';
import { lessonLanguageSchema } from './languages.ts';
import { MAX_TEXT_LENGTH } from './limits.ts';
import { subjectLabelSchema } from './subjects.ts';

export const OUTCOMES = ['solved_alone', 'solved_with_hints', 'revealed', 'abandoned'] as const;
export const outcomeSchema = z.enum(OUTCOMES);
export type Outcome = z.infer<typeof outcomeSchema>;

export const judgedSchema = z.enum(['correct', 'incorrect', 'not_attempt']);
export type Judged = z.infer<typeof judgedSchema>;

export const safetySchema = z.enum(['ok', 'unsafe', 'self_harm', 'abuse']);
export type Safety = z.infer<typeof safetySchema>;

const inputModeSchema = z.enum(['text', 'photo', 'voice']);
export type InputMode = z.infer<typeof inputModeSchema>;

export const newSessionSchema = z.object({
  subjectId: idSchema,
  lessonLanguage: lessonLanguageSchema,
  /** The device's region, which chooses the helpline. */
  region: z.string().trim().toUpperCase().max(3).nullish(),
});
export type NewSession = z.infer<typeof newSessionSchema>;

export const newMessageSchema = z
  .object({
    /** Made by the app, so that a retry is never counted twice. */
    id: idSchema.optional(),
    text: typedText(MAX_TEXT_LENGTH, 'text_too_long').default(''),
    imageKey: idSchema.nullish(),
    inputMode: inputModeSchema,
  })
  .refine(({ text, imageKey }) => !isBlank(text) || Boolean(imageKey), {
    path: ['text'],
    error: reason('required'),
  });
export type NewMessage = z.infer<typeof newMessageSchema>;

export const sessionSchema = z.object({
  id: idSchema,
  status: z.enum(['active', 'finished']),
  outcome: outcomeSchema.nullable(),
  attemptCount: z.int(),
  attemptLimit: z.int(),
  hintLevel: z.int(),
  canReveal: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

const solutionSchema = z.object({ steps: z.array(z.string()), answer: z.string() });
export type Solution = z.infer<typeof solutionSchema>;

export const messageSchema = z.object({
  id: idSchema,
  role: z.enum(['child', 'tutor']),
  text: z.string(),
  imageKey: z.string().nullable(),
  inputMode: inputModeSchema,
  /** The verdict on a child's message; null on the tutor's. */
  judged: judgedSchema.nullable(),
  /** Set, with `safety`, on a refused message and on the fixed reply to it. */
  flagged: z.boolean(),
  safety: safetySchema,
  language: lessonLanguageSchema,
  /** The level of a reply's hint: 0 on the reply that fixes the question, null with no hint. */
  hintLevel: z.int().nullable(),
  /** The reveal in parts. `text` holds the same words. */
  solution: solutionSchema.nullable(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const turnSchema = z.object({
  reply: z.string(),
  judged: judgedSchema,
  suggestedHintLevel: z.int(),
  flagged: z.boolean(),
  session: sessionSchema,
  /** What this turn stored, so that the app can extend its transcript without asking again. */
  messages: z.array(messageSchema),
});
export type Turn = z.infer<typeof turnSchema>;

/** What a signed-in child's screens start from. */
export const profileSchema = z.object({
  id: idSchema,
  name: z.string(),
  grade: z.int().nullable(),
  lessonLanguage: lessonLanguageSchema.nullable(),
  openSession: z
    .object({ id: idSchema, subject: subjectLabelSchema, question: z.string() })
    .nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const profileChangesSchema = z.object({ lessonLanguage: lessonLanguageSchema });
