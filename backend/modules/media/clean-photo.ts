import pLimit from 'p-limit';
import sharp from 'sharp';
import { PHOTO } from '../../../schemas/limits.ts';
import { ApiError } from '../../errors.ts';

// No other decoder ever sees an upload, whatever its name or type claims.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'],
});

// One photo at a time, on one thread, leaves cores and memory to the children who are chatting.
sharp.cache(false);
sharp.concurrency(1);
const inTurn = pLimit(1);

function throwUnreadable(error: unknown): never {
  const isOtherFormat = (error as Error).message.includes('unsupported image format');
  throw isOtherFormat
    ? new ApiError('invalid_input', 'Send a JPEG, PNG or WebP photo.', { reason: 'photo_format' })
    : new ApiError('invalid_input', 'The photo is damaged.', { reason: 'photo_damaged' });
}

/** An upright JPEG of at most 2048 px a side, with nothing in it but the picture. */
export async function cleanPhoto(upload: Uint8Array) {
  // Only the header is read here, so these refusals never wait in the queue.
  const header = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await header.metadata().catch(throwUnreadable);
  if (width * height > PHOTO.maxPixels) {
    throw new ApiError('too_large', 'The photo is over 50 megapixels.', {
      reason: 'photo_too_many_pixels',
    });
  }

  // Some phones write JPEGs that raise a harmless warning, on which sharp would stop by default.
  return inTurn(() =>
    sharp(upload, { autoOrient: true, failOn: 'error' })
      .resize(PHOTO.maxSide, PHOTO.maxSide, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .timeout({ seconds: 15 })
      .toBuffer()
  ).catch(throwUnreadable);
}
