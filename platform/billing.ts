import {Linking, Platform} from 'react-native';
import {createEmitter} from '../helpers/emitter';
import {
  StoreBilling,
  type ProductRequest,
  type StorePurchase,
} from '../modules/store-billing';
import {
  PRODUCT_IDS,
  PRODUCT_PERIODS,
  type BillingService,
  type Entitlement,
  type Product,
  type PurchaseResult,
} from '../services/billing';
import type {Clock} from '../services/clock';
import {
  computeEntitlement,
  coversProduct,
  findActivePurchase,
  isPremiumProduct,
  isSubscription,
  shouldFinishPurchase,
} from './billingRules';

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions';

function createProductRequest(productId: string): ProductRequest {
  return {productId, isSubscription: isSubscription(productId)};
}

async function getProducts(): Promise<Product[]> {
  const productIds = Object.values(PRODUCT_IDS);
  const storeProducts = await StoreBilling.getProducts(
    productIds.map(createProductRequest),
  );
  if (storeProducts.length === 0) {
    throw new Error(`The store sells none of ${productIds.join(', ')}`);
  }
  return PRODUCT_PERIODS.flatMap(period =>
    storeProducts
      .filter(({productId}) => productId === PRODUCT_IDS[period])
      .map(product => ({...product, period})),
  );
}

/**
 * Never rejects, so that a paid purchase unlocks even when finishing fails. The
 * store keeps reporting it as unfinished, and the next read tries again.
 */
async function finishPurchases(purchases: StorePurchase[]): Promise<void> {
  await Promise.allSettled(
    purchases
      .filter(shouldFinishPurchase)
      .map(({purchaseId}) => StoreBilling.finishPurchase(purchaseId)),
  );
}

async function readPurchases(): Promise<StorePurchase[]> {
  const purchases = await StoreBilling.getPurchases();
  finishPurchases(purchases);
  return purchases;
}

/** Returns null when no existing purchase makes buying productId redundant. */
function findExistingResult(
  productId: string,
  purchases: StorePurchase[],
  nowMs: number,
): PurchaseResult | null {
  const entitlement = computeEntitlement(purchases, nowMs);
  if (coversProduct(entitlement, productId)) {
    return {status: 'alreadyOwned', entitlement};
  }
  const isPending = purchases.some(
    item => item.productId === productId && item.state === 'pending',
  );
  return isPending ? {status: 'pending'} : null;
}

function completePurchase(
  purchase: StorePurchase,
  earlierPurchases: StorePurchase[],
  nowMs: number,
): PurchaseResult {
  if (purchase.state === 'pending') {
    return {status: 'pending'};
  }
  finishPurchases([purchase]);
  if (!findActivePurchase([purchase], nowMs)) {
    throw new Error(
      `The purchase of productId ${purchase.productId} grants no access: state ${purchase.state}, expiresAtMs ${purchase.expiresAtMs}`,
    );
  }
  const purchases = [purchase, ...earlierPurchases];
  return {
    status: 'purchased',
    entitlement: computeEntitlement(purchases, nowMs),
  };
}

/** The store refused a sale as already owned, which also refreshes the purchases on the device. */
async function readOwnedResult(
  productId: string,
  clock: Clock,
): Promise<PurchaseResult> {
  const purchases = await readPurchases();
  const result = findExistingResult(productId, purchases, clock.getEpochMs());
  if (!result) {
    throw new Error(
      `The store reports productId ${productId} as owned but lists no active purchase of it`,
    );
  }
  return result;
}

async function purchaseProduct(
  productId: string,
  clock: Clock,
): Promise<PurchaseResult> {
  if (!isPremiumProduct(productId)) {
    throw new Error(`Unknown productId ${productId}`);
  }
  const purchases = await StoreBilling.getPurchases();
  // StoreKit answers with an unfinished transaction instead of selling again, and
  // Google Play refuses to replace an unacknowledged subscription.
  await finishPurchases(purchases);
  const nowMs = clock.getEpochMs();
  const existingResult = findExistingResult(productId, purchases, nowMs);
  if (existingResult) {
    return existingResult;
  }

  // Without replacedPurchaseId, Google Play would bill both subscriptions.
  const replacedPurchase = isSubscription(productId)
    ? findActivePurchase(purchases, nowMs)
    : undefined;
  const result = await StoreBilling.startPurchase({
    ...createProductRequest(productId),
    ...(replacedPurchase && {replacedPurchaseId: replacedPurchase.purchaseId}),
  });
  switch (result.status) {
    case 'completed':
      return completePurchase(result.purchase, purchases, clock.getEpochMs());
    case 'alreadyOwned':
      return readOwnedResult(productId, clock);
    default:
      return {status: result.status};
  }
}

export function createBillingService(clock: Clock): BillingService {
  const entitlementEmitter = createEmitter<Entitlement>();

  async function getEntitlement(): Promise<Entitlement> {
    const purchases = await readPurchases();
    return computeEntitlement(purchases, clock.getEpochMs());
  }

  StoreBilling.addListener('onPurchasesChange', () => {
    // A failed read emits nothing: an unreachable store changes no entitlement.
    getEntitlement().then(entitlementEmitter.emit, () => {});
  });

  return {
    getProducts,
    getEntitlement,
    purchase: productId => purchaseProduct(productId, clock),
    async restore() {
      await StoreBilling.syncPurchases();
      return getEntitlement();
    },
    subscribeToEntitlement: entitlementEmitter.subscribe,
    async openSubscriptionPage() {
      await Linking.openURL(
        Platform.OS === 'ios'
          ? APP_STORE_SUBSCRIPTIONS_URL
          : PLAY_SUBSCRIPTIONS_URL,
      );
    },
  };
}
