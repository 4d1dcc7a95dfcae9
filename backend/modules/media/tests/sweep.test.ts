import { expect, test, vi } from 'vitest';
import {
  backendForFile,
  createFamily,
  ok,
  startSession,
} from '../../../../tests/server/support/index.ts';
import { addPhoto, keysOnDisk } from '../../../../tests/server/support/photos.ts';
import { DAY, HOUR } from '../../../clock.ts';
import { abandonUnsentPhotos, removeOwnerlessPhotos } from '../sweep.ts';

const backend = await backendForFile();
const { deps, clock } = backend;

async function sweep() {
  await abandonUnsentPhotos(deps);
  await removeOwnerlessPhotos(deps);
}

const send = async (child, imageKey) =>
  (await startSession(child)).say('2x+3=11', { imageKey, inputMode: 'photo' });

test('an upload that was never sent goes after a day, and a sent one stays', async () => {
  const { child } = await createFamily(backend);
  const [sent, unsent] = [await addPhoto(child), await addPhoto(child)];
  await ok(send(child, sent));

  clock.advance(23 * HOUR);
  await sweep();
  expect(keysOnDisk(backend)).toContain(unsent);

  clock.advance(2 * HOUR);
  await backend.runJobs();
  expect(keysOnDisk(backend)).not.toContain(unsent);
  expect((await send(child, unsent)).code).toBe('not_found');
  expect((await child.get(`/media/${sent}`)).status).toBe(200);
});

test('a sweep during the turn that sends an old upload leaves it alone', async () => {
  const { child } = await createFamily(backend);
  const imageKey = await addPhoto(child);
  clock.advance(2 * DAY);
  const { read } = deps.photos;
  const reading = vi.spyOn(deps.photos, 'read').mockImplementationOnce(async (key) => {
    await sweep();
    return read(key);
  });
  await ok(send(child, imageKey));
  expect(reading).toHaveBeenCalled();

  clock.advance(2 * DAY);
  await sweep();
  expect((await child.get(`/media/${imageKey}`)).status).toBe(200);
});

test('a file that could not be removed holds no other up, and goes with the next sweep', async () => {
  const { parent, child } = await createFamily(backend);
  const keys = [await addPhoto(child), await addPhoto(child)];
  const left = () => keysOnDisk(backend).filter((key) => keys.includes(key));
  await ok(parent.delete(`/children/${child.id}`));

  vi.spyOn(deps.photos, 'remove').mockRejectedValueOnce(new Error('The disk is away.'));
  await expect(sweep()).rejects.toThrow('The disk is away.');
  expect(left()).toHaveLength(1);
  await sweep();
  expect(left()).toEqual([]);
});
