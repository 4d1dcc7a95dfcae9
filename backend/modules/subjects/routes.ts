import { Hono } from 'hono';
import { newSubjectSchema, subjectChangesSchema } from '../../../schemas/subjects.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly, parentOrChild } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { addSubject, changeSubject, listSubjects, removeSubject } from './subjects.ts';

export const subjectRoutes = (deps: Deps) =>
  new Hono()
    .get('/subjects', parentOrChild(deps), async (c) => {
      const subjects = await listSubjects(deps.db, c.var.familyId);
      const isParent = c.var.childId === null;
      return c.json({ subjects: subjects.filter(({ hidden }) => isParent || !hidden) });
    })
    .post('/subjects', parentOnly(deps), valid('json', newSubjectSchema), async (c) => {
      const { name } = c.req.valid('json');
      const id = await deps.db.transaction((tx) => addSubject(tx, c.var.familyId, name));
      return c.json({ id }, 201);
    })
    .patch('/subjects/:id', parentOnly(deps), valid('json', subjectChangesSchema), async (c) => {
      await deps.db.transaction((tx) =>
        changeSubject(tx, c.var.familyId, c.req.param('id'), c.req.valid('json'))
      );
      return c.json({});
    })
    .delete('/subjects/:id', parentOnly(deps), async (c) => {
      const result = await deps.db.transaction((tx) =>
        removeSubject(tx, c.var.familyId, c.req.param('id'), deps.clock.now())
      );
      return c.json({ result });
    });
