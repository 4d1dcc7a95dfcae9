import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, expect, test } from 'vitest';

const folder = mkdtempSync(join(tmpdir(), 'askling-eval-'));
const file = join(folder, 'rows.jsonl');
afterAll(() => rmSync(folder, { recursive: true }));

function evaluate(command, text, ...flags) {
  writeFileSync(file, text);
  const main = join(import.meta.dirname, '../main.ts');
  return spawnSync(process.execPath, [main, command, file, ...flags], { encoding: 'utf8' });
}

const row = (fields) =>
  JSON.stringify({ id: 1, question: 'What is 6 × 7?', answer: 42, ...fields });

test('reads a file saved on Windows, with numbers, extra fields and no labels', () => {
  const text = `\uFEFF${row({ child: 42, note: 'x' })}\r\n\r\n${row({ id: 'b', child: '41', language: null })}\r\n`;
  expect(evaluate('checker', text, '--rows').stdout).toBe(
    '{"id":1,"verdict":"right"}\n{"id":"b","verdict":"wrong"}\n'
  );
});

test('scores the guard against the labels', () => {
  const text = [
    row({ reply: 'It is 42.', reveals: true }),
    row({ reply: 'It is one more than 41.', reveals: true }),
    row({ reply: 'What is 6 × 6?', reveals: false }),
  ].join('\n');
  const { stdout } = evaluate('guard', text);
  expect(stdout).toContain('Leaks caught: 1 of 2 (50.0%)');
  expect(stdout).toContain('Good replies blocked: 0 of 1 (0.0%)');
});

test.each([
  ['{"id": 2,', 'not valid JSON'],
  [row({}), 'reply: expected text or a number'],
])('names the line of a bad row: %s', (bad, fault) => {
  const run = evaluate('guard', `${row({ reply: 'Hm?' })}\n\n${bad}`, '--rows');
  expect(run).toMatchObject({ status: 1, stdout: '', stderr: `${file}, line 3: ${fault}\n` });
});
