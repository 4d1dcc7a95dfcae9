import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/services';
import type { NotificationTarget } from '@/schemas/notifications';

import { useDeviceRegistration } from './useDeviceRegistration';

function open(target: NotificationTarget) {
  switch (target.kind) {
    case 'session_end':
    case 'safety':
      router.navigate(`/parent/transcript/${target.sessionId}`);
      break;
    case 'trial':
      router.navigate('/parent/subscription');
      break;
    case 'weekly':
      router.dismissTo(`/parent/summary?week=${target.weekStart}`);
      break;
    case 'inactivity':
      router.dismissTo('/parent');
  }
}

/** For the parent's navigator: a tap that started the app waits until its screens exist. */
export function useNotifications() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  useDeviceRegistration();
  useEffect(() => push.onReceive(() => void queryClient.invalidateQueries()), [push, queryClient]);
  useEffect(() => push.onTap(open), [push]);
}
