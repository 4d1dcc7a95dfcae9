import { afterEach, expect, test } from '@jest/globals';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, renderHook, waitFor } from '@testing-library/react-native';

import { fakeApi, refusal } from '@/tests/app/fake-api';

import { useSessions } from '../data/useSessions';

const PAGE_SIZE = 3;
const client = new QueryClient({ defaultOptions: { queries: { retry: false } } });

afterEach(async () => {
  await cleanup();
  client.clear();
});

const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, step) => from - step);

/** Pages through the sessions numbered from `newest` down to 1. */
const history =
  (newest) =>
  (_, { cursor = newest }) => {
    const last = Math.max(1, cursor - PAGE_SIZE + 1);
    const sessions = countdown(Number(cursor), last).map((id) => ({ id }));
    return { sessions, nextCursor: last > 1 ? String(last - 1) : null };
  };

async function openList(newest) {
  const api = fakeApi({ 'GET /sessions': history(newest) });
  const { result } = await renderHook(() => useSessions({}), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
  const shows = (from, to) =>
    waitFor(() => expect(result.current.sessions.map(({ id }) => id)).toEqual(countdown(from, to)));
  await shows(newest, newest - PAGE_SIZE + 1);
  return { ...api, result, shows, loadMore: () => act(async () => result.current.loadMore()) };
}

test('a refresh is one request, and keeps the pages that were scrolled through', async () => {
  const { replies, sent, shows, loadMore } = await openList(9);
  await loadMore();
  await shows(9, 4);

  replies['GET /sessions'] = history(10);
  await act(() => client.invalidateQueries());
  await shows(10, 4);
  expect(sent('GET /sessions')).toHaveLength(3);

  await loadMore();
  await shows(10, 1);
  await loadMore();
  expect(sent('GET /sessions')).toHaveLength(4);
});

test('more than a page of new sessions leaves no gap', async () => {
  const { replies, shows, loadMore } = await openList(9);
  await loadMore();
  await shows(9, 4);

  replies['GET /sessions'] = history(14);
  await act(() => client.invalidateQueries());
  await shows(14, 12);
  await loadMore();
  await shows(14, 9);
});

test('a page that fails keeps the list, and can be asked for again', async () => {
  const { replies, result, shows, loadMore } = await openList(9);
  replies['GET /sessions'] = refusal('internal');
  await loadMore();
  await waitFor(() => expect(result.current.moreError).toMatchObject({ code: 'internal' }));
  await shows(9, 7);

  replies['GET /sessions'] = history(9);
  await loadMore();
  await shows(9, 4);
  expect(result.current.moreError).toBeNull();
});
