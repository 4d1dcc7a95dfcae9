import { api, unwrap } from '@/lib/api';
import { useAction } from '@/lib/useAction';

import { showSaved } from './useFamily';

export function useConsent() {
  return useAction({
    mutationFn: () => unwrap(api.family.consent.$post()),
    onSuccess: ({ consented }) => showSaved({ consented }),
  });
}
