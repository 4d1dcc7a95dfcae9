import { setTimeout as sleep } from 'node:timers/promises';
import { parseMultipartRequest } from '@remix-run/multipart-parser';
import { defineMiddleware } from 'hono/handler';
import pLimit from 'p-limit';
import { PHOTO } from '../../../schemas/limits.ts';
import { SECOND } from '../../clock.ts';
import { ApiError } from '../../errors.ts';
import { photoTooHeavy } from '../../middleware/body-size.ts';

type Received = { Variables: { upload: Uint8Array } };
type Form = { in: { form: { file: File } } };

// A body that waits here stays in the network's buffers instead of our memory.
const inTurn = pLimit(3);
const SLOW_UPLOAD_MS = 2 * SECOND;

/** Parsed as it arrives. `formData()` copies the whole body several times while every turn waits. */
async function findFile(request: Request) {
  const parts = await Array.fromAsync(parseMultipartRequest(request, { maxFileSize: Infinity }));
  return parts.find(({ name, isFile }) => name === 'file' && isFile)?.bytes;
}

function requirePhotoSized(file: Uint8Array | undefined) {
  if (!file?.length) {
    throw new ApiError('invalid_input', 'file: send a whole photo as multipart/form-data.', {
      field: 'file',
      reason: file ? 'photo_damaged' : 'required',
    });
  }
  if (file.length > PHOTO.maxBytes) throw photoTooHeavy();
  return file;
}

/** A slow line gives its place up until its body is in, and so holds no other upload back. */
export const receiveUpload = defineMiddleware<Received, string, Form>(async (c, next) => {
  async function handOn(arrival: ReturnType<typeof findFile>) {
    c.set('upload', requirePhotoSized(await arrival));
    await next();
  }

  const slow = await inTurn(async () => {
    const arrival = findFile(c.req.raw).catch(() => undefined);
    if ((await Promise.race([arrival, sleep(SLOW_UPLOAD_MS, 'slow')])) === 'slow')
      return { arrival };
    await handOn(arrival);
    return undefined;
  });
  if (!slow) return;
  await slow.arrival;
  await inTurn(handOn, slow.arrival);
});
