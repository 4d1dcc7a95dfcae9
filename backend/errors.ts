import type { ErrorCode, ErrorDetails } from '../schemas/errors.ts';

/** A refusal that the caller is meant to see. The message is for developers; apps translate. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    { cause, ...details }: ErrorDetails & ErrorOptions = {}
  ) {
    super(message, { cause });
    this.code = code;
    this.details = details;
  }
}

/** Also for what belongs to someone else, so that an id never tells whether it exists. */
export const notFound = (thing: string) => new ApiError('not_found', `No such ${thing}.`);
