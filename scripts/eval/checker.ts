import { z } from 'zod';

import { checkAnswer, keyFrom } from '../../backend/modules/answers/index.ts';
import { mapWithProgress } from './progress.ts';
import { questionRowSchema, readRows, textSchema } from './rows.ts';
import { share } from './share.ts';

const rowSchema = questionRowSchema.extend({ child: textSchema, correct: z.boolean().nullish() });

export async function scoreChecker(file: string, options: { rows: boolean }): Promise<void> {
  const outcomes = mapWithProgress(await readRows(file, rowSchema), (row) => ({
    id: row.id,
    correct: row.correct,
    verdict: checkAnswer(keyFrom(row), row.child),
  }));
  if (options.rows) {
    for (const { id, verdict } of outcomes) console.log(JSON.stringify({ id, verdict }));
    return;
  }

  console.log(`Decided: ${share(outcomes, ({ verdict }) => verdict !== 'unknown')}`);
  const groups = {
    'Wrong verdicts': outcomes.filter(({ correct }) => typeof correct === 'boolean'),
    'Right answers marked wrong': outcomes.filter(({ correct }) => correct === true),
    'Wrong answers marked right': outcomes.filter(({ correct }) => correct === false),
  };
  for (const [name, group] of Object.entries(groups)) {
    if (group.length === 0) continue;
    console.log(
      `${name}: ${share(group, ({ correct, verdict }) => verdict === (correct ? 'wrong' : 'right'))}`
    );
  }
}
