import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import { listen } from '../../backend/listen.ts';
import { DEV_APP, EXPO_CLI, expoEnvironment } from '../../dev/expo.ts';

const BUILD = join(DEV_APP, 'dist');
// A relative address lets one build serve any number of backends.
const API = '/api';

export async function buildWebApp() {
  await promisify(execFile)(
    process.execPath,
    [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', BUILD],
    { cwd: DEV_APP, env: expoEnvironment(API) }
  );
}

/** Serves the built app on a free port, in front of the backend at `backendUrl`. */
export function serveWebApp(backendUrl: string) {
  const site = new Hono()
    .all(`${API}/*`, (c) => {
      const { pathname, search } = new URL(c.req.url);
      return proxy(backendUrl + pathname.slice(API.length) + search, c.req.raw);
    })
    .use(serveStatic({ root: BUILD }), serveStatic({ root: BUILD, path: 'index.html' }))
    .onError((error, c) => c.text(error.message, 502));
  return listen(site, { HOST: '127.0.0.1', PORT: 0 });
}
