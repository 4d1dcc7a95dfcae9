import { Hono } from 'hono';
import { summaryFilterSchema } from '../../../schemas/summary.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { readWeekSummary } from './week-summary.ts';

export const summaryRoutes = (deps: Deps) =>
  new Hono().get('/summary', parentOnly(deps), valid('query', summaryFilterSchema), async (c) => {
    const { weekStart } = c.req.valid('query');
    return c.json(await readWeekSummary(deps.db, c.var.familyId, deps.clock.now(), weekStart));
  });
