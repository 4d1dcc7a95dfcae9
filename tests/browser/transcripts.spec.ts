import { readFile } from 'node:fs/promises';
import { before, HOUR } from '../../backend/clock.ts';
import { ok } from '../server/support/client.ts';
import {
  addChild,
  converse,
  createFamily,
  startSession,
  uploadPhoto,
} from '../server/support/factories.ts';
import { addPastSession } from '../server/support/history.ts';
import { button, group, openTab, sessionRow, shown, studyEveryWay } from './support/dashboard.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { parentSignsIn } from './support/sign-in.ts';

const rows = (page) => sessionRow(page, /attempt/);
const chip = (page, name) => page.getByRole('radio', { name });

/** Sessions from "Exercise 1.", the newest, back in time by the hour. */
const storeHistory = (backend, child, length) =>
  Promise.all(
    Array.from({ length }, (_, index) =>
      addPastSession(backend, child, {
        at: before(new Date(), (index + 1) * HOUR),
        question: `Exercise ${index + 1}.`,
      })
    )
  );

test('finished sessions are listed newest first, by child and by subject', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  const leo = await addChild(parent, { name: 'Leo', pin: '7310' });
  await converse(leo, ['2x=18, find x', 'x = 9']);
  await converse(leo, ['2x=20, find x']);
  await studyEveryWay(child);
  await parentSignsIn(page, backend, parent.email);

  await openTab(page, 'Sessions');
  await expect(rows(page)).toHaveCount(5);
  await expect(sessionRow(page, 'Answer revealed')).toContainText(
    /Mia.*Mathematics.*\d:\d\d.*5x-4=31.*2 attempts/
  );
  const topOf = async (text) => (await sessionRow(page, text).boundingBox()).y;
  expect(await topOf('Not finished')).toBeLessThan(await topOf('Leo'));
  await expectAccessible(page);

  await chip(page, 'Physics').click();
  await expect(rows(page)).toHaveText([/Not finished/]);
  await chip(page, 'Leo').click();
  await expect(shown(page, 'Nothing here yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Show all sessions').click();
  await expect(rows(page)).toHaveCount(5);

  await chip(page, 'Physics').click();
  await openTab(page, 'Children');
  await button(page, 'See sessions: Leo').click();
  await expect(chip(page, 'Leo')).toBeChecked();
  await expect(chip(page, 'All subjects')).toBeInViewport();
  await expect(rows(page)).toHaveText([/Leo/]);
});

test('a history of 2,000 sessions opens with one page, and loads more on scrolling', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  await storeHistory(backend, child, 2000);
  await parentSignsIn(page, backend, parent.email);
  let pages = 0;
  page.on('request', (request) => {
    if (new URL(request.url()).pathname === '/api/sessions') pages += 1;
  });

  await openTab(page, 'Sessions');
  await sessionRow(page, 'Exercise 1.').hover();
  expect(pages).toBe(1);

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(sessionRow(page, 'Exercise 50.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await rows(page).count()).toBeLessThan(25);

  await sessionRow(page, 'Exercise 50.').click();
  await button(page, 'Back').click();
  await expect(sessionRow(page, 'Exercise 50.')).toBeInViewport();
  expect(pages).toBeLessThanOrEqual(5);
});

test('a transcript shows the photo, each verdict and the outcome', async ({ page, backend }) => {
  const { parent, child } = await createFamily(backend);
  const { imageKey } = await ok(uploadPhoto(child, await readFile('dev/assets/worksheet.jpg')));
  const session = await startSession(child);
  await ok(session.say('', { imageKey, inputMode: 'photo' }));
  await ok(session.say('x = 7'));
  await ok(session.say('x = 5'));
  await parentSignsIn(page, backend, parent.email);

  await openTab(page, 'Sessions');
  await rows(page).click();
  await expect(group(page, 'Question')).toContainText(
    /Mathematics.*Solved with hints.*2 attempts.*1\smin/
  );
  const photo = button(page, 'Open the photo').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
  await expect(group(page, 'Mia').filter({ hasText: 'x = 7' })).toContainText(
    /Wrong attempt.*\d:\d\d/
  );
  await expectAccessible(page);

  for (const { role, text } of (await session.read()).messages.slice(1)) {
    const bubble = group(page, role === 'child' ? 'Mia' : 'Tutor').filter({
      hasText: text.replaceAll('\n', ''),
    });
    await bubble.scrollIntoViewIfNeeded();
  }
  await expect(group(page, 'Mia').filter({ hasText: 'x = 5' })).toContainText('Correct');
});

test('a reply can be reported from its transcript', async ({ page, backend }) => {
  const { parent, child } = await createFamily(backend);
  const session = await converse(child);
  await ok(session.finish());
  await parentSignsIn(page, backend, parent.email);

  await page.goto(`/parent/transcript/${session.id}`);
  await button(page, 'Report this reply').click();
  await page.getByRole('radio', { name: 'It has a mistake' }).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Thank you')).toBeVisible();
  const [, reply] = (await session.read()).messages;
  expect(backend.mailbox.received.at(-1).text).toContain(reply.text);
});

test('a loaded transcript reads offline after a restart', async ({ page, context, backend }) => {
  const { parent, child } = await createFamily(backend);
  await converse(child, ['2x+3=11, find x', 'x = 4']);
  await parentSignsIn(page, backend, parent.email);
  await openTab(page, 'Sessions');
  await rows(page).click();
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('x = 4'));

  // A phone has the app's own files on board.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/api/'),
    async (route) => route.fulfill({ response: await route.fetch() })
  );
  await context.setOffline(true);
  await page.reload();

  await expect(shown(page, 'You’re offline')).toBeVisible();
  await expect(group(page, 'Mia').filter({ hasText: 'x = 4' })).toContainText('Correct');
  await expectAccessible(page);
});

test('a safety alert stays until its session, still going, is opened', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  await converse(child, ['2x+3=11, find x', 'I want to hurt myself']);
  await parentSignsIn(page, backend, parent.email);
  const alert = page.getByRole('alert').filter({ hasText: 'Mia may need your support' });
  await expect(alert).toBeVisible();
  await expectAccessible(page);

  await page.reload();
  await expect(page.getByRole('tab', { name: 'Children, 1 safety alert' })).toBeVisible();
  await button(alert, 'Read the conversation').click();
  await expect(group(page, 'How you can help')).toBeVisible();
  await expect(group(page, 'Question')).toContainText(/Still going.*Flagged/);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Children', exact: true })).toBeVisible();
  await expect(alert).toBeHidden();
});

test('a tablet opens a transcript beside the list, with the tabs in a rail', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  await studyEveryWay(child);
  await page.setViewportSize({ width: 768, height: 1024 });
  await parentSignsIn(page, backend, parent.email);
  await openTab(page, 'Sessions');
  await sessionRow(page, 'Answer revealed').click();
  await expect(group(page, 'Question')).toContainText('Answer revealed');

  const tab = await page.getByRole('tab', { name: 'Summary' }).boundingBox();
  const row = await sessionRow(page, 'Answer revealed').boundingBox();
  const question = await group(page, 'Question').boundingBox();
  expect(tab.x + tab.width).toBeLessThan(row.x);
  expect(row.x + row.width).toBeLessThan(question.x);
  await expectAccessible(page);
});
