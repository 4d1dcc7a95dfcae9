import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { readEnvironment, ROOT } from '../../../backend/settings.ts';
import { createScratch } from '../../../dev/backend/scratch.ts';
import { createClient } from './client.ts';
import { startModelServer } from './model-server.ts';
import { startSmtpServer } from './smtp-server.ts';

/** A blank value hides the same name in `.env`, so a developer's own services are never called. */
const blankSettings = () =>
  Object.fromEntries(Object.keys(readEnvironment()).map((name) => [name, '']));

/** The production entry as a child process. `output` gathers the lines of both its streams. */
function launch(environment, { root = ROOT, nodeOptions = [] } = {}) {
  const child = spawn(process.execPath, [...nodeOptions, join(root, 'backend/main.ts')], {
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...(root === ROOT && blankSettings()),
      NODE_COMPILE_CACHE: join(ROOT, 'node_modules/.cache/node'),
      ...environment,
    },
  });
  const output = [];
  const address = Promise.withResolvers();
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      output.push(line);
      if (line.includes('"msg":"listening"')) address.resolve(JSON.parse(line).url);
    });
  }
  const exited = once(child, 'close').then(([code, signal]) => code ?? signal);

  return {
    pid: child.pid,
    output,
    /** The exit code, or the signal that ended it. */
    exited,
    /** Its address, or undefined if it ended first. */
    listening: Promise.race([address.promise, exited.then(() => undefined)]),
    kill(signal = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** An empty database, a mail server and a model, and any number of production backends on them. */
export async function createDeployment(modelScript?) {
  const [scratch, mailbox, model] = await Promise.all([
    createScratch(),
    startSmtpServer(),
    startModelServer(modelScript),
  ]);
  const environment = { ...scratch.environment, ...mailbox.environment, ...model.environment };
  const launched = [];

  function launchHere(settings = {}, options = {}) {
    const backend = launch({ ...environment, ...settings }, options);
    launched.push(backend);
    return backend;
  }

  return {
    environment,
    mailbox,
    model,
    launch: launchHere,
    /** Resolves, once it listens, to a backend that the factories take. */
    async start(settings?, options?) {
      const backend = launchHere(settings, options);
      const url = await backend.listening;
      if (!url) throw new Error(`The backend did not start:\n${backend.output.join('\n')}`);
      return { ...backend, url, mailbox, visitor: createClient(url) };
    },
    async close() {
      await Promise.all(launched.map((backend) => backend.kill()));
      await Promise.all([scratch.remove(), mailbox.close(), model.close()]);
    },
  };
}
