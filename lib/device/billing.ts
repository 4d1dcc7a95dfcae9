import type { Billing } from '@/lib/services';

const unavailable = () => Promise.resolve({ status: 'unavailable' } as const);

/**
 * The app links no store SDK, so it reports the store as unavailable and never pretends a
 * purchase. docs/phones.md says how to write the adapter that takes this one's place.
 */
export const billing: Billing = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
};
