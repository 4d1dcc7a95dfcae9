import { converse } from '../server/support/factories.ts';
import { messageField, say } from './support/chat.ts';
import { button, group, openTab, shown } from './support/dashboard.ts';
import { deviceCalls, emitPush, notificationBanners, setDevice } from './support/device.ts';
import { expect, expectAccessible } from './support/fixtures.ts';
import { confirm, returnToApp, row, test } from './support/settings.ts';
import { childSignsIn } from './support/sign-in.ts';

const invitation = (page) => shown(page, 'Know how homework went');

const devicesOf = (backend, { parent }) =>
  backend.db.all(
    'SELECT 1 FROM devices JOIN sign_ins ON tokenHash = signInHash WHERE familyId = ?',
    [parent.familyId]
  );

async function turnOn(page, backend, family) {
  await button(page, 'Turn on notifications').click();
  await expect.poll(() => devicesOf(backend, family)).toHaveLength(1);
}

async function tapNotification(page, target) {
  await emitPush(page, { title: 'Askling', body: target.kind, target });
  await notificationBanners(page).click();
}

test('a finished session is pushed to the parent, and a tap opens it with its photo', async ({
  page,
  newTab,
  backend,
  family,
}) => {
  await turnOn(page, backend, family);
  await openTab(page, 'Sessions');
  await expect(shown(page, 'No sessions yet')).toBeVisible();

  const tablet = await newTab();
  await childSignsIn(tablet, family.parent.familyCode, family.child);
  for (const name of ['Mathematics', 'Add a photo', 'Take a photo', 'Start']) {
    await button(tablet, name).click();
  }
  await expect(messageField(tablet)).toBeVisible();
  await say(tablet, 'x = 5');
  await expect(shown(tablet, 'You did it!')).toBeVisible();

  await backend.runJobs();
  await expect(notificationBanners(page)).toHaveText(/Mia’s session has ended.*Solved alone/);
  await notificationBanners(page).click();
  await expect(page).toHaveURL(/\/parent\/transcript\//);
  await expect(shown(page, 'Solved alone')).toBeVisible();
  await expect(shown(page, /^x = 5$/)).toBeVisible();
  const photo = button(page, 'Open the photo').locator('img');
  await expect.poll(() => photo.evaluate((image) => image.naturalWidth)).toBeGreaterThan(500);
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(button(page, /3x \+ 5 = 20/)).toContainText('Solved alone');
});

test('a notification refreshes the screen that is open', async ({ page, backend, family }) => {
  await turnOn(page, backend, family);
  await converse(family.child, ['2x+3=11, find x', 'x = 4']);
  await backend.runJobs();
  await expect(group(page, 'Mia')).toContainText('1 alone');
});

test('each kind of notification opens its own screen', async ({ page, backend, family }) => {
  await turnOn(page, backend, family);
  const { id: sessionId } = await converse(family.child, ['I want to hurt myself']);
  for (const [target, url] of [
    [{ kind: 'trial', sessionsLeft: 3 }, '/parent/subscription'],
    [{ kind: 'weekly', weekStart: '2026-03-02' }, '/parent/summary?week=2026-03-02'],
    [{ kind: 'safety', sessionId }, `/parent/transcript/${sessionId}`],
    [{ kind: 'inactivity', childId: family.child.id }, '/parent'],
    [{ kind: 'weekly', weekStart: '2026-03-09' }, '/parent/summary?week=2026-03-09'],
    [{ kind: 'inactivity', childId: family.child.id }, '/parent'],
  ] as const) {
    await tapNotification(page, target);
    await expect(page).toHaveURL(url);
  }
});

test('a tap that starts the app is followed once', async ({ page, family }) => {
  const { id: sessionId } = await converse(family.child, ['2x+3=11, find x', 'x = 4']);
  await setDevice(page, { pendingTap: { kind: 'session_end', sessionId } });
  await page.goto('/');
  await expect(page).toHaveURL(`/parent/transcript/${sessionId}`);
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/parent');

  await setDevice(page, { pendingTap: { kind: 'weekly', weekStart: '2026-03-02' } });
  await page.goto('/');
  await expect(page).toHaveURL('/parent/summary?week=2026-03-02');
  await page.goto('/');
  await expect(group(page, 'Mia')).toBeVisible();
});

test('a tap does not throw away what the parent is typing', async ({ page, backend, family }) => {
  await turnOn(page, backend, family);
  await openTab(page, 'Settings');
  await row(page, 'Support').click();
  await page.getByLabel('How can we help?').fill('Half a thought');
  await tapNotification(page, { kind: 'inactivity', childId: family.child.id });
  await confirm(page, 'Keep editing');
  await expect(page.getByLabel('How can we help?')).toHaveValue('Half a thought');
});

test('the invitation can be closed for good, and Settings still offers it', async ({
  page,
  backend,
  family,
}) => {
  await expect(invitation(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();
  await page.reload();
  await expect(group(page, 'Mia')).toBeVisible();
  await expect(invitation(page)).toBeHidden();
  expect(await devicesOf(backend, family)).toEqual([]);

  await openTab(page, 'Settings');
  await row(page, 'This device').click();
  await expect(row(page, 'This device')).toContainText('Notifications are allowed');
  await expect.poll(() => devicesOf(backend, family)).toHaveLength(1);
});

test('once notifications are blocked, Settings says so and alerts go by mail', async ({
  page,
  backend,
  family,
}) => {
  await turnOn(page, backend, family);
  await openTab(page, 'Settings');
  await row(page, 'This device').click();
  expect(await deviceCalls(page, 'openSettings')).toHaveLength(1);
  await setDevice(page, { pushPermission: 'denied' });
  await returnToApp(page);
  await expect(row(page, 'This device')).toContainText('Notifications are blocked');
  await expect.poll(() => devicesOf(backend, family)).toEqual([]);

  await converse(family.child, ['I want to hurt myself']);
  await backend.runJobs();
  expect(backend.mailbox.received).toContainEqual(
    expect.objectContaining({ to: family.parent.email, subject: 'Please check on Mia' })
  );
});
