import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SubjectDrawing } from '@/components/art/SubjectDrawing';
import { QueryView } from '@/components/feedback/QueryView';
import { CardGrid } from '@/components/layout/CardGrid';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { LinkRow } from '@/components/settings/LinkRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';

import { useSubjects } from '../data/useSubjects';
import { BuiltInSubjectRow } from './BuiltInSubjectRow';

export function SubjectsScreen() {
  const { t } = useTranslation('subjects');
  const query = useSubjects();
  return (
    <Screen
      width="wide"
      header={<Header title={t('title')} back="/parent/settings" />}
      onRefresh={() => query.refetch()}
    >
      <QueryView query={query}>
        {(subjects) => (
          <CardGrid>
            <SettingsGroup key="own" title={t('own.title')} note={t('own.note')}>
              {subjects
                .filter(({ builtIn }) => !builtIn)
                .map(({ id, name, hidden }) => (
                  <LinkRow
                    key={id}
                    leading={<SubjectDrawing subjectKey={null} size={40} />}
                    label={name}
                    description={hidden ? t('hidden') : undefined}
                    onPress={() => router.navigate(`/parent/subjects/${id}`)}
                  />
                ))}
              <LinkRow
                icon="plus"
                tone="green"
                label={t('add')}
                onPress={() => router.navigate('/parent/subjects/new')}
              />
            </SettingsGroup>
            <SettingsGroup key="built-in" title={t('builtIn.title')} note={t('builtIn.note')}>
              {subjects
                .filter(({ builtIn }) => builtIn)
                .map((subject) => (
                  <BuiltInSubjectRow key={subject.id} subject={subject} />
                ))}
            </SettingsGroup>
          </CardGrid>
        )}
      </QueryView>
    </Screen>
  );
}
