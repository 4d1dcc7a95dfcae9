import { useState } from 'react';

import { useIsOnline } from '@/lib/connection';

/** The props of a `RefreshControl`. Offline, a refresh waits, and its spinner must not. */
export function usePull(refresh: (() => Promise<unknown>) | undefined) {
  const [pulled, setPulled] = useState(false);
  return {
    refreshing: useIsOnline() && pulled,
    onRefresh: () => {
      setPulled(true);
      void refresh?.().finally(() => setPulled(false));
    },
  };
}
