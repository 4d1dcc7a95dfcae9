import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';

/** Puts any failure into the reader's language, by its exact reason where the server gave one. */
export function useErrorMessage() {
  const { t } = useTranslation('errors');
  return (error: unknown): string => {
    if (!(error instanceof ApiError)) return t('codes.internal');
    const { reason, retryAfterSeconds } = error.details;
    if (reason) return t(`reasons.${reason}`);
    if (error.code === 'rate_limited' && retryAfterSeconds) {
      return t('retryIn', { count: Math.ceil(retryAfterSeconds / 60) });
    }
    return t(`codes.${error.code}`);
  };
}
