import { useMutation } from '@tanstack/react-query';
import type { z } from 'zod';

import { api, unwrap } from '@/lib/api';
import { useLocale } from '@/lib/i18n';
import type { emailProofSchema } from '@/schemas/auth';

import { useParentSignIn } from './useParentSignIn';

export type EmailProof = z.infer<typeof emailProofSchema>;

export function useSendCode() {
  const locale = useLocale();
  return useMutation({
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
