import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { Button } from '@/components/forms/Button';
import type { Child } from '@/schemas/children';
import { showToast } from '@/state/toast';

import type { useDeleteChild } from '../data/useDeleteChild';

type Props = { child: Child; remove: ReturnType<typeof useDeleteChild> };

export function DeleteChildButton({ child, remove }: Props) {
  const { t } = useTranslation(['children', 'common']);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t('remove.action')}
        icon="trash-2"
        variant="outline"
        tone="red"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        destructive
        visible={asking && !remove.isSuccess}
        icon="trash-2"
        title={t('remove.title', { name: child.name })}
        message={t('remove.message')}
        confirmLabel={t('common:delete')}
        busy={remove.isPending}
        error={remove.error}
        onConfirm={() => remove.run(child.id, { onSuccess: () => showToast(t('remove.done')) })}
        onClose={() => {
          setAsking(false);
          if (remove.isError) remove.reset();
        }}
      />
    </>
  );
}
