import { useMutation } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';

import { familyQuery } from './useFamily';

export function useConsent() {
  return useMutation({
    mutationFn: () => unwrap(api.family.consent.$post({ json: {} })),
    onSuccess: () => {
      queryClient.setQueryData(
        familyQuery.queryKey,
        (family) => family && { ...family, consented: true }
      );
    },
  });
}
