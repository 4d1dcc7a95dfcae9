import { queryOptions, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { useSignIn } from '@/state/sign-in';

export const familyQuery = queryOptions({
  queryKey: ['family'],
  queryFn: () => unwrap(api.family.$get()),
});

export function useFamily() {
  const isParent = useSignIn(({ person }) => person?.role === 'parent');
  return useQuery({ ...familyQuery, enabled: isParent });
}
