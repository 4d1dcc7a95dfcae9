import { Hono } from 'hono';
import { z } from 'zod';
import { reason } from '../../../schemas/errors.ts';
import { PHOTO } from '../../../schemas/limits.ts';
import type { Deps } from '../../deps.ts';
import { photoTooHeavy } from '../../middleware/body-size.ts';
import { childOnly, parentOrChild } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { assertConsent } from '../family/consent.ts';
import { cleanPhoto } from './clean-photo.ts';
import { readPhoto, storePhoto } from './photos.ts';
import { uploadLimits } from './upload-limits.ts';

const uploadSchema = z.object({ file: z.file(reason('required')).min(1, reason('photo_damaged')) });

export const mediaRoutes = (deps: Deps) =>
  new Hono()
    .post('/media', childOnly(deps), uploadLimits(deps), valid('form', uploadSchema), async (c) => {
      await assertConsent(deps.db, c.var.familyId);
      const { file } = c.req.valid('form');
      if (file.size > PHOTO.maxBytes) throw photoTooHeavy();
      const jpeg = await cleanPhoto(new Uint8Array(await file.arrayBuffer()));
      return c.json({ imageKey: await storePhoto(deps, c.var.childId, jpeg) }, 201);
    })
    .get('/media/:key', parentOrChild(deps), async (c) =>
      c.body(await readPhoto(deps, c.var, c.req.param('key')), 200, {
        'Content-Type': 'image/jpeg',
      })
    );
