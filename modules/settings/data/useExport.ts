import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { API_URL, authHeaders } from '@/lib/api';
import { useServices } from '@/lib/services';
import { showToast } from '@/state/toast';

export function useExport() {
  const { t } = useTranslation('settings');
  const { sharing } = useServices();
  return useMutation({
    mutationFn: () =>
      sharing.shareDownload({
        url: `${API_URL}/family/export`,
        headers: authHeaders(),
        fileName: 'askling-family.zip',
        mimeType: 'application/zip',
      }),
    onSuccess: ({ status }) => {
      if (status === 'failed') showToast(t('export.failed'), 'error');
    },
  });
}
