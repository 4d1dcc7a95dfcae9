import { useTranslation } from 'react-i18next';

import { REASONS } from '@/schemas/errors';

/** Translates a schema's message, which is the key of a reason. */
export function useValidationMessage() {
  const { t } = useTranslation('errors');
  return (message: string | undefined): string => {
    const reason = REASONS.find((key) => key === message);
    return reason ? t(`reasons.${reason}`) : t('codes.invalid_input');
  };
}
