import { api, unwrap } from '@/lib/api';
import { useLocale } from '@/lib/i18n';
import { useAction } from '@/lib/useAction';
import type { EmailProof } from '@/schemas/auth';

import { useParentSignIn } from './useParentSignIn';

export function useSendCode() {
  const locale = useLocale();
  return useAction({
    mutationFn: (email: string) => unwrap(api.auth.email.start.$post({ json: { email, locale } })),
  });
}

export function useEmailSignIn() {
  const { defaults, enter } = useParentSignIn();
  return async (proof: EmailProof) => {
    const { token } = await unwrap(
      api.auth.email.verify.$post({ json: { ...proof, ...defaults() } })
    );
    await enter(token);
  };
}
