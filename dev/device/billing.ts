import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type {
  Billing,
  Product,
  ProductsResult,
  PurchaseResult,
  RestoreResult,
  StoreReceipt,
} from '@/lib/services';

import { switches } from './switchboard';
import { tabValue } from './tab-storage';

const PRODUCT: Product = { id: 'askling.family.monthly', price: '$7.99', period: 'month' };

const lastReceipt = tabValue('askling.device.receipt', z.string());

const storeReceipt = (receipt: string): StoreReceipt => ({
  platform: 'ios',
  productId: PRODUCT.id,
  receipt,
});

function getProducts(): ProductsResult {
  if (switches().store === 'unavailable') return { status: 'unavailable' };
  return { status: 'ready', products: [PRODUCT] };
}

function purchase(productId: string): PurchaseResult {
  const status = switches().store;
  if (status) return { status };
  if (productId !== PRODUCT.id) return { status: 'refused' };
  const receipt = `sandbox:${randomUUID()}`;
  lastReceipt.write(receipt);
  return { status: 'purchased', receipt: storeReceipt(receipt) };
}

function restore(): RestoreResult {
  if (switches().store === 'unavailable') return { status: 'unavailable' };
  const receipt = lastReceipt.read();
  return receipt ? { status: 'restored', receipt: storeReceipt(receipt) } : { status: 'none' };
}

export const billing: Billing = {
  getProducts: () => Promise.resolve(getProducts()),
  purchase: (productId) => Promise.resolve(purchase(productId)),
  restore: () => Promise.resolve(restore()),
};
