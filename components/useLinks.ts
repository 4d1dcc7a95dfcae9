import { useTranslation } from 'react-i18next';

import { legalPageUrl } from '@/lib/api';
import { useLocale } from '@/lib/i18n';
import { useServices } from '@/lib/services';
import { showToast } from '@/state/toast';

/** Opens a page or the system's settings, and says so when it won't open. */
export function useLinks() {
  const { t } = useTranslation();
  const { links } = useServices();
  const locale = useLocale();

  async function openPage(url: string) {
    const { status } = await links.openPage(url);
    if (status === 'failed') showToast(t('pageFailed'), 'error');
  }
  async function openSettings() {
    const { status } = await links.openSettings();
    if (status === 'failed') showToast(t('settingsFailed'), 'error');
  }

  const openLegalPage = (page: 'privacy' | 'terms') => openPage(legalPageUrl(page, locale));

  return { openPage, openLegalPage, openSettings };
}
