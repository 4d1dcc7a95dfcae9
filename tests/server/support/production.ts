import { launch } from '../../../dev/backend/production-process.ts';
import { createScratch } from '../../../dev/backend/scratch.ts';
import { createClient } from './client.ts';
import { startModelServer } from './model-server.ts';
import { startSmtpServer } from './smtp-server.ts';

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
