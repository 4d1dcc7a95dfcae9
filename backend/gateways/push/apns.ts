import { SignJWT } from 'jose';
import { z } from 'zod';
import { after, MINUTE, SECOND, type Clock } from '../../clock.ts';
import { reusedToken } from '../service-call.ts';
import { addressSetting, appleKeySetting } from '../service-settings.ts';
import { PUSH_LIFETIME, type PushChannel } from './channel.ts';
import { createHttp2Client } from './http2-client.ts';

export const apnsSettingsSchema = z.object({
  APNS_BUNDLE_ID: z.string('the app’s bundle id'),
  APNS_TEAM_ID: z.string('the id of the Apple developer team'),
  APNS_KEY_ID: z.string('the id of the APNs key'),
  APNS_KEY_FILE: appleKeySetting,
  APNS_URL: addressSetting('https://api.push.apple.com'),
});
type ApnsSettings = z.infer<typeof apnsSettingsSchema>;

// Apple wants a new token no sooner than 20 minutes and no later than 60.
const TOKEN_LIFETIME = 40 * MINUTE;

const refusalSchema = z.object({ reason: z.string() });

export function createApns(settings: ApnsSettings, clock: Clock): PushChannel {
  const post = createHttp2Client(settings.APNS_URL);
  const providerToken = reusedToken(clock, TOKEN_LIFETIME, (now) =>
    new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: settings.APNS_KEY_ID })
      .setIssuer(settings.APNS_TEAM_ID)
      .setIssuedAt(now)
      .sign(settings.APNS_KEY_FILE)
  );

  return {
    async send(token, { id, title, body, target }) {
      const response = await post(
        `/3/device/${token}`,
        {
          authorization: `bearer ${await providerToken.get()}`,
          'apns-topic': settings.APNS_BUNDLE_ID,
          'apns-push-type': 'alert',
          'apns-priority': 10,
          'apns-collapse-id': id,
          'apns-expiration': Math.floor(after(clock.now(), PUSH_LIFETIME).getTime() / SECOND),
        },
        // expo-notifications hands the app only what is under a top-level `body`.
        { aps: { alert: { title, body }, sound: 'default' }, body: target }
      );
      if (response.status === 200) return { status: 'accepted' };

      const { reason } = refusalSchema.parse(JSON.parse(response.body));
      // Not BadDeviceToken: a wrong APNS_URL earns that for every good token.
      if (reason === 'Unregistered' || reason === 'ExpiredToken') return { status: 'dead' };
      if (reason === 'ExpiredProviderToken') {
        providerToken.forget();
        return { status: 'retry', reason, waitMs: 0 };
      }
      if (response.status === 429) return { status: 'retry', reason, waitMs: 0 };
      if (response.status >= 500) return { status: 'retry', reason, waitMs: 15 * MINUTE };
      return { status: 'refused', reason };
    },
  };
}
