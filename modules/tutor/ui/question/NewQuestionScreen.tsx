import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryView } from '@/components/feedback/QueryView';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { useSubjects } from '@/modules/subjects/data/useSubjects';

import { NewQuestion } from './NewQuestion';

export function NewQuestionScreen() {
  const { t } = useTranslation('tutor', { keyPrefix: 'ask' });
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const subjects = useSubjects();
  const subject = subjects.data?.find(({ id }) => id === subjectId);
  if (subject) return <NewQuestion key={subject.id} subject={subject} />;

  return (
    <Screen header={<Header title={t('title')} back="/child" />}>
      <QueryView query={subjects}>
        {() => (
          <EmptyState
            scene="lost"
            title={t('gone.title')}
            message={t('gone.message')}
            action={{ label: t('gone.action'), onPress: () => router.dismissTo('/child') }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
