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

type Read<Body> = (response: Response) => Body | Promise<Body>;

async function exchange<Body>(url: string, init: RequestInit | undefined, read: Read<Body>) {
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TURN_PATH.test(url) ? TURN_WAIT_MS : WAIT_MS);
  try {
    const response = await fetch(url, { ...init, signal: deadline.signal });
    return response.ok ? await read(response) : errorFromReply(await response.text());
  } catch {
    if (deadline.signal.aborted) throw new ApiError('timeout');
    throw new ApiError(isOnline() ? 'unreachable' : 'offline');
  } finally {
    clearTimeout(timer);
  }
}

async function request<Body>(url: string, init: RequestInit | undefined, read: Read<Body>) {
  if (!isOnline()) throw new ApiError('offline');

  // A request may bear a token that is not the signed-in person's, such as one being revoked.
  const bearsOwnToken =
    new Headers(init?.headers).get('Authorization') === authHeaders().Authorization;
  const sender = bearsOwnToken ? credentials : null;
  const reply = await exchange(url, init, read);

  // A late reply must not reach the screens or the cache of whoever signed in next.
  if (sender && sender !== credentials) throw new ApiError('signed_out');
  if (!(reply instanceof ApiError)) return reply;

  if (reply.code === 'signed_out') sender?.onRejected();
  throw reply;
}

/** A `fetch` that resolves only with a whole, successful reply, and else throws an `ApiError`. */
export function send(url: string, init?: RequestInit): Promise<Response> {
  return request(url, init, async (response) => new Response(await response.text()));
}

/** A file that may be too large to hold. Only its start has a deadline, and a sign-out ends it. */
export async function download(path: string): Promise<ReadableStream<Uint8Array>> {
  const sender = credentials;
  const body = await request(API_URL + path, { headers: authHeaders() }, (reply) => reply.body);
  if (!body) throw new ApiError('unreachable');
  return body.pipeThrough(
    new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, output) {
        if (sender !== credentials) throw new ApiError('signed_out');
        output.enqueue(chunk);
      },
    })
  );
}
