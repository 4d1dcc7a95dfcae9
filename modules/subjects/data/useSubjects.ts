import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';

export const subjectsQuery = queryOptions({
  queryKey: ['subjects'],
  queryFn: async () => (await unwrap(api.subjects.$get())).subjects,
});

export function useSubjects() {
  return useQuery(subjectsQuery);
}
