import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/feedback/Dialog';
import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { isApiError } from '@/lib/api';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';

type Props = { error: unknown; onDismiss: () => void; onRetry?: () => void };

/** Why the tutor didn't answer. What only a parent can mend comes with no price and no link. */
export function SendFailure({ error, onDismiss, onRetry }: Props) {
  const { t } = useTranslation(['tutor', 'common']);
  const message = useErrorMessage()(error);

  if (isApiError(error, 'sessions_used_up', 'consent_needed')) {
    return (
      <Dialog
        visible
        icon="lock"
        tone="violet"
        title={message}
        message={t('blocked.message')}
        onClose={onDismiss}
      >
        <Button label={t('blocked.ok')} onPress={onDismiss} />
      </Dialog>
    );
  }
  return (
    <Notice
      tone="amber"
      icon={isApiError(error, 'tutor_timeout') ? 'clock' : undefined}
      message={message}
      action={onRetry && { label: t('common:retry'), onPress: onRetry }}
    />
  );
}
