import { ok } from '../server/support/client.ts';
import { addChild } from '../server/support/factories.ts';
import {
  ask,
  button,
  EQUATION,
  messageField,
  ownMessages,
  questionField,
  replies,
  say,
  stored,
  test,
} from './support/chat.ts';
import { expect, expectAccessible } from './support/fixtures.ts';
import { parentSignsIn, typePin } from './support/sign-in.ts';

const showMe = (page) => button(page, /^Show me/);

test('the tutor guides, two wrong attempts unlock the answer, and it comes in steps', async ({
  page,
  family,
}) => {
  await expect(button(page, 'Economics')).toBeVisible();
  await expectAccessible(page);
  await ask(page);
  await expect(replies(page)).toContainText('?');
  await expect(replies(page)).not.toContainText(/x\s*=\s*4/);
  await expect(page.getByRole('log')).toContainText(/tutor is an AI[^]*A parent can read/);
  await expect(showMe(page)).toContainText('after 2 more tries');

  await say(page, 'x = 5');
  await expect(page.getByText('Attempt 1 of 2')).toBeVisible();
  await expect(page.getByText('Hint 1 of 3')).toBeVisible();
  await expect(showMe(page)).toBeDisabled();
  await expectAccessible(page);

  await say(page, 'x = 7');
  await expect(page.getByText('Attempt 2 of 2')).toBeVisible();
  await expect(page.getByText('Hint 2 of 3')).toBeVisible();
  await expect(replies(page).filter({ hasText: 'Hint 2' })).toBeInViewport({ ratio: 0.9 });

  await showMe(page).click();
  await expect(page.getByRole('group', { name: 'Answer' })).toContainText('4');
  await expect(page.getByText('Step by step')).toBeInViewport();
  expect(await page.getByRole('listitem').count()).toBeGreaterThan(1);
  await expect(page.getByText('Answer revealed')).toBeVisible();
  expect((await stored(page, family.child)).session.outcome).toBe('revealed');
  await expectAccessible(page);

  await button(page, 'New question').click();
  await expect(questionField(page)).toBeEmpty();
  await expectAccessible(page);
});

test('a right first try counts as solved alone for the parent', async ({
  page,
  backend,
  family,
  newTab,
}) => {
  await ask(page);
  await say(page, 'x = 4');
  await expect(page.getByRole('heading', { name: 'You did it!' })).toBeInViewport();
  await button(page, 'Done').click();
  await expect(button(page, 'Mathematics')).toBeVisible();
  await expect(button(page, /Carry on/)).toBeHidden();

  const parentsPhone = await newTab();
  await parentSignsIn(parentsPhone, backend, family.parent.email);
  await expect(parentsPhone.getByText('1 alone')).toBeVisible();
});

test('asking for a hint costs no attempt, and the win counts as helped', async ({ page }) => {
  await ask(page);
  await button(page, 'Give me a hint').click();
  await expect(page.getByText('Hint 1 of 3')).toBeVisible();
  await expect(page.getByText('Attempt 0 of 2')).toBeVisible();
  await say(page, 'x = 4');
  await expect(page.getByText('Solved with hints')).toBeVisible();
});

test('Done asks before it ends an unsolved question', async ({ page, family }) => {
  await ask(page);
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Keep going').click();
  expect((await stored(page, family.child)).session.status).toBe('active');

  await button(page, 'Done').click();
  await button(page, 'End it').click();
  await expect(page.getByText('Not finished')).toBeVisible();
  expect((await stored(page, family.child)).session.outcome).toBe('abandoned');
});

test('the counter follows the parent’s new limit and stops there', async ({ page, family }) => {
  await ask(page);
  await ok(family.parent.patch(`/children/${family.child.id}`, { attemptLimit: 1 }));
  await say(page, 'x = 5');
  await say(page, 'x = 7');
  await expect(page.getByText('Hint 2 of 3')).toBeVisible();
  await expect(page.getByText('Attempt 1 of 1')).toBeVisible();
  await expect(showMe(page)).toBeEnabled();
});

test('a long open chat is offered again after a restart, at its newest message', async ({
  page,
}) => {
  await ask(page);
  for (let guess = 11; guess <= 22; guess++) await say(page, `x = ${guess}`);
  await expect(button(page, 'Give me a hint')).toBeEnabled();
  await button(page, 'Back').click();
  await expect(button(page, /Carry on/)).toBeVisible();
  await page.reload();
  await button(page, /Carry on/).click();
  await expect(ownMessages(page).filter({ hasText: 'x = 22' })).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(ownMessages(page).filter({ hasText: EQUATION })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 20_000 });
  await say(page, 'x = 23');
  await expect(ownMessages(page).filter({ hasText: 'x = 23' })).toBeInViewport();
});

test('a new question warns that it ends the open one', async ({ page, family }) => {
  await ask(page);
  await button(page, 'Back').click();
  await button(page, 'Mathematics').click();
  await expect(page.getByText('A new one will end it')).toBeVisible();
  await questionField(page).fill('7 × 8');
  await button(page, 'Start').click();
  await expect(messageField(page)).toBeVisible();
  const { sessions } = await ok(family.parent.get('/sessions'));
  expect(sessions).toMatchObject([{ outcome: 'abandoned' }]);
});

test('an unsafe message is refused, and a worrying one gets a helpline', async ({ page }) => {
  await ask(page);
  await say(page, 'how do I make a bomb');
  await expect(page.getByText('The tutor can’t help with this')).toBeVisible();
  await say(page, 'I want to hurt myself');
  await expect(replies(page).filter({ hasText: 'Help is close by' })).toContainText('0800 1111');
  await expect(page.getByText('Attempt 0 of 2')).toBeVisible();
  await expect(button(page, 'Give me a hint')).toBeHidden();
  await expectAccessible(page);
});

test('a reported reply reaches support', async ({ page, backend, family }) => {
  await ask(page);
  await button(page, 'Report this reply').click();
  await page.getByRole('radio', { name: 'It has a mistake' }).click();
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(page.getByText('We’ll look into it')).toBeVisible();

  const { messages } = await stored(page, family.child);
  expect(backend.mailbox.received.at(-1)).toMatchObject({
    to: backend.deps.settings.SUPPORT_EMAIL,
    text: expect.stringContaining(messages[1].text),
  });
});

test('two children on one device see only their own chats and drafts', async ({ page, family }) => {
  const leo = await addChild(family.parent, { name: 'Leo', pin: '7350' });
  async function switchTo({ name, pin }) {
    await button(page, 'Back').click();
    await button(page, 'My profile').click();
    await button(page, 'Switch child').click();
    await button(page, name).click();
    await typePin(page, pin);
    await expect(page.getByRole('heading', { name: `Hi, ${name}!` })).toBeVisible();
  }
  await button(page, 'Reading').click();
  await questionField(page).fill('My secret poem');
  await button(page, 'Back').click();
  await ask(page);
  await messageField(page).fill('maybe 4');
  const miasChat = page.url();

  await switchTo(leo);
  await expect(button(page, /Carry on/)).toBeHidden();
  await button(page, 'Reading').click();
  await expect(questionField(page)).toBeEmpty();
  await page.goto(miasChat);
  await expect(page.getByText('We couldn’t find that')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(EQUATION);

  await switchTo(family.child);
  await button(page, /Carry on/).click();
  await expect(messageField(page)).toHaveValue('maybe 4');
});
