import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { backendForFile, signInParent } from '../../../../tests/server/support/index.ts';
import { startApns } from '../../../../tests/server/vendors/apns.ts';
import { startFcm } from '../../../../tests/server/vendors/fcm.ts';
import { HOUR, MINUTE, SECOND } from '../../../clock.ts';
import { createPushChannels } from '../../../gateways/push/index.ts';
import { deliverNotifications } from '../deliver.ts';
import { addPhone, confide, createHousehold, solve } from './household.ts';

const backend = await backendForFile();
const apns = await startApns(backend.clock);
const fcm = await startFcm(backend.clock);

// Anew for each test: the clock goes back, and a kept key token would be from the future.
beforeEach(() => {
  backend.deps.push = createPushChannels(
    { ...apns.environment, ...fcm.environment },
    backend.clock
  );
});

afterEach(async () => {
  vi.restoreAllMocks();
  await backend.db.run('DELETE FROM families');
});

const busy = () => [429, 'TooManyRequests'];
const outbox = () => backend.db.all('SELECT * FROM notifications');
const addAndroid = async ({ email }) => addPhone(await signInParent(backend, { email }), 'android');

async function deliverAfter(...pauses) {
  for (const ms of pauses) {
    backend.clock.advance(ms);
    await deliverNotifications(backend.deps);
  }
}

test('a retry goes only to the phone that missed it, after the pause its service wants', async () => {
  const { parent, child, token, mail } = await createHousehold(backend);
  const android = await addAndroid(parent);
  apns.answers.set(token, () => [503, 'ServiceUnavailable']);
  await solve(child);
  await deliverAfter(0, 10 * MINUTE);
  expect(apns.sentTo(token)).toHaveLength(1);

  apns.answers.delete(token);
  await deliverAfter(5 * MINUTE);
  expect(apns.sentTo(token)).toHaveLength(2);
  expect(fcm.sentTo(android)).toMatchObject([
    { notification: { title: 'Mia’s session has ended' } },
  ]);
  expect([mail(), await outbox()]).toEqual([[], []]);
});

test.each([
  [410, 'Unregistered', 0],
  [400, 'BadDeviceToken', 1],
])('after %i %s the mail goes at once, and %i devices remain', async (status, reason, devices) => {
  const { child, token, mail } = await createHousehold(backend);
  apns.answers.set(token, () => [status, reason]);
  await solve(child);
  await deliverAfter(0);
  expect(mail()).toMatchObject([{ subject: 'Mia’s session has ended' }]);
  expect(await backend.db.all('SELECT * FROM devices')).toHaveLength(devices);
  expect(await outbox()).toEqual([]);
  expect(backend.logLines.join()).not.toMatch(new RegExp(`Mia|${token}`));
});

test('mail takes over from a phone after three tries', async () => {
  const { child, token, mail } = await createHousehold(backend);
  apns.answers.set(token, busy);
  await solve(child);
  await deliverAfter(0, 12 * SECOND);
  expect(mail()).toEqual([]);
  await deliverAfter(24 * SECOND);
  expect(mail()).toHaveLength(1);
  await deliverAfter(HOUR);
  expect(apns.sentTo(token)).toHaveLength(3);
});

test('a safety alert is mailed at the first failure, once, and still reaches the phone', async () => {
  const { child, token, mail } = await createHousehold(backend);
  apns.answers.set(token, busy);
  await confide(child);
  await deliverAfter(0);
  expect(mail()).toMatchObject([{ subject: 'Please check on Mia' }]);

  await deliverAfter(MINUTE);
  apns.answers.delete(token);
  await deliverAfter(MINUTE, HOUR);
  expect([apns.sentTo(token).length, mail().length]).toEqual([3, 1]);
});

test('a safety alert is mailed even when the phone takes it, since that may be muted', async () => {
  const { child, token, mail } = await createHousehold(backend);
  await confide(child);
  await deliverAfter(0, HOUR);
  expect([apns.sentTo(token).length, mail().length]).toEqual([1, 1]);
  expect(mail()[0].text).toMatch(
    /always sends a safety alert by e-mail too, whatever your settings\.$/
  );
});

test('a mail that fails is sent later', async () => {
  const { child, token, mail } = await createHousehold(backend);
  apns.answers.set(token, () => [410, 'Unregistered']);
  await solve(child);
  vi.spyOn(backend.mailbox, 'send').mockRejectedValueOnce(new Error('SMTP is down'));
  await deliverAfter(0);
  expect(mail()).toEqual([]);
  await deliverAfter(MINUTE, HOUR);
  expect(mail()).toHaveLength(1);
});

test('with no address, tries grow further apart and end after about a day', async () => {
  const { child, token } = await createHousehold(backend);
  await backend.db.run('UPDATE parents SET email = NULL');
  apns.answers.set(token, busy);
  await solve(child);
  await deliverAfter(...Array(8).fill(2 * HOUR), 15 * MINUTE);
  expect(apns.sentTo(token)).toHaveLength(8);
  await deliverAfter(...Array(30).fill(2 * HOUR));
  expect(apns.sentTo(token)).toHaveLength(30);
  expect(await outbox()).toEqual([]);
});

test('a phone that hangs holds up neither its family’s other phone nor later news', async () => {
  const slow = await createHousehold(backend);
  const android = await addAndroid(slow.parent);
  const other = await createHousehold(backend);
  const answer = Promise.withResolvers();
  apns.answers.set(slow.token, () => answer.promise);

  await solve(slow.child);
  const delivering = deliverAfter(0);
  await vi.waitUntil(() => fcm.sentTo(android).length, 30 * SECOND);
  await solve(other.child);
  await vi.waitUntil(() => apns.sentTo(other.token).length, 30 * SECOND);
  answer.resolve([200]);
  await delivering;

  // Had the others waited for its time-out, the slow one would now be due for a retry.
  expect(await outbox()).toEqual([]);
});
