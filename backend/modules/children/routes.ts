import { Hono } from 'hono';
import { childChangesSchema, newChildSchema } from '../../../schemas/children.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { addChild, changeChild, deleteChild } from './children.ts';
import { listChildren } from './progress.ts';

export const childrenRoutes = (deps: Deps) =>
  new Hono()
    .get('/children', parentOnly(deps), async (c) =>
      c.json({ children: await listChildren(deps.db, c.var.familyId, deps.clock.now()) })
    )
    .post('/children', parentOnly(deps), valid('json', newChildSchema), async (c) =>
      c.json({ id: await addChild(deps, c.var.familyId, c.req.valid('json')) }, 201)
    )
    .patch('/children/:id', parentOnly(deps), valid('json', childChangesSchema), async (c) => {
      await changeChild(deps, c.var.familyId, c.req.param('id'), c.req.valid('json'));
      return c.json({});
    })
    .delete('/children/:id', parentOnly(deps), async (c) => {
      await deleteChild(deps, c.var.familyId, c.req.param('id'));
      return c.json({});
    });
