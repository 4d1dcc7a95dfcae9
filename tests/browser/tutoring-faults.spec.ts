import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../backend/clock.ts';
import { MONTHLY_PRODUCT } from '../../backend/gateways/stores/index.ts';
import { ok } from '../server/support/client.ts';
import {
  ask,
  button,
  EQUATION,
  messageField,
  ownMessages,
  questionField,
  replies,
  say,
  start,
  stored,
  test,
} from './support/chat.ts';
import { expect, expectAccessible } from './support/fixtures.ts';

test('a slow tutor counts nothing and gives the message back', async ({
  page,
  backend,
  family,
}) => {
  await ask(page);
  const { settings } = backend.deps;
  const usualTimeout = settings.MODEL_TIMEOUT_MS;
  settings.MODEL_TIMEOUT_MS = 4000;
  await say(page, 'x = 5, think forever');
  await expect(page.getByRole('status', { name: 'The tutor is thinking' })).toBeVisible();
  await expect(ownMessages(page)).toHaveCount(2);

  await expect(page.getByText('The tutor is thinking slowly, try again')).toBeVisible();
  settings.MODEL_TIMEOUT_MS = usualTimeout;
  await expect(messageField(page)).toHaveValue('x = 5, think forever');
  await expect(ownMessages(page)).toHaveCount(1);
  expect((await stored(page, family.child)).session.attemptCount).toBe(0);
  await expectAccessible(page);
});

test('a failing tutor keeps the question and takes no free session', async ({ page, family }) => {
  await start(page, 'please crash');
  await expect(page.getByText('The tutor can’t answer right now')).toBeVisible();
  await expect(questionField(page)).toHaveValue('please crash');

  await questionField(page).fill(EQUATION);
  await button(page, 'Start').click();
  await expect(messageField(page)).toBeVisible();
  expect((await ok(family.parent.get('/family'))).trialSessionsUsed).toBe(1);
});

test('a question whose reply was lost is stored and charged once', async ({ page, family }) => {
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await start(page);
  await expect(page.getByText('Askling can’t be reached')).toBeVisible();
  await page.reload();
  await button(page, 'Start').click();

  await expect(messageField(page)).toBeVisible();
  expect((await stored(page, family.child)).messages).toHaveLength(2);
  expect((await ok(family.parent.get('/family'))).trialSessionsUsed).toBe(1);
});

test('a session that timed out says so, and shows what was not sent', async ({ page, backend }) => {
  await ask(page);
  await messageField(page).fill('x = 4');
  backend.clock.advance(31 * MINUTE);
  await backend.runJobs();
  await button(page, 'Send').click();
  await expect(page.getByRole('heading', { name: 'That’s it for now' })).toBeVisible();
  await expect(page.getByRole('log')).toContainText(/ended before this was sent\s*x = 4/);
});

test('a used-up trial blocks Start until the parent pays', async ({ page, backend, family }) => {
  const { parent } = family;
  await backend.db.run('UPDATE families SET trialSessionsUsed = 15 WHERE id = ?', [
    parent.familyId,
  ]);
  await start(page);
  const dialog = page.getByRole('dialog', { name: 'Ask a parent to unlock more sessions' });
  await expect(dialog.getByRole('button').or(dialog.getByRole('link'))).toHaveText(['OK']);
  await expect(dialog).not.toContainText(/\d/);
  await expectAccessible(page);
  await button(page, 'OK').click();
  await expect(questionField(page)).toHaveValue(EQUATION);

  const receipt = `sandbox:${randomUUID()}`;
  await ok(
    parent.post('/billing/verify', { platform: 'ios', productId: MONTHLY_PRODUCT, receipt })
  );
  await button(page, 'Start').click();
  await expect(replies(page)).toHaveCount(1);
});

test('offline, Send waits while the chat and the draft survive a restart', async ({
  page,
  context,
}) => {
  await ask(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('tutor');
  // A phone has the app installed, so its own files load without a connection.
  await page.route(
    ({ pathname }) => !pathname.startsWith('/api'),
    async (route) => route.fulfill({ response: await route.fetch() })
  );
  await context.setOffline(true);
  await messageField(page).fill('x = 4');
  await expect(page.getByText('You’re offline').filter({ visible: true })).toHaveCount(1);
  await expect(button(page, 'Send')).toBeDisabled();

  await page.reload();
  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await expect(messageField(page)).toHaveValue('x = 4');
  await expect(ownMessages(page)).toHaveText(EQUATION);
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page);

  await context.setOffline(false);
  await button(page, 'Send').click();
  await expect(page.getByText('Solved alone')).toBeVisible();
});
