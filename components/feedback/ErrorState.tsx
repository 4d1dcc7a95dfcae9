import { useTranslation } from 'react-i18next';

import { isApiError } from '@/lib/api/errors';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

import { EmptyState } from './EmptyState';

type Props = { error: unknown; onRetry: () => unknown };

export function ErrorState({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const errorMessage = useErrorMessage();
  return (
    <EmptyState
      scene={isApiError(error, 'offline') ? 'offline' : 'error'}
      title={t('loadFailed')}
      message={errorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh-cw', variant: 'soft', onPress: onRetry }}
    />
  );
}
