import { z } from 'zod';
import { idSchema, instantSchema } from './fields.ts';
import { sessionSchema, type Message } from './sessions.ts';
import { subjectLabelSchema } from './subjects.ts';

// `?childId=` means the same as no filter.
const idFilter = idSchema.or(z.literal('')).optional();

export const sessionFilterSchema = z.object({
  childId: idFilter,
  subjectId: idFilter,
  cursor: z.string().max(100).optional(),
});
export type SessionFilter = z.infer<typeof sessionFilterSchema>;

export const sessionDetailsSchema = sessionSchema.extend({
  childId: idSchema,
  childName: z.string(),
  subjectId: idSchema,
  subject: subjectLabelSchema,
  /** Blank while the session holds only a photo that could not be read. */
  question: z.string(),
  flagged: z.boolean(),
  minutes: z.int(),
  startedAt: instantSchema,
  endedAt: instantSchema.nullable(),
});
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;

export type SessionPage = { sessions: SessionDetails[]; nextCursor: string | null };

export type Transcript = { session: SessionDetails; messages: Message[] };

/** A safety alert that the parent has not opened yet. */
export const alertSchema = z.object({
  sessionId: idSchema,
  childName: z.string(),
  raisedAt: instantSchema,
});
export type Alert = z.infer<typeof alertSchema>;
