import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { useAction } from '@/lib/useAction';
import { rememberFamilyCode, usePreferences } from '@/state/preferences';

export type RosterChild = { id: string; name: string };

const lookUp = (familyCode: string) => unwrap(api.child.lookup.$post({ json: { familyCode } }));

const rosterQuery = (familyCode: string | null) =>
  queryOptions({
    queryKey: ['roster', familyCode],
    queryFn: familyCode ? () => lookUp(familyCode) : skipToken,
    staleTime: 5000,
  });

/** The children's names in the family whose code this device remembers. */
export function useRoster() {
  const familyCode = usePreferences((preferences) => preferences.familyCode);
  return { familyCode, roster: useQuery(rosterQuery(familyCode)) };
}

/** Remembers a typed code, once it proves to be a family's. */
export function useJoinFamily() {
  return useAction({
    mutationFn: lookUp,
    onSuccess: (roster, familyCode) => {
      queryClient.setQueryData(rosterQuery(familyCode).queryKey, roster);
      rememberFamilyCode(familyCode);
    },
  });
}
