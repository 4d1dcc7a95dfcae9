import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { z } from 'zod';
import { ROOT } from '../settings.ts';

const SAFE_FOR_KEYS = /^(https:|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?(\/|$))/;

export function addressSetting(usual: string) {
  const error = `an address like ${usual}`;
  return z
    .url(error)
    .regex(SAFE_FOR_KEYS, error)
    .overwrite((address) => address.replace(/\/$/, ''))
    .default(usual);
}

/** Reads the file at start, so that a wrong key stops the server instead of the first purchase. */
export const keyFileSetting = <Key>(wanted: string, read: (content: string) => Key) =>
  z
    .string(wanted)
    .transform((file): unknown => {
      try {
        return read(readFileSync(resolve(ROOT, file), 'utf8'));
      } catch {
        return undefined;
      }
    })
    .pipe(z.custom<Key>((key) => key !== undefined, wanted));

export const appleKeySetting = keyFileSetting('a readable .p8 key file from Apple', (pem) => {
  const key = createPrivateKey(pem);
  if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not an ES256 key');
  return key;
});
