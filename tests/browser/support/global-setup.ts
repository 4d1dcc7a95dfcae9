import { buildWebApp } from '../../../scripts/browser/web-app.ts';

// KEEP_BUILD=1 reuses the last build, for work on the tests themselves.
export default async function globalSetup() {
  if (!process.env.KEEP_BUILD) await buildWebApp();
}
