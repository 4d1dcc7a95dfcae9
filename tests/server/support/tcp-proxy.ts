import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A network that can fail, between a backend and the service at `serviceUrl`. */
export async function startProxy(serviceUrl) {
  const service = new URL(serviceUrl);
  const sockets = new Set();
  const carried = new Set();
  let state = 'up';
  let trap;

  function track(socket) {
    sockets.add(socket);
    if (state === 'up') carried.add(socket);
    return socket.setNoDelay().on('error', () => undefined);
  }

  function carry(from, to) {
    from.on('data', (bytes) => carried.has(from) && to.write(bytes));
    from.on('close', () => carried.has(from) && to.destroySoon());
  }

  function watch(client) {
    let seen = 0;
    client.on('data', (bytes) => {
      if (!trap || !bytes.includes(trap.statements[seen])) return;
      seen = (seen + 1) % trap.statements.length;
      if (seen > 0) return;
      proxy.fallSilent();
      trap.resolve();
      trap = undefined;
    });
  }

  const server = createServer((client) => {
    track(client);
    if (state === 'down') client.resetAndDestroy();
    if (state !== 'up') return;
    const upstream = track(connect(Number(service.port || 3306), service.hostname));
    carry(client, upstream);
    carry(upstream, client);
    watch(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const proxy = {
    url: Object.assign(new URL(serviceUrl), { host: `127.0.0.1:${server.address().port}` }).href,

    /** Closes every connection, and refuses new ones. */
    drop() {
      state = 'down';
      for (const socket of sockets) socket.destroy();
      sockets.clear();
    },

    /** Carries nothing more on any open connection, ever, and tells neither end. */
    fallSilent() {
      state = 'silent';
      carried.clear();
    },

    /** Falls silent once one connection has sent these, so the last one arrives but gets no reply. */
    fallSilentAfter: (...statements) =>
      new Promise((resolve) => {
        trap = { statements, resolve };
      }),

    /** New connections work again. */
    restore() {
      state = 'up';
    },

    async [Symbol.asyncDispose]() {
      proxy.drop();
      await server[Symbol.asyncDispose]();
    },
  };
  return proxy;
}
