import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { useFamily } from '@/modules/auth/data/useFamily';

export function SignInGuide() {
  const { t } = useTranslation('children');
  const code = useFamily().data?.familyCode;
  if (!code) return null;
  return <Notice icon="key" title={t('guide.title')} message={t('guide.message', { code })} />;
}
