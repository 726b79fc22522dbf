import type {Listener, Unsubscribe} from './subscription';

export const PRODUCT_PERIODS = [
  'weekly',
  'monthly',
  'yearly',
  'lifetime',
] as const;

export type ProductPeriod = (typeof PRODUCT_PERIODS)[number];

export const PRODUCT_IDS: Record<ProductPeriod, string> = {
  weekly: 'com.gapline.app.premium.weekly',
  monthly: 'com.gapline.app.premium.monthly',
  yearly: 'com.gapline.app.premium.yearly',
  lifetime: 'com.gapline.app.premium.lifetime',
};

export interface Product {
  productId: string;
  period: ProductPeriod;
  /** Formatted by the store, in the account's currency. */
  displayPrice: string;
}

export interface Entitlement {
  premium: boolean;
  productId: string | null;
  /** ISO 8601. Null for the lifetime product and on Google Play, which gives no expiry. */
  expiresAt: string | null;
  /** ISO 8601. */
  lastCheckedAt: string;
}

export type PurchaseResult =
  | {status: 'purchased' | 'alreadyOwned'; entitlement: Entitlement}
  | {status: 'pending' | 'cancelled'};

/** Every call rejects when the store is unreachable or refuses the request. */
export interface BillingService {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Emits after a transaction that arrives later: an approval, a renewal or a refund. */
  subscribeToEntitlement(listener: Listener<Entitlement>): Unsubscribe;
  openSubscriptionPage(): Promise<void>;
}
