import { describe, expect, test } from 'vitest';
import { ok } from '../../../../tests/server/support/index.ts';
import { after, DAY, HOUR, MINUTE, SECOND } from '../../../clock.ts';
import { expiryOf, shopForFile, statusOf, verify } from './shop.ts';

const { backend, apple, google, subscribe, runJobsAt, runJobsAfter } = await shopForFile();

describe.each([
  {
    name: 'the App Store',
    store: apple,
    inGrace: (until) => ({ state: 'GRACE', graceUntil: until }),
    onHold: { state: 'BILLING_RETRY' },
    refunded: (at) => ({ state: 'REVOKED', revokedAt: at }),
  },
  {
    name: 'Google Play',
    store: google,
    inGrace: (until) => ({ state: 'IN_GRACE_PERIOD', expiresAt: until }),
    onHold: { state: 'ON_HOLD' },
    refunded: (at) => ({ state: 'EXPIRED', expiresAt: at }),
  },
])('$name', ({ store, inGrace, onHold, refunded }) => {
  test('is asked once a day', async () => {
    const { purchase } = await subscribe(store, { acknowledgements: 1 });
    await runJobsAfter(23 * HOUR);
    expect(purchase.reads).toBe(1);
    await runJobsAfter(HOUR);
    await runJobsAfter(HOUR);
    expect(purchase.reads).toBe(2);
  });

  test('a renewal is read at expiry', async () => {
    const expiresAt = after(backend.clock.now(), 2 * HOUR);
    const { parent, purchase } = await subscribe(store, { expiresAt, acknowledgements: 1 });
    purchase.expiresAt = after(expiresAt, 30 * DAY);
    await runJobsAt(expiresAt);
    expect(await statusOf(parent)).toBe('active');
    expect(await expiryOf(parent)).toEqual(purchase.expiresAt);
  });

  test('without a renewal it expires, and after 60 days the store is left in peace', async () => {
    const { parent, purchase } = await subscribe(store);
    purchase.state = 'EXPIRED';
    await runJobsAt(purchase.expiresAt);
    expect(await statusOf(parent)).toBe('expired');

    await runJobsAfter(61 * DAY);
    const { reads } = purchase;
    await runJobsAfter(2 * DAY);
    expect(purchase.reads).toBe(reads);
    expect(await statusOf(parent)).toBe('expired');
  });

  test('a failed card keeps access in grace, loses it on hold and regains it when paid', async () => {
    const { parent, purchase } = await subscribe(store);
    const { expiresAt } = purchase;
    const graceEnd = after(expiresAt, 16 * DAY);
    Object.assign(purchase, inGrace(graceEnd));
    await runJobsAt(after(expiresAt, 10 * DAY));
    expect([await statusOf(parent), await expiryOf(parent)]).toEqual(['active', graceEnd]);

    Object.assign(purchase, onHold);
    await runJobsAt(graceEnd);
    expect(await statusOf(parent)).toBe('expired');

    Object.assign(purchase, { state: 'ACTIVE', expiresAt: after(graceEnd, 30 * DAY) });
    await runJobsAfter(DAY);
    expect(await statusOf(parent)).toBe('active');
  });

  test('a refund ends access within a day', async () => {
    const { parent, purchase } = await subscribe(store);
    const refundedAt = backend.clock.now();
    Object.assign(purchase, refunded(refundedAt));
    await runJobsAfter(DAY);
    expect([await statusOf(parent), await expiryOf(parent)]).toEqual(['expired', refundedAt]);
  });

  test('an outage keeps the status for three days past expiry, and no longer', async () => {
    const { parent, purchase } = await subscribe(store);
    store.goDown();
    await runJobsAt(after(purchase.expiresAt, 3 * DAY - MINUTE));
    expect(await statusOf(parent)).toBe('active');
    await runJobsAfter(MINUTE);
    expect(await statusOf(parent)).toBe('expired');

    purchase.expiresAt = after(purchase.expiresAt, 30 * DAY);
    store.comeBack();
    await runJobsAfter(MINUTE);
    expect(await statusOf(parent)).toBe('active');
  });

  test('a purchase that the store stops knowing lasts as long as it was paid for', async () => {
    const { parent, purchase } = await subscribe(store);
    purchase.app = 'com.other.app';
    await runJobsAfter(DAY);
    expect(await statusOf(parent)).toBe('active');
    await runJobsAt(purchase.expiresAt);
    expect(await statusOf(parent)).toBe('expired');
  });
});

test('a cancelled Google subscription runs to its end', async () => {
  const { parent, purchase } = await subscribe(google);
  purchase.state = 'CANCELED';
  await runJobsAfter(29 * DAY);
  expect(await statusOf(parent)).toBe('active');
  await runJobsAt(purchase.expiresAt);
  expect(await statusOf(parent)).toBe('expired');
});

test('Google is told after the grant, again if that fails, and then no more', async () => {
  google.failing.acknowledgements = true;
  const { parent, purchase } = await subscribe(google);
  await backend.runJobs();
  expect([await statusOf(parent), purchase.acknowledgements]).toEqual(['active', 0]);

  google.failing.acknowledgements = false;
  await runJobsAfter(15 * SECOND);
  expect(purchase.acknowledgements).toBe(1);
  await runJobsAfter(DAY);
  expect(purchase.acknowledgements).toBe(1);
});

test('a family with two subscriptions is active while either is', async () => {
  const { parent, purchase } = await subscribe(apple, { expiresAt: after(new Date(), 365 * DAY) });
  const second = google.sell();
  await ok(verify(parent, second));
  expect(await expiryOf(parent)).toEqual(purchase.expiresAt);

  purchase.state = 'REVOKED';
  await runJobsAfter(DAY);
  expect([await statusOf(parent), await expiryOf(parent)]).toEqual(['active', second.expiresAt]);
});

test('a slow, outdated answer does not undo a purchase made meanwhile', async () => {
  const { parent, purchase } = await subscribe(apple);
  purchase.state = 'EXPIRED';
  purchase.beforeAnswer = () => {
    const expiresAt = after(purchase.expiresAt, 30 * DAY);
    Object.assign(purchase, { state: 'ACTIVE', expiresAt, beforeAnswer: undefined });
    return ok(verify(parent, purchase));
  };
  await runJobsAt(purchase.expiresAt);
  expect([await statusOf(parent), await expiryOf(parent)]).toEqual(['active', purchase.expiresAt]);
});
