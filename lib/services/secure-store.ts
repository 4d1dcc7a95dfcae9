import type { CallResult } from './call-result';

/** Keeps the sign-in token. A key holds only letters, digits, ".", "-" and "_". */
export interface SecureStore {
  /** Null when nothing readable is stored. On a locked phone it waits for the unlock. */
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<CallResult>;
  removeItem: (key: string) => Promise<CallResult>;
}
