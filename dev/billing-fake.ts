import {add, type Duration} from 'date-fns';
import {createEmitter} from '../helpers/emitter';
import {PRODUCT_IDS, PRODUCT_PERIODS} from '../services/billing';
import type {
  BillingService,
  Entitlement,
  Product,
  ProductPeriod,
  PurchaseResult,
} from '../services/billing';
import type {Clock} from '../services/clock';

const DISPLAY_PRICES: Record<ProductPeriod, string> = {
  weekly: '€1.99',
  monthly: '€3.99',
  yearly: '€19.99',
  lifetime: '€39.99',
};

const PERIOD_DURATIONS: Record<ProductPeriod, Duration | null> = {
  weekly: {weeks: 1},
  monthly: {months: 1},
  yearly: {years: 1},
  lifetime: null,
};

const PRODUCTS: Product[] = PRODUCT_PERIODS.map(period => ({
  productId: PRODUCT_IDS[period],
  period,
  displayPrice: DISPLAY_PRICES[period],
}));

export const PURCHASE_OUTCOMES = [
  'purchased',
  'cancelled',
  'failed',
  'hang',
  'pending',
  'alreadyOwned',
] as const;

export type PurchaseOutcome = (typeof PURCHASE_OUTCOMES)[number];

type Ownership = Pick<Entitlement, 'productId' | 'expiresAt'>;

const NO_OWNERSHIP: Ownership = {productId: null, expiresAt: null};

export interface BillingFake extends BillingService {
  /** Applies to every later purchase. The default is `purchased`. */
  setPurchaseOutcome(outcome: PurchaseOutcome): void;
  /** While false, every call rejects. */
  setReachable(isReachable: boolean): void;
  /** Completes the purchase that hangs or is pending. */
  completePurchase(): void;
  /** Gives the account a product without an event, as a purchase on another phone does. */
  setOwnedProduct(productId: string | null): void;
  /** Revokes the owned product and emits the change. */
  refund(): void;
  /** Ends the subscription now and emits the change. */
  expire(): void;
  getSubscriptionPageOpenCount(): number;
}

/** The account starts with initialEntitlement's product, so that a refresh keeps a seeded Premium. */
export function createBillingFake(
  clock: Clock,
  initialEntitlement?: Entitlement,
): BillingFake {
  const transactions = createEmitter<Entitlement>();
  let ownership = initialEntitlement?.premium
    ? initialEntitlement
    : NO_OWNERSHIP;
  let purchaseOutcome: PurchaseOutcome = 'purchased';
  let isReachable = true;
  let completeOpenPurchase: (() => void) | undefined;
  let subscriptionPageOpenCount = 0;

  function buildEntitlement(): Entitlement {
    const nowMs = clock.getEpochMs();
    const {productId, expiresAt} = ownership;
    const premium =
      productId !== null &&
      (expiresAt === null || Date.parse(expiresAt) > nowMs);
    return {
      ...(premium ? {productId, expiresAt} : NO_OWNERSHIP),
      premium,
      lastCheckedAt: new Date(nowMs).toISOString(),
    };
  }

  function grantProduct(productId: string): Entitlement {
    const product = PRODUCTS.find(item => item.productId === productId);
    if (!product) {
      throw new Error(`Unknown productId ${productId}`);
    }
    const duration = PERIOD_DURATIONS[product.period];
    const expiresAt =
      duration && add(clock.getEpochMs(), duration).toISOString();
    ownership = {productId, expiresAt};
    return buildEntitlement();
  }

  function revokeProduct(): void {
    ownership = NO_OWNERSHIP;
    transactions.emit(buildEntitlement());
  }

  async function runIfReachable<Result>(
    getResult: () => Result | Promise<Result>,
  ): Promise<Result> {
    if (!isReachable) {
      throw new Error('The store is unreachable');
    }
    return getResult();
  }

  async function runPurchase(productId: string): Promise<PurchaseResult> {
    switch (purchaseOutcome) {
      case 'purchased':
      case 'alreadyOwned':
        return {status: purchaseOutcome, entitlement: grantProduct(productId)};
      case 'cancelled':
        return {status: 'cancelled'};
      case 'failed':
        throw new Error(`The store refused productId ${productId}`);
      case 'pending':
        completeOpenPurchase = () => transactions.emit(grantProduct(productId));
        return {status: 'pending'};
      case 'hang':
        await new Promise<void>(resolve => {
          completeOpenPurchase = resolve;
        });
        return {status: 'purchased', entitlement: grantProduct(productId)};
    }
  }

  return {
    getProducts: () => runIfReachable(() => PRODUCTS),
    purchase: productId => runIfReachable(() => runPurchase(productId)),
    restore: () => runIfReachable(buildEntitlement),
    getEntitlement: () => runIfReachable(buildEntitlement),
    subscribeToEntitlement: transactions.subscribe,
    openSubscriptionPage: () =>
      runIfReachable(() => {
        subscriptionPageOpenCount += 1;
      }),
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setReachable(value) {
      isReachable = value;
    },
    completePurchase() {
      completeOpenPurchase?.();
      completeOpenPurchase = undefined;
    },
    setOwnedProduct(productId) {
      if (productId === null) {
        ownership = NO_OWNERSHIP;
      } else {
        grantProduct(productId);
      }
    },
    refund: revokeProduct,
    expire: revokeProduct,
    getSubscriptionPageOpenCount: () => subscriptionPageOpenCount,
  };
}
