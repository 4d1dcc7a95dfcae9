import { z } from 'zod';

/** Every error that the API can answer, with its HTTP status. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  signed_out: 401,
  sessions_used_up: 402,
  wrong_pin: 403,
  wrong_role: 403,
  consent_needed: 403,
  not_found: 404,
  pin_taken: 409,
  reveal_locked: 409,
  session_finished: 409,
  turn_in_progress: 409,
  too_large: 413,
  profile_locked: 423,
  rate_limited: 429,
  internal: 500,
  tutor_unavailable: 502,
  not_configured: 503,
  unavailable: 503,
  tutor_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

/**
 * The exact cause behind a broad code. Schemas use these as their messages, so a form and the
 * server refuse the same input in the same translated words.
 */
export const REASONS = [
  'required',
  'name_too_long',
  'subject_too_long',
  'text_too_long',
  'email_format',
  'code_format',
  'family_code_format',
  'pin_format',
  'pin_mismatch',
  'email_taken',
  'facebook_refused',
  'too_many_children',
  'too_many_subjects',
  'subject_taken',
  'subject_built_in',
  'last_visible_subject',
  'photo_format',
  'photo_damaged',
  'photo_too_heavy',
  'photo_too_many_pixels',
  'session_too_long',
  'daily_limit',
  'receipt_refused',
  'receipt_taken',
  'purchase_pending',
  'purchase_expired',
] as const;
export type Reason = (typeof REASONS)[number];

/** Lets the compiler check a reason where zod would take any string. */
export const reason = (key: Reason) => key;

const errorDetailsSchema = z.object({
  reason: z.enum(REASONS).optional(),
  field: z.string().optional(),
  retryAfterSeconds: z.int().optional(),
  triesLeft: z.int().optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorBodySchema = z.object({
  error: errorDetailsSchema.extend({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
    requestId: z.string(),
  }),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
