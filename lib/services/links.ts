import type { CallResult } from './call-result';

export interface Links {
  /** Opens this app's page in the system's settings, where permissions are changed. */
  openSettings: () => Promise<CallResult>;
  openPage: (url: string) => Promise<CallResult>;
}
