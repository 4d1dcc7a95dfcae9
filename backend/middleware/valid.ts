import { zValidator } from '@hono/zod-validator';
import type { z } from 'zod';
import { REASONS } from '../../schemas/errors.ts';
import { ApiError } from '../errors.ts';

/** Parses a part of the request, or refuses it and names the first field at fault. */
export const valid = <Target extends 'json' | 'query' | 'form', Schema extends z.ZodType>(
  target: Target,
  schema: Schema
) =>
  zValidator(target, schema, (result, c) => {
    // Hono reads any other body as {}, and a PATCH would then succeed and change nothing.
    if (target === 'json' && !/json/i.test(c.req.header('Content-Type') ?? '')) {
      throw new ApiError('invalid_input', 'Send the body as application/json.');
    }
    const issue = result.success ? undefined : result.error.issues[0];
    if (!issue) return;
    const field = issue.path.join('.') || undefined;
    throw new ApiError('invalid_input', `${field ?? 'body'}: ${issue.message}`, {
      field,
      reason: REASONS.find((reason) => reason === issue.message),
    });
  });
