import { useMutation } from '@tanstack/react-query';

import { api, isApiError, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { useServices } from '@/lib/services';
import { signIn } from '@/state/sign-in';

import type { RosterChild } from './useRoster';

export function useChildSignIn(familyCode: string, { id, name }: RosterChild) {
  const services = useServices();
  return useMutation({
    // The PIN is this mutation's variable, and must not linger in the cache.
    gcTime: 0,
    mutationFn: async (pin: string) => {
      const { token } = await unwrap(
        api.child.signin.$post({ json: { familyCode, childId: id, pin } })
      );
      await signIn(services, token, { role: 'child', id, name });
    },
    onSuccess: () => services.haptics.play('success'),
    onError: (error) => {
      services.haptics.play('error');
      if (isApiError(error, 'not_found'))
        void queryClient.invalidateQueries({ queryKey: ['roster'] });
    },
  });
}
