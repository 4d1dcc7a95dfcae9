import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { isApiError } from '@/lib/api';

import { useRoster } from '../data/useRoster';
import { AuthScaffold } from './AuthScaffold';
import { ChildPicker } from './ChildPicker';
import { FamilyCodeForm } from './FamilyCodeForm';

export function ChildSignInScreen() {
  const { t } = useTranslation('auth');
  const { familyCode, roster } = useRoster();
  const codeChanged = isApiError(roster.error, 'not_found');
  const step = familyCode && !codeChanged ? 'picker' : 'code';

  return (
    <AuthScaffold back="/" title={t(`${step}.title`)} subtitle={t(`${step}.subtitle`)}>
      {codeChanged && <Notice tone="amber" message={t('code.changed')} />}
      {step === 'code' ? <FamilyCodeForm /> : <ChildPicker roster={roster} />}
    </AuthScaffold>
  );
}
