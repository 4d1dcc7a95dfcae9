export type FacebookResult =
  { status: 'authorized'; accessToken: string } | { status: 'cancelled' } | { status: 'failed' };

export interface FacebookLogin {
  /** False when the build has no Facebook app id, and so offers e-mail sign-in alone. */
  available: boolean;
  signIn: (options: { anotherAccount: boolean }) => Promise<FacebookResult>;
}
