import { useMutation, useQueryClient } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { OLDER_SESSIONS_KEY } from '@/modules/transcripts/data/useSessions';
import type { Child } from '@/schemas/children';

import { changesTo, type ChildEntry } from '../logic/child-form';
import { childrenQuery } from './useChildren';

/** Changes this child, or adds one. It settles once the list of children shows the result. */
export function useSaveChild(child: Child | undefined) {
  const queryClient = useQueryClient();
  return useMutation({
    // The mutation holds a PIN.
    gcTime: 0,
    mutationFn: async (entry: ChildEntry) => {
      if (child) {
        const json = changesTo(child, entry);
        await unwrap(api.children[':id'].$patch({ param: { id: child.id }, json }));
      } else {
        await unwrap(api.children.$post({ json: entry }));
      }
    },
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: childrenQuery.queryKey }),
        queryClient.resetQueries({ queryKey: OLDER_SESSIONS_KEY }),
      ]),
  });
}
