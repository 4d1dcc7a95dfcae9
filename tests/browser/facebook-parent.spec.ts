import { lastCodeFor, signInParent, uniqueEmail } from '../server/support/factories.ts';
import { button, group, openTab, shown } from './support/dashboard.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { confirm, row } from './support/settings.ts';

async function enterSettings(page, action, account) {
  await button(page, action).click();
  await button(page, account).click();
  await button(page, 'I agree').click();
  await openTab(page, 'Settings');
}

async function proveAddress(page, backend, email) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(lastCodeFor(backend, email));
}

// There are only two Facebook accounts, and every test that uses one wants it new.
const removeFamilies = ({ backend }) => backend.db.run('DELETE FROM families');
test.beforeEach(removeFamilies);
test.afterEach(removeFamilies);

test('a parent with no address is invited to add an e-mail sign-in', async ({ page, backend }) => {
  await page.goto('/sign-in/parent');
  await enterSettings(page, 'Continue with Facebook', /Sam Carter/);
  await expect(shown(page, 'Make sure alerts reach you')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add an address').click();
  await proveAddress(page, backend, (await signInParent(backend)).email);
  await expect(page.getByRole('alert')).toContainText('Another family already signs in');
  await expectAccessible(page);

  const email = uniqueEmail();
  await button(page, 'Change address').click();
  await proveAddress(page, backend, email);
  await expect(row(page, 'E-mail')).toContainText(email);
  await expect(shown(page, 'Make sure alerts reach you')).toBeHidden();
  const { familyCode } = await signInParent(backend, { email });
  await expect(group(page, 'Family')).toContainText(familyCode);
});

test('Settings leads to another Facebook account’s family', async ({ page }) => {
  await page.goto('/sign-in/parent');
  await enterSettings(page, 'Continue with Facebook', /Sam Carter/);
  await expect(row(page, 'Your name')).toContainText('Sam Carter');

  await button(page, 'Use another Facebook account').click();
  await confirm(page, 'Sign out and switch');
  await expect(page).toHaveURL('/sign-in/parent');
  await enterSettings(page, 'Use another Facebook account', /Olena Koval/);
  await expect(row(page, 'Your name')).toContainText('Olena Koval');
});
