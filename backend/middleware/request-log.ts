import { defineMiddleware } from 'hono/handler';
import { routePath } from 'hono/route';
import type { Log } from '../log.ts';

/** One line a request. It names the route's pattern, and never the address, body or headers. */
export const requestLog = (log: Log) =>
  defineMiddleware(async (c, next) => {
    const started = performance.now();
    await next();
    const line = {
      requestId: c.get('requestId'),
      method: c.req.method,
      route: routePath(c, -1),
      status: c.res.status,
      ms: Math.round(performance.now() - started),
    };
    if (line.status >= 500) log.error({ ...line, err: c.error }, 'request failed');
    else log.info(line, 'request');
  });
