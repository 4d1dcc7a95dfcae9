import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { SegmentedControl } from '@/components/forms/SegmentedControl';
import { IconDisc } from '@/components/layout/IconDisc';
import { LOCALE_OPTIONS, useLocale } from '@/lib/i18n';
import { chooseLocale } from '@/state/preferences';
import { useSignIn } from '@/state/sign-in';

import { AuthScaffold } from './AuthScaffold';
import { PersonButton } from './PersonButton';
import { SampleChat } from './SampleChat';

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const locale = useLocale();
  const endedFor = useSignIn((signIn) => signIn.endedFor);

  return (
    <AuthScaffold
      title="Askling"
      subtitle={t('welcome.tagline')}
      extra={<SampleChat />}
      corner={
        <SegmentedControl
          glass
          label={t('welcome.language')}
          options={LOCALE_OPTIONS}
          value={locale}
          onChange={chooseLocale}
        />
      }
    >
      {endedFor && <Notice tone="amber" message={t(`welcome.ended.${endedFor}`)} />}
      <PersonButton
        picture={<IconDisc icon="users" />}
        label={t('welcome.parent')}
        hint={t('welcome.parentHint')}
        tone="green"
        onPress={() => router.navigate('/sign-in/parent')}
      />
      <PersonButton
        picture={<IconDisc icon="smile" tone="blue" />}
        label={t('welcome.child')}
        hint={t('welcome.childHint')}
        tone="blue"
        onPress={() => router.navigate('/sign-in/child')}
      />
    </AuthScaffold>
  );
}
