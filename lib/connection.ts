import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Phones report a brief loss when they wake or change network.
const OFFLINE_AFTER_MS = 600;

/** Tells the query client when the device is online and the app in front. Returns the undo. */
export function watchConnection(): () => void {
  // Left on, the library would probe a third party's server from a child's device.
  configure({ reachabilityShouldRun: () => false });

  let loss: ReturnType<typeof setTimeout> | undefined;
  const stopListening = addEventListener(({ isConnected }) => {
    clearTimeout(loss);
    if (isConnected === false) {
      loss = setTimeout(() => onlineManager.setOnline(false), OFFLINE_AFTER_MS);
    } else {
      onlineManager.setOnline(true);
    }
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void refresh();
  });

  return () => {
    clearTimeout(loss);
    stopListening();
    appState.remove();
  };
}

/** Runs a task now, on reconnecting and on returning to the app. Returns the undo. */
export function catchUp(task: () => Promise<unknown>): () => void {
  const runIf = (possible: boolean) => {
    // The next run makes up for one that failed.
    if (possible) task().catch(() => undefined);
  };
  runIf(true);
  const subscriptions = [onlineManager.subscribe(runIf), focusManager.subscribe(runIf)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

export const isOnline = () => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, isOnline);
}
