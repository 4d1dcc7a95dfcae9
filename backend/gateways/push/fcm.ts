import { z } from 'zod';
import { MINUTE, SECOND, type Clock } from '../../clock.ts';
import { createGoogleCaller, googleAccountSetting } from '../google-account.ts';
import { addressSetting } from '../service-settings.ts';
import { PUSH_LIFETIME, type PushChannel, type PushResult } from './channel.ts';

export const fcmSettingsSchema = z.object({
  FCM_KEY_FILE: googleAccountSetting,
  FCM_URL: addressSetting('https://fcm.googleapis.com'),
});
type FcmSettings = z.infer<typeof fcmSettingsSchema>;

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

const refusalSchema = z.object({
  error: z.object({
    status: z.string(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

async function readRefusal(response: Response): Promise<PushResult> {
  const { status } = response;
  if (status === 429 || status >= 500) {
    const asked = Number(response.headers.get('Retry-After')) * SECOND;
    const usual = status === 429 ? MINUTE : 0;
    return { status: 'retry', reason: `HTTP ${status}`, waitMs: asked || usual };
  }
  const { error } = refusalSchema.parse(await response.json());
  const reason = error.details.find((detail) => detail.errorCode)?.errorCode ?? error.status;
  // The next try signs in afresh.
  if (reason === 'UNAUTHENTICATED') return { status: 'retry', reason, waitMs: 0 };
  // Never on the status alone: a wrong project is a 404 too, and a bad payload a 400.
  return reason === 'UNREGISTERED' ? { status: 'dead' } : { status: 'refused', reason };
}

export function createFcm(settings: FcmSettings, clock: Clock): PushChannel {
  const call = createGoogleCaller(settings.FCM_KEY_FILE, SCOPE, clock);
  const url = `${settings.FCM_URL}/v1/projects/${settings.FCM_KEY_FILE.project_id}/messages:send`;

  return {
    async send(token, { id, title, body, target }) {
      const response = await call(url, {
        message: {
          token,
          notification: { title, body },
          // Values must be strings. expo-notifications parses this one for the app.
          data: { body: JSON.stringify(target) },
          android: {
            priority: 'high',
            ttl: `${PUSH_LIFETIME / SECOND}s`,
            notification: { channelId: 'default', tag: id },
          },
        },
      });
      return response.ok ? { status: 'accepted' } : readRefusal(response);
    },
  };
}
