import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { useIsOnline } from '@/lib/connection';
import { useDraft, type DraftPlace } from '@/state/drafts';

import type { Sender } from '../../data/useSendDraft';
import { isSendable } from '../../logic/draft';
import { SendFailure } from '../SendFailure';

type Props = { place: DraftPlace; sender: Sender };

export function StartBar({ place, sender: { send, error, dismissError } }: Props) {
  const { t } = useTranslation('tutor');
  const online = useIsOnline();
  const sendable = isSendable(useDraft(place));
  return (
    <>
      {online && error && <SendFailure error={error} onDismiss={dismissError} />}
      <Button label={t('ask.start')} icon="play" disabled={!online || !sendable} onPress={send} />
    </>
  );
}
