import {StoreBilling} from '../../modules/store-billing';
import type {StorePurchase} from '../../modules/store-billing';
import {createBillingService} from '../../platform/billing';
import type {BillingService} from '../../services/billing';

jest.mock('../../modules/store-billing', () => ({StoreBilling: {}}));

export {StoreBilling};

export const STORE_ERROR = new Error('responseCode 2');
const CLOCK = {getEpochMs: () => 1_800_000_000_000, getMonotonicMs: () => 0};

/** Returns the phone's billing service on a native module that owns no purchase. */
export function createMockedBillingService(): BillingService {
  Object.assign(StoreBilling, {
    addListener: jest.fn(),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    getProducts: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue([]),
    startPurchase: jest.fn().mockResolvedValue({status: 'cancelled'}),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
  });
  return createBillingService(CLOCK);
}

export function createPurchase(
  productId: string,
  overrides: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    purchaseId: `token-${productId}`,
    productId,
    state: 'purchased',
    isFinished: false,
    ...overrides,
  };
}

export function setPurchases(...purchases: StorePurchase[]) {
  jest.mocked(StoreBilling.getPurchases).mockResolvedValue(purchases);
}
