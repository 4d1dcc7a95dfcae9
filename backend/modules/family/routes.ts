import { Hono } from 'hono';
import { emailProofSchema } from '../../../schemas/auth.ts';
import { familyChangesSchema } from '../../../schemas/family.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { redeemEmailCode } from '../auth/email-codes.ts';
import { setEmailSignIn } from '../auth/parent-sign-in.ts';
import { recordConsent } from './consent.ts';
import { exportFamily } from './export.ts';
import { changeFamily, deleteFamily, readFamily, regenerateCode } from './families.ts';

export function familyRoutes(deps: Deps) {
  const current = (familyId: string) => readFamily(deps.db, familyId, deps.clock.now());

  return new Hono()
    .get('/family', parentOnly(deps), async (c) => c.json(await current(c.var.familyId)))
    .patch('/family', parentOnly(deps), valid('json', familyChangesSchema), async (c) => {
      await deps.db.transaction((tx) => changeFamily(tx, c.var.familyId, c.req.valid('json')));
      return c.json(await current(c.var.familyId));
    })
    .delete('/family', parentOnly(deps), async (c) => {
      await deps.db.transaction((tx) => deleteFamily(tx, c.var.familyId));
      return c.json({});
    })
    .get('/family/export', parentOnly(deps), async (c) =>
      c.body(await exportFamily(deps, c.var.familyId), 200, {
        'Content-Type': 'application/zip',
        'Content-Disposition': 'attachment; filename="askling-family.zip"',
      })
    )
    .post('/family/consent', parentOnly(deps), async (c) => {
      await recordConsent(deps.db, c.var.familyId, deps.clock.now());
      return c.json(await current(c.var.familyId));
    })
    .post('/family/code', parentOnly(deps), async (c) => {
      await deps.db.transaction((tx) => regenerateCode(tx, c.var.familyId));
      return c.json(await current(c.var.familyId));
    })
    .post('/family/email', parentOnly(deps), valid('json', emailProofSchema), async (c) => {
      const proof = c.req.valid('json');
      await redeemEmailCode(deps, proof, (tx) => setEmailSignIn(tx, c.var.familyId, proof.email));
      return c.json(await current(c.var.familyId));
    });
}
