import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context } from 'hono';
import ipaddr from 'ipaddr.js';
import type { Settings } from '../../settings.ts';

/** Who is calling, for rate limits. Only the hops that our own proxies added are believed. */
export function clientAddress(c: Context, { TRUSTED_PROXIES }: Settings) {
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const client = [...forwarded, getConnInfo(c).remote.address ?? '']
    .slice(-1 - TRUSTED_PROXIES)
    .map((hop) => hop.trim())
    .find((hop) => ipaddr.isValid(hop));
  if (!client) return 'unknown';
  // An IPv6 subscriber holds a whole /64, so its first eight bytes name the client.
  return ipaddr.process(client).toByteArray().slice(0, 8).join('.');
}
