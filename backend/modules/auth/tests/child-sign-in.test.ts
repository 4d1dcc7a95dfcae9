import { expect, test } from 'vitest';
import { atOnce } from '../../../../tests/server/support/at-once.ts';
import {
  addChild,
  backendForFile,
  createFamily,
  ok,
} from '../../../../tests/server/support/index.ts';
import { MINUTE } from '../../../clock.ts';

const backend = await backendForFile();
const { visitor, clock } = backend;

const NO_SUCH_CODE = '000000';
const lookUp = (familyCode) => visitor.post('/child/lookup', { familyCode });
const signIn = ({ familyCode }, child, pin = child.pin) =>
  visitor.post('/child/signin', { familyCode, childId: child.id, pin });
const lockedUntil = async (parent) => (await ok(parent.get('/children'))).children[0].lockedUntil;

test('the code finds names only, however it is typed', async () => {
  const { parent, child } = await createFamily(backend);
  await backend.db.run("UPDATE families SET familyCode = 'ABC7KX' WHERE id = ?", [parent.familyId]);
  for (const typed of ['ABC7KX', ' abc-7kx ', 'abc 7kx', 'АВС7кх']) {
    expect(await ok(lookUp(typed))).toEqual({ children: [{ id: child.id, name: 'Mia' }] });
  }
});

test('five wrong PINs lock that profile alone, for fifteen minutes', async () => {
  const { parent, child } = await createFamily(backend);
  const sibling = await addChild(parent, { name: 'Leo', pin: '7310' });
  for (const triesLeft of [4, 3, 2, 1]) {
    const { error } = (await signIn(parent, child, sibling.pin)).body;
    expect(error).toMatchObject({ code: 'wrong_pin', triesLeft });
  }
  const fifth = await signIn(parent, child, '0000');
  expect(fifth.body.error).toMatchObject({ code: 'profile_locked', retryAfterSeconds: 900 });

  clock.advance(14 * MINUTE);
  const { status, body } = await signIn(parent, child);
  expect(status).toBe(423);
  expect(body.error.retryAfterSeconds).toBeLessThanOrEqual(60);
  expect(await lockedUntil(parent)).not.toBeNull();
  expect((await signIn(parent, sibling)).status).toBe(200);

  clock.advance(MINUTE);
  expect(await lockedUntil(parent)).toBeNull();
  expect((await signIn(parent, child, '0000')).body.error.triesLeft).toBe(4);
  expect((await signIn(parent, child)).status).toBe(200);
});

test('wrong PINs that arrive at once get no more tries', async () => {
  const { parent, child } = await createFamily(backend);
  const replies = await atOnce(20, (n) => signIn(parent, child, String(1000 + n)));
  expect(replies).toEqual({ wrong_pin: 4, profile_locked: 16 });
});

test('a success resets the count', async () => {
  const { parent, child } = await createFamily(backend);
  await atOnce(4, () => signIn(parent, child, '0000'));
  await ok(signIn(parent, child));
  expect((await signIn(parent, child, '0000')).body.error.triesLeft).toBe(4);
});

test('a new PIN signs that child out and clears the lock', async () => {
  const { parent, child } = await createFamily(backend);
  const sibling = await addChild(parent, { name: 'Leo', pin: '7310' });
  await atOnce(5, () => signIn(parent, child, '0000'));
  await ok(parent.patch(`/children/${child.id}`, { pin: '0042' }));

  expect((await child.get('/subjects')).code).toBe('signed_out');
  expect((await sibling.get('/subjects')).status).toBe(200);
  expect((await signIn(parent, child)).code).toBe('wrong_pin');
  expect((await signIn(parent, child, '0042')).status).toBe(200);
});

test('another family’s code neither opens nor locks a profile', async () => {
  const [ours, theirs] = [await createFamily(backend), await createFamily(backend)];
  expect((await signIn(theirs.parent, ours.child)).code).toBe('not_found');
  expect(await atOnce(6, () => signIn(theirs.parent, ours.child, '0000'))).toEqual({
    not_found: 6,
  });
  expect((await signIn(ours.parent, ours.child)).status).toBe(200);
});

test('wrong codes share one limit on both routes, past which a right one tells nothing', async () => {
  const { parent, child } = await createFamily(backend);
  const guess = (n) => (n % 2 ? lookUp(NO_SUCH_CODE) : signIn({ familyCode: NO_SUCH_CODE }, child));
  expect(await atOnce(40, guess)).toEqual({ not_found: 30, rate_limited: 10 });
  expect((await lookUp(parent.familyCode)).code).toBe('rate_limited');

  clock.advance(10 * MINUTE);
  expect((await lookUp(parent.familyCode)).status).toBe(200);
});

test('a whole class signs in at once from one address', async () => {
  const { parent, child } = await createFamily(backend);
  expect(await atOnce(60, () => signIn(parent, child))).toEqual({ ok: 60 });
});
