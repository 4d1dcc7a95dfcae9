import { Hono } from 'hono';
import {
  childLookupSchema,
  childSignInSchema,
  emailStartSchema,
  emailVerifySchema,
  facebookSignInSchema,
} from '../../../schemas/auth.ts';
import { MAX_NAME_LENGTH } from '../../../schemas/limits.ts';
import type { Deps } from '../../deps.ts';
import { ApiError } from '../../errors.ts';
import { bearerToken } from '../../middleware/signed-in.ts';
import { valid } from '../../middleware/valid.ts';
import { lookUpChildren, signInChild } from './child-sign-in.ts';
import { clientAddress } from './client-address.ts';
import { redeemEmailCode, sendEmailCode } from './email-codes.ts';
import { signInParent } from './parent-sign-in.ts';
import { hashToken } from './sign-ins.ts';

export const authRoutes = (deps: Deps) =>
  new Hono()
    .post('/auth/email/start', valid('json', emailStartSchema), async (c) => {
      const { email, locale } = c.req.valid('json');
      await sendEmailCode(deps, email, locale, clientAddress(c, deps.settings));
      return c.json({});
    })
    .post('/auth/email/verify', valid('json', emailVerifySchema), async (c) => {
      const { email, code, locale, timezone } = c.req.valid('json');
      const parent = { displayName: '', email, locale, timezone };
      const token = await redeemEmailCode(deps, { email, code }, (tx) =>
        signInParent(tx, { provider: 'email', account: email }, parent, deps.clock.now())
      );
      return c.json({ token });
    })
    .post('/auth/facebook', valid('json', facebookSignInSchema), async (c) => {
      if (!deps.facebook) throw new ApiError('not_configured', 'Facebook sign-in is not set up.');
      const { accessToken, locale, timezone } = c.req.valid('json');
      const user = await deps.facebook.identify(accessToken);
      if (!user) {
        throw new ApiError('invalid_input', 'Facebook did not confirm this token.', {
          reason: 'facebook_refused',
        });
      }
      const displayName = Array.from(user.name.normalize()).slice(0, MAX_NAME_LENGTH).join('');
      const parent = { displayName, email: user.email, locale, timezone };
      const token = await deps.db.transaction((tx) =>
        signInParent(tx, { provider: 'facebook', account: user.id }, parent, deps.clock.now())
      );
      return c.json({ token });
    })
    .post('/auth/signout', async (c) => {
      const token = bearerToken(c);
      if (token) await deps.db.run('DELETE FROM sign_ins WHERE tokenHash = ?', [hashToken(token)]);
      return c.json({});
    })
    .post('/child/lookup', valid('json', childLookupSchema), async (c) => {
      const { familyCode } = c.req.valid('json');
      const children = await lookUpChildren(deps, familyCode, clientAddress(c, deps.settings));
      return c.json({ children });
    })
    .post('/child/signin', valid('json', childSignInSchema), async (c) => {
      const token = await signInChild(deps, c.req.valid('json'), clientAddress(c, deps.settings));
      return c.json({ token });
    });
