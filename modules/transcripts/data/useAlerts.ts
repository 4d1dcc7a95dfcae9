import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';

// A parent who has turned notifications off must still learn of an alert while the app is open.
const CHECK_EVERY_MS = 60_000;

export const alertsQuery = queryOptions({
  queryKey: ['alerts'],
  queryFn: async () => (await unwrap(api.alerts.$get())).alerts,
  refetchInterval: CHECK_EVERY_MS,
});

export function useAlerts() {
  return useQuery(alertsQuery);
}
