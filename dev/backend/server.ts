import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createApp } from '../../backend/app.ts';
import { openDatabase } from '../../backend/db/database.ts';
import type { Deps } from '../../backend/deps.ts';
import { createModelClient, modelSettingsSchema } from '../../backend/gateways/model.ts';
import { openPhotoFolder } from '../../backend/gateways/photo-folder.ts';
import { listen } from '../../backend/listen.ts';
import { createLog } from '../../backend/log.ts';
import { parseSettings, settingsSchema, type Environment } from '../../backend/settings.ts';
import { createDatabase } from './databases.ts';
import { facebookAccounts } from './facebook.ts';
import { createMailbox } from './mailbox.ts';
import { createMovableClock } from './movable-clock.ts';
import { createPushRelay } from './push-relay.ts';
import { createSandboxStore } from './sandbox-store.ts';
import { standInTutor } from './tutor/index.ts';

// Only pages on this machine may call the dev backend: its routes hand out sign-in codes.
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real routes on real MySQL, with a stand-in for every other outside service. */
export async function startDevBackend(environment: Environment, overrides: Partial<Deps> = {}) {
  const settings = parseSettings(settingsSchema, environment);
  await createDatabase(settings.DATABASE_URL);

  const clock = createMovableClock();
  const standIns = {
    clock,
    store: createSandboxStore(clock),
    pushRelay: createPushRelay(),
    mailbox: createMailbox(),
  };
  const deps: Deps = {
    settings,
    log: createLog().child({}, { level: 'silent' }),
    clock: standIns.clock,
    mailer: standIns.mailbox,
    model: environment.MODEL_URL
      ? createModelClient(parseSettings(modelSettingsSchema, environment))
      : standInTutor,
    photos: await openPhotoFolder(settings.MEDIA_DIR),
    facebook: facebookAccounts,
    stores: standIns.store.stores,
    push: standIns.pushRelay.channels,
    db: await openDatabase(settings.DATABASE_URL, settings.DATABASE_TIMEOUT_MS),
    ...overrides,
  };

  const app = createApp(deps);
  const devApp = new Hono()
    .use(cors({ origin: (origin) => (LOCAL_ORIGIN.test(origin) ? origin : null), maxAge: 600 }))
    .get('/dev/mail', (c) => c.json({ mail: standIns.mailbox.received.toReversed() }))
    .get('/dev/push/:token', (c) =>
      c.json({ notifications: standIns.pushRelay.drain(c.req.param('token')) })
    )
    .all('*', (c) => app.fetch(c.req.raw, c.env));
  const server = await listen(devApp, settings);

  return {
    ...standIns,
    deps,
    url: server.url,
    close: async () => {
      await server.close();
      await deps.db.close();
    },
  };
}

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;
