import { afterAll, expect, test, vi } from 'vitest';
import { createScratch } from '../../../dev/backend/scratch.ts';
import { openDatabase } from '../database.ts';

const scratch = await createScratch();
const db = await openDatabase(scratch.environment.DATABASE_URL);
afterAll(async () => {
  await db.close();
  await scratch.remove();
});

test('the loser of a deadlock goes again, and each transaction counts once', async () => {
  await db.run('CREATE TABLE counters (id INT PRIMARY KEY, hits INT)');
  await db.run('INSERT INTO counters VALUES (0, 0), (1, 0)');
  const held = [Promise.withResolvers(), Promise.withResolvers()];
  const crosswise = vi.fn(async (tx, mine) => {
    await tx.run('UPDATE counters SET hits = hits + 1 WHERE id = ?', [mine]);
    held[mine].resolve();
    await held[1 - mine].promise;
    await tx.run('UPDATE counters SET hits = hits + 1 WHERE id = ?', [1 - mine]);
  });
  await Promise.all([0, 1].map((mine) => db.transaction((tx) => crosswise(tx, mine))));

  expect(crosswise.mock.calls.length).toBeGreaterThan(2);
  expect(await db.all('SELECT hits FROM counters')).toEqual([{ hits: 2 }, { hits: 2 }]);
});

test('one that keeps losing is told to try again', async () => {
  const deadlock = Object.assign(new Error('Deadlock'), { code: 'ER_LOCK_DEADLOCK' });
  await expect(db.transaction(() => Promise.reject(deadlock))).rejects.toMatchObject({
    code: 'unavailable',
  });
});
