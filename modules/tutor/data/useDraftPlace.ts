import { useMemo, useState } from 'react';

import type { DraftPlace } from '@/state/drafts';
import { useSignedInChild } from '@/state/sign-in';

export function useDraftPlace(screen: DraftPlace['screen'], id: string): DraftPlace {
  // Fixed when the screen opens, so that whatever settles after a sign-out stays this child's.
  const [childId] = useState(useSignedInChild()?.id ?? '');
  return useMemo(() => ({ childId, screen, id }), [childId, screen, id]);
}
