import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { useAction } from '@/lib/useAction';

import { LinkRow } from './LinkRow';
import type { RowContent } from './SettingsRow';

type Props = RowContent & {
  question: string;
  consequence: string;
  confirmLabel: string;
  destructive?: boolean;
  /** Its rejection is shown in the dialog. */
  onConfirm: () => Promise<unknown>;
  /** Goes in the dialog, above its buttons. */
  children?: ReactNode;
};

/** A row that asks before it acts. */
export function ConfirmRow({
  question,
  consequence,
  confirmLabel,
  destructive,
  onConfirm,
  children,
  ...row
}: Props) {
  const [asking, setAsking] = useState(false);
  const action = useAction({
    mutationFn: () => onConfirm(),
    // A failure brings the dialog back if it was closed in the meantime.
    onSettled: (_, error) => setAsking(error !== null),
  });

  return (
    <>
      <LinkRow {...row} onPress={() => setAsking(true)} />
      <ConfirmDialog
        visible={asking}
        icon={row.icon}
        title={question}
        message={consequence}
        confirmLabel={confirmLabel}
        destructive={destructive}
        busy={action.isPending}
        error={action.error}
        onConfirm={() => action.run()}
        onClose={() => {
          setAsking(false);
          if (action.isError) action.reset();
        }}
      >
        {children}
      </ConfirmDialog>
    </>
  );
}
