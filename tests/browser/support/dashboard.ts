import { ok } from '../../server/support/client.ts';
import { converse } from '../../server/support/factories.ts';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

export const group = (scope, name) => scope.getByRole('group', { name, exact: true });

/** Screens stay in the page when they are covered, so text is looked for among the visible. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export const sessionRow = (scope, question) => scope.getByRole('button', { name: question });

/** One session of each outcome, by a child whose attempt limit is 2. The last is the newest. */
export async function studyEveryWay(child) {
  await converse(child, ['2x+3=11, find x', 'x = 4']);
  await converse(child, ['3x+1=19, find x', 'x = 5', 'x = 6']);
  await ok((await converse(child, ['5x-4=31, find x', 'x = 1', 'x = 2'])).reveal());
  await ok((await converse(child, ['4x=36, find x'], { subject: 'physics' })).finish());
}
