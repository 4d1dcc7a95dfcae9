import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { serveWebApp } from '../../../scripts/browser/web-app.ts';
import { startTestBackend, type TestBackend } from '../../server/support/test-backend.ts';

export { expect };

/** Each worker has a backend, a database and a clock of its own. */
export const test = base.extend<
  { newTab: () => Promise<Page>; watchdog: void },
  { backend: TestBackend; siteUrl: string }
>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const backend = await startTestBackend();
      await provide(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  siteUrl: [
    async ({ backend }, provide) => {
      const site = await serveWebApp(backend.url);
      await provide(site.url);
      await site.close();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ siteUrl }, provide) => provide(siteUrl),

  /** Another tab holds a sign-in of its own, so it serves as a second device. */
  newTab: ({ context }, provide) => provide(() => context.newPage()),

  // Every flow also proves that the app throws nothing and talks to no host but our backend.
  watchdog: [
    async ({ context, backend, siteUrl }, provide) => {
      const faults: string[] = [];
      context.on('weberror', (event) => faults.push(String(event.error().stack)));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol !== 'data:' && origin !== siteUrl) faults.push(`Request to ${origin}`);
      });
      await provide();
      await backend.reset();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    []
  );
}
