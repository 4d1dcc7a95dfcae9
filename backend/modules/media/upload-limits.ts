import { setTimeout as sleep } from 'node:timers/promises';
import { defineMiddleware } from 'hono/handler';
import pLimit from 'p-limit';
import { DAY, SECOND } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import type { Viewer } from '../auth/sign-ins.ts';
import { refund, spend, type RateLimit } from '../limits/rate-limit.ts';

const UPLOADS: RateLimit = { name: 'photos a family a day', max: 200, windowMs: DAY };

// A body that waits here stays in the network's buffers instead of our memory.
const inTurn = pLimit(4);
const SLOW_UPLOAD_MS = 2 * SECOND;

/** Resolves to the function that gives the place up. A slow line loses it, and so blocks no one. */
const takePlace = () =>
  new Promise<() => void>((enter) => {
    void inTurn(() => Promise.race([new Promise<void>(enter), sleep(SLOW_UPLOAD_MS)]));
  });

export const uploadLimits = (deps: Deps) =>
  defineMiddleware<{ Variables: Pick<Viewer, 'familyId'> }>(async (c, next) => {
    await spend(deps, UPLOADS, c.var.familyId);
    const leave = await takePlace();
    await next().finally(leave);
    // Retries during a fault of ours must not use up the day.
    if (c.res.status >= 500) await refund(deps, UPLOADS, c.var.familyId);
  });
