import { errorBodySchema, type ErrorCode, type ErrorDetails } from '@/schemas/errors';

/** The server's codes, and the three ways in which no answer arrives. */
type FailureCode = ErrorCode | 'offline' | 'unreachable' | 'timeout';

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly details: ErrorDetails;

  constructor(code: FailureCode, details: ErrorDetails = {}) {
    super(code);
    this.name = 'ApiError';
    this.code = code;
    this.details = details;
  }
}

/** Whether this is an API error with one of these codes. */
export function isApiError(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** A deletion's `catch`: another device, or a try whose answer was lost, may have done it already. */
export function alreadyGone(error: unknown): null {
  if (isApiError(error, 'not_found')) return null;
  throw error;
}

export function errorFromReply(body: string): ApiError {
  try {
    const { error } = errorBodySchema.parse(JSON.parse(body));
    return new ApiError(error.code, error);
  } catch {
    // Not the backend's own answer: a proxy's error page, for one.
    return new ApiError('unreachable');
  }
}
