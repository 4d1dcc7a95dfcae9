import { expect, test } from '@jest/globals';
import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { billing } from '@/lib/device/billing';
import { openAsParent } from '@/tests/app/as-parent';
import { fakeServices } from '@/tests/app/fake-services';
import { returnToApp, tap } from '@/tests/app/gestures';
import { refusal } from '@/tests/app/render-app';

const VERIFY = 'POST /billing/verify';
const ACTIVE = { subscriptionStatus: 'active', subscriptionExpiresAt: '2099-02-06T12:00:00.000Z' };

const openOffer = (reply, services = fakeServices()) =>
  openAsParent('/parent/subscription', { replies: { [VERIFY]: reply }, services });

test('the chosen period is the one explained and bought', async () => {
  const services = fakeServices();
  services.billing.getProducts.mockResolvedValue({
    status: 'ready',
    products: [
      { id: 'monthly', price: '7,99 €', period: 'month' },
      { id: 'yearly', price: '59,99 €', period: 'year' },
    ],
  });
  await openOffer(ACTIVE, services);
  await tap(/yearly/, 'radio');
  const store = Platform.OS === 'ios' ? 'App Store' : 'Google Play';
  expect(
    screen.getByText(new RegExp(`59,99 € a year, charged to your ${store}`))
  ).toBeOnTheScreen();

  await tap('Subscribe');
  expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
  expect(services.billing.purchase.mock.calls).toEqual([['yearly']]);
});

test('an unverified receipt is sent again without a second payment', async () => {
  const { replies, sent, services } = await openOffer(refusal('unavailable'));
  await tap('Subscribe');
  expect(await screen.findByText('Your purchase is safe')).toBeOnTheScreen();

  replies[VERIFY] = ACTIVE;
  await tap('Try again');
  expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
  expect(sent(VERIFY).map(({ body }) => body.receipt)).toEqual(['receipt', 'receipt']);
  expect(services.billing.purchase).toHaveBeenCalledTimes(1);
});

test('a refused receipt is explained, and not sent again', async () => {
  const { sent } = await openOffer(refusal('invalid_input', { reason: 'purchase_expired' }));
  await tap('Restore purchase');
  expect(await screen.findByText('This subscription has ended.')).toBeOnTheScreen();

  await returnToApp();
  expect(sent(VERIFY)).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('nothing can be bought offline', async () => {
  await openOffer(ACTIVE);
  await screen.findByRole('button', { name: 'Subscribe' });
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
});

test('the production store adapter shows no price and grants nothing', async () => {
  const { sent } = await openOffer(ACTIVE, { ...fakeServices(), billing });
  expect(await screen.findByText('The store isn’t available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  await tap('Restore purchase');
  expect(await screen.findByText(/The store can’t be reached/)).toBeOnTheScreen();
  expect(sent(VERIFY)).toEqual([]);
});

test.each([
  [14, 'Ще 1 безкоштовне заняття з 15'],
  [12, 'Ще 3 безкоштовні заняття з 15'],
  [4, 'Ще 11 безкоштовних занять із 15'],
])('after %i sessions, the rest are counted in Ukrainian', async (trialSessionsUsed, text) => {
  await openAsParent('/parent/settings', { family: { trialSessionsUsed }, locale: 'uk' });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
