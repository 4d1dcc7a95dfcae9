import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, isApiError, unwrap } from '@/lib/api';
import { useServices } from '@/lib/services';
import { forgetDraftsOf } from '@/state/drafts';

async function deleteChild(id: string) {
  try {
    await unwrap(api.children[':id'].$delete({ param: { id } }));
  } catch (error) {
    // Already gone: deleted on another device, or by a try whose answer was lost.
    if (!isApiError(error, 'not_found')) throw error;
  }
}

export function useDeleteChild() {
  const queryClient = useQueryClient();
  const { photos } = useServices();
  return useMutation({
    mutationFn: deleteChild,
    // Drafts, lists, transcripts and summaries are saved on the device. None may outlive the child.
    onSuccess: (_, id) => {
      forgetDraftsOf([id], photos);
      return queryClient.resetQueries({
        predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(id),
      });
    },
  });
}
