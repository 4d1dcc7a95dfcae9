import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { addChild, ok, signInParent, reasonOf } from '../../../../tests/server/support/index.ts';
import { appleReceipt } from '../../../../tests/server/vendors/app-store.ts';
import { before, DAY } from '../../../clock.ts';
import { expiryOf, shopForFile, statusOf, verify } from './shop.ts';

const { backend, apple, google, subscribe } = await shopForFile();

const purchasesOf = ({ familyId }) =>
  backend.db.all('SELECT * FROM purchases WHERE familyId = ?', [familyId]);

async function expectRefusal(purchase, reason) {
  const parent = await signInParent(backend);
  const { status, body } = await verify(parent, purchase);
  expect([status, body.error?.reason]).toEqual([400, reason]);
  expect(await statusOf(parent)).toBe('trial');
  expect(await purchasesOf(parent)).toEqual([]);
}

describe.each([
  ['the App Store', apple],
  ['Google Play', google],
])('%s', (_, store) => {
  test('a purchase is active until the store’s date, however often it is restored', async () => {
    const { parent, purchase } = await subscribe(store);
    expect(await ok(verify(parent, purchase))).toEqual({
      subscriptionStatus: 'active',
      subscriptionExpiresAt: purchase.expiresAt.toISOString(),
    });
    expect(await statusOf(parent)).toBe('active');
    expect(await purchasesOf(parent)).toHaveLength(1);
  });

  test.each([
    ['another app’s receipt', { app: 'com.other.app' }, 'receipt_refused'],
    ['another product', { productId: 'askling.stickers' }, 'receipt_refused'],
    ['an ended one', { state: 'EXPIRED', expiresAt: before(new Date(), DAY) }, 'purchase_expired'],
  ])('%s changes nothing', async (_, fields, reason) => {
    await expectRefusal(await store.sell(fields), reason);
  });

  test.each([`sandbox:${randomUUID()}`, '..', 'a/b?c', 'a.b.c', 'чек', 'x'.repeat(20_000)])(
    'text %# is no receipt',
    async (text) => {
      const { receipt } = await store.sell();
      await expectRefusal({ receipt: { ...receipt, receipt: text } }, 'receipt_refused');
    }
  );

  test('an outage changes nothing, and the same receipt works after it', async () => {
    const parent = await signInParent(backend);
    const purchase = await store.sell();
    store.goDown();
    expect(await verify(parent, purchase)).toMatchObject({ status: 503, code: 'unavailable' });
    expect(await statusOf(parent)).toBe('trial');
    expect(backend.logLines.join()).not.toContain(purchase.receipt.receipt);

    store.comeBack();
    expect((await ok(verify(parent, purchase))).subscriptionStatus).toBe('active');
  });

  test('a subscription serves one family, until that family is deleted', async () => {
    const { parent, purchase } = await subscribe(store);
    await expectRefusal(purchase, 'receipt_taken');

    await ok(parent.delete('/family'));
    const next = await signInParent(backend);
    expect((await ok(verify(next, purchase))).subscriptionStatus).toBe('active');
  });

  test('of four families that show one receipt at once, one gets it', async () => {
    const parents = await Promise.all([1, 2, 3, 4].map(() => signInParent(backend)));
    const purchase = await store.sell();
    const reasons = await Promise.all(parents.map((parent) => reasonOf(verify(parent, purchase))));
    expect(reasons.sort()).toEqual([...Array(3).fill('receipt_taken'), undefined]);
    const statuses = await Promise.all(parents.map(statusOf));
    expect(statuses.sort()).toEqual(['active', 'trial', 'trial', 'trial']);
  });
});

describe('the App Store', () => {
  test('a renewal’s receipt is the same subscription', async () => {
    const { purchase } = await subscribe(apple);
    await expectRefusal({ receipt: await appleReceipt(purchase.id, '777') }, 'receipt_taken');
  });

  test('a receipt saved before a refund is worth nothing', async () => {
    const refunded = await apple.sell({ state: 'REVOKED', revokedAt: new Date() });
    await expectRefusal(refunded, 'purchase_expired');
  });

  test('a transaction that neither environment knows is refused', async () => {
    await expectRefusal({ receipt: await appleReceipt('404') }, 'receipt_refused');
  });

  test.each([404, 401])(
    'a reviewer’s purchase is found when production says %i',
    async (status) => {
      apple.failing.set('production', status);
      const { parent } = await subscribe(apple, { environment: 'sandbox' });
      expect(await purchasesOf(parent)).toMatchObject([
        { environment: 'sandbox', status: 'active' },
      ]);
    }
  );

  test('a buyer is not blamed when production turns our key down', async () => {
    apple.failing.set('production', 401);
    const reply = await verify(await signInParent(backend), await apple.sell());
    expect(reply.code).toBe('unavailable');
  });
});

describe('Google Play', () => {
  test('a pending payment gives nothing and is not acknowledged', async () => {
    const purchase = google.sell({ state: 'PENDING', expiresAt: undefined });
    await expectRefusal(purchase, 'purchase_pending');
    await backend.runJobs();
    expect(purchase.acknowledgements).toBe(0);
  });

  test('a new token ends the one that it replaces', async () => {
    const { parent, purchase: old } = await subscribe(google);
    const renewed = google.sell({ replaces: old, expiresAt: before(old.expiresAt, DAY) });
    await ok(verify(parent, renewed));

    expect(await reasonOf(verify(parent, old))).toBe('purchase_expired');
    await backend.runJobs();
    expect(await expiryOf(parent)).toEqual(renewed.expiresAt);
  });

  test('linked tokens can’t be split between families, in either order', async () => {
    const first = google.sell({ state: 'CANCELED' });
    const { purchase: second } = await subscribe(google, { replaces: first });
    await expectRefusal(first, 'receipt_taken');
    await expectRefusal(google.sell({ replaces: second }), 'receipt_taken');
  });
});

test('a child can’t send a receipt', async () => {
  const child = await addChild(await signInParent(backend));
  expect((await verify(child, google.sell())).code).toBe('wrong_role');
});

test('one family can’t use up our quota at the store', async () => {
  const { parent, purchase } = await subscribe(google);
  for (let sent = 1; sent < 30; sent += 1) await ok(verify(parent, purchase));
  expect((await verify(parent, purchase)).code).toBe('rate_limited');
  expect(purchase.reads).toBe(30);
});
