import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { PHOTO } from '../../schemas/limits.ts';
import { ApiError } from '../errors.ts';

const MAX_JSON_BYTES = 64 * 1024;
const MULTIPART_FRAMING_BYTES = 4096;

export const photoTooHeavy = () =>
  new ApiError('too_large', 'The photo is over 5 MB.', { reason: 'photo_too_heavy' });

const jsonLimit = bodyLimit({
  maxSize: MAX_JSON_BYTES,
  onError: () => Promise.reject(new ApiError('too_large', 'The body is over 64 KB.')),
});

const photoLimit = bodyLimit({
  maxSize: PHOTO.maxBytes + MULTIPART_FRAMING_BYTES,
  onError: () => Promise.reject(photoTooHeavy()),
});

/** A body of unknown length is read here, and a phone can lose its signal halfway. */
function throwUnread(error: unknown): never {
  throw error instanceof ApiError ? error : new ApiError('invalid_input', 'The body was cut off.');
}

export const bodySize: MiddlewareHandler = (c, next) =>
  (c.req.path === '/media' ? photoLimit : jsonLimit)(c, next).catch(throwUnread);
