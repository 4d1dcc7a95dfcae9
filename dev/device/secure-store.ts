import { attempt } from '@/lib/device/attempt';
import type { SecureStore } from '@/lib/services';

import { switches } from './switchboard';

function slotOf(key: string) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`A phone's secure store refuses the key "${key}"`);
  return `askling.device.secret.${key}`;
}

export const secureStore: SecureStore = {
  getItem: (key) => Promise.resolve(sessionStorage.getItem(slotOf(key))),
  setItem: (key, value) =>
    switches().secureStore
      ? Promise.resolve({ status: 'failed' })
      : attempt(() => sessionStorage.setItem(slotOf(key), value)),
  removeItem: (key) => attempt(() => sessionStorage.removeItem(slotOf(key))),
};
