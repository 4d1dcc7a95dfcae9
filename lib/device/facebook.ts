import { AuthRequest, ResponseType, type AuthSessionResult } from 'expo-auth-session';

import type { FacebookLogin, FacebookResult } from '@/lib/services';

// The library's own Facebook provider is deprecated, and tied to a retired Graph version.
const DISCOVERY = { authorizationEndpoint: 'https://www.facebook.com/v26.0/dialog/oauth' };

function toResult(result: AuthSessionResult): FacebookResult {
  if (result.type !== 'success' && result.type !== 'error') return { status: 'cancelled' };
  if (result.error?.code === 'access_denied') return { status: 'cancelled' };
  if (result.error || !result.authentication) return { status: 'failed' };
  return { status: 'authorized', accessToken: result.authentication.accessToken };
}

async function authorize(appId: string, reauthenticate: boolean) {
  const request = new AuthRequest({
    clientId: appId,
    // Facebook returns to an app by this address and no other.
    redirectUri: `fb${appId}://authorize`,
    responseType: ResponseType.Token,
    scopes: ['public_profile', 'email'],
    usePKCE: false,
    extraParams: reauthenticate ? { auth_type: 'reauthenticate' } : {},
  });
  return toResult(await request.promptAsync(DISCOVERY, { preferEphemeralSession: reauthenticate }));
}

export function createFacebookLogin(appId: string | undefined): FacebookLogin {
  const failed: FacebookResult = { status: 'failed' };
  return {
    available: Boolean(appId),
    signIn: ({ reauthenticate }) =>
      appId ? authorize(appId, reauthenticate).catch(() => failed) : Promise.resolve(failed),
  };
}
