import { familyFor } from '../families.ts';
import { failOnServer, hold } from '../network.ts';
import type { Leg, Visitor } from '../visitor.ts';

function forgetSavedScreens() {
  for (const key of Object.keys(localStorage)) {
    if (key.startsWith('askling.queries')) localStorage.removeItem(key);
  }
}

async function waitInVain({ page, t, stop }: Visitor, name, path) {
  await page.addInitScript(forgetSavedScreens);
  const release = await hold(page, '**/api/**');
  await page.goto(path);
  await stop(`${name}-loading`, page.getByRole('progressbar', { name: t('loading') }));
  release(failOnServer);
  await stop(`${name}-failed`, 'loadFailed');
}

export const parentKeptWaiting: Leg = {
  routes: [],
  async walk(visitor) {
    await visitor.enterAsParent((await familyFor(visitor)).parent.email);
    await waitInVain(visitor, 'children', '/parent');
    for (const tab of ['sessions', 'summary', 'settings']) {
      await waitInVain(visitor, tab, `/parent/${tab}`);
    }
  },
};

export const childKeptWaiting: Leg = {
  routes: [],
  async walk(visitor) {
    const { parent, child } = await familyFor(visitor);
    await visitor.enterAsChild(parent.familyCode, child);
    await waitInVain(visitor, 'subjects', '/child');
  },
};
