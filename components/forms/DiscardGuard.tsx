import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';

type Props = { unsaved: boolean };

/** Asks before the screen is left, by any means, while it holds unsaved input. */
export function DiscardGuard({ unsaved }: Props) {
  const { t } = useTranslation();
  const [blocked, setBlocked] = useState<{ repeat: () => void } | null>(null);
  const [discarded, setDiscarded] = useState(false);
  usePreventRemove(unsaved && !discarded, setBlocked);

  return (
    <ConfirmDialog
      destructive
      visible={blocked !== null}
      icon="edit-3"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
      onClose={() => setBlocked(null)}
      onConfirm={() => {
        setDiscarded(true);
        setBlocked(null);
        blocked?.repeat();
      }}
    />
  );
}
