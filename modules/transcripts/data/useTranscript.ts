import { useQuery } from '@tanstack/react-query';

import { api, unwrap } from '@/lib/api';

const FOLLOW_EVERY_MS = 5000;

export function useTranscript(id: string) {
  return useQuery({
    queryKey: ['transcript', id],
    queryFn: () => unwrap(api.sessions[':id'].$get({ param: { id } })),
    refetchInterval: ({ state }) =>
      state.data?.session.status === 'active' ? FOLLOW_EVERY_MS : false,
  });
}
