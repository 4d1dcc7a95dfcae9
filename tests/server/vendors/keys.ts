import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { jwtVerify } from 'jose';
import { afterAll } from 'vitest';

export const APP_ID = 'com.askling.app';

export function keyFile(content) {
  const file = join(tmpdir(), `askling-key-${randomUUID()}`);
  writeFileSync(file, content);
  afterAll(() => rmSync(file));
  return file;
}

export const toPem = (key) => key.export({ type: 'pkcs8', format: 'pem' });

export function createAppleKey(clock) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const id = 'KEY1234567';
  return {
    id,
    file: keyFile(toPem(privateKey)),
    signed: (authorization, claims) =>
      jwtVerify(authorization?.replace(/^bearer /i, ''), publicKey, {
        algorithms: ['ES256'],
        currentDate: clock.now(),
        maxTokenAge: '1h',
        ...claims,
      }).then(
        ({ payload, protectedHeader }) => protectedHeader.kid === id && payload,
        () => false
      ),
  };
}
