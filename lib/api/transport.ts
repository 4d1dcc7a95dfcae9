import { isOnline } from '@/lib/connection';

import { ApiError, errorFromReply } from './errors';

export const API_URL = (process.env.EXPO_PUBLIC_API_URL ?? '').replace(/\/$/, '');

const WAIT_MS = 30_000;
// Longer than the server's own 30 s, so that it is the server that gives a slow turn up.
const TURN_WAIT_MS = 35_000;
const TURN_PATH = /\/sessions\/[^/]+\/(messages|reveal)$/;

type Credentials = { token: string; onRejected: () => void };

let credentials: Credentials | null = null;

export function setCredentials(next: Credentials | null) {
  credentials = next;
}

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export function authHeaders(): Record<string, string> {
  return credentials ? bearer(credentials.token) : {};
}

async function exchange(url: string, init: RequestInit | undefined) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TURN_PATH.test(url) ? TURN_WAIT_MS : WAIT_MS);
  try {
    const response = await fetch(url, { ...init, signal: deadline.signal });
    return { ok: response.ok, status: response.status, body: await response.text() };
  } catch {
    if (deadline.signal.aborted) throw new ApiError('timeout');
    throw new ApiError(isOnline() ? 'unreachable' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

/** A `fetch` that resolves only with a whole, successful reply, and else throws an `ApiError`. */
export async function send(url: string, init?: RequestInit): Promise<Response> {
  if (!isOnline()) throw new ApiError('offline');
  // A request may bear a token that is not the signed-in person's, such as one being revoked.
  const bearsOwnToken =
    new Headers(init?.headers).get('Authorization') === authHeaders().Authorization;
  const sender = bearsOwnToken ? credentials : null;
  const { ok, status, body } = await exchange(url, init);

  // A late reply must not reach the screens or the cache of whoever signed in next.
  if (sender && sender !== credentials) throw new ApiError('signed_out');
  if (ok) return new Response(body || null, { status });

  const error = errorFromReply(body);
  if (error.code === 'signed_out') sender?.onRejected();
  throw error;
}
