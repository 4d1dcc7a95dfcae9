import { setTimeout as sleep } from 'node:timers/promises';
import type { Context, Next } from 'hono';
import { defineMiddleware } from 'hono/handler';
import pLimit from 'p-limit';
import { DAY, SECOND } from '../../clock.ts';
import type { Deps } from '../../deps.ts';
import type { Viewer } from '../auth/sign-ins.ts';
import { refund, spend, type RateLimit } from '../limits/rate-limit.ts';

const UPLOADS: RateLimit = { name: 'photos a family a day', max: 200, windowMs: DAY };

// A body that waits here stays in the network's buffers instead of our memory.
const inTurn = pLimit(3);
const SLOW_UPLOAD_MS = 2 * SECOND;

/** A slow line gives its place up until its body is in, and so holds no other upload back. */
async function receiveInTurn(c: Context, next: Next) {
  const arrival = () => Promise.allSettled([c.req.arrayBuffer()]);
  const wasQuick = await inTurn(async () => {
    const arrived = await Promise.race([arrival(), sleep(SLOW_UPLOAD_MS, false)]);
    if (arrived) await next();
    return arrived;
  });
  if (wasQuick) return;
  await arrival();
  await inTurn(next);
}

export const uploadLimits = (deps: Deps) =>
  defineMiddleware<{ Variables: Pick<Viewer, 'familyId'> }>(async (c, next) => {
    await spend(deps, UPLOADS, c.var.familyId);
    await receiveInTurn(c, next);
    // Retries during a fault of ours must not use up the day.
    if (c.res.status >= 500) await refund(deps, UPLOADS, c.var.familyId);
  });
