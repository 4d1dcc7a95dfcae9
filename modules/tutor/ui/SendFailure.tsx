import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

type Props = { error: unknown; onRetry?: () => void };

/** Why the tutor didn't answer. Never a dialog: a sheet may be open, and iOS shows one at a time. */
export function SendFailure({ error, onRetry }: Props) {
  const { t } = useTranslation();
  const message = useErrorMessage()(error);

  return (
    <Notice
      tone="amber"
      icon={isApiError(error, 'tutor_timeout') ? 'clock' : undefined}
      message={message}
      action={onRetry && { label: t('retry'), onPress: onRetry }}
    />
  );
}
