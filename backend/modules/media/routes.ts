import { Hono } from 'hono';
import type { Deps } from '../../deps.ts';
import { childOnly, parentOrChild } from '../../middleware/signed-in.ts';
import { requireConsent } from '../family/consent.ts';
import { cleanPhoto } from './clean-photo.ts';
import { readPhoto, storePhoto } from './photos.ts';
import { receiveUpload } from './receive-upload.ts';
import { uploadLimits } from './upload-limits.ts';

export const mediaRoutes = (deps: Deps) =>
  new Hono()
    .post('/media', childOnly(deps), uploadLimits(deps), receiveUpload, async (c) => {
      await requireConsent(deps.db, c.var.familyId);
      const jpeg = await cleanPhoto(c.var.upload);
      return c.json({ imageKey: await storePhoto(deps, c.var.childId, jpeg) }, 201);
    })
    .get('/media/:key', parentOrChild(deps), async (c) =>
      c.body(await readPhoto(deps, c.var, c.req.param('key')), 200, {
        'Content-Type': 'image/jpeg',
      })
    );
