import { z } from 'zod';
import { pinSchema } from './auth.ts';
import { idSchema, instantSchema, requiredText, wholeNumber } from './fields.ts';
import { ATTEMPT_LIMIT, GRADE, MAX_NAME_LENGTH } from './limits.ts';

const childFieldsSchema = z.object({
  name: requiredText(MAX_NAME_LENGTH, 'name_too_long'),
  pin: pinSchema,
  attemptLimit: wholeNumber(ATTEMPT_LIMIT),
  grade: wholeNumber(GRADE).nullish(),
});

export const newChildSchema = childFieldsSchema.extend({
  attemptLimit: childFieldsSchema.shape.attemptLimit.default(ATTEMPT_LIMIT.initial),
});
export type NewChild = z.infer<typeof newChildSchema>;

export const childChangesSchema = childFieldsSchema.partial();
export type ChildChanges = z.infer<typeof childChangesSchema>;

/** A child as the parent sees them. */
export const childSchema = z.object({
  id: idSchema,
  name: z.string(),
  attemptLimit: z.int(),
  grade: z.int().nullable(),
  lastStudiedAt: instantSchema.nullable(),
  /** Null unless the profile is locked right now. */
  lockedUntil: instantSchema.nullable(),
  aloneCount: z.int(),
  helpCount: z.int(),
  abandonedCount: z.int(),
  /** Seven days in the parent's time zone, ending today. */
  recentDays: z.array(z.object({ date: z.iso.date(), sessions: z.int() })),
});
export type Child = z.infer<typeof childSchema>;
