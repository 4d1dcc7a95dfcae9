import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { goBack } from '@/lib/navigation';

import { useChildren } from '../data/useChildren';
import { ChildForm } from './ChildForm';

export function EditChildScreen() {
  const { t } = useTranslation('children');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useChildren();
  const listed = query.data?.find((child) => child.id === id);

  // The form keeps the child that it opened with, whatever becomes of the list meanwhile.
  const [child, setChild] = useState(listed);
  if (listed && listed.id !== child?.id) setChild(listed);
  if (child) return <ChildForm key={child.id} child={child} />;

  return (
    <Screen header={<Header title={t('form.editTitle')} back="/parent" />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            scene="lost"
            title={t('gone.title')}
            message={t('gone.message')}
            action={{ label: t('gone.action'), onPress: () => goBack('/parent') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
