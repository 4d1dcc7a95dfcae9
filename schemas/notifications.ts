import { z } from 'zod';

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
