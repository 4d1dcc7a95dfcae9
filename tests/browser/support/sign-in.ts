import { expect } from '@playwright/test';
import { lastCodeFor } from '../../server/support/factories.ts';

const button = (page, name) => page.getByRole('button', { name, exact: true });

/** From Welcome to the dashboard, or to the consent screen of a family that has not agreed. */
export async function parentSignsIn(page, backend, email) {
  await page.goto('/');
  await button(page, /I'm a parent/).click();
  await page.getByLabel('E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(lastCodeFor(backend, email));
  await expect(page).toHaveURL(({ pathname }) => ['/parent', '/consent'].includes(pathname));
}

export async function typePin(page, pin) {
  for (const digit of pin) await button(page, digit).click();
}

/** From Welcome to the child picker, whichever family the device remembers. */
export async function openPicker(page, familyCode) {
  await page.goto('/');
  await button(page, /I'm a child/).click();
  const field = page.getByRole('textbox', { name: 'Family code' });
  const otherFamily = button(page, 'Use another family code');
  await expect(field.or(otherFamily)).toBeVisible();
  if (await otherFamily.isVisible()) await otherFamily.click();
  await field.fill(familyCode);
  await button(page, 'Next').click();
}

export async function childSignsIn(page, familyCode, { name, pin }) {
  await openPicker(page, familyCode);
  await button(page, name).click();
  await typePin(page, pin);
  await expect(page).toHaveURL('/child');
}
