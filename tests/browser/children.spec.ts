import { ok } from '../server/support/client.ts';
import { converse, createFamily, signInParent } from '../server/support/factories.ts';
import { button, group, openTab, sessionRow, shown, studyEveryWay } from './support/dashboard.ts';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { parentSignsIn } from './support/sign-in.ts';

const field = (page, label) => page.getByLabel(label, { exact: true });

async function fillIn(page, fields) {
  for (const [label, text] of Object.entries(fields)) await field(page, label).fill(text);
}

const childrenOf = async (parent) => (await ok(parent.get('/children'))).children;

test('a new parent adds a child, who is listed, and finds the code in Settings', async ({
  page,
  backend,
}) => {
  const parent = await signInParent(backend);
  await parentSignsIn(page, backend, parent.email);
  await expect(page.getByRole('heading', { name: 'Add your first child' })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Add child').click();
  await fillIn(page, { Name: 'Mia', PIN: '4821', 'Repeat PIN': '4821' });
  await button(page, 'Decrease: Attempt limit').click();
  await expect(shown(page, 'unlocks after 2 wrong attempts')).toBeVisible();
  await button(page, 'Save').dblclick();

  await expect(group(page, 'Mia')).toContainText('Hasn’t studied yet');
  await expectAccessible(page);
  expect(await childrenOf(parent)).toMatchObject([{ name: 'Mia', attemptLimit: 2, grade: null }]);

  await openTab(page, 'Settings');
  await expect(page.getByText(parent.familyCode, { exact: true })).toBeVisible();
});

test('the form names each fault, and keeps what was typed when a save fails', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  await parentSignsIn(page, backend, parent.email);
  await button(page, 'Add child').click();

  await fillIn(page, { PIN: '12', 'Repeat PIN': '1234' });
  await button(page, 'Save').click();
  await expect(field(page, 'Name')).toHaveAccessibleDescription('This can’t be empty.');
  await expect(field(page, 'PIN')).toHaveAccessibleDescription('A PIN has exactly 4 digits.');
  await expect(field(page, 'Repeat PIN')).toHaveAccessibleDescription(/don’t match/);
  await expectAccessible(page);

  await fillIn(page, { Name: '<b>Leo</b>', PIN: child.pin, 'Repeat PIN': child.pin });
  await button(page, 'Save').click();
  await expect(field(page, 'PIN')).toHaveAccessibleDescription(/Another child .* has this PIN/);
  await expect(field(page, 'PIN')).toBeFocused();

  await fillIn(page, { PIN: '7310', 'Repeat PIN': '7310' });
  await page.route('**/api/children', (route) => route.abort(), { times: 1 });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Askling can’t be reached');

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: '<b>Leo</b>' })).toBeVisible();
});

test('an edit is saved, and leaving one unsaved asks first', async ({ page, backend }) => {
  const { parent } = await createFamily(backend);
  await parentSignsIn(page, backend, parent.email);

  await button(page, 'Edit Mia').click();
  await fillIn(page, { Name: 'Mila' });
  await page.getByRole('radio', { name: '5' }).click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();

  await button(page, 'Edit Mila').click();
  await button(page, 'Increase: Attempt limit').click();
  await button(page, 'Back').click();
  await button(page, 'Discard').click();

  await expect(group(page, 'Mila')).toBeVisible();
  expect(await childrenOf(parent)).toMatchObject([{ name: 'Mila', grade: 5, attemptLimit: 2 }]);
});

test('a question solved at the first try adds one to the alone count', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  await studyEveryWay(child);
  await parentSignsIn(page, backend, parent.email);
  const card = group(page, 'Mia');
  await expect(card).toContainText(/Last studied today.*1 alone.*2 with help.*1 not finished/);
  await expectAccessible(page);

  await openTab(page, 'Summary');
  await converse(child, ['2x=18, find x', 'x = 9']);
  await openTab(page, 'Children');
  await expect(card).toContainText(/2 alone.*2 with help/);
  await expect(card.getByRole('img', { name: /: 5 sessions$/ })).toBeVisible();
});

test('a lock is shown, and a new PIN clears it', async ({ page, backend }) => {
  const { parent, child } = await createFamily(backend);
  const guess = { familyCode: parent.familyCode, childId: child.id, pin: '0000' };
  for (let tries = 0; tries < 5; tries += 1) await backend.visitor.post('/child/signin', guess);
  await parentSignsIn(page, backend, parent.email);
  await expect(group(page, 'Mia')).toContainText('Locked until');
  await expectAccessible(page);

  await button(page, 'Edit Mia').click();
  await fillIn(page, { 'New PIN': '7310', 'Repeat new PIN': '7310' });
  await button(page, 'Save').click();
  await expect(group(page, 'Mia')).not.toContainText('Locked until');
  await ok(backend.visitor.post('/child/signin', { ...guess, pin: '7310' }));
});

test('deleting a child asks first, and takes their sessions off every tab', async ({
  page,
  backend,
}) => {
  const { parent, child } = await createFamily(backend);
  await converse(child, ['2x+3=11, find x', 'x = 4']);
  await parentSignsIn(page, backend, parent.email);
  await button(page, 'See sessions: Mia').click();
  await expect(sessionRow(page, 'Solved alone')).toBeVisible();

  await openTab(page, 'Children');
  await button(page, 'Edit Mia').click();
  await fillIn(page, { Name: 'Mila' });
  await button(page, 'Delete profile').click();
  await expect(page.getByRole('dialog')).toContainText('Delete Mia’s profile?');
  await expectAccessible(page);
  expect(await childrenOf(parent)).toHaveLength(1);
  await button(page, 'Delete').click();

  await expect(page.getByRole('heading', { name: 'Add your first child' })).toBeVisible();
  await openTab(page, 'Sessions');
  await expect(page.getByRole('heading', { name: 'No sessions yet' })).toBeVisible();
});

test('handing over opens the child picker and closes the dashboard', async ({ page, backend }) => {
  const { parent } = await createFamily(backend);
  await parentSignsIn(page, backend, parent.email);
  await button(page, 'Hand over to a child').click();
  await button(page, 'Sign out and hand over').click();
  await expect(page.getByRole('heading', { name: 'Who’s studying?' })).toBeVisible();
  await expect(button(page, 'Mia')).toBeVisible();

  await page.goto('/parent');
  await expect(button(page, /I.m a parent/)).toBeVisible();
});
