import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

/** Databases and parsers quote their input in messages, and that input may be a child's words. */
const quotesInput = (error: Error) =>
  'sql' in error || error instanceof SyntaxError || error.name === 'ZodError';

function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: quotesInput(error) ? undefined : error.message,
    stack: error.stack?.replace(error.message, ''),
    cause: describeError(error.cause),
  };
}

export const createLog = (destination?: DestinationStream): Log =>
  pino({ serializers: { err: describeError } }, destination);
