import { useMutation, useQueryClient } from '@tanstack/react-query';

import { alreadyGone, api } from '@/lib/api';
import { useServices } from '@/lib/services';
import { forgetDraftsOf } from '@/state/drafts';

export function useDeleteChild() {
  const queryClient = useQueryClient();
  const { photos } = useServices();
  return useMutation({
    mutationFn: (id: string) => api.children[':id'].$delete({ param: { id } }).catch(alreadyGone),
    // Drafts, lists, transcripts and summaries are saved on the device. None may outlive the child.
    onSuccess: (_, id) => {
      forgetDraftsOf([id], photos);
      return queryClient.resetQueries({
        predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(id),
      });
    },
  });
}
