import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

// A PIN or a code has so few values that even a slow hash falls in minutes. What protects a stolen
// table is the key, which the database never holds, so the hash itself can be fast.
const digest = (key: string, salt: string, secret: string) =>
  createHmac('sha256', key).update(`${salt}:${secret}`).digest();

export function hashSecret(key: string, secret: string) {
  const salt = randomBytes(16).toString('base64url');
  return `${salt}:${digest(key, salt, secret).toString('base64url')}`;
}

export function matchesHash(key: string, secret: string, stored: string) {
  const [salt = '', expected = ''] = stored.split(':');
  return timingSafeEqual(digest(key, salt, secret), Buffer.from(expected, 'base64url'));
}
