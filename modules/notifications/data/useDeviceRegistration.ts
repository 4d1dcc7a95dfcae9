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
        if (permission === 'granted') {
          const issued = await push.getToken();
          if (issued.status === 'ready' && !outdated.aborted) await push.register(issued.token);
        } else if (permission) {
          await api.devices.$delete();
        }
      },
      [push, permission]
    )
  );
}
