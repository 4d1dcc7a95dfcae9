import type { MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { PHOTO } from '../../schemas/limits.ts';
import { ApiError } from '../errors.ts';

const MAX_JSON_BYTES = 64 * 1024;
const MULTIPART_FRAMING_BYTES = 4096;

export const photoTooHeavy = () =>
  new ApiError('too_large', 'The photo is over 5 MB.', { reason: 'photo_too_heavy' });

/** A body of unknown length is read here, and a phone can lose its signal halfway. */
function throwUnread(error: unknown): never {
  throw error instanceof ApiError ? error : new ApiError('invalid_input', 'The body was cut off.');
}

function limitTo(maxSize: number, refusal: () => ApiError): MiddlewareHandler {
  const limit = bodyLimit({ maxSize, onError: () => Promise.reject(refusal()) });
  // Hono's limit turns the body into a web stream. That is slow, and keeps the server from skipping
  // a refused body, so that it would drop the connection under the client's next request.
  return (c, next) => {
    if (c.req.header('Transfer-Encoding')) return limit(c, next).catch(throwUnread);
    return Number(c.req.header('Content-Length')) > maxSize ? Promise.reject(refusal()) : next();
  };
}

const jsonLimit = limitTo(
  MAX_JSON_BYTES,
  () => new ApiError('too_large', 'The body is over 64 KB.')
);
const photoLimit = limitTo(PHOTO.maxBytes + MULTIPART_FRAMING_BYTES, photoTooHeavy);

export const bodySize: MiddlewareHandler = (c, next) =>
  (c.req.path === '/media' ? photoLimit : jsonLimit)(c, next);
