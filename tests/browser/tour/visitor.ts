import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { en } from '../../../lib/i18n/en/index.ts';
import { uk } from '../../../lib/i18n/uk/index.ts';
import { lastCodeFor } from '../../server/support/factories.ts';
import { typePin } from '../support/sign-in.ts';

const LANGUAGE_NAMES = { en: 'English', uk: 'Українська' };

/** Works the app in either language: controls are named by the keys of their texts. */
export async function arrive(page: Page, backend, locale: 'en' | 'uk', atStop) {
  const t = await createInstance().init({
    resources: { en, uk },
    lng: locale,
    defaultNS: 'common',
    interpolation: { escapeValue: false },
  });
  const text = (key, values?) => page.getByText(t(key, values)).filter({ visible: true }).first();
  // A row's name goes on to its description. A dialog's buttons come last in the page.
  const tap = (name) =>
    page
      .getByRole('button', { name: new RegExp(`^${RegExp.escape(name)}(?!\\p{L})`, 'u') })
      .last()
      .click();
  const press = (key, values?) => tap(t(key, values));
  const fill = (key, value) => page.getByRole('textbox', { name: t(key), exact: true }).fill(value);

  /** Waits for the landmark, a locator or the key of a text, and then looks around. */
  async function stop(name, landmark) {
    await expect(typeof landmark === 'string' ? text(landmark) : landmark).toBeVisible();
    await atStop(name);
  }

  /** A stop further down a screen. A resize loses the place, so `atStop` is told how to return. */
  async function stopBelow(name, key) {
    const scrollThere = () => text(key).evaluate((element) => element.scrollIntoView());
    await scrollThere();
    await atStop(name, scrollThere);
  }

  /** A stop at the dialog or sheet that a button opens. */
  async function peek(name, key) {
    await press(key);
    await stop(name, page.getByRole('dialog'));
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  async function enterAsParent(email) {
    await press('auth:welcome.parent');
    await fill('auth:email.label', email);
    await press('auth:email.send');
    await expect(text('auth:email.sent')).toBeVisible();
    await fill('auth:email.codeLabel', lastCodeFor(backend, email));
    await expect(page).toHaveURL('/parent');
  }

  async function enterAsChild(familyCode, { name, pin }) {
    await press('auth:welcome.child');
    await fill('auth:code.label', familyCode);
    await press('auth:code.submit');
    await tap(name);
    await typePin(page, pin);
    await expect(page).toHaveURL('/child');
  }

  const openTab = (tab) => page.getByRole('tab', { name: t(`dashboard:${tab}`) }).click();

  await page.goto('/');
  await page.getByRole('radio', { name: LANGUAGE_NAMES[locale] }).click();

  const moves = { tap, press, fill, openTab, enterAsParent, enterAsChild };
  return { page, backend, locale, t, text, stop, stopBelow, peek, ...moves };
}

export type Visitor = Awaited<ReturnType<typeof arrive>>;

/** A part of the tour, with the files under app/ whose screens it promises to stop at. */
export type Leg = { routes: string[]; walk: (visitor: Visitor) => Promise<void> };
