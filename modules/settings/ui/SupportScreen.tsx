import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/components/layout/CardGrid';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { SettingsGroup } from '@/components/settings/SettingsGroup';

import { CommonQuestion } from './CommonQuestion';
import { SupportForm } from './SupportForm';

const TOPICS = ['answer', 'pin', 'mistake', 'trial', 'cancel'] as const;

export function SupportScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen width="wide" header={<Header title={t('support.title')} back="/parent/settings" />}>
      <CardGrid>
        <SettingsGroup key="form" title={t('support.write')}>
          <SupportForm />
        </SettingsGroup>
        <SettingsGroup key="questions" title={t('questions.title')}>
          {TOPICS.map((topic) => (
            <CommonQuestion
              key={topic}
              question={t(`questions.${topic}.question`)}
              answer={t(`questions.${topic}.answer`)}
            />
          ))}
        </SettingsGroup>
      </CardGrid>
    </Screen>
  );
}
