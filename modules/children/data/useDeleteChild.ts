import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, isApiError, unwrap } from '@/lib/api';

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
  return useMutation({
    mutationFn: deleteChild,
    // Lists, transcripts and summaries are saved on the device. None may outlive the child.
    onSuccess: (_, id) =>
      queryClient.resetQueries({
        predicate: ({ state }) => JSON.stringify(state.data ?? null).includes(id),
      }),
  });
}
