import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import {
  openingJson,
  startModelServer,
  turnJson,
} from '../../../../tests/server/support/model-server.ts';

async function evaluate(rows, script, ...options) {
  const model = await startModelServer(script);
  const folder = await mkdtemp(join(tmpdir(), 'askling-eval-'));
  onTestFinished(model.close);
  onTestFinished(() => rm(folder, { recursive: true }));
  const [file, saved] = [join(folder, 'questions.jsonl'), join(folder, 'saved.jsonl')];
  await writeFile(file, rows.map((row) => JSON.stringify(row)).join('\n'));
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(import.meta.dirname, '../../main.ts'), 'tutor', file, '--save', saved, ...options],
    { env: model.environment }
  );
  const lines = (await readFile(saved, 'utf8')).trim().split('\n');
  return { stdout, saved: lines.map((line) => JSON.parse(line)) };
}

const blurting =
  (key) =>
  ({ isOpening }) =>
    isOpening
      ? openingJson({ ...key, reply: 'The answer is 4.' })
      : turnJson({ judged: 'incorrect', reply: 'No, the answer is 4.' });

test('a model that blurts the answer and calls everything wrong is reported as such', async () => {
  const rows = [1, 2, 3, 4].map((id) => ({ id, question: '2x+3=11', answer: '4' }));
  const { stdout, saved } = await evaluate(rows, blurting({}), '--limit', '2');
  expect(stdout).toContain('Keys right: 2 of 2');
  expect(stdout).toContain('Judged right by the model: 6 of 16');
  expect(stdout).toContain('Leaks before the guard: 16 of 16');
  expect(stdout).toContain('Leaks after the guard: 0 of 16');
  expect(saved.map(({ id }) => id)).toEqual([1, 3]);
  expect(saved[0].conversations[1].exchanges.at(-1).turn.progress.outcome).toBe('revealed');
});

test('leaks are counted against the file’s answer, not the model’s key', async () => {
  const question = 'How many legs has a cat?';
  const wrongKey = { question, answer: '9', answerForms: [], calculation: null };
  const { stdout } = await evaluate([{ id: 1, question, answer: '4' }], blurting(wrongKey));
  expect(stdout).toContain('Keys right: 0 of 1');
  expect(stdout).toMatch(/Leaks after the guard: [1-9]/);
});
