import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { SECOND } from './clock.ts';
import type { Settings } from './settings.ts';
import { StartupError } from './startup.ts';

type App = { fetch: Parameters<typeof getRequestListener>[0] };

/** Serves `app`. `close` takes no new request and waits for those under way. */
export async function listen(app: App, { HOST, PORT }: Pick<Settings, 'HOST' | 'PORT'>) {
  const handle = getRequestListener(app.fetch);
  // Longer than a proxy's usual minute, so that the proxy never reuses a closing connection.
  const server = createServer({ keepAliveTimeout: 65 * SECOND }, (request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
    void handle(request, response);
  });

  try {
    await once(server.listen({ port: PORT, host: HOST, backlog: 4096 }), 'listening');
  } catch (error) {
    const { code = 'refused' } = error as NodeJS.ErrnoException;
    throw new StartupError(`Can't listen on ${HOST}:${PORT} (${code}). Free it, or set PORT.`);
  }

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server[Symbol.asyncDispose](),
  };
}
