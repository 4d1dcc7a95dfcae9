import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { api, unwrap } from '@/lib/api';
import { useIsOnline } from '@/lib/connection';

import { alertsQuery } from './useAlerts';

/** Clears a session's alert while the message that raised it is on the parent's screen. */
export function useClearAlert(sessionId: string, messageId: string) {
  const queryClient = useQueryClient();
  const online = useIsOnline();
  const focused = useIsFocused();
  const { mutate } = useMutation({
    mutationFn: () => unwrap(api.alerts[':sessionId'].$delete({ param: { sessionId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: alertsQuery.queryKey }),
  });
  useEffect(() => {
    if (online && focused) mutate();
  }, [messageId, online, focused, mutate]);
}
