import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { createAppleKey, keyFile, toPem } from '../../../tests/server/vendors/keys.ts';
import { systemClock } from '../../clock.ts';
import { parseOptionalSettings } from '../../settings.ts';
import { facebookSettingsSchema } from '../facebook.ts';
import { createPushChannels } from '../push/index.ts';
import { createStores } from '../stores/index.ts';

const appleKey = createAppleKey(systemClock).file;
const rsaKey = keyFile(toPem(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey));
const cutOffAccount = keyFile(
  JSON.stringify({ project_id: 'a', client_email: 'b', private_key: '-----BEGIN PRIVATE KEY' })
);
const apns = { APNS_BUNDLE_ID: 'a', APNS_TEAM_ID: 'b', APNS_KEY_ID: 'c', APNS_KEY_FILE: appleKey };

const start = (environment) => ({
  facebook: parseOptionalSettings(facebookSettingsSchema, environment),
  stores: createStores(environment, systemClock),
  push: createPushChannels(environment, systemClock),
});

test('without settings there is no store and no push channel', () => {
  expect(start({})).toEqual({ stores: { productIds: ['askling.family.monthly'] }, push: {} });
});

test('product ids are a list', () => {
  const { stores } = start({ STORE_PRODUCT_IDS: 'family.monthly, family.yearly' });
  expect(stores.productIds).toEqual(['family.monthly', 'family.yearly']);
});

const P8 = 'APNS_KEY_FILE to a readable .p8 key file from Apple';
const ACCOUNT = 'to a readable JSON key file of a Google service account';

test.each([
  ['half a group', { GOOGLE_PLAY_PACKAGE: 'com.askling.app' }, `GOOGLE_PLAY_KEY_FILE ${ACCOUNT}`],
  ['a missing file', { ...apns, APNS_KEY_FILE: `${appleKey}.gone` }, P8],
  ['a key of another kind', { ...apns, APNS_KEY_FILE: rsaKey }, P8],
  ['Apple’s key given to Google', { FCM_KEY_FILE: appleKey }, `FCM_KEY_FILE ${ACCOUNT}`],
  ['a cut-off key', { FCM_KEY_FILE: cutOffAccount }, `FCM_KEY_FILE ${ACCOUNT}`],
  [
    'an address without TLS',
    { ...apns, APNS_URL: 'http://push.askling.test' },
    'APNS_URL to an address like https://api.push.apple.com',
  ],
  [
    'Facebook’s secret sent without TLS',
    {
      FACEBOOK_APP_ID: '1',
      FACEBOOK_APP_SECRET: 'a',
      FACEBOOK_GRAPH_URL: 'http://graph.askling.test',
    },
    'FACEBOOK_GRAPH_URL to an address like https://graph.facebook.com',
  ],
])('%s stops the start with one line', (_, environment, wish) => {
  expect(() => start(environment)).toThrow(`Set ${wish}. See .env.example.`);
});
