import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { getRequestListener, RequestError } from '@hono/node-server';
import { ERROR_STATUS, type ErrorBody } from '../schemas/errors.ts';
import { SECOND } from './clock.ts';
import type { Settings } from './settings.ts';
import { StartupError } from './startup.ts';

type App = { fetch: Parameters<typeof getRequestListener>[0] };

const LAST_REPLIES_MS = 2 * SECOND;

const atMost = (ms: number, work: Promise<unknown>) =>
  Promise.race([work, sleep(ms, undefined, { ref: false })]);

/** For what never reaches the app, such as a request with a garbled Host header. */
function errorHandler(error: unknown) {
  const code = error instanceof RequestError ? 'invalid_input' : 'internal';
  const body: ErrorBody = {
    error: { code, message: 'The request could not be handled.', requestId: randomUUID() },
  };
  return Response.json(body, { status: ERROR_STATUS[code] });
}

export async function listen(
  app: App,
  { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>,
  graceMs = 30 * SECOND
) {
  const handle = getRequestListener(app.fetch, { errorHandler });
  const underWay = new Set<Promise<void>>();
  // Longer than a proxy's usual minute, so that the proxy never reuses a closing connection.
  const server = createServer({ keepAliveTimeout: 65 * SECOND }, (request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
    const handling: Promise<void> = handle(request, response).finally(() =>
      underWay.delete(handling)
    );
    underWay.add(handling);
  });

  const host = isIPv6(HOST) ? `[${HOST}]` : HOST;
  try {
    await once(server.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening');
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const remedy = code === 'EADDRINUSE' ? 'Free it, or set PORT.' : 'Check HOST and PORT.';
    throw new StartupError(`Can't listen on ${host}:${PORT} (${code}). ${remedy}`);
  }

  async function finishRequests() {
    while (underWay.size > 0) await Promise.allSettled(underWay);
  }

  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,

    /**
     * Waits for requests, not for connections: a turn is stored even if its child has hung up, and
     * a client that never finishes speaking can't keep the process alive.
     */
    async close() {
      const closed = server[Symbol.asyncDispose]();
      await atMost(graceMs, finishRequests());
      await atMost(LAST_REPLIES_MS, closed);
      server.closeAllConnections();
      await closed;
    },
  };
}
