import { z } from 'zod';
import type { Locale } from './languages.ts';
import type { Outcome } from './sessions.ts';

export const platformSchema = z.enum(['ios', 'android']);
export type Platform = z.infer<typeof platformSchema>;

export const deviceSchema = z.object({
  platform: platformSchema,
  token: z.string().regex(/^[\w:-]{1,512}$/),
});
export type Device = z.infer<typeof deviceSchema>;

/** What travels with a notification: enough for a tap to open the right screen. */
export const notificationTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('session_end'), sessionId: z.uuid() }),
  z.object({ kind: z.literal('safety'), sessionId: z.uuid() }),
  z.object({ kind: z.literal('inactivity'), childId: z.uuid() }),
  z.object({ kind: z.literal('weekly'), weekStart: z.iso.date() }),
  z.object({ kind: z.literal('trial'), sessionsLeft: z.int() }),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** A notification names an outcome as the transcript's badge does. */
export const OUTCOME_NAMES: Record<Locale, Record<Outcome, string>> = {
  en: {
    solved_alone: 'Solved alone',
    solved_with_hints: 'Solved with hints',
    revealed: 'Answer revealed',
    abandoned: 'Not finished',
  },
  uk: {
    solved_alone: 'Самостійно',
    solved_with_hints: 'З підказками',
    revealed: 'Відповідь відкрито',
    abandoned: 'Не завершено',
  },
};
