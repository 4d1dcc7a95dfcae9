export type FacebookResult =
  { status: 'authorized'; accessToken: string } | { status: 'cancelled' } | { status: 'failed' };

export interface FacebookLogin {
  /** False when the build has no Facebook app id, and so offers e-mail sign-in alone. */
  available: boolean;
  /** `reauthenticate` asks for the password even when the browser is logged in. */
  signIn: (options: { reauthenticate: boolean }) => Promise<FacebookResult>;
}
