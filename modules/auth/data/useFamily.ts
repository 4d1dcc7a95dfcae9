import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import type { Family } from '@/schemas/family';
import { useSignIn } from '@/state/sign-in';

export const familyQuery = queryOptions({
  queryKey: ['family'],
  queryFn: () => unwrap(api.family.$get()),
});

export function useFamily() {
  const isParent = useSignIn(({ person }) => person?.role === 'parent');
  return useQuery({ ...familyQuery, enabled: isParent });
}

/** Shows what the server has just saved. A read that began earlier is dropped, or it would undo it. */
export async function showSaved(saved: Partial<Family>) {
  await queryClient.cancelQueries({ queryKey: familyQuery.queryKey });
  queryClient.setQueryData(familyQuery.queryKey, (family) => family && { ...family, ...saved });
}
