import { afterAll, afterEach } from 'vitest';
import { startTestBackend } from './test-backend.ts';

export * from './client.ts';
export * from './factories.ts';

/** One backend for a test file: `const backend = await backendForFile()` at its top. */
export async function backendForFile(options?) {
  const backend = await startTestBackend(options);
  afterEach(backend.reset);
  afterAll(backend.close);
  return backend;
}
