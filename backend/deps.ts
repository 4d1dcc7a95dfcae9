import type { Clock } from './clock.ts';
import type { Database } from './db/database.ts';
import type { Facebook } from './gateways/facebook.ts';
import type { Mailer } from './gateways/mail.ts';
import type { Model } from './gateways/model.ts';
import type { PhotoStore } from './gateways/photo-folder.ts';
import type { PushChannels } from './gateways/push/channel.ts';
import type { Stores } from './gateways/stores/store.ts';
import type { Log } from './log.ts';
import type { Settings } from './settings.ts';

/** Everything outside the process. An entry point builds it and hands it to routes and jobs. */
export type Deps = {
  settings: Settings;
  log: Log;
  clock: Clock;
  db: Database;
  mailer: Mailer;
  model: Model;
  stores: Stores;
  push: PushChannels;
  photos: PhotoStore;
  facebook?: Facebook;
};
