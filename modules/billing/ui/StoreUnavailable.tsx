import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';

type Props = { onRetry: () => unknown };

export function StoreUnavailable({ onRetry }: Props) {
  const { t } = useTranslation(['billing', 'common']);
  return (
    <EmptyState
      scene="offline"
      title={t('noStore.title')}
      message={t('noStore.message')}
      action={{ label: t('common:retry'), variant: 'soft', tone: 'violet', onPress: onRetry }}
    />
  );
}
