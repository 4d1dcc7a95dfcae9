import { ok } from '../server/support/client.ts';
import {
  addChild,
  createFamily,
  lastCodeFor,
  signInParent,
  uniqueEmail,
} from '../server/support/factories.ts';
import { setDevice } from './support/device.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { childSignsIn, openPicker, parentSignsIn, typePin } from './support/sign-in.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const storedText = (page) => page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));

test('Welcome switches language, and remembers it', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Українська' }).click();
  await expectAccessible(page);
  await page.reload();
  await button(page, /Я дитина/).click();
  await expect(page.getByLabel('Код родини')).toBeVisible();
});

test.describe('on a Ukrainian device in dark mode', () => {
  test.use({ locale: 'uk-UA', colorScheme: 'dark', viewport: { width: 320, height: 568 } });

  test('the app starts in Ukrainian', async ({ page }) => {
    await page.goto('/');
    await button(page, /Я мама чи тато/).click();
    await button(page, 'Надіслати код').click();
    await expect(page.getByRole('alert')).toContainText('Введіть адресу');
    await expectAccessible(page);
  });
});

test.describe('a parent', () => {
  test('mends a mistyped address and a wrong code, and signs in', async ({ page, backend }) => {
    const { email } = await signInParent(backend);
    await page.goto('/sign-in/parent');
    await page.getByLabel('E-mail').fill(`x${email}`);
    await expectAccessible(page);
    await button(page, 'Send code').click();
    await button(page, 'Change address').click();
    await expect(page.getByLabel('E-mail')).toHaveValue(`x${email}`);
    await page.getByLabel('E-mail').fill(email.toUpperCase());
    await page.keyboard.press('Enter');

    const field = page.getByLabel('6-digit code');
    await expect(field).toBeFocused();
    const code = lastCodeFor(backend, email);
    await field.fill(code === '000000' ? '111111' : '000000');
    await expect(page.getByRole('alert')).toContainText('That code is wrong');
    await expectAccessible(page);

    await field.fill(`Your code: ${code.slice(0, 3)} ${code.slice(3)}`);
    await expect(page).toHaveURL('/parent');
  });

  test('sees the new family code, and is asked to agree until they do', async ({
    page,
    backend,
  }) => {
    const email = uniqueEmail();
    await parentSignsIn(page, backend, email);
    const parent = await signInParent(backend, { email, consent: false });
    await expect(page.getByText(parent.familyCode)).toBeVisible();
    await expectAccessible(page);

    await page.goto('/parent/summary');
    await expect(heading(page, 'Your family is ready')).toBeVisible();
    await button(page, 'Sign out').click();
    await expect(button(page, /I'm a parent/)).toBeVisible();
    await parentSignsIn(page, backend, email);
    await button(page, 'I agree').click();

    await expect(page.getByText('Add your first child')).toBeVisible();
    expect(await ok(parent.get('/family'))).toMatchObject({ consented: true });
  });

  test('changes Facebook account, and is told when the same one comes back', async ({ page }) => {
    const choose = async (action, account) => {
      await button(page, action).click();
      await page.getByRole('button', { name: account }).click();
    };
    const readCodeAndLeave = async () => {
      const code = await page.getByText(/^[A-Z2-9]{6}$/).textContent();
      await button(page, 'Sign out').click();
      await button(page, /I'm a parent/).click();
      return code;
    };

    await page.goto('/sign-in/parent');
    await choose('Continue with Facebook', /Olena Koval/);
    const olenasCode = await readCodeAndLeave();

    await choose('Use another Facebook account', /Olena Koval/);
    await expect(page.getByRole('dialog', { name: 'That’s the same account' })).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Continue with this account').click();
    expect(await readCodeAndLeave()).toBe(olenasCode);

    await choose('Use another Facebook account', /Sam Carter/);
    expect(await readCodeAndLeave()).not.toBe(olenasCode);

    await setDevice(page, { facebook: 'failed' });
    await button(page, 'Continue with Facebook').click();
    await expect(page.getByRole('alert')).toContainText('Facebook didn’t confirm');
  });

  test('is returned to sign-in even from a half-filled form', async ({ page, backend }) => {
    const { parent } = await createFamily(backend);
    await parentSignsIn(page, backend, parent.email);
    await button(page, 'Add child').click();
    await page.getByRole('textbox').first().fill('Leo');
    await expect.poll(() => storedText(page)).toContain('Mia');

    await ok(parent.delete('/family'));
    await page.context().setOffline(true);
    await expect(page.getByRole('alert')).toContainText('You’re offline');
    await page.context().setOffline(false);

    await expect(page.getByRole('alert')).toContainText('You’ve been signed out');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect.poll(() => storedText(page)).not.toContain('Mia');
  });
});

test.describe('a child', () => {
  test('is locked out for 15 minutes after five wrong PINs', async ({ page, backend }) => {
    const { parent, child } = await createFamily(backend);
    await page.clock.install();
    await openPicker(page, parent.familyCode);
    await button(page, 'Mia').click();

    for (const left of ['4 tries', '3 tries', '2 tries', '1 try']) {
      await typePin(page, '0000');
      await expect(page.getByRole('alert')).toHaveText(`Wrong PIN. ${left} left.`);
    }
    await expectAccessible(page);
    await typePin(page, '0000');
    await expect(heading(page, 'Your profile is locked')).toBeVisible();
    await expect(page.getByRole('timer')).toHaveText(/Try again in (15:00|14:\d\d)/);
    await expectAccessible(page);

    backend.clock.advance(10 * 60_000);
    await button(page, 'Back to the names').click();
    await button(page, 'Mia').click();
    await typePin(page, child.pin);
    await expect(page.getByRole('timer')).toHaveText(/Try again in (5:00|4:\d\d)/);

    backend.clock.advance(5 * 60_000);
    await page.clock.fastForward('05:01');
    await typePin(page, child.pin);
    await expect(page).toHaveURL('/child');
  });

  test('types the family code loosely, and only once', async ({ page, backend }) => {
    const parent = await signInParent(backend);
    await openPicker(page, 'ABC');
    await expect(page.getByRole('alert')).toContainText('6 letters and numbers');
    await openPicker(page, 'AAAAAA');
    await expect(page.getByRole('alert')).toContainText('No family has this code');
    await expectAccessible(page);

    await openPicker(page, ` ${parent.familyCode.toLowerCase().replace(/.../, '$& - ')}`);
    await expect(heading(page, 'No one here yet')).toBeVisible();
    await addChild(parent);
    await button(page, 'Check again').click();
    await expect(button(page, 'Mia')).toBeVisible();
    await expectAccessible(page);

    await page.goto('/');
    await button(page, /I'm a child/).click();
    await expect(button(page, 'Mia')).toBeVisible();
  });

  test('stays signed in after a restart, and cannot open a parent’s screen', async ({
    page,
    backend,
  }) => {
    const { parent, child } = await createFamily(backend);
    await childSignsIn(page, parent.familyCode, child);
    await page.goto('/parent/summary');
    await expect(page).toHaveURL('/child');

    await page.goto('/nowhere');
    await expect(heading(page, 'There’s nothing here')).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Go to the start').click();
    await expect(page).toHaveURL('/child');
  });

  test('is returned to sign-in when the server ends their token', async ({ page, backend }) => {
    const { parent, child } = await createFamily(backend);
    await childSignsIn(page, parent.familyCode, child);
    await ok(parent.patch(`/children/${child.id}`, { pin: '7777' }));
    await page.reload();

    await expect(page.getByRole('alert')).toContainText('You’ve been signed out');
    await button(page, /I'm a child/).click();
    await button(page, 'Mia').click();
    await typePin(page, '7777');
    await expect(page).toHaveURL('/child');
  });
});

test('after a hand-over, going back shows nothing of the parent', async ({ page, backend }) => {
  const { parent, child } = await createFamily(backend);
  await parentSignsIn(page, backend, parent.email);
  await page.getByRole('tab', { name: 'Summary' }).click();
  await page.getByRole('tab', { name: 'Children' }).click();
  await expect.poll(() => storedText(page)).toContain(parent.email);

  const signedOut = page.waitForResponse('**/auth/signout');
  await page.getByRole('button', { name: 'Hand over to a child' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /hand over/i })
    .click();
  expect((await signedOut).ok()).toBe(true);
  await button(page, 'Mia').click();
  await typePin(page, child.pin);
  await expect(page).toHaveURL('/child');
  expect(await storedText(page)).not.toContain(parent.email);

  await page.goBack();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await expect(page).not.toHaveURL(/parent/);
});
