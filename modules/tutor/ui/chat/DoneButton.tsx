import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Button } from '@/components/forms/Button';

import type { useChatActions } from '../../data/useChatActions';

type Props = Pick<ReturnType<typeof useChatActions>, 'finish'>;

export function DoneButton({ finish }: Props) {
  const { t } = useTranslation('tutor');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button compact variant="soft" label={t('done')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        icon="pause-circle"
        title={t('stop.title')}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        cancelLabel={t('stop.cancel')}
        busy={finish.isPending}
        error={finish.error}
        onConfirm={finish.run}
        onClose={() => {
          setAsking(false);
          finish.reset();
        }}
      />
    </>
  );
}
