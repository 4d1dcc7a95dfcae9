import type { Context } from 'hono';
import { defineMiddleware } from 'hono/handler';
import type { Deps } from '../deps.ts';
import { ApiError } from '../errors.ts';
import { findSignIn, type SignIn } from '../modules/auth/sign-ins.ts';

export const bearerToken = (c: Context) =>
  /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];

function requireSignIn<Variables extends SignIn>(deps: Deps, role?: 'parent' | 'child') {
  return defineMiddleware<{ Variables: Variables }>(async (c, next) => {
    const token = bearerToken(c);
    const signIn = token && (await findSignIn(deps.db, token, deps.clock.now()));
    if (!signIn) throw new ApiError('signed_out', 'Sign in first.');
    if (role && role !== (signIn.childId ? 'child' : 'parent')) {
      throw new ApiError('wrong_role', `Only a ${role} can do this.`);
    }
    c.set('tokenHash', signIn.tokenHash);
    c.set('familyId', signIn.familyId);
    c.set('childId', signIn.childId);
    await next();
  });
}

export const parentOnly = (deps: Deps) => requireSignIn<SignIn & { childId: null }>(deps, 'parent');
export const childOnly = (deps: Deps) => requireSignIn<SignIn & { childId: string }>(deps, 'child');
export const parentOrChild = (deps: Deps) => requireSignIn<SignIn>(deps);
