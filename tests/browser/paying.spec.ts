import { DAY } from '../../backend/clock.ts';
import { converse, signInParent } from '../server/support/factories.ts';
import { replies, start } from './support/chat.ts';
import { button, group, openTab, shown } from './support/dashboard.ts';
import { deviceCalls, setDevice } from './support/device.ts';
import { expect, expectAccessible } from './support/fixtures.ts';
import { confirm, savedFamily, test } from './support/settings.ts';
import { childSignsIn, parentSignsIn } from './support/sign-in.ts';

const planCard = (page) => group(page, 'Subscription');
const thanks = (page) => page.getByRole('heading', { name: 'Your subscription is active' });

async function openOffer(page) {
  await openTab(page, 'Settings');
  await button(page, 'Purchase').click();
}

async function subscribe(page) {
  await openOffer(page);
  await button(page, 'Subscribe').click();
  await expect(thanks(page)).toBeVisible();
  await button(page, 'Done').click();
}

test.afterEach(({ backend }) => backend.store.setReachable(true));

test('Settings counts the free sessions, and the offer states its terms', async ({
  page,
  family,
}) => {
  await converse(family.child);
  await openTab(page, 'Settings');
  await expect(planCard(page)).toContainText('14 of 15 free sessions left');

  await button(page, 'Purchase').click();
  await expect(page.getByRole('radio', { name: '$7.99 a month' })).toBeChecked();
  await expect(shown(page, 'Renews automatically at $7.99 a month')).toBeVisible();
  for (const name of ['Restore purchase', 'Terms of use', 'Privacy notice']) {
    await expect(button(page, name)).toBeVisible();
  }
  await expectAccessible(page);
});

test('with the trial used up, a child is blocked until the parent subscribes', async ({
  page,
  newTab,
  backend,
  family: { parent, child },
}) => {
  await backend.db.run('UPDATE families SET trialSessionsUsed = 15 WHERE id = ?', [
    parent.familyId,
  ]);
  const tablet = await newTab();
  await childSignsIn(tablet, parent.familyCode, child);
  await start(tablet);
  await expect(tablet.getByRole('dialog')).toContainText('Ask a parent to unlock more sessions');
  await confirm(tablet, 'OK');

  await page.reload();
  await expect(shown(page, 'No free sessions left')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Unlock more sessions').click();
  await button(page, 'Subscribe').click();
  await expect(thanks(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await openTab(page, 'Settings');
  await expect(planCard(page)).toContainText(/Active.*Renews on \d+\s\w+/);

  await button(tablet, 'Start').click();
  await expect(replies(tablet)).toHaveCount(1);
});

test('a purchase that doesn’t go through changes nothing and says why', async ({
  page,
  family,
}) => {
  await openOffer(page);
  for (const [store, reason] of [
    ['cancelled', 'You haven’t been charged'],
    ['pending', 'waiting for approval or payment'],
    ['refused', 'Check the payment method'],
    ['unavailable', 'The store can’t be reached'],
  ] as const) {
    await setDevice(page, { store });
    await button(page, 'Subscribe').click();
    await expect(page.getByRole('alert')).toContainText(reason);
  }
  await expectAccessible(page);
  expect((await savedFamily(family)).subscriptionStatus).toBe('trial');
});

test('without the store there is no price and nothing to buy', async ({ page }) => {
  await setDevice(page, { store: 'unavailable' });
  await openOffer(page);
  await expect(shown(page, 'The store isn’t available')).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeHidden();
  await expectAccessible(page);

  await setDevice(page, { store: undefined });
  await button(page, 'Try again').click();
  await expect(button(page, 'Subscribe')).toBeEnabled();
});

test('a paid purchase that could not be verified goes through after a restart', async ({
  page,
  backend,
}) => {
  backend.store.setReachable(false);
  await openOffer(page);
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('Your purchase is safe');
  await expect(button(page, 'Subscribe')).toBeDisabled();
  await expectAccessible(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('sandbox:');

  backend.store.setReachable(true);
  await page.reload();
  await expect(thanks(page)).toBeVisible();
});

test('a subscription is restored to a new family only once the old one is gone', async ({
  page,
  backend,
  family,
}) => {
  await openTab(page, 'Settings');
  await button(page, 'Restore').click();
  await expect(planCard(page)).toContainText('no Askling subscription to restore');
  await subscribe(page);
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');
  await expect(page).toHaveURL('/');

  await parentSignsIn(page, backend, (await signInParent(backend)).email);
  await openTab(page, 'Settings');
  await button(page, 'Restore').click();
  await expect(planCard(page)).toContainText('belongs to another family');
  await family.parent.delete('/family');
  await button(page, 'Restore').click();
  await expect(planCard(page)).toContainText('Active');
});

test('a subscription is managed in the store, and shows when it has ended', async ({
  page,
  backend,
}) => {
  await subscribe(page);
  // The stand-in notes the address, and with this switch doesn't leave for it.
  await setDevice(page, { links: 'failed' });
  await button(page, 'Manage subscription').click();
  expect(await deviceCalls(page, 'openPage')).toMatchObject([
    { url: 'https://apps.apple.com/account/subscriptions' },
  ]);

  backend.store.expire();
  backend.clock.advance(DAY);
  await backend.runJobs();
  await page.reload();
  await expect(planCard(page)).toContainText('Expired');
  await expect(button(page, 'Purchase')).toBeEnabled();
  await expectAccessible(page);
});
