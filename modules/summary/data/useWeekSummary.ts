import { noop, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { api, unwrap } from '@/lib/api';

export const SUMMARY_KEY = ['summary'];

const weekQuery = (weekStart: string | undefined) =>
  queryOptions({
    queryKey: [...SUMMARY_KEY, { weekStart }],
    queryFn: () => unwrap(api.summary.$get({ query: { weekStart } })),
  });

/** Without a week, it is this one. The week before is fetched ahead, so that it opens at once. */
export function useWeekSummary(weekStart: string | undefined) {
  const queryClient = useQueryClient();
  const query = useQuery(weekQuery(weekStart));
  const earlierWeek = query.data?.earlierWeek;
  useEffect(() => {
    if (!earlierWeek) return;
    queryClient.query({ ...weekQuery(earlierWeek), staleTime: Infinity }).catch(noop);
  }, [queryClient, earlierWeek]);
  return query;
}
