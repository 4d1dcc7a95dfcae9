import { api, ApiError, unwrap } from '@/lib/api';
import { revoke } from '@/lib/api/revocations';
import { bearer } from '@/lib/api/transport';
import { useServices } from '@/lib/services';
import { useAction } from '@/lib/useAction';
import { rememberFacebookFamily, usePreferences } from '@/state/preferences';

import { useParentSignIn } from './useParentSignIn';

/**
 * Facebook has no dependable account chooser. When a parent asks for another account and gets the
 * last one back, the sign-in is held until they keep or drop it.
 */
export function useFacebookSignIn() {
  const { facebook, secureStore } = useServices();
  const { defaults, enter } = useParentSignIn();

  const attempt = useAction({
    gcTime: 0,
    mutationFn: async ({ anotherAccount }: { anotherAccount: boolean }) => {
      const { sharedWithChildren, facebookFamilyId } = usePreferences.getState();
      // The browser stays logged in, which would let a child in as the parent with one tap.
      const login = await facebook.signIn({ reauthenticate: anotherAccount || sharedWithChildren });
      if (login.status === 'cancelled') return null;
      if (login.status === 'failed')
        throw new ApiError('unavailable', { reason: 'facebook_refused' });

      const json = { accessToken: login.accessToken, ...defaults() };
      const { token } = await unwrap(api.auth.facebook.$post({ json }));
      const family = await unwrap(api.family.$get({}, { headers: bearer(token) }));
      if (anotherAccount && family.id === facebookFamilyId) {
        return { heldToken: token };
      }
      rememberFacebookFamily(family.id);
      await enter(token);
      return null;
    },
  });

  const settle = (action: (token: string) => unknown) => () => {
    if (attempt.data) action(attempt.data.heldToken);
    attempt.reset();
  };

  return {
    attempt,
    sameAccount: Boolean(attempt.data),
    keep: settle(enter),
    drop: settle((token) => revoke(secureStore, token)),
  };
}
