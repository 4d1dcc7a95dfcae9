import { defineMiddleware } from 'hono/handler';
import { DAY } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import type { Viewer } from '../auth/sign-ins.ts';
import { refund, spend, type RateLimit } from '../limits/rate-limit.ts';

const UPLOADS: RateLimit = { name: 'photos a family a day', max: 200, windowMs: DAY };

export const uploadLimits = (deps: Deps) =>
  defineMiddleware<{ Variables: Pick<Viewer, 'familyId'> }>(async (c, next) => {
    await spend(deps, UPLOADS, c.var.familyId);
    await next();
    // Retries during a fault of ours must not use up the day.
    if (c.res.status >= 500) await refund(deps, UPLOADS, c.var.familyId);
  });
