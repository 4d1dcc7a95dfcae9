import { expect, test } from 'vitest';
import { backendForFile, ok, signInParent } from '../../../../tests/server/support/index.ts';
import { DEMO_FAMILY } from '../family.ts';
import { HOMEWORK } from '../homework.ts';
import { seedDemoFamily } from '../seed.ts';

const backend = await backendForFile();

test('the demo family is seeded once, with working logins and every outcome', async () => {
  await seedDemoFamily(backend.environment);
  await seedDemoFamily(backend.environment);

  const parent = await signInParent(backend, { email: DEMO_FAMILY.email });
  const { children } = await ok(parent.get('/children'));
  expect(
    children.map((child) => [child.name, child.aloneCount, child.helpCount, child.abandonedCount])
  ).toEqual([
    ['Mia', 7, 12, 0],
    ['Leo', 3, 7, 2],
    ['Соломія', 4, 4, 1],
  ]);
  expect(await backend.db.all('SELECT 1 FROM answer_keys')).toHaveLength(
    Object.values(HOMEWORK).flat().length
  );

  const signIn = { familyCode: DEMO_FAMILY.code, childId: children[0].id, pin: '4821' };
  expect(await ok(backend.visitor.post('/child/signin', signIn))).toHaveProperty('token');
});
