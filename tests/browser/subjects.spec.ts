import { ok } from '../server/support/client.ts';
import { converse } from '../server/support/factories.ts';
import { button, openTab } from './support/dashboard.ts';
import { expect, expectAccessible } from './support/fixtures.ts';
import { confirm, row, test, toast, toggle } from './support/settings.ts';

const offeredTo = async (child) =>
  (await ok(child.get('/subjects'))).subjects.map(({ name }) => name);

async function openSubjects(page) {
  await openTab(page, 'Settings');
  await row(page, 'Subjects').click();
}

async function saveName(page, name) {
  await page.getByLabel('Subject name').fill(name);
  await button(page, 'Save').click();
}

test('a subject is added, renamed and deleted', async ({ page, family }) => {
  await openSubjects(page);
  await button(page, 'Add a subject').click();
  for (const [name, complaint] of [
    ['  ', 'This can’t be empty.'],
    ['x'.repeat(41), 'up to 40 characters'],
    ['physics', 'You already have a subject with this name.'],
  ]) {
    await saveName(page, name);
    await expect(page.getByLabel('Subject name')).toHaveAccessibleDescription(
      new RegExp(complaint)
    );
  }
  await expectAccessible(page);

  await saveName(page, 'Histroy');
  await button(page, 'Histroy').click();
  await expectAccessible(page);
  await saveName(page, 'History');
  await expect(button(page, 'History')).toBeVisible();
  await expectAccessible(page);
  expect(await offeredTo(family.child)).toContain('History');

  await button(page, 'History').click();
  await button(page, 'Delete subject').click();
  await confirm(page, 'Delete');
  await expect(page).toHaveURL('/parent/subjects');
  await expect(row(page, 'History')).toBeHidden();
  expect(await offeredTo(family.child)).not.toContain('History');
});

test('a subject with sessions is hidden instead, and can be shown again', async ({
  page,
  family,
}) => {
  const { id } = await ok(family.parent.post('/subjects', { name: 'Algebra' }));
  await converse(family.child, ['2x+3=11, find x', 'x = 4'], { subject: id });
  await openSubjects(page);
  await button(page, 'Algebra').click();
  await button(page, 'Delete subject').click();
  await confirm(page, 'Delete');
  await expect(toast(page)).toContainText('It has sessions, so it was hidden instead');
  await expect(row(page, 'Algebra')).toContainText('Hidden from children');

  await row(page, 'Algebra').click();
  await toggle(page, 'Show to children').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Algebra')).toBeVisible();
  expect(await offeredTo(family.child)).toContain('Algebra');
});

test('built-in subjects are hidden and shown, but one always stays', async ({ page, family }) => {
  await openSubjects(page);
  await expect(page.getByRole('switch')).toHaveCount(8);
  for (const subject of await page.getByRole('switch').all()) await subject.click();
  await expect(toast(page)).toContainText('At least one subject must stay visible.');
  await expect(toggle(page, 'Economics')).toBeChecked();

  await toggle(page, 'Biology').click();
  await expect.poll(() => offeredTo(family.child)).toEqual(['Biology', 'Economics']);
  await button(page, 'Back').click();
  await expect(row(page, 'Subjects')).toContainText('2 of 8 shown');
});
