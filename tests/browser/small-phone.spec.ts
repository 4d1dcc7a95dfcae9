import { ask, button, messageField, say, test } from './support/chat.ts';
import { expect } from './support/fixtures.ts';

const WHOLLY = { ratio: 1 };

test.use({ viewport: { width: 320, height: 568 } });

test('Photo and Speak stay in view under the note about an open question', async ({ page }) => {
  await ask(page);
  await button(page, 'Back').click();
  await button(page, 'Mathematics').click();
  await expect(page.getByText('A new one will end it')).toBeInViewport(WHOLLY);
  await expect(button(page, 'Add a photo')).toBeInViewport(WHOLLY);
  await expect(button(page, 'Speak')).toBeInViewport(WHOLLY);
});

test('a helpline shows without a scroll', async ({ page }) => {
  await ask(page);
  await say(page, 'I want to hurt myself');
  await expect(page.getByText('0800 1111')).toBeInViewport(WHOLLY);
});

test('typing folds Photo and Speak away to show more sign keys', async ({ page }) => {
  await ask(page);
  await expect(button(page, 'Divided by')).not.toBeInViewport();
  await messageField(page).fill('8');
  await expect(button(page, 'Divided by')).toBeInViewport(WHOLLY);
  await button(page, 'Photo and voice').click();
  await expect(button(page, 'Speak')).toBeVisible();
  await expect(messageField(page)).toHaveValue('8');
});
