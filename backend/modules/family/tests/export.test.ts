import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import {
  backendForFile,
  converse,
  createFamily,
  ok,
} from '../../../../tests/server/support/index.ts';
import { addPhoto } from '../../../../tests/server/support/photos.ts';
import { ApiError } from '../../../errors.ts';

const backend = await backendForFile();
const exportOf = async (parent) => unzipSync(await ok(parent.get('/family/export')));

test('the export holds this family’s account, transcripts and photos', async () => {
  const stranger = (await createFamily(backend)).child;
  await Promise.all([converse(stranger), addPhoto(stranger)]);
  const { parent, child } = await createFamily(backend, {}, { name: 'Ґанна' });
  const imageKey = await addPhoto(child);
  const session = await converse(child);
  await ok(session.say('x = 4', { imageKey, inputMode: 'photo' }));
  const transcript = await session.read();
  const sessionFile = `sessions/${transcript.session.startedAt.slice(0, 10)}-${session.id}.json`;

  const files = await exportOf(parent);
  const json = (name) => JSON.parse(strFromU8(files[name]));
  expect(Object.keys(files)).toEqual([
    'family.json',
    'children.json',
    'subjects.json',
    'weekly-summaries.json',
    sessionFile,
    `photos/${imageKey}.jpg`,
  ]);
  expect(json('family.json')).toMatchObject({
    consentVersion: 1,
    signInMethods: [{ provider: 'email', account: parent.email }],
  });
  expect(json('children.json')).toMatchObject([{ name: 'Ґанна' }]);
  expect(json(sessionFile)).toEqual(transcript);
  expect(Buffer.from(files[`photos/${imageKey}.jpg`])).toEqual(
    await ok(parent.get(`/media/${imageKey}`))
  );
});

test('it holds no locked answer, hash or token', async () => {
  const { parent, child } = await createFamily(backend);
  await ok(parent.put('/devices', { platform: 'ios', token: 'device-token' }));
  await converse(child, ['1234 × 5678']);

  const text = Object.values(await exportOf(parent))
    .map((file) => strFromU8(file))
    .join();
  expect(text).toContain('5678');
  expect(text).not.toMatch(/7\D?006\D?652|hash|token/i);
});

test('a fault halfway breaks the download, so that no one keeps half an export', async () => {
  const { parent, child } = await createFamily(backend);
  await addPhoto(child);
  vi.spyOn(backend.deps.photos, 'read').mockRejectedValueOnce(new ApiError('unavailable', 'Down.'));
  await expect(parent.get('/family/export')).rejects.toThrow();
  expect(Object.keys(await exportOf(parent))).toHaveLength(5);
});
