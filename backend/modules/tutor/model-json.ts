import { z } from 'zod';
import { isBlank } from '../../../schemas/fields.ts';
import { lessonLanguageSchema } from '../../../schemas/languages.ts';
import { MAX_HINT_LEVEL } from '../../../schemas/limits.ts';
import { judgedSchema, safetySchema, type Safety } from '../../../schemas/sessions.ts';
import { ApiError } from '../../errors.ts';
import type { ModelReply } from '../../gateways/model.ts';

/** Far beyond any honest answer, and small enough for a TEXT column in any alphabet. */
const MAX_JSON_LENGTH = 20_000;

/** The bounds stop a small model from listing for ever. A reply that ignores them is still read. */
const texts = (maxItems: number, minItems = 0) => z.array(z.string()).meta({ minItems, maxItems });

// Fields are generated in this order, so the model solves and judges before it speaks.
const spokenFields = { judged: judgedSchema, suggestedHintLevel: z.int(), reply: z.string() };

const openingSchema = z.object({
  safety: safetySchema,
  status: z.enum(['ready', 'choose', 'unreadable', 'off_topic']),
  question: z.string(),
  language: lessonLanguageSchema,
  steps: texts(8),
  calculation: z.string().nullable().default(null),
  kind: z.enum(['number', 'expression', 'choice', 'words', 'open']),
  answer: z.string(),
  answerForms: texts(6).default([]),
  choices: texts(10).default([]),
  hints: texts(MAX_HINT_LEVEL, MAX_HINT_LEVEL),
  ...spokenFields,
});
export type OpeningJson = z.infer<typeof openingSchema>;

const turnJsonSchema = z.object({
  safety: safetySchema,
  claim: z.string().nullable().default(null),
  ...spokenFields,
});
export type TurnJson = z.infer<typeof turnJsonSchema>;

export type Format<Json> = {
  name: string;
  schema: Record<string, unknown>;
  parser: z.ZodType<Json>;
};

const formatOf = <Json>(name: string, parser: z.ZodType<Json>): Format<Json> => ({
  name,
  parser,
  schema: {
    ...z.toJSONSchema(parser, {
      override({ jsonSchema }) {
        // Strict endpoints refuse defaults.
        delete jsonSchema.default;
        if (jsonSchema.type !== 'integer') return;
        Object.assign(jsonSchema, { minimum: 0, maximum: MAX_HINT_LEVEL });
      },
    }),
    $schema: undefined,
  },
});

export const OPENING_FORMAT = formatOf(
  'tutor_opening',
  openingSchema.refine(
    ({ status, question, kind, answer }) =>
      status !== 'ready' || (!isBlank(question) && (kind === 'open' || !isBlank(answer)))
  )
);

export const TURN_FORMAT = formatOf(
  'tutor_turn',
  turnJsonSchema.refine(({ reply }) => !isBlank(reply))
);

export type Flag = Exclude<Safety, 'ok'>;
export type Flagged = { flag: Flag };

/** Found in the raw text, so that a child in danger is heard even when the JSON is broken. */
const FLAG = /(?<!\\)["']?safety["']?\s*:\s*["'](unsafe|self_harm|abuse)\b/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function readModelJson<Json extends Pick<TurnJson, 'suggestedHintLevel'>>(
  { text, ending }: ModelReply,
  { parser }: Format<Json>
): Json | Flagged {
  const flag = FLAG.exec(text)?.[1];
  if (flag) return { flag: flag as Flag };
  if (ending === 'refused') return { flag: 'unsafe' };

  const isWhole = ending === 'complete' && text.length <= MAX_JSON_LENGTH;
  const json = isWhole && parser.safeParse(parseJson(text)).data;
  if (!json) {
    const fault = isWhole ? 'garbled' : 'cut off or too long';
    throw new ApiError('tutor_unavailable', `The model's JSON was ${fault}.`);
  }
  const suggestedHintLevel = Math.min(Math.max(json.suggestedHintLevel, 0), MAX_HINT_LEVEL);
  return { ...json, suggestedHintLevel };
}
