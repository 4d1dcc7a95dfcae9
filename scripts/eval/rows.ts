import { readFile } from 'node:fs/promises';

import { z } from 'zod';

import { lessonLanguageSchema } from '../../schemas/languages.ts';

/** Spreadsheets export 4 where "4" was meant. */
export const textSchema = z
  .union([z.string(), z.number()], { error: 'expected text or a number' })
  .transform(String);

export const questionRowSchema = z.object({
  id: z.union([z.string(), z.number()], { error: 'expected text or a number' }),
  question: textSchema,
  answer: textSchema,
  language: lessonLanguageSchema.nullish().transform((language) => language ?? 'en'),
  choices: z
    .array(textSchema)
    .nullish()
    .transform((choices) => choices ?? []),
});

function parseRow<Row>(line: string, schema: z.ZodType<Row>, place: string): Row {
  let json: unknown;
  try {
    json = JSON.parse(line);
  } catch (cause) {
    throw new Error(`${place}: not valid JSON`, { cause });
  }
  const row = schema.safeParse(json);
  if (row.success) return row.data;
  const faults = row.error.issues.map(
    ({ path, message }) => `${path.join('.') || 'row'}: ${message}`
  );
  throw new Error(`${place}: ${faults.join('; ')}`);
}

/** Reads a JSON Lines file. A bad row fails with one line that says where it is. */
export async function readRows<Row>(file: string, schema: z.ZodType<Row>): Promise<Row[]> {
  const lines = new TextDecoder().decode(await readFile(file)).split('\n');
  const rows = lines.flatMap((line, index) =>
    line.trim() ? [parseRow(line, schema, `${file}, line ${index + 1}`)] : []
  );
  if (rows.length === 0) throw new Error(`${file} has no rows`);
  return rows;
}
