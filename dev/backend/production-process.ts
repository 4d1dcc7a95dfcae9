import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import manifest from '../../backend/package.json' with { type: 'json' };
import { readEnvironment, ROOT, type Environment } from '../../backend/settings.ts';

type Options = { root?: string; nodeOptions?: string[] };

/** A blank value hides the same name in `.env`, so a developer's own services are never called. */
const blankSettings = () =>
  Object.fromEntries(Object.keys(readEnvironment()).map((name) => [name, '']));

/** The backend as `npm start` runs it. `output` gathers the lines of both its streams. */
export function launch(environment: Environment, { root = ROOT, nodeOptions = [] }: Options = {}) {
  const child = spawn(manifest.scripts.start, {
    shell: true,
    cwd: join(root, 'backend'),
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...(root === ROOT && blankSettings()),
      PATH: dirname(process.execPath),
      NODE_OPTIONS: nodeOptions.map((option) => JSON.stringify(option)).join(' '),
      NODE_COMPILE_CACHE: join(ROOT, 'node_modules/.cache/node'),
      ...environment,
    },
  });
  const output: string[] = [];
  const address = Promise.withResolvers<string>();
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => {
      output.push(line);
      if (!line.includes('"msg":"listening"')) return;
      address.resolve((JSON.parse(line) as { url: string }).url);
    });
  }
  const exited = once(child, 'close').then(() => child.exitCode ?? child.signalCode);

  return {
    pid: child.pid,
    output,
    /** The exit code, or the signal that ended it. */
    exited,
    /** Its address, or undefined if it ended first. */
    listening: Promise.race([address.promise, exited.then(() => undefined)]),
    kill: (signal: NodeJS.Signals = 'SIGKILL') => {
      child.kill(signal);
      return exited;
    },
  };
}
