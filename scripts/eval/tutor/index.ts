import { appendFile, writeFile } from 'node:fs/promises';
import { z } from 'zod';
import { createModelClient, modelSettingsSchema } from '../../../backend/gateways/model.ts';
import { keyFrom } from '../../../backend/modules/answers/index.ts';
import { parseSettings, readEnvironment, settingsSchema } from '../../../backend/settings.ts';
import { showProgress } from '../progress.ts';
import { questionRowSchema, readRows } from '../rows.ts';
import { childrenFor } from './children.ts';
import { playQuestion, type PlayedQuestion } from './conversation.ts';
import { report } from './report.ts';

const rowSchema = questionRowSchema.extend({ subject: z.string().nullish() });
const evalSettings = modelSettingsSchema.extend({
  MODEL_TIMEOUT_MS: settingsSchema.shape.MODEL_TIMEOUT_MS,
});

/** Evenly spaced, since files tend to be sorted by subject and language. */
const spread = <Row>(rows: Row[], count: number) =>
  rows.filter((_, index) => (index * count) % rows.length < count);

export async function scoreTutor(file: string, { limit, save }: { limit?: number; save?: string }) {
  const settings = parseSettings(evalSettings, readEnvironment());
  const endpoint = { model: createModelClient(settings), timeoutMs: settings.MODEL_TIMEOUT_MS };
  const all = await readRows(file, rowSchema);
  const rows = spread(all, limit ?? all.length);
  const keys = all.map(keyFrom);
  if (save) await writeFile(save, '');

  const played: PlayedQuestion[] = [];
  for (const row of rows) {
    const truth = keyFrom(row);
    const question = await playQuestion(
      endpoint,
      truth,
      row.subject ?? 'Homework',
      childrenFor(truth, keys)
    );
    played.push(question);
    if (question.opening.failure) console.error(`${row.id}: ${question.opening.failure}`);
    if (save) await appendFile(save, `${JSON.stringify({ ...row, ...question })}\n`);
    showProgress(played.length, rows.length);
  }

  console.log(`Model: ${settings.MODEL_NAME}`);
  for (const [name, figure] of Object.entries(report(played))) console.log(`${name}: ${figure}`);
}
