import { expect, test } from 'vitest';
import { backendForFile } from '../../../../tests/server/support/index.ts';
import { MINUTE } from '../../../clock.ts';
import { refund, spend, spendEach } from '../rate-limit.ts';

const { deps, clock } = await backendForFile();
const limit = { name: 'knocks a minute', max: 5, windowMs: MINUTE };

async function passed(times, holder) {
  const hits = Array.from({ length: times }, () => spend(deps, limit, holder));
  return (await Promise.allSettled(hits)).filter(({ status }) => status === 'fulfilled').length;
}

test('of many hits at once, exactly the limit pass, for each holder', async () => {
  expect(await Promise.all([passed(40, 'ann'), passed(40, 'bob')])).toEqual([5, 5]);
});

test('a refusal says how long to wait, and the next window starts afresh', async () => {
  await passed(5, 'ann');
  clock.advance(MINUTE / 2);
  const refusal = await spend(deps, limit, 'ann').catch((error) => error);
  expect(refusal.code).toBe('rate_limited');
  expect(refusal.details.retryAfterSeconds).toBeLessThanOrEqual(30);

  clock.advance(MINUTE / 2);
  expect(await passed(9, 'ann')).toBe(5);
});

test('limits that are spent together each keep their own count, and a refusal spends none', async () => {
  const tighter = { name: 'rings a minute', max: 2, windowMs: MINUTE };
  const charges = [limit, tighter].map((each) => ({ limit: each, holder: 'ann' }));
  const both = () => deps.db.transaction((tx) => spendEach(deps, charges, tx));
  await both();
  await both();
  await expect(both()).rejects.toThrow('2 rings a minute');
  expect(await passed(9, 'ann')).toBe(3);

  await refund(deps, tighter, 'ann');
  await expect(both()).rejects.toThrow('5 knocks a minute');
});

test('a refund makes room for one more', async () => {
  await passed(8, 'ann');
  await refund(deps, limit, 'ann');
  expect(await passed(3, 'ann')).toBe(1);
});
