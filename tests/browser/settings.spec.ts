import { readFile } from 'node:fs/promises';
import { strFromU8, unzipSync } from 'fflate';
import { ok } from '../server/support/client.ts';
import { converse } from '../server/support/factories.ts';
import { button, group, openTab, shown } from './support/dashboard.ts';
import { deviceCalls, setDevice } from './support/device.ts';
import { expect, expectAccessible } from './support/fixtures.ts';
import { confirm, row, savedFamily, test, toast, toggle } from './support/settings.ts';
import { childSignsIn } from './support/sign-in.ts';

const storedText = (page) => page.evaluate(() => JSON.stringify(localStorage));

test.beforeEach(({ page }) => openTab(page, 'Settings'));

test('the family code is shown in Settings, and can be copied', async ({
  page,
  context,
  family,
}) => {
  await expect(group(page, 'Family')).toContainText(family.parent.familyCode);
  await expectAccessible(page);

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy the family code').click();
  await expect(toast(page)).toContainText('Family code copied');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(family.parent.familyCode);
});

test('a new code signs the children out after a warning, and is remembered', async ({
  page,
  newTab,
  family,
}) => {
  const { parent, child } = family;
  await childSignsIn(await newTab(), parent.familyCode, child);
  await page.reload();
  await row(page, 'Get a new code').click();
  await expect(page.getByRole('dialog')).toContainText('Every child will be signed out');
  await expectAccessible(page);
  await confirm(page, 'Cancel');
  await ok(child.get('/me'));

  await row(page, 'Get a new code').click();
  await confirm(page, 'Replace the code');
  await expect(toast(page)).toContainText('new code');
  const { familyCode } = await savedFamily(family);
  await expect(group(page, 'Family')).toContainText(familyCode);
  expect((await child.get('/me')).code).toBe('signed_out');
  expect(await page.evaluate(() => localStorage['askling.preferences'])).toContain(familyCode);
});

test('a new code is shown even if the answer that carried it was lost', async ({
  page,
  family,
}) => {
  await page.route('**/family/code', (route) => route.fetch().then(() => route.abort()));
  await row(page, 'Get a new code').click();
  await confirm(page, 'Replace the code');

  await expect(page.getByRole('dialog')).toBeHidden();
  const { familyCode } = await savedFamily(family);
  expect(familyCode).not.toBe(family.parent.familyCode);
  await expect(group(page, 'Family')).toContainText(familyCode);
});

test('a name that fails to save is kept, and is not dropped unasked', async ({ page, family }) => {
  const field = page.getByRole('textbox', { name: 'Name' });
  await row(page, 'Your name').click();
  await field.fill('A'.repeat(31));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('up to 30 characters');

  await page.route('**/family', (route) => route.abort());
  await field.fill(' Мар’яна <b> ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');

  await page.unroute('**/family');
  await button(page, 'Save').click();
  await expect(row(page, 'Your name')).toContainText('Мар’яна <b>');
  expect((await savedFamily(family)).displayName).toBe('Мар’яна <b>');
  await openTab(page, 'Children');
  await expect(shown(page, 'Hello, Мар’яна <b>')).toBeVisible();
});

test('notification choices are saved, and one that fails goes back', async ({ page, family }) => {
  await row(page, 'Alert me after').click();
  await expect(page.getByRole('radio')).toContainText(['2', '3', '4', '5', '6', '7']);
  await expectAccessible(page);
  await page.getByRole('radio', { name: '5 days' }).click();
  await toggle(page, 'Finished sessions').click();
  await toggle(page, 'Inactivity alerts').click();
  await expect
    .poll(() => savedFamily(family))
    .toMatchObject({ inactivityDays: 5, notifySessionEnd: false, notifyInactivity: false });

  await page.route('**/family', (route) => route.abort());
  await toggle(page, 'Weekly summary').click();
  await expect(toast(page)).toContainText('can’t be reached');
  await expect(toggle(page, 'Weekly summary')).toBeChecked();
  await expect(toggle(page, 'Finished sessions')).not.toBeChecked();
  await expectAccessible(page);
});

test('the language is set for the screens and for the family', async ({ page, family }) => {
  await row(page, 'Language').click();
  await page.getByRole('radio', { name: 'Українська' }).click();
  await expect(page.getByRole('heading', { name: 'Налаштування' })).toBeVisible();
  await expect.poll(() => savedFamily(family)).toMatchObject({ locale: 'uk' });
  await expectAccessible(page);

  await page.route('**/family', (route) => route.abort());
  await row(page, 'Мова').click();
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(shown(page, 'still come in Ukrainian')).toBeVisible();
  await page.unroute('**/family');
  await row(page, 'Get notifications in English').click();
  await expect.poll(() => savedFamily(family)).toMatchObject({ locale: 'en' });
});

