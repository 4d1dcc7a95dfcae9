import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMovableClock } from '../../../../dev/backend/movable-clock.ts';
import { startApns } from '../../../../tests/server/vendors/apns.ts';
import { fcmError, startFcm } from '../../../../tests/server/vendors/fcm.ts';
import { googleError } from '../../../../tests/server/vendors/google-account.ts';
import { HOUR, MINUTE } from '../../../clock.ts';
import { createPushChannels } from '../index.ts';

const clock = createMovableClock();
const apns = await startApns(clock);
const fcm = await startFcm(clock);

const words = { title: 'Соломія: заняття закінчилося', body: 'Математика · Самостійно' };
const target = { kind: 'session_end', sessionId: randomUUID() };
const push = { id: randomUUID(), ...words, target };

let ios, android, token;
beforeEach(() => {
  ({ ios, android } = createPushChannels({ ...apns.environment, ...fcm.environment }, clock));
  token = randomUUID();
});

describe('APNs', () => {
  test('gets an alert whose target the app can read', async () => {
    expect(await ios.send(token, push)).toEqual({ status: 'accepted' });
    const [{ headers, payload }] = apns.sentTo(token);
    expect(payload).toEqual({ aps: { alert: words, sound: 'default' }, body: target });
    expect(headers).toMatchObject({
      'apns-push-type': 'alert',
      'apns-priority': '10',
      'apns-collapse-id': push.id,
    });
  });

  test('sees one connection, and a new key token after 20 to 60 minutes', async () => {
    const connections = apns.sessions.length;
    await Promise.all([ios.send(token, push), ios.send(token, push)]);
    clock.advance(20 * MINUTE);
    await ios.send(token, push);
    clock.advance(39 * MINUTE);
    await ios.send(token, push);

    const bearers = apns.sentTo(token).map(({ headers }) => headers.authorization);
    expect(bearers.map((bearer) => bearer === bearers[0])).toEqual([true, true, true, false]);
    expect(apns.sessions).toHaveLength(connections + 1);
  });

  test.each([
    [410, 'Unregistered', { status: 'dead' }],
    [410, 'ExpiredToken', { status: 'dead' }],
    [400, 'BadDeviceToken', { status: 'refused' }],
    [400, 'DeviceTokenNotForTopic', { status: 'refused' }],
    [403, 'InvalidProviderToken', { status: 'refused' }],
    [403, 'ExpiredProviderToken', { status: 'retry' }],
    [413, 'PayloadTooLarge', { status: 'refused' }],
    [429, 'TooManyRequests', { status: 'retry' }],
    [503, 'ServiceUnavailable', { status: 'retry', waitMs: 15 * MINUTE }],
  ])('%i %s is %o', async (status, reason, result) => {
    apns.answers.set(token, () => [status, reason]);
    expect(await ios.send(token, push)).toMatchObject(result);
  });

  test.each([
    ['drops the connection', apns.dropConnections],
    ['never answers', () => new Promise(() => {})],
  ])('is reached anew after it %s', async (_, fault) => {
    const connections = apns.sessions.length;
    apns.answers.set(token, fault);
    await expect(ios.send(token, push)).rejects.toThrow();

    apns.answers.delete(token);
    expect(await ios.send(token, push)).toEqual({ status: 'accepted' });
    expect(apns.sessions).toHaveLength(connections + 2);
  });

  test('fails the send, not the process, when the address speaks no HTTP/2', async () => {
    const settings = { ...apns.environment, APNS_URL: fcm.environment.FCM_URL };
    await expect(createPushChannels(settings, clock).ios.send(token, push)).rejects.toThrow();
  });
});

describe('FCM', () => {
  test('gets a notification whose target the app can read', async () => {
    expect(await android.send(token, push)).toEqual({ status: 'accepted' });
    expect(fcm.sentTo(token)).toEqual([
      {
        token,
        notification: words,
        data: { body: JSON.stringify(target) },
        android: {
          priority: 'high',
          ttl: '259200s',
          notification: { channelId: 'default', tag: push.id },
        },
      },
    ]);
  });

  test('is signed in to once an hour, and again when Google withdraws the token', async () => {
    fcm.accessTokens.clear();
    await Promise.all([android.send(token, push), android.send(token, push)]);
    expect(fcm.accessTokens.size).toBe(1);
    clock.advance(HOUR);
    expect(await android.send(token, push)).toEqual({ status: 'accepted' });

    fcm.accessTokens.clear();
    expect(await android.send(token, push)).toMatchObject({ status: 'retry' });
    expect(await android.send(token, push)).toEqual({ status: 'accepted' });
  });

  const overQuota = (headers?) => fcmError(429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', headers);
  test.each([
    ['an unregistered token', { status: 'dead' }, fcmError(404, 'NOT_FOUND', 'UNREGISTERED')],
    ['an unknown project', { status: 'refused' }, googleError(404, 'NOT_FOUND')],
    [
      'a bad argument',
      { status: 'refused' },
      fcmError(400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'),
    ],
    [
      'another sender',
      { status: 'refused' },
      fcmError(403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'),
    ],
    ['a full quota', { status: 'retry', waitMs: MINUTE }, overQuota()],
    ['Retry-After', { status: 'retry', waitMs: 2 * MINUTE }, overQuota({ 'Retry-After': '120' })],
    ['an error page', { status: 'retry' }, new Response('<html>', { status: 502 })],
  ])('%s is %o', async (_, result, response) => {
    fcm.answers.set(token, () => response);
    expect(await android.send(token, push)).toMatchObject(result);
  });
});
