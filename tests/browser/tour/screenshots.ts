import { LOCALES } from '../../../schemas/languages.ts';
import { test } from '../support/fixtures.ts';
import * as legs from './legs/index.ts';
import { switchScheme } from './settle.ts';
import { arrive } from './visitor.ts';

// The tour goes on at the last of these.
const SCREENS = [
  { width: 320, height: 568 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  { width: 390, height: 844 },
];

for (const locale of LOCALES) {
  for (const [legName, { walk }] of Object.entries(legs)) {
    test(`${locale} ${legName}`, async ({ page, backend }) => {
      let count = 0;

      async function capture(stopName, scrollThere?) {
        const file = `${legName}-${String(++count).padStart(2, '0')}-${stopName}.png`;
        for (const screen of SCREENS) {
          await page.setViewportSize(screen);
          for (const colorScheme of ['dark', 'light'] as const) {
            await switchScheme(page, colorScheme);
            await scrollThere?.();
            const path = `screenshots/${locale}-${screen.width}-${colorScheme}/${file}`;
            await page.screenshot({ path });
          }
        }
      }

      await walk(await arrive(page, backend, locale, capture));
    });
  }
}
