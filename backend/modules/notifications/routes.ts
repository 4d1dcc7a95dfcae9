import { Hono } from 'hono';
import { deviceSchema } from '../../../schemas/notifications.ts';
import type { Deps } from '../../deps.ts';
import { parentOnly } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';

export const deviceRoutes = (deps: Deps) =>
  new Hono()
    .put('/devices', parentOnly(deps), valid('json', deviceSchema), async (c) => {
      const { platform, token } = c.req.valid('json');
      // REPLACE drops both this sign-in's last token and this token's last owner.
      await deps.db.run('REPLACE INTO devices (signInHash, platform, token) VALUES (?)', [
        [c.var.tokenHash, platform, token],
      ]);
      return c.json({});
    })
    .delete('/devices', parentOnly(deps), async (c) => {
      await deps.db.run('DELETE FROM devices WHERE signInHash = ?', [c.var.tokenHash]);
      return c.json({});
    });
