import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';

import { Dialog, type DialogProps } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

type Props = Omit<DialogProps, 'tone'> & {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => unknown;
  destructive?: boolean;
  busy?: boolean;
  /** Why the confirmed action failed. The dialog stays open to show it. */
  error?: unknown;
};

export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  destructive,
  busy,
  error,
  children,
  ...dialog
}: Props) {
  const { t } = useTranslation();
  const tone = destructive ? 'red' : 'green';
  return (
    <Dialog {...dialog} tone={tone}>
      {children}
      <ErrorNotice error={error} />
      <Button label={confirmLabel} tone={tone} busy={busy} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="outline"
        tone="grey"
        onPress={dialog.onClose}
      />
    </Dialog>
  );
}
