import { z } from 'zod';
import { idSchema } from './fields.ts';
import { outcomeSchema } from './sessions.ts';
import { subjectLabelSchema } from './subjects.ts';
import { sessionDetailsSchema } from './transcripts.ts';

/** Any day names its week. Without one, it is this week. */
export const summaryFilterSchema = z.object({
  weekStart: z.iso.date().startsWith('2', 'Not a day of this millennium').optional(),
});

const tallySchema = z.object({
  sessions: z.int(),
  minutes: z.int(),
  outcomes: z.record(outcomeSchema, z.int()),
});
export type Tally = z.infer<typeof tallySchema>;

const perSubjectSchema = z.array(tallySchema.extend({ subject: subjectLabelSchema }));

export const weekSummarySchema = z.object({
  /** A Monday in the parent's time zone. */
  weekStart: z.iso.date(),
  /** The neighbouring weeks; null before the family's first week and after this one. */
  earlierWeek: z.iso.date().nullable(),
  laterWeek: z.iso.date().nullable(),
  total: tallySchema,
  weekBefore: tallySchema,
  perChild: z.array(
    tallySchema.extend({ childId: idSchema, name: z.string(), perSubject: perSubjectSchema })
  ),
  perSubject: perSubjectSchema,
  /** The week's hardest questions, hardest first. */
  neededHelp: z.array(sessionDetailsSchema),
});
export type WeekSummary = z.infer<typeof weekSummarySchema>;
