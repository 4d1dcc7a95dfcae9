import { z } from 'zod';
import type { Clock } from '../../clock.ts';
import { parseOptionalSettings, parseSettings, type Environment } from '../../settings.ts';
import { appStoreSettingsSchema, createAppStore } from './app-store.ts';
import { createGooglePlay, googlePlaySettingsSchema } from './google-play.ts';
import type { Stores } from './store.ts';

export const MONTHLY_PRODUCT = 'askling.family.monthly';

const productSettingsSchema = z.object({
  STORE_PRODUCT_IDS: z
    .string('the subscriptions’ product ids, separated by commas')
    .regex(/^[\w.-]+( *, *[\w.-]+)*$/)
    .default(MONTHLY_PRODUCT),
});

export function createStores(environment: Environment, clock: Clock): Stores {
  const apple = parseOptionalSettings(appStoreSettingsSchema, environment);
  const google = parseOptionalSettings(googlePlaySettingsSchema, environment);
  return {
    productIds: parseSettings(productSettingsSchema, environment).STORE_PRODUCT_IDS.split(/ *, */),
    ios: apple && createAppStore(apple, clock),
    android: google && createGooglePlay(google, clock),
  };
}
