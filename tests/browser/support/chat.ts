import { expect } from '@playwright/test';
import { ok } from '../../server/support/client.ts';
import { createFamily } from '../../server/support/factories.ts';
import { test as base } from './fixtures.ts';
import { childSignsIn } from './sign-in.ts';

export const EQUATION = '2x+3=11, find x';

/** Each test starts at the subject picker of Mia, whose attempt limit is 2. */
export const test = base.extend<{ family: Awaited<ReturnType<typeof createFamily>> }>({
  family: [
    async ({ page, backend }, provide) => {
      const family = await createFamily(backend);
      await childSignsIn(page, family.parent.familyCode, family.child);
      await provide(family);
    },
    { auto: true },
  ],
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const questionField = (page) => page.getByRole('textbox', { name: 'Your question' });
export const messageField = (page) => page.getByRole('textbox', { name: 'Your message' });
export const replies = (page) => page.getByRole('group', { name: 'Tutor', exact: true });
export const ownMessages = (page) => page.getByRole('group', { name: 'You', exact: true });

export async function start(page, question = EQUATION) {
  await button(page, 'Mathematics').click();
  await questionField(page).fill(question);
  await button(page, 'Start').click();
}

export async function ask(page, question = EQUATION) {
  await start(page, question);
  await expect(messageField(page)).toBeVisible();
}

export async function say(page, text) {
  await messageField(page).fill(text);
  await button(page, 'Send').click();
}

/** What the server holds for the chat on this page. */
export const stored = (page, child) => ok(child.get(`/sessions/${page.url().split('/').at(-1)}`));
