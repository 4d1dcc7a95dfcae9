import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { ERROR_STATUS, type ErrorBody } from '../../schemas/errors.ts';
import { ApiError } from '../errors.ts';

function toApiError(error: Error) {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException) return new ApiError('invalid_input', error.message);
  return new ApiError('internal', 'Something went wrong on our side.');
}

export const errorReply: ErrorHandler = (error, c) => {
  const { code, message, details } = toApiError(error);
  if (details.retryAfterSeconds) c.header('Retry-After', String(details.retryAfterSeconds));
  const body: ErrorBody = { error: { code, message, requestId: c.get('requestId'), ...details } };
  return c.json(body, ERROR_STATUS[code]);
};
