import { Hono } from 'hono';
import { sessionFilterSchema } from '../../../schemas/transcripts.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly, parentOrChild } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { dismissAlert, listAlerts } from './alerts.ts';
import { listFinishedSessions } from './history.ts';
import { readTranscript } from './transcript.ts';

export const transcriptRoutes = (deps: Deps) =>
  new Hono()
    .get('/sessions', parentOnly(deps), valid('query', sessionFilterSchema), async (c) =>
      c.json(await listFinishedSessions(deps.db, c.var.familyId, c.req.valid('query')))
    )
    .get('/sessions/:id', parentOrChild(deps), async (c) =>
      c.json(await readTranscript(deps.db, c.var, c.req.param('id')))
    )
    .get('/alerts', parentOnly(deps), async (c) =>
      c.json({ alerts: await listAlerts(deps.db, c.var.familyId) })
    )
    .delete('/alerts/:sessionId', parentOnly(deps), async (c) => {
      await dismissAlert(deps.db, c.var.familyId, c.req.param('sessionId'));
      return c.json({});
    });
