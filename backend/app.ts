import { Hono } from 'hono';
import { requestId } from 'hono/request-id';
import { secureHeaders } from 'hono/secure-headers';
import type { Deps } from './deps.ts';
import { notFound } from './errors.ts';
import { bodySize } from './middleware/body-size.ts';
import { errorReply } from './middleware/error-reply.ts';
import { noStore } from './middleware/no-store.ts';
import { requestLog } from './middleware/request-log.ts';
import { authRoutes } from './modules/auth/routes.ts';
import { billingRoutes } from './modules/billing/routes.ts';
import { childrenRoutes } from './modules/children/routes.ts';
import { familyRoutes } from './modules/family/routes.ts';
import { legalRoutes } from './modules/legal/routes.ts';
import { mediaRoutes } from './modules/media/routes.ts';
import { deviceRoutes } from './modules/notifications/routes.ts';
import { sessionRoutes } from './modules/sessions/routes.ts';
import { subjectRoutes } from './modules/subjects/routes.ts';
import { summaryRoutes } from './modules/summary/routes.ts';
import { supportRoutes } from './modules/support/routes.ts';
import { transcriptRoutes } from './modules/transcripts/routes.ts';
import { tutorRoutes } from './modules/tutor/routes.ts';

export const createApp = (deps: Deps) =>
  new Hono()
    .use(requestId({ limitLength: 64 }), requestLog(deps.log), secureHeaders(), noStore, bodySize)
    .onError(errorReply)
    .notFound((c) => errorReply(notFound('route'), c))
    .get('/health', async (c) => {
      await deps.db.one('SELECT 1');
      return c.json({ status: 'ok' });
    })
    .route('/', authRoutes(deps))
    .route('/', familyRoutes(deps))
    .route('/', childrenRoutes(deps))
    .route('/', subjectRoutes(deps))
    .route('/', sessionRoutes(deps))
    .route('/', tutorRoutes(deps))
    .route('/', transcriptRoutes(deps))
    .route('/', summaryRoutes(deps))
    .route('/', mediaRoutes(deps))
    .route('/', supportRoutes(deps))
    .route('/', legalRoutes(deps))
    .route('/', billingRoutes(deps))
    .route('/', deviceRoutes(deps));

export type AppType = ReturnType<typeof createApp>;