test('Support answers common questions and mails a message once', async ({
  page,
  backend,
  family,
}) => {
  const message = page.getByRole('textbox', { name: 'How can we help?' });
  await row(page, 'Support').click();
  await button(page, 'What if my child forgets their PIN?').click();
  await expect(shown(page, 'lifts the 15-minute lock')).toBeVisible();
  await button(page, 'Send message').click();
  await expect(page.getByRole('alert')).toHaveText('This can’t be empty.');

  await page.route('**/api/support', (route) => route.abort(), { times: 1 });
  await message.fill('Is 2 < 3?\nThanks');
  await button(page, 'Send message').click();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');
  await expectAccessible(page);

  await button(page, 'Send message').dblclick();
  await expect(page.getByRole('heading', { name: 'Message sent' })).toBeVisible();
  expect(
    backend.mailbox.received.filter(({ replyTo }) => replyTo === family.parent.email)
  ).toMatchObject([
    { to: backend.deps.settings.SUPPORT_EMAIL, text: expect.stringContaining('Is 2 < 3?\nThanks') },
  ]);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/parent/settings');
});

test('the privacy notice and the terms open', async ({ page, context }) => {
  for (const name of ['Privacy notice', 'Terms of use']) {
    const opened = context.waitForEvent('page');
    await button(page, name).click();
    await expect((await opened).getByRole('heading', { name })).toBeVisible();
  }

  await setDevice(page, { links: 'failed' });
  await button(page, 'Terms of use').click();
  await expect(toast(page)).toContainText('The page didn’t open');
  expect(await deviceCalls(page, 'openPage')).toHaveLength(3);
});

test('the export holds the family’s chats', async ({ page, family }) => {
  await converse(family.child, ['2x+3=11, find x', 'x = 4']);
  const download = page.waitForEvent('download');
  await row(page, 'Export your data').click();
  const files = Object.values(unzipSync(await readFile(await (await download).path())));
  expect(files.map((file) => strFromU8(file)).join()).toContain('2x+3=11, find x');

  await setDevice(page, { sharing: 'failed' });
  await row(page, 'Export your data').click();
  await expect(toast(page)).toContainText('The export didn’t download');
});

test('signing out asks first, and leaves nothing of the parent behind', async ({
  page,
  family,
}) => {
  await expect.poll(() => storedText(page)).toContain(family.parent.email);
  await button(page, 'Sign out').click();
  await confirm(page, 'Sign out');

  await expect(button(page, /I'm a parent/)).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain(family.parent.email);
});

test('deleting the family asks first, and says where to cancel', async ({ page, family }) => {
  await button(page, 'Delete family').click();
  await expect(page.getByRole('dialog')).toContainText('cancel it in the App Store or Google Play');
  await page.route('**/family', (route) => route.abort());
  await confirm(page, 'Delete everything');
  await expect(page.getByRole('dialog')).toContainText('can’t be reached');
  await expectAccessible(page);

  await page.unroute('**/family');
  await confirm(page, 'Delete everything');
  await expect(toast(page)).toContainText('Your family has been deleted');
  await expect(button(page, /I'm a parent/)).toBeVisible();
  expect((await family.child.get('/me')).code).toBe('signed_out');
  await expect.poll(() => storedText(page)).not.toContain(family.parent.familyCode);
});

test.describe('abroad', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('the family’s time zone follows the parent’s device', async ({ family }) => {
    await expect.poll(() => savedFamily(family)).toMatchObject({ timezone: 'America/Toronto' });
  });
});

test('a tablet shows the groups side by side', async ({ page }) => {
  await page.setViewportSize({ width: 768, height: 1024 });
  await expect(group(page, 'Account')).toBeInViewport({ ratio: 1 });
  await expect(group(page, 'Family')).toBeInViewport({ ratio: 1 });
});

test('a half-typed address is not dropped without a question', async ({ page }) => {
  await page.goto('/parent/email');
  const address = page.getByRole('textbox', { name: 'E-mail' });
  await address.fill('anna@');
  await button(page, 'Back').click();
  await confirm(page, 'Keep editing');
  await expect(address).toHaveValue('anna@');
});
