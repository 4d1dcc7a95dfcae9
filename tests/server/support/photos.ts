import { globSync } from 'node:fs';
import { basename } from 'node:path';
import sharp from 'sharp';
import { ok } from './client.ts';
import { uploadPhoto } from './factories.ts';

export const picture = (width = 60, height = 40, background = 'blue') =>
  sharp({ create: { width, height, channels: 4, background } });

/** Uploads a small JPEG, and resolves to its key. */
export const addPhoto = async (child) =>
  (await ok(uploadPhoto(child, await picture().jpeg().toBuffer()))).imageKey;

export const keysOnDisk = (backend) =>
  globSync('**/*.jpg', { cwd: backend.deps.settings.MEDIA_DIR }).map((path) =>
    basename(path, '.jpg')
  );
