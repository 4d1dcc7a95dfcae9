import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

import { Notice } from './Notice';

type Props = { error: unknown; onRetry?: () => unknown };

/** Says why a request failed. Draws nothing while there is no error. */
export function ErrorNotice({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage();
  if (!error) return null;
  return (
    <Notice
      tone="red"
      message={errorMessage(error)}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
