import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';

export const profileQuery = queryOptions({
  queryKey: ['me'],
  queryFn: () => unwrap(api.me.$get()),
});

export const useProfile = () => useQuery(profileQuery).data;
