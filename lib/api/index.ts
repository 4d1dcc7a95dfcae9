import { hc, type ClientResponse } from 'hono/client';

import type { AppType } from '@/backend/app';
import type { Locale } from '@/schemas/languages';

import { API_URL, authHeaders, send } from './transport';

export { alreadyGone, ApiError, isApiError } from './errors';
export { API_URL, download } from './transport';

export const api = hc<AppType>(API_URL, { headers: authHeaders, fetch: send as typeof fetch });

type BodyOf<Reply> = Reply extends ClientResponse<infer Body, number, 'json'> ? Body : null;

/** The typed body of a call to `api`. Any failure is thrown as an `ApiError`. */
export async function unwrap<Reply extends { text: () => Promise<string> }>(
  call: Promise<Reply>
): Promise<BodyOf<Exclude<Reply, { ok: false }>>> {
  const body = await (await call).text();
  return JSON.parse(body || 'null') as BodyOf<Exclude<Reply, { ok: false }>>;
}

/** The `source` with which expo-image loads a photo that only its family may see. */
export function photoSource(imageKey: string) {
  return { uri: `${API_URL}/media/${encodeURIComponent(imageKey)}`, headers: authHeaders() };
}

export function legalPageUrl(page: 'privacy' | 'terms', locale: Locale): string {
  return `${API_URL}/legal/${page}?lang=${locale}`;
}
