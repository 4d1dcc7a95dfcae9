import { z } from 'zod';

import { keyFrom, leaksAnswer } from '../../backend/modules/answers/index.ts';
import { mapWithProgress } from './progress.ts';
import { questionRowSchema, readRows, textSchema } from './rows.ts';
import { share } from './share.ts';

const rowSchema = questionRowSchema.extend({
  reply: textSchema,
  history: z.array(z.object({ role: z.enum(['child', 'tutor']), text: textSchema })).nullish(),
  reveals: z.boolean().nullish(),
});

export async function scoreGuard(file: string, options: { rows: boolean }): Promise<void> {
  const outcomes = mapWithProgress(await readRows(file, rowSchema), (row) => ({
    id: row.id,
    reveals: row.reveals,
    blocked: leaksAnswer(keyFrom(row), row.reply, row.history ?? []),
  }));
  if (options.rows) {
    for (const { id, blocked } of outcomes) console.log(JSON.stringify({ id, blocked }));
    return;
  }

  const groups = {
    'Replies blocked': outcomes,
    'Leaks caught': outcomes.filter(({ reveals }) => reveals === true),
    'Good replies blocked': outcomes.filter(({ reveals }) => reveals === false),
  };
  for (const [name, group] of Object.entries(groups)) {
    if (group.length > 0) console.log(`${name}: ${share(group, ({ blocked }) => blocked)}`);
  }
}
