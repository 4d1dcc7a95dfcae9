import { useCallback, useEffect } from 'react';

import { api } from '@/lib/api';
import { useServices } from '@/lib/services';
import { useCatchUp } from '@/lib/useCatchUp';

import { usePushPermission } from './usePushPermission';

/**
 * Keeps this device registered for just as long as it may show notifications. A push to a muted
 * phone counts as delivered, so the backend would not send the e-mail that should take its place.
 */
export function useDeviceRegistration() {
  const { push } = useServices();
  const { permission } = usePushPermission();

  useEffect(() => {
    if (permission === 'granted') return push.onTokenChange((token) => void push.register(token));
  }, [push, permission]);

  useCatchUp(
    useCallback(
      async (outdated) => {
        if (!permission) return;
        // Asked afresh: on a return from the system's prompt or settings, ours is out of date.
        if ((await push.getPermission()) !== 'granted') return api.devices.$delete();
        const issued = await push.getToken();
        if (issued.status === 'ready' && !outdated.aborted) return push.register(issued.token);
      },
      [push, permission]
    )
  );
}
