import { useEffect } from 'react';

import { catchUp } from './connection';

/** `catchUp` while mounted. The signal says that the task has changed or its screen has closed. */
export function useCatchUp(task: (outdated: AbortSignal) => Promise<unknown>) {
  useEffect(() => {
    const outdated = new AbortController();
    const stop = catchUp(() => task(outdated.signal));
    return () => {
      outdated.abort();
      stop();
    };
  }, [task]);
}
