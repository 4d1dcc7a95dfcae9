import { globSync } from 'node:fs';
import { expect, expectAccessible, test } from './support/fixtures.ts';
import { familiesOwnWords, findEnglish } from './tour/find-english.ts';
import { findMisfits } from './tour/find-misfits.ts';
import * as legs from './tour/legs/index.ts';
import { switchScheme } from './tour/settle.ts';
import { arrive } from './tour/visitor.ts';

const ROUTES = globSync('**/*.tsx', { cwd: 'app' })
  .map((file) => file.replace('.tsx', ''))
  .filter((route) => !/_layout|\+native-intent/.test(route));

const addressOf = (route) => `/${route}`.replace(/\/\(\w+\)|\/index$/g, '') || '/';

/** Finds a screen as the router does: by its exact address, then by one with a parameter. */
const routeAt = (pathname) =>
  ROUTES.find((route) => addressOf(route) === pathname) ??
  ROUTES.find(
    (route) =>
      addressOf(route).replace(/\[\w+]$/, '') === pathname.replace(/[^/]+$/, '') &&
      route.endsWith(']')
  ) ??
  '+not-found';

test('the tour leaves out no screen', () => {
  const promised = Object.values(legs).flatMap(({ routes }) => routes);
  expect(promised.toSorted()).toEqual(ROUTES.toSorted());
});

test.describe('after a switch to Ukrainian on the smallest phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [legName, { routes, walk }] of Object.entries(legs)) {
    test(`${legName} is translated, fits and is accessible`, async ({ page, backend }) => {
      test.slow();
      const visited: string[] = [];

      async function inspect() {
        for (const colorScheme of ['dark', 'light'] as const) {
          await switchScheme(page, colorScheme);
          await expectAccessible(page);
        }
        visited.push(routeAt(new URL(page.url()).pathname));
        const ownWords = await familiesOwnWords(backend);
        expect.soft(await findEnglish(page, ownWords)).toEqual([]);
        expect.soft(await findMisfits(page, ownWords)).toEqual([]);
      }

      await walk(await arrive(page, backend, 'uk', (stopName) => test.step(stopName, inspect)));
      expect(visited).toEqual(expect.arrayContaining(routes));
    });
  }
});
