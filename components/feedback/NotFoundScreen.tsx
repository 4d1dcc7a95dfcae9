import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { useSignIn } from '@/state/sign-in';

import { EmptyState } from './EmptyState';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const home = useSignIn(({ person }) => `/${person?.role ?? ''}`);
  return (
    <Screen>
      <EmptyState
        scene="lost"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.home'), icon: 'home', onPress: () => router.replace(home) }}
      />
    </Screen>
  );
}
