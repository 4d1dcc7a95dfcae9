import { MINUTE } from '../../backend/clock.ts';
import { ok } from '../server/support/client.ts';
import { addChild, converse, createFamily } from '../server/support/factories.ts';
import { button, group, openTab, sessionRow, shown, studyEveryWay } from './support/dashboard.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { parentSignsIn } from './support/sign-in.ts';

const chart = (page) => group(page, 'How sessions ended').getByRole('img', { name: /Solved/ });

test('the summary breaks a week down, and compares it with the one before', async ({
  page,
  backend,
}) => {
  backend.clock.set(new Date('2026-02-25T16:00:00Z'));
  const { parent, child } = await createFamily(backend);
  const leo = await addChild(parent, { name: 'Leo', pin: '7310' });
  const earlier = await converse(leo, ['2x=18, find x']);
  backend.clock.advance(12 * MINUTE);
  await ok(earlier.say('x = 9'));
  backend.clock.set(new Date('2026-03-04T16:00:00Z'));
  await studyEveryWay(child);
  await parentSignsIn(page, backend, parent.email);

  await openTab(page, 'Summary');
  await expect(chart(page)).toHaveAccessibleName(
    'Solved alone: 1, Solved with hints: 1, Answer revealed: 1, Not finished: 1'
  );
  await expect(group(page, 'Mia')).toContainText(/4 sessions.*4\smin.*1 alone.*2 with help/);
  await expect(group(page, 'Leo')).toContainText('No sessions');
  await expect(group(page, 'By subject')).toContainText(/Mathematics3 sessions.*Physics1 session/);
  await expect(group(page, 'Sessions')).toContainText(/From 1 to 4.*\+3/);
  await expect(group(page, 'Minutes')).toContainText(/From 12 to 4.*−8/);
  await expectAccessible(page);

  await button(page, 'Previous week').click();
  await expect(shown(page, '23 Feb – 1 Mar')).toBeVisible();
  await expect(group(page, 'Leo')).toContainText(/1 session.*12\smin/);
  await expect(button(page, 'Previous week')).toBeDisabled();

  await button(page, 'Next week').click();
  await expect(group(page, 'Leo')).toContainText('No sessions');
  await expect(button(page, 'Next week')).toBeDisabled();
});

test('a question that needed help opens its transcript', async ({ page, backend }) => {
  const { parent, child } = await createFamily(backend);
  await studyEveryWay(child);
  await page.emulateMedia({ colorScheme: 'dark' });
  await parentSignsIn(page, backend, parent.email);

  await openTab(page, 'Summary');
  const neededHelp = group(page, 'Needed help with');
  await expect(neededHelp.getByRole('button')).toHaveText([/Answer revealed/, /Solved with hints/]);
  await expectAccessible(page);

  await sessionRow(neededHelp, 'Answer revealed').click();
  await expect(group(page, 'Question')).toContainText(/31.*Answer revealed/);
});

test('an empty week fills in when its tab is opened again', async ({ page, backend }) => {
  const { parent, child } = await createFamily(backend);
  await parentSignsIn(page, backend, parent.email);
  await openTab(page, 'Summary');
  await expect(page.getByRole('heading', { name: 'Nothing yet this week' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Go to Children').click();
  await converse(child, ['2x+3=11, find x', 'x = 4']);
  await openTab(page, 'Summary');
  await expect(chart(page)).toHaveAccessibleName(/^Solved alone: 1/);
});
