import { z } from 'zod';
import { ApiError } from '../errors.ts';
import { wholeNumberSetting } from '../settings.ts';
import { postJson } from './post-json.ts';

export type ModelMessage = { role: 'user' | 'assistant'; text: string; jpeg?: Buffer };

export type ModelRequest = {
  format: { name: string; schema: Record<string, unknown> };
  system: string;
  messages: ModelMessage[];
};

export type ModelReply = {
  /** What should be JSON, without the model's thinking or a code fence around it. */
  text: string;
  /** `refused` is the endpoint's own refusal or content filter. */
  ending: 'complete' | 'cut_off' | 'refused';
  tokens?: { input: number; output: number };
};

/** `complete` makes one call, and rejects when it fails or the signal aborts. */
export type Model = { complete(request: ModelRequest, signal: AbortSignal): Promise<ModelReply> };

const jsonObjectSetting = z.string().transform((text, context) => {
  try {
    return z.record(z.string(), z.unknown()).parse(JSON.parse(text));
  } catch {
    context.addIssue('a JSON object, like {"store":false}');
    return {};
  }
});

export const modelSettingsSchema = z.object({
  MODEL_URL: z.url({ protocol: /^https?$/, error: 'an OpenAI-compatible address, ending in /v1' }),
  MODEL_NAME: z.string("the model's name at that address"),
  MODEL_KEY: z
    .string('the key alone, with no spaces or quotes')
    .regex(/^[!-~]+$/)
    .optional(),
  MODEL_MAX_TOKENS: wholeNumberSetting(100, 200_000).default(4000),
  MODEL_MAX_TOKENS_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'], 'max_completion_tokens or max_tokens')
    .default('max_completion_tokens'),
  MODEL_EXTRA_BODY: jsonObjectSetting.optional(),
});

// Looser than OpenAI's own type: a compatible endpoint may answer a block with no message.
const completionSchema = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
    })
  ),
  usage: z
    .object({ prompt_tokens: z.number(), completion_tokens: z.number() })
    .optional()
    .catch(undefined),
});

const filteredSchema = z.object({ error: z.object({ code: z.literal('content_filter') }) });

const unavailable = (why: string) =>
  new ApiError('tutor_unavailable', `The model did not answer (${why}).`);

function toChatMessage({ role, text, jpeg }: ModelMessage) {
  if (!jpeg) return { role, content: text };
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  const photo = { type: 'image_url', image_url: { url } };
  return { role: 'user', content: text ? [{ type: 'text', text }, photo] : [photo] };
}

/** Some chat templates open the think tag themselves, so only its end is sure to be there. */
const unwrap = (content: string) =>
  content
    .replace(/^(?!\s*[{`])[^]*?<\/think(?:ing)?>/, '')
    .replace(/^\s*<think[^]*/, '')
    .replace(/^[^{]*/, '')
    .replace(/\}[^}]*$/, '}');

function readCompletion(body: unknown): ModelReply {
  const { choices, usage } = completionSchema.safeParse(body).data ?? {};
  if (!choices?.[0]) throw unavailable('no choices');
  const { finish_reason: reason, message } = choices[0];
  const tokens = usage && { input: usage.prompt_tokens, output: usage.completion_tokens };
  const text = unwrap(message?.content ?? '');
  if (reason?.startsWith('content_filter') || message?.refusal) {
    return { text, ending: 'refused', tokens };
  }
  return { text, ending: reason === 'length' ? 'cut_off' : 'complete', tokens };
}

export function createModelClient(settings: z.infer<typeof modelSettingsSchema>): Model {
  const url = new URL(settings.MODEL_URL);
  url.pathname = url.pathname.replace(/\/?$/, '/chat/completions');
  const headers = {
    'User-Agent': 'Askling',
    ...(settings.MODEL_KEY && { Authorization: `Bearer ${settings.MODEL_KEY}` }),
  };

  return {
    async complete({ format, system, messages }, signal) {
      const request = {
        ...settings.MODEL_EXTRA_BODY,
        model: settings.MODEL_NAME,
        [settings.MODEL_MAX_TOKENS_FIELD]: settings.MODEL_MAX_TOKENS,
        messages: [{ role: 'system', content: system }, ...messages.map(toChatMessage)],
        response_format: { type: 'json_schema', json_schema: { ...format, strict: true } },
      };
      const { status, body } = await postJson(url, request, { headers, signal }).catch(() => {
        throw unavailable('no connection');
      });
      if (status === 200) return readCompletion(body);
      if (filteredSchema.safeParse(body).success) return { text: '', ending: 'refused' };
      // An endpoint's error can quote the chat, so only its status is kept.
      throw unavailable(String(status));
    },
  };
}
