import { useTranslation } from 'react-i18next';

import { download } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useServices } from '@/lib/services';
import { useAction } from '@/lib/useAction';
import { showToast } from '@/state/toast';

export function useExport() {
  const { t } = useTranslation('settings');
  const errorMessage = useErrorMessage();
  const { sharing } = useServices();
  return useAction({
    mutationFn: async () =>
      sharing.share({
        name: 'askling-family.zip',
        mimeType: 'application/zip',
        content: await download('/family/export'),
      }),
    onSuccess: ({ status }) => {
      if (status === 'failed') showToast(t('export.failed'), 'error');
    },
    onError: (error) => showToast(errorMessage(error), 'error'),
  });
}
