import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { create } from 'zustand';

import { revoke } from '@/lib/api/revocations';
import { setCredentials } from '@/lib/api/transport';
import { openSavedQueries } from '@/lib/query-client';
import type { Services } from '@/lib/services';

type Person = { role: 'parent' } | { role: 'child'; id: string; name: string };
type StoredSignIn = { id: string; token: string; person: Person };

export const SIGN_IN_KEY = 'askling.sign-in';

type SignInState = {
  person: Person | null;
  /** Whose sign-in the server has just ended, so that they can be told. */
  endedFor: Person['role'] | null;
};

/** Who holds this device. A device has one sign-in at a time. */
export const useSignIn = create<SignInState>(() => ({ person: null, endedFor: null }));

let active: { token: string; eraseSavedQueries: () => Promise<void> } | undefined;

async function activate(services: Services, { id, token, person }: StoredSignIn) {
  active = { token, eraseSavedQueries: await openSavedQueries(id) };
  setCredentials({ token, onRejected: () => void forget(services, person.role) });
}

async function forget(services: Services, endedFor: SignInState['endedFor']) {
  const ended = active;
  active = undefined;
  setCredentials(null);
  useSignIn.setState({ person: null, endedFor });
  services.push.clear();
  await Promise.allSettled([
    services.secureStore.removeItem(SIGN_IN_KEY),
    ended?.eraseSavedQueries(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}

export async function restoreSignIn(services: Services) {
  const saved = await services.secureStore.getItem(SIGN_IN_KEY);
  if (!saved) return;
  const stored = JSON.parse(saved) as StoredSignIn;
  await activate(services, stored);
  useSignIn.setState({ person: stored.person });
}

/** `preload` runs with the new token, before the person's screens replace the sign-in screen. */
export async function signIn(
  services: Services,
  token: string,
  person: Person,
  preload?: () => Promise<unknown>
) {
  const stored = { id: randomUUID(), token, person };
  await services.secureStore.setItem(SIGN_IN_KEY, JSON.stringify(stored));
  await activate(services, stored);
  // What fails to load here is asked for again by the screens.
  await preload?.().catch(() => undefined);
  useSignIn.setState({ person, endedFor: null });
}

/** Takes effect at once, offline too. */
export async function signOut(services: Services) {
  const token = active?.token;
  await Promise.all([forget(services, null), token && revoke(services.secureStore, token)]);
}

/** For the child's screens. Null only in the moment between a sign-out and their closing. */
export function useSignedInChild() {
  return useSignIn(({ person }) => (person?.role === 'child' ? person : null));
}
