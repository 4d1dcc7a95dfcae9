import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { ROOT } from '../../backend/settings.ts';

test('a busy app port stops the dev start with one line that says what to do', async () => {
  const holder = createServer().listen(0, 'localhost');
  onTestFinished(() => void holder.close());
  await once(holder, 'listening');
  const { port } = holder.address();

  const { status, stdout, stderr } = spawnSync(process.execPath, ['dev/start.ts'], {
    cwd: ROOT,
    env: { ...process.env, APP_PORT: String(port) },
    encoding: 'utf8',
  });

  expect([status, stdout + stderr]).toEqual([
    1,
    `Can't serve the app on localhost:${port}. Free it, or set APP_PORT.\n`,
  ]);
});
