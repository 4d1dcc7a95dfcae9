import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addChild,
  backendForFile,
  converse,
  createFamily,
  ok,
} from '../../../../tests/server/support/index.ts';
import { DAY, MINUTE } from '../../../clock.ts';

const backend = await backendForFile();

const buy = (parent, platform = 'ios') =>
  parent.post('/billing/verify', {
    platform,
    productId: 'askling.family.monthly',
    receipt: `sandbox:${randomUUID()}`,
  });

test('siblings share 15 free sessions, and the parent hears at 3 left and at none', async () => {
  const { parent, child: mia } = await createFamily(backend);
  const leo = await addChild(parent, { name: 'Leo', pin: '1234' });
  await ok(parent.patch('/family', { notifySessionEnd: false }));
  await ok(parent.put('/devices', { platform: 'ios', token: 'phone' }));

  const alerts = [];
  for (let used = 1; used <= 15; used += 1) {
    await converse(used % 2 ? mia : leo);
    await backend.runJobs();
    alerts.push(...backend.pushRelay.drain('phone').map(({ title }) => [used, title]));
  }
  expect(alerts).toEqual([
    [12, '3 free sessions left'],
    [15, 'No free sessions left'],
  ]);

  await ok(parent.delete(`/children/${leo.id}`));
  await expect(converse(mia)).rejects.toThrow('sessions_used_up');

  await ok(buy(parent));
  await converse(mia);
  expect(await ok(parent.get('/family'))).toMatchObject({
    subscriptionStatus: 'active',
    trialSessionsUsed: 15,
  });
});

test('a lapse blocks new sessions though free ones were left, and an open chat may finish', async () => {
  const { parent, child } = await createFamily(backend);
  await ok(buy(parent));
  backend.clock.advance(DAY - MINUTE);
  const chat = await converse(child);
  backend.store.expire();
  backend.clock.advance(MINUTE);
  await backend.runJobs();

  expect(await ok(parent.get('/family'))).toMatchObject({
    subscriptionStatus: 'expired',
    trialSessionsUsed: 0,
  });
  await expect(converse(child)).rejects.toThrow('sessions_used_up');
  expect((await ok(chat.say('x = 4'))).session.outcome).toBe('solved_alone');
  expect((await ok(parent.get(`/sessions/${chat.id}`))).messages).toHaveLength(4);
});

test('while the store is silent, a child is let in exactly when the parent reads "active"', async ({
  onTestFinished,
}) => {
  const { parent, child } = await createFamily(backend);
  await ok(buy(parent));
  backend.store.setReachable(false);
  onTestFinished(() => backend.store.setReachable(true));

  backend.clock.advance(32 * DAY);
  await backend.runJobs();
  await converse(child);
  expect((await ok(parent.get('/family'))).subscriptionStatus).toBe('active');

  backend.clock.advance(DAY);
  await expect(converse(child)).rejects.toThrow('sessions_used_up');
  expect((await ok(parent.get('/family'))).subscriptionStatus).toBe('expired');
});

test('a store without settings says so', async () => {
  const { parent } = await createFamily(backend);
  expect(await buy(parent, 'android')).toMatchObject({ status: 503, code: 'not_configured' });
});
