import { afterAll } from 'vitest';
import { listen } from '../../../backend/listen.ts';

/** Serves a Hono app on loopback until the test file ends. */
export async function serveForFile(app) {
  const server = await listen(app, { HOST: '127.0.0.1', PORT: 0 });
  afterAll(server.close);
  return server.url;
}
