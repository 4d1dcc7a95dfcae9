import { Hono } from 'hono';
import { reportSchema, supportRequestSchema } from '../../../schemas/support.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly, parentOrChild } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { reportReply, sendSupportRequest } from './support-mail.ts';

export const supportRoutes = (deps: Deps) =>
  new Hono()
    .post('/support', parentOnly(deps), valid('json', supportRequestSchema), async (c) => {
      await sendSupportRequest(deps, c.var.familyId, c.req.valid('json'));
      return c.json({});
    })
    .post('/reports', parentOrChild(deps), valid('json', reportSchema), async (c) => {
      await reportReply(deps, c.var, c.req.valid('json'));
      return c.json({});
    });
