import { createApp } from './app.ts';
import { systemClock } from './clock.ts';
import { openDatabase } from './db/database.ts';
import type { Deps } from './deps.ts';
import { createFacebookGraph, facebookSettingsSchema } from './gateways/facebook.ts';
import { createSmtpMailer, mailSettingsSchema } from './gateways/mail.ts';
import { createModelClient, modelSettingsSchema } from './gateways/model.ts';
import { openPhotoFolder } from './gateways/photo-folder.ts';
import { createPushChannels } from './gateways/push/index.ts';
import { createStores } from './gateways/stores/index.ts';
import { startJobs } from './jobs/scheduler.ts';
import { JOBS } from './jobs/timetable.ts';
import { listen } from './listen.ts';
import { createLog } from './log.ts';
import { warmUpTutor } from './modules/tutor/warm-up.ts';
import {
  parseOptionalSettings,
  parseSettings,
  readEnvironment,
  settingsSchema,
} from './settings.ts';
import { runUntilSignalled } from './startup.ts';

const requiredSettings = settingsSchema
  .extend(mailSettingsSchema.shape)
  .extend(modelSettingsSchema.shape);

await runUntilSignalled(async () => {
  const environment = readEnvironment();
  const settings = parseSettings(requiredSettings, environment);
  const facebookSettings = parseOptionalSettings(facebookSettingsSchema, environment);
  const deps: Deps = {
    settings,
    log: createLog(),
    clock: systemClock,
    mailer: createSmtpMailer(settings),
    model: createModelClient(settings),
    photos: await openPhotoFolder(settings.MEDIA_DIR),
    facebook: facebookSettings && createFacebookGraph(facebookSettings, systemClock),
    stores: createStores(environment, systemClock),
    push: createPushChannels(environment, systemClock),
    db: await openDatabase(settings.DATABASE_URL, settings.DATABASE_TIMEOUT_MS),
  };

  warmUpTutor();
  const longestTurnMs = settings.MODEL_TIMEOUT_MS + settings.DATABASE_TIMEOUT_MS;
  const server = await listen(createApp(deps), settings, longestTurnMs);
  const stopJobs = startJobs(deps, JOBS);
  deps.log.info({ url: server.url }, 'listening');

  return async () => {
    deps.log.info('stopping');
    await Promise.all([server.close(), stopJobs()]);
    await deps.db.close();
  };
});
