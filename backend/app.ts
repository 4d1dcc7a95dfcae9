import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import { secureHeaders } from 'hono/secure-headers';
import type { Deps } from './deps.ts';
import { notFound } from './errors.ts';
import { bodySize } from './middleware/body-size.ts';
import { errorReply } from './middleware/error-reply.ts';
import { noStore } from './middleware/no-store.ts';
import { requestLog } from './middleware/request-log.ts';

export const createApp = (deps: Deps) =>
  new Hono()
    .use(requestId({ limitLength: 64 }), requestLog(deps.log), secureHeaders(), noStore, bodySize)
    .onError(errorReply)
    .notFound((c) => errorReply(notFound('route'), c))
    .get('/health', async (c) => {
      await deps.db.one('SELECT 1');
      return c.json({ status: 'ok' });
    });

export type AppType = ReturnType<typeof createApp>;
