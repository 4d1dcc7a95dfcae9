import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';

const LOCK_CHECK_MS = 30_000;

export const childrenQuery = queryOptions({
  queryKey: ['children'],
  queryFn: async () => (await unwrap(api.children.$get())).children,
  refetchInterval: ({ state }) =>
    state.data?.some(({ lockedUntil }) => lockedUntil) ? LOCK_CHECK_MS : false,
});

export function useChildren() {
  return useQuery(childrenQuery);
}
