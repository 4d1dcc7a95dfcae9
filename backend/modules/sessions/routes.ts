import { Hono } from 'hono';
import { newSessionSchema, profileChangesSchema } from '../../../schemas/sessions.ts';
import type { Deps } from '../../deps.ts';
import { childOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { finishSession } from './end-session.ts';
import { readProfile, rememberLessonLanguage } from './profile.ts';
import { startSession } from './start-session.ts';

export const sessionRoutes = (deps: Deps) =>
  new Hono()
    .get('/me', childOnly(deps), async (c) => c.json(await readProfile(deps.db, c.var.childId)))
    .patch('/me', childOnly(deps), valid('json', profileChangesSchema), async (c) => {
      await rememberLessonLanguage(deps.db, c.var.childId, c.req.valid('json').lessonLanguage);
      return c.json(await readProfile(deps.db, c.var.childId));
    })
    .post('/sessions', childOnly(deps), valid('json', newSessionSchema), async (c) =>
      c.json(await startSession(deps, c.var, c.req.valid('json')), 201)
    )
    .post('/sessions/:id/finish', childOnly(deps), async (c) =>
      c.json(await finishSession(deps, c.var.childId, c.req.param('id')))
    );
