import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { emailSchema } from '../../schemas/auth.ts';
import { SECOND, type Clock } from '../clock.ts';
import { ApiError } from '../errors.ts';
import { callService } from './service-call.ts';
import { addressSetting } from './service-settings.ts';

export type FacebookUser = { id: string; name: string; email: string | null };

/** `identify` finds nobody for a refused token, and rejects with `unavailable` in an outage. */
export type Facebook = { identify(accessToken: string): Promise<FacebookUser | undefined> };

export const facebookSettingsSchema = z.object({
  FACEBOOK_APP_ID: z.string('the number of the Facebook app').regex(/^\d+$/),
  FACEBOOK_APP_SECRET: z.string('the secret of the Facebook app'),
  FACEBOOK_GRAPH_URL: addressSetting('https://graph.facebook.com'),
  FACEBOOK_GRAPH_VERSION: z
    .string('a version like v26.0')
    .regex(/^v\d+\.\d+$/)
    .default('v26.0'),
});

/** Graph's error codes for a token of another app, and for an invalid one. */
const REFUSALS = [100, 190];

const failureSchema = z.object({ error: z.object({ code: z.number() }) });

const inspectionSchema = z.object({
  data: z.object({
    is_valid: z.boolean(),
    app_id: z.coerce.string().optional(),
    user_id: z.coerce.string().optional(),
    type: z.string().optional(),
    /** In seconds; 0 for a token that never expires. */
    expires_at: z.number().default(0),
  }),
});

const userSchema = z.object({
  id: z.string(),
  name: z.string().default(''),
  email: emailSchema.nullable().catch(null),
});

export function createFacebookGraph(
  settings: z.infer<typeof facebookSettingsSchema>,
  clock: Clock
): Facebook {
  const { FACEBOOK_APP_ID: appId, FACEBOOK_APP_SECRET: appSecret } = settings;
  const base = `${settings.FACEBOOK_GRAPH_URL}/${settings.FACEBOOK_GRAPH_VERSION}`;

  async function ask<Reply>(path: string, query: Record<string, string>, schema: z.ZodType<Reply>) {
    // The address holds both secrets, so no error that might quote it is passed on.
    const response = await callService(
      `${base}/${path}?${new URLSearchParams(query).toString()}`
    ).catch(() => undefined);
    const body = await response?.json().catch(() => undefined);
    const reply = schema.safeParse(body);
    if (reply.success) return reply.data;

    const code = failureSchema.safeParse(body).data?.error.code;
    if (code && REFUSALS.includes(code)) return undefined;
    const cause = code ? `error ${code}` : `status ${response?.status ?? 'none'}`;
    throw new ApiError('unavailable', `Facebook gave no usable answer (${cause}).`);
  }

  return {
    async identify(accessToken) {
      const inspection = { input_token: accessToken, access_token: `${appId}|${appSecret}` };
      const token = (await ask('debug_token', inspection, inspectionSchema))?.data;
      if (!token?.is_valid || token.app_id !== appId || token.type !== 'USER') return undefined;
      if (token.expires_at && token.expires_at * SECOND <= clock.now().getTime()) return undefined;

      const proof = createHmac('sha256', appSecret).update(accessToken).digest('hex');
      const query = { fields: 'id,name,email', access_token: accessToken, appsecret_proof: proof };
      const user = await ask('me', query, userSchema);
      return user?.id === token.user_id ? user : undefined;
    },
  };
}
