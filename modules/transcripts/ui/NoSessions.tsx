import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';

type Props = { filtered: boolean; onShowAll: () => void };

export function NoSessions({ filtered, onShowAll }: Props) {
  const { t } = useTranslation('transcripts');
  const state = filtered ? 'noMatch' : 'empty';
  return (
    <EmptyState
      scene={filtered ? 'search' : 'sessions'}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
      action={{
        label: t(`${state}.action`),
        variant: 'soft',
        onPress: filtered ? onShowAll : () => router.navigate('/parent'),
      }}
    />
  );
}
