import { expect } from '@playwright/test';

const PAGE_COLORS = { light: 'rgb(249, 250, 251)', dark: 'rgb(11, 18, 32)' };

/** Resolves once the page has stopped changing, or has had long enough to. */
export function settle(page) {
  return page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const QUIET_MS = 80;
        const LONGEST_MS = 1500;
        const finish = () => {
          changes.disconnect();
          resolve();
        };
        let quiet;
        const wait = () =>
          requestAnimationFrame(() => {
            clearTimeout(quiet);
            quiet = setTimeout(finish, QUIET_MS);
          });
        const changes = new MutationObserver(() => {
          clearTimeout(quiet);
          wait();
        });
        changes.observe(document.body, { subtree: true, childList: true, attributes: true });
        setTimeout(finish, LONGEST_MS);
        wait();
      })
  );
}

/** On the web the app misses a switch that comes while it renders, so this tries until it shows. */
export async function switchScheme(page, colorScheme: 'light' | 'dark') {
  const shows = () =>
    page.evaluate(
      (color) => document.body.style.backgroundColor === color,
      PAGE_COLORS[colorScheme]
    );

  await settle(page);
  await expect(async () => {
    if (await shows()) return;
    await page.emulateMedia({ colorScheme: colorScheme === 'dark' ? 'light' : 'dark' });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await settle(page);
    expect(await shows()).toBe(true);
  }).toPass({ timeout: 20_000 });
}
