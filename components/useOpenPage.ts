import { useTranslation } from 'react-i18next';

import { legalPageUrl } from '@/lib/api';
import { useLocale } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { showToast } from '@/state/toast';

/** Opens pages in the browser, and says so when one won't open. */
export function useOpenPage() {
  const { t } = useTranslation();
  const { links } = useServices();
  const locale = useLocale();

  async function openPage(url: string) {
    const { status } = await links.openPage(url);
    if (status === 'failed') showToast(t('pageFailed'), 'error');
  }
  const openLegalPage = (page: 'privacy' | 'terms') => openPage(legalPageUrl(page, locale));

  return { openPage, openLegalPage };
}
