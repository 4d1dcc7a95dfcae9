import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/feedback/Dialog';
import { Button } from '@/components/forms/Button';
import { isApiError } from '@/lib/api';
import { useIsOnline } from '@/lib/connection';
import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { useDraft, type DraftPlace } from '@/state/drafts';

import type { Sender } from '../../data/useSendDraft';
import { isSendable } from '../../logic/draft';
import { SendFailure } from '../SendFailure';

type Props = { place: DraftPlace; sender: Sender };

export function StartBar({ place, sender: { send, error, dismissError } }: Props) {
  const { t } = useTranslation('tutor');
  const errorMessage = useErrorMessage();
  const online = useIsOnline();
  const sendable = isSendable(useDraft(place));
  // What only a parent can mend comes with no price and no link.
  const blocked = isApiError(error, 'sessions_used_up', 'consent_needed');

  return (
    <>
      {blocked ? (
        <Dialog
          visible
          icon="lock"
          tone="violet"
          title={errorMessage(error)}
          message={t('blocked.message')}
          onClose={dismissError}
        >
          <Button label={t('blocked.ok')} onPress={dismissError} />
        </Dialog>
      ) : (
        online && error && <SendFailure error={error} />
      )}
      <Button label={t('ask.start')} icon="play" disabled={!online || !sendable} onPress={send} />
    </>
  );
}
