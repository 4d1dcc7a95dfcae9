import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { newMessageSchema } from '../../../schemas/sessions.ts';
import type { Deps } from '../../deps.ts';
import { childOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { createTurnTaker } from './turn/index.ts';

export function tutorRoutes(deps: Deps) {
  const takeTurn = createTurnTaker(deps);
  return new Hono()
    .post('/sessions/:id/messages', childOnly(deps), valid('json', newMessageSchema), async (c) => {
      const { familyId, childId } = c.var;
      const { id = randomUUID(), imageKey = null, text, inputMode } = c.req.valid('json');
      const message = { id, text, imageKey, inputMode };
      const request = { familyId, childId, sessionId: c.req.param('id'), message };
      return c.json(await takeTurn(request, c.req.raw.signal));
    })
    .post('/sessions/:id/reveal', childOnly(deps), async (c) => {
      const { familyId, childId } = c.var;
      const request = { familyId, childId, sessionId: c.req.param('id') };
      return c.json(await takeTurn(request, c.req.raw.signal));
    });
}
