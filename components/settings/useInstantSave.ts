import { useMutation } from '@tanstack/react-query';

import { useErrorMessage } from '@/lib/i18n/useErrorMessage';
import { showToast } from '@/state/toast';

/**
 * The `value` and `onChange` of a row that has no Save button. A choice shows at once, and goes
 * back, with the reason, if it can't be saved. `save` settles once `saved` holds the new value.
 */
export function useInstantSave<Value>(saved: Value, save: (value: Value) => Promise<unknown>) {
  const errorMessage = useErrorMessage();
  const change = useMutation({
    // One at a time, so that the last tap is also the last to reach the server.
    scope: { id: 'instant-save' },
    mutationFn: (value: Value) => save(value),
    onError: (error) => showToast(errorMessage(error), 'error'),
  });
  return {
    value: change.isPending ? change.variables : saved,
    onChange: (value: Value) => change.mutate(value),
  };
}
