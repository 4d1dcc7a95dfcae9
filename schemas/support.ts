import { z } from 'zod';
import { emailSchema } from './auth.ts';
import { idSchema, requiredText } from './fields.ts';
import { MAX_TEXT_LENGTH } from './limits.ts';

export const supportRequestSchema = z.object({
  replyTo: emailSchema,
  text: requiredText(MAX_TEXT_LENGTH, 'text_too_long'),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

export const REPORT_PROBLEMS = ['wrong', 'gave_answer', 'unkind', 'other'] as const;

export const reportSchema = z.object({
  sessionId: idSchema,
  messageId: idSchema,
  problem: z.enum(REPORT_PROBLEMS),
});
export type Report = z.infer<typeof reportSchema>;
