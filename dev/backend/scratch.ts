import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseSettings, readEnvironment, settingsSchema } from '../../backend/settings.ts';
import { createDatabase, dropDatabase } from './databases.ts';
import { DEV_DEFAULTS } from './defaults.ts';

/**
 * An empty database beside the one in DATABASE_URL, an empty photo folder, and the settings that
 * point at them. No other setting of the developer's is taken over.
 */
export async function createScratch() {
  const { DATABASE_URL } = parseSettings(settingsSchema.pick({ DATABASE_URL: true }), {
    ...DEV_DEFAULTS,
    ...readEnvironment(),
  });
  const url = new URL(DATABASE_URL);
  url.pathname = `askling_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(url.href);
  const MEDIA_DIR = await mkdtemp(join(tmpdir(), 'askling-photos-'));

  return {
    environment: {
      ...DEV_DEFAULTS,
      DATABASE_URL: url.href,
      MEDIA_DIR,
      HOST: '127.0.0.1',
      PORT: '0',
    },
    remove: async () => {
      await dropDatabase(url.href);
      await rm(MEDIA_DIR, { recursive: true, force: true });
    },
  };
}
