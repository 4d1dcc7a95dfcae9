import { catchUp } from '@/lib/connection';
import type { SecureStore } from '@/lib/services';

import { api, isApiError } from '.';
import { bearer } from './transport';

// Until the server hears of a sign-out, it keeps sending that parent's notifications to the
// device. So a token waits here, used for nothing else, until the server has ended it.
const PENDING_KEY = 'askling.revocations';

async function readPending(store: SecureStore): Promise<string[]> {
  return JSON.parse((await store.getItem(PENDING_KEY)) ?? '[]') as string[];
}

async function sendPending(store: SecureStore) {
  for (const token of await readPending(store)) {
    try {
      await api.auth.signout.$post({}, { headers: bearer(token) });
    } catch (error) {
      if (!isApiError(error, 'signed_out')) return;
    }
    const rest = (await readPending(store)).filter((pending) => pending !== token);
    await store.setItem(PENDING_KEY, JSON.stringify(rest));
  }
}

/** Has the server end a token: now, or as soon as it can be reached. */
export async function revoke(store: SecureStore, token: string) {
  await store.setItem(PENDING_KEY, JSON.stringify([...(await readPending(store)), token]));
  void sendPending(store);
}

/** Sends waiting revocations now, on reconnecting and on returning to the app. Returns the undo. */
export function watchRevocations(store: SecureStore): () => void {
  return catchUp(() => sendPending(store));
}
