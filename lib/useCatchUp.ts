import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * Runs a background task now, on reconnecting and on returning to the app, so a try that failed is
 * made up for. The signal says that the task has changed or its screen has closed.
 */
export function useCatchUp(task: (outdated: AbortSignal) => Promise<unknown>) {
  useEffect(() => {
    const outdated = new AbortController();
    const runIf = (possible: boolean) => {
      if (possible) task(outdated.signal).catch(() => undefined);
    };
    runIf(true);
    const subscriptions = [onlineManager.subscribe(runIf), focusManager.subscribe(runIf)];
    return () => {
      outdated.abort();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [task]);
}
