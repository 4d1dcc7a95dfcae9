import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError } from '../errors.ts';
import { StartupError } from '../startup.ts';

/** JPEG files by key. Every method rejects with `unavailable` when the storage fails. */
export type PhotoStore = {
  write(imageKey: string, jpeg: Buffer): Promise<void>;
  read(imageKey: string): Promise<Buffer<ArrayBuffer> | undefined>;
  remove(imageKey: string): Promise<void>;
};

function throwUnavailable(cause: unknown): never {
  throw new ApiError('unavailable', 'The photo folder can’t be used right now.', { cause });
}

function allowMissing(error: unknown) {
  if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throwUnavailable(error);
  return undefined;
}

const makeFolder = (path: string) => mkdir(path, { recursive: true, mode: 0o750 });

export async function openPhotoFolder(folder: string): Promise<PhotoStore> {
  try {
    await makeFolder(folder);
    await access(folder, constants.W_OK);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Can't keep photos in ${folder} (${code}). Set MEDIA_DIR to a folder that this user can write.`
    );
  }

  // Spread over subfolders, since one folder of millions of files is slow to back up.
  const pathOf = (imageKey: string) => join(folder, imageKey.slice(0, 2), `${imageKey}.jpg`);

  return {
    async write(imageKey, jpeg) {
      const path = pathOf(imageKey);
      await makeFolder(dirname(path)).catch(throwUnavailable);
      await writeFile(path, jpeg, { mode: 0o640, flush: true }).catch(throwUnavailable);
    },
    read: (imageKey) => readFile(pathOf(imageKey)).catch(allowMissing),
    remove: (imageKey) => rm(pathOf(imageKey)).catch(allowMissing),
  };
}
