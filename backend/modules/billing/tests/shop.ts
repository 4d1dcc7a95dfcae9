import { afterEach } from 'vitest';
import { backendForFile, ok, signInParent } from '../../../../tests/server/support/index.ts';
import { startAppStore } from '../../../../tests/server/vendors/app-store.ts';
import { startGooglePlay } from '../../../../tests/server/vendors/google-play.ts';
import { createStores } from '../../../gateways/stores/index.ts';

export const verify = (parent, { receipt }) => parent.post('/billing/verify', receipt);

export const statusOf = async (parent) => (await ok(parent.get('/family'))).subscriptionStatus;

export const expiryOf = async (parent) =>
  new Date((await ok(parent.get('/family'))).subscriptionExpiresAt);

/** A backend with the production gateways to both stores, which are on loopback. */
export async function shopForFile() {
  const backend = await backendForFile();
  const apple = await startAppStore(backend.clock);
  const google = await startGooglePlay(backend.clock);
  backend.deps.stores = createStores(
    { ...apple.environment, ...google.environment },
    backend.clock
  );
  afterEach(() => backend.db.run('DELETE FROM families'));

  return {
    backend,
    apple,
    google,
    async subscribe(store, fields?) {
      const parent = await signInParent(backend);
      const purchase = await store.sell(fields);
      await ok(verify(parent, purchase));
      return { parent, purchase };
    },
    async runJobsAt(instant) {
      backend.clock.set(instant);
      await backend.runJobs();
    },
    async runJobsAfter(ms) {
      backend.clock.advance(ms);
      await backend.runJobs();
    },
  };
}
