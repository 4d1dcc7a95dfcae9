import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { build as prettyLog } from 'pino-pretty';
import { z } from 'zod';
import { startJobs } from '../backend/jobs/scheduler.ts';
import { JOBS } from '../backend/jobs/timetable.ts';
import { createLog } from '../backend/log.ts';
import { parseSettings, readEnvironment, wholeNumberSetting } from '../backend/settings.ts';
import { runUntilSignalled, StartupError } from '../backend/startup.ts';
import { DEV_DEFAULTS } from './backend/defaults.ts';
import { DEMO_FAMILY } from './backend/demo/family.ts';
import { seedDemoFamily } from './backend/demo/seed.ts';
import { startDevBackend } from './backend/server.ts';
import { DEV_APP, EXPO_CLI, expoEnvironment } from './expo.ts';

const environment = { ...DEV_DEFAULTS, APP_PORT: '8081', MODEL_URL: '', ...readEnvironment() };

/** Expo would find out only after the directions had pointed at whatever holds the port. */
async function checkAppPort() {
  const settings = z.object({ APP_PORT: wholeNumberSetting(1, 65_535) });
  const { APP_PORT: port } = parseSettings(settings, environment);
  const probe = createServer().listen(port, 'localhost');
  await once(probe, 'listening').catch(() => {
    throw new StartupError(`Can't serve the app on localhost:${port}. Free it, or set APP_PORT.`);
  });
  await probe[Symbol.asyncDispose]();
}

function startApp(apiUrl: string) {
  const app = spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--web', '--host', 'localhost', '--port', environment.APP_PORT],
    { cwd: DEV_APP, env: expoEnvironment(apiUrl), stdio: ['ignore', 'inherit', 'inherit'] }
  );
  process.once('exit', () => app.kill());
  const exited = once(app, 'exit');
  void exited.then(() => {
    process.exitCode = app.exitCode ?? 0;
    process.kill(process.pid, 'SIGTERM');
  });
  return async () => {
    app.kill();
    await exited;
  };
}

const directions = (apiUrl: string) => `
  Askling   http://localhost:${environment.APP_PORT}   (each tab holds its own sign-in)
  Backend   ${apiUrl}
  Tutor     ${environment.MODEL_URL || 'the stand-in; set MODEL_URL and MODEL_NAME for a real model'}

  Parent    ${DEMO_FAMILY.email}, or any address for a new family; the code is printed here
  Children  family code ${DEMO_FAMILY.code}: ${DEMO_FAMILY.children.map(({ name, pin }) => `${name} ${pin}`).join(', ')}
`;

await runUntilSignalled(async () => {
  const log = createLog(prettyLog({ sync: true })).child({}, { level: 'warn' });
  await checkAppPort();
  await seedDemoFamily(environment);
  const backend = await startDevBackend(environment, { log });
  backend.mailbox.onMail = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);
  const stopJobs = startJobs(backend.deps, JOBS);
  const stopApp = startApp(backend.url);
  console.log(directions(backend.url));

  return async () => {
    await Promise.all([stopApp(), stopJobs()]);
    await backend.close();
  };
});
