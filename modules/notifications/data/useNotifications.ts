import { useQueryClient } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/services';
import type { NotificationTarget } from '@/schemas/notifications';

import { useDeviceRegistration } from './useDeviceRegistration';

function open(router: ReturnType<typeof useRouter>, target: NotificationTarget) {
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
  // The global router throws during the first render, which is when that tap is delivered.
  const router = useRouter();
  useDeviceRegistration();
  useEffect(() => push.onReceive(() => void queryClient.invalidateQueries()), [push, queryClient]);
  useEffect(() => push.onTap((target) => open(router, target)), [push, router]);
}
