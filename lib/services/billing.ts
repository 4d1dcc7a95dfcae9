import type { Platform } from '@/schemas/notifications';

export interface Product {
  id: string;
  /** As the store formats it for this customer, such as "$7.99". */
  price: string;
  period: 'month' | 'year';
}

/** The body of `POST /billing/verify`. */
export interface StoreReceipt {
  platform: Platform;
  productId: string;
  receipt: string;
}

export type ProductsResult = { status: 'ready'; products: Product[] } | { status: 'unavailable' };

export type PurchaseResult =
  | { status: 'purchased'; receipt: StoreReceipt }
  | { status: 'cancelled' }
  /** Waiting for approval or for a slow payment. Restoring finds it once it clears. */
  | { status: 'pending' }
  | { status: 'refused' }
  | { status: 'unavailable' };

export type RestoreResult =
  { status: 'restored'; receipt: StoreReceipt } | { status: 'none' } | { status: 'unavailable' };

/** The app store's billing. A receipt grants nothing until the backend has verified it. */
export interface Billing {
  getProducts: () => Promise<ProductsResult>;
  purchase: (productId: string) => Promise<PurchaseResult>;
  restore: () => Promise<RestoreResult>;
}
