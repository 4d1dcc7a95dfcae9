import { jest } from '@jest/globals';

import type { Services } from '@/lib/services';

const resolving = <const T>(value: T) => jest.fn(async () => value);
const subscription = () => jest.fn(() => () => {});

/** Services whose calls all succeed. Each is a Jest mock, so a test can change or inspect it. */
export function fakeServices() {
  const secrets = new Map<string, string>();
  const receipt = { platform: 'ios', productId: 'monthly', receipt: 'receipt' } as const;

  return jest.mocked<Services>({
    secureStore: {
      getItem: jest.fn(async (key: string) => secrets.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => {
        secrets.set(key, value);
        return { status: 'done' } as const;
      }),
      removeItem: jest.fn(async (key: string) => {
        secrets.delete(key);
        return { status: 'done' } as const;
      }),
    },
    photos: {
      pick: resolving({ status: 'picked', photo: { uri: 'file:///photo.jpg' } }),
      takePending: resolving(null),
      toFormPart: jest.fn(async () => new Blob(['photo'], { type: 'image/jpeg' })),
      discard: jest.fn(),
    },
    speech: {
      listen: jest.fn(() => ({
        result: Promise.resolve({ status: 'heard', text: 'five' } as const),
        stop: jest.fn(),
        cancel: jest.fn(),
      })),
    },
    readAloud: { speak: resolving({ status: 'finished' }), stop: jest.fn() },
    push: {
      getPermission: resolving('undetermined'),
      requestPermission: resolving('granted'),
      getToken: resolving({ status: 'ready', token: { platform: 'ios', token: 'device-token' } }),
      register: resolving({ status: 'registered' }),
      onTokenChange: subscription(),
      onReceive: subscription(),
      onTap: subscription(),
      clear: jest.fn(),
    },
    facebook: {
      available: true,
      signIn: resolving({ status: 'authorized', accessToken: 'facebook-token' }),
    },
    billing: {
      getProducts: jest.fn(async () => ({
        status: 'ready' as const,
        products: [{ id: 'monthly', price: '$7.99', period: 'month' as const }],
      })),
      purchase: resolving({ status: 'purchased', receipt }),
      restore: resolving({ status: 'restored', receipt }),
    },
    links: { openSettings: resolving({ status: 'done' }), openPage: resolving({ status: 'done' }) },
    sharing: { share: resolving({ status: 'done' }) },
    haptics: { play: jest.fn() },
  });
}
