import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services';
import { TRIAL_SESSIONS } from '@/schemas/limits';

import { useEmailSignIn } from '../data/useEmailSignIn';
import { AuthScaffold } from './AuthScaffold';
import { EmailCodeForm } from './EmailCodeForm';
import { FacebookButtons } from './FacebookButtons';

export function ParentSignInScreen() {
  const { t } = useTranslation('auth');
  const { facebook } = useServices();
  const signIn = useEmailSignIn();
  return (
    <AuthScaffold
      back="/"
      title={t('parent.title')}
      subtitle={t('parent.subtitle', { count: TRIAL_SESSIONS })}
    >
      <EmailCodeForm
        submitLabel={t('parent.submit')}
        onVerify={signIn}
        alternative={facebook.available && <FacebookButtons />}
      />
    </AuthScaffold>
  );
}
