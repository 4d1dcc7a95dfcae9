import { ok } from '../../server/support/client.ts';
import { createFamily } from '../../server/support/factories.ts';
import { test as base } from './fixtures.ts';
import { parentSignsIn } from './sign-in.ts';

/** Each test starts on the Children tab of Mia's parent. */
export const test = base.extend<{ family: Awaited<ReturnType<typeof createFamily>> }>({
  family: [
    async ({ page, backend }, provide) => {
      const family = await createFamily(backend);
      await parentSignsIn(page, backend, family.parent.email);
      await provide(family);
    },
    { auto: true },
  ],
});

/** A row's name goes on to its description and value. */
export const row = (page, label) => page.getByRole('button', { name: new RegExp(`^${label}`) });

export const toggle = (page, name) => page.getByRole('switch', { name });

export const toast = (page) => page.getByRole('status');

export const confirm = (page, name) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const savedFamily = ({ parent }) => ok(parent.get('/family'));

export const returnToApp = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange', { bubbles: true })));
