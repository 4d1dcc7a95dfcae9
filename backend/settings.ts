import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseEnv } from 'node:util';
import { z } from 'zod';
import { StartupError } from './startup.ts';

export const ROOT = resolve(import.meta.dirname, '..');

export type Environment = Record<string, string | undefined>;

/** The real environment over the repository's `.env`. A blank value counts as unset. */
export function readEnvironment(): Environment {
  const file = resolve(ROOT, '.env');
  // Unlike process.loadEnvFile, the decoder drops the mark that Windows editors put first.
  const saved = existsSync(file) ? parseEnv(new TextDecoder().decode(readFileSync(file))) : {};
  for (const [name, value] of Object.entries(saved)) process.env[name] ??= value;
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

/** Each schema's message finishes the sentence "Set NAME to …". */
export function parseSettings<Schema extends z.ZodType>(schema: Schema, environment: Environment) {
  const parsed = schema.safeParse(environment);
  if (parsed.success) return parsed.data;
  const wishes = parsed.error.issues.map(({ path, message }) => `${path.join('.')} to ${message}`);
  throw new StartupError(`Set ${[...new Set(wishes)].join('; ')}. See .env.example.`);
}

/** An optional group is either absent or whole: half of one is a mistake worth stopping for. */
export function parseOptionalSettings<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment
) {
  const isUsed = Object.keys(schema.shape).some((name) => environment[name] !== undefined);
  return isUsed ? parseSettings(schema, environment) : undefined;
}

export const wholeNumberSetting = (min: number, max: number) => {
  const error = `a whole number from ${min} to ${max}`;
  return z.coerce.number(error).int(error).min(min, error).max(max, error);
};

export const isLoopback = (url: string) =>
  ['127.0.0.1', 'localhost', '[::1]'].includes(new URL(url).hostname);

export const USUAL_DATABASE_TIMEOUT_MS = 15_000;

const DATABASE_ADDRESS =
  'an address like mysql://user:password@host:3306/askling, with any % / ? # in the password written as %25 %2F %3F %23';

/** The server's own settings. Each gateway declares its group beside its code. */
export const settingsSchema = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: DATABASE_ADDRESS })
    .regex(/^mysql:\/\/([^/?#%]|%[\dA-Fa-f]{2})+\/[\w$-]+(\?|$)/, DATABASE_ADDRESS),
  DATABASE_TIMEOUT_MS: wholeNumberSetting(1000, 3_600_000).default(USUAL_DATABASE_TIMEOUT_MS),
  APP_SECRET: z.string('32 or more random characters').min(32),
  MEDIA_DIR: z.string('the folder for photos').transform((folder) => resolve(ROOT, folder)),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumberSetting(0, 65_535).default(8787),
  TRUSTED_PROXIES: wholeNumberSetting(0, 10).default(0),
  SIGN_IN_MAILS_PER_CLIENT: wholeNumberSetting(1, 1_000_000).default(300),
  MODEL_TIMEOUT_MS: wholeNumberSetting(1, 3_600_000).default(30_000),
  SUPPORT_EMAIL: z.email('the address that receives support requests'),
});
export type Settings = z.infer<typeof settingsSchema>;
