import type { Platform } from '../../../schemas/notifications.ts';

export type StoreEnvironment = 'production' | 'sandbox';

/** A subscription as its store sees it now. */
export type Subscription = {
  /** The same across renewals. */
  storeTransactionId: string;
  environment: StoreEnvironment;
  productId: string;
  status: 'active' | 'pending' | 'expired';
  expiresAt: Date;
  /** The subscription whose place this one took. */
  replaces?: string;
  /** Present until the store has been told that access was given. */
  acknowledge?: () => Promise<void>;
};

export type Store = {
  /** The id that a receipt points at. Nothing else in a receipt is believed. */
  idIn(receipt: string): string | undefined;
  /** Undefined when the store knows no such purchase of this app. Rejects when it can't say. */
  find(id: string, environment?: StoreEnvironment): Promise<Subscription | undefined>;
};

/** A store is absent until its settings are given. */
export type Stores = Partial<Record<Platform, Store>> & { productIds: string[] };
