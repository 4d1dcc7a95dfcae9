import { z } from 'zod';
import { timezoneSchema } from './auth.ts';
import { idSchema, instantSchema, typedText, wholeNumber } from './fields.ts';
import { localeSchema } from './languages.ts';
import { INACTIVITY_DAYS, MAX_NAME_LENGTH } from './limits.ts';

const preferencesSchema = z.object({
  displayName: typedText(MAX_NAME_LENGTH, 'name_too_long'),
  locale: localeSchema,
  timezone: timezoneSchema,
  inactivityDays: wholeNumber(INACTIVITY_DAYS),
  notifySessionEnd: z.boolean(),
  notifyInactivity: z.boolean(),
  notifyWeekly: z.boolean(),
});

export const familyChangesSchema = preferencesSchema.partial();
export type FamilyChanges = z.infer<typeof familyChangesSchema>;

export const familySchema = preferencesSchema.extend({
  id: idSchema,
  familyCode: z.string(),
  consented: z.boolean(),
  /** Where alerts go when no device can be reached. */
  email: z.string().nullable(),
  hasEmailSignIn: z.boolean(),
  trialSessionsUsed: z.int(),
  subscriptionStatus: z.enum(['trial', 'active', 'expired']),
  subscriptionExpiresAt: instantSchema.nullable(),
});
export type Family = z.infer<typeof familySchema>;
export type SubscriptionStatus = Family['subscriptionStatus'];
