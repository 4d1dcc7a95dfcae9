import { ask, button, messageField, questionField, replies, stored, test } from './support/chat.ts';
import { deviceCalls, setDevice } from './support/device.ts';
import { expect, expectAccessible } from './support/fixtures.ts';

const WORKSHEET = 'dev/assets/worksheet.jpg';

async function takePhoto(page) {
  await button(page, 'Add a photo').click();
  await button(page, 'Take a photo').click();
}

async function openGallery(page) {
  await button(page, 'Add a photo').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from gallery').click();
  return chooser;
}

test('a photo alone is a question, and opens full size', async ({ page }) => {
  await button(page, 'Mathematics').click();
  await takePhoto(page);
  await button(page, 'Remove the photo').click();
  await expect(button(page, 'Start')).toBeDisabled();
  await takePhoto(page);
  await expect(page.getByText('Photo ready')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start').click();
  await expect(replies(page)).toContainText('3x + 5 = 20');

  await button(page, 'Open the photo').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(500);
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(900);
  await expectAccessible(page);
});

test('a failed upload keeps the message and can be tried again', async ({ page, family }) => {
  await ask(page);
  await page.route('**/media', (route) => route.abort());
  await messageField(page).fill('Here is my working');
  await (await openGallery(page)).setFiles(WORKSHEET);
  await expect(page.getByText('The photo didn’t upload')).toBeVisible();
  await button(page, 'Send').click();
  await expect(messageField(page)).toHaveValue('Here is my working');
  await expectAccessible(page);

  await page.unroute('**/media');
  await button(page, 'Upload again').click();
  await button(page, 'Send').click();
  await expect(replies(page)).toHaveCount(2);
  const { messages } = await stored(page, family.child);
  expect(messages[2]).toMatchObject({ text: 'Here is my working', imageKey: expect.any(String) });
});

test('a photo taken while the system closed the app returns to its draft', async ({ page }) => {
  await button(page, 'Physics').click();
  await questionField(page).fill('Number 4');
  await openGallery(page);
  await setDevice(page, { pendingPhoto: true });
  await page.goto('/');
  await expect(page.getByText('Photo ready')).toBeVisible();
  await expect(questionField(page)).toHaveValue('Number 4');
});

test('a denied microphone or camera links to settings, and typing still works', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await setDevice(page, { speech: 'denied', camera: 'denied' });
  await button(page, 'Mathematics').click();
  await button(page, 'Speak').click();
  await expect(page.getByText('The microphone is turned off')).toBeInViewport();
  await expectAccessible(page);
  await button(page, 'Open settings').click();
  await takePhoto(page);
  await expect(page.getByRole('alert')).toContainText('The camera is turned off');
  await button(page, 'Open settings').click();
  expect(await deviceCalls(page, 'openSettings')).toHaveLength(2);

  await questionField(page).pressSequentially('7 + 5');
  await button(page, 'Start').click();
  await expect(replies(page)).toHaveCount(1);
});

test('dictation fills the draft in the remembered language, and never sends', async ({
  page,
  family,
}) => {
  await ask(page);
  await button(page, 'Lesson language: English (EN)').click();
  await expect(page.getByRole('radio')).toHaveCount(7);
  const saved = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await saved;
  await page.reload();
  await expect(button(page, 'Lesson language: Deutsch (DE)')).toBeVisible();

  await setDevice(page, { phrase: 'fünf' });
  await messageField(page).fill('x =');
  await button(page, 'Speak').click();
  await expect(messageField(page)).toHaveValue('x = fünf');
  await expect(button(page, 'Speak')).toBeVisible();
  expect(await deviceCalls(page, 'listen')).toMatchObject([{ language: 'de' }]);
  expect((await stored(page, family.child)).messages).toHaveLength(2);

  await button(page, 'Send').click();
  await expect(replies(page)).toHaveCount(2);
  expect((await stored(page, family.child)).messages[2].inputMode).toBe('voice');
});

test('a reply is read aloud in its own language', async ({ page, family }) => {
  await ask(page, 'Розв’яжи рівняння 2x+3=11');
  await setDevice(page, { readAloud: 'finished' });
  await button(page, 'Listen').click();
  const { messages } = await stored(page, family.child);
  expect(await deviceCalls(page, 'speak')).toMatchObject([
    { text: messages[1].text, language: 'uk' },
  ]);

  await setDevice(page, { readAloud: 'unavailable' });
  await button(page, 'Listen').click();
  await expect(page.getByText('no voice for this language')).toBeVisible();
});

test('sign keys type at the cursor, and a long paste is kept whole', async ({ page }) => {
  await button(page, 'Mathematics').click();
  await questionField(page).pressSequentially('x9');
  await page.keyboard.press('ArrowLeft');
  await button(page, 'Squared').click();
  await button(page, 'Equals').click();
  await page.keyboard.type('4');
  await expect(questionField(page)).toHaveValue('x²=49');

  await questionField(page).fill('a'.repeat(2050));
  await expect(page.getByText('Take out 50 characters')).toBeVisible();
  await expect(questionField(page)).toHaveValue('a'.repeat(2050));
  await expect(button(page, 'Start')).toBeDisabled();
});
