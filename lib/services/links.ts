import type { Outcome } from './outcome';

export interface Links {
  /** Opens this app's page in the system's settings, where permissions are changed. */
  openSettings: () => Promise<Outcome>;
  openPage: (url: string) => Promise<Outcome>;
}
