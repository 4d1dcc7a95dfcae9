import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, unwrap } from '@/lib/api';

import { continuation } from '../logic/session-list';

export type Filter = { childId?: string; subjectId?: string };

export const SESSIONS_KEY = ['sessions'];
export const OLDER_SESSIONS_KEY = ['older-sessions'];

const fetchPage = (filter: Filter, cursor?: string) =>
  unwrap(api.sessions.$get({ query: { ...filter, cursor } }));

const olderQuery = (filter: Filter) =>
  infiniteQueryOptions({
    queryKey: [...OLDER_SESSIONS_KEY, filter],
    queryFn: ({ pageParam }) => fetchPage(filter, pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    enabled: false,
    gcTime: 0,
    meta: { saved: false },
  });

/**
 * Finished sessions, newest first. They never change, so only the first page is refreshed and
 * saved on the device: the list opens with one request, however far it was once scrolled.
 */
export function useSessions(filter: Filter) {
  const queryClient = useQueryClient();
  const newest = useQuery({
    queryKey: [...SESSIONS_KEY, filter],
    queryFn: () => fetchPage(filter),
  });
  const older = useInfiniteQuery(olderQuery(filter));

  const { sessions, joined } = useMemo(() => {
    const first = newest.data?.sessions ?? [];
    const rest = continuation(first, older.data?.pages.flatMap((page) => page.sessions) ?? []);
    return { sessions: first.concat(rest ?? []), joined: rest !== null };
  }, [newest.data, older.data]);
  const hasMore = joined ? older.hasNextPage : Boolean(newest.data?.nextCursor);

  function loadMore() {
    if (!newest.data || !hasMore || older.isFetching) return;
    if (!joined) {
      const start = { pages: [newest.data], pageParams: [undefined] };
      queryClient.setQueryData(olderQuery(filter).queryKey, start);
    }
    void older.fetchNextPage();
  }

  return { newest, sessions, loadMore, loadingMore: older.isFetching, moreError: older.error };
}
