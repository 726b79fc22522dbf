import type {StorePurchase} from '../modules/store-billing';
import {PRODUCT_IDS, type Entitlement} from '../services/billing';

const PREMIUM_PRODUCT_IDS = Object.values(PRODUCT_IDS);

export function isPremiumProduct(productId: string): boolean {
  return PREMIUM_PRODUCT_IDS.includes(productId);
}

export function isSubscription(productId: string): boolean {
  return productId !== PRODUCT_IDS.lifetime;
}

/** Infinity when the store gives no expiry. Google Play lists a subscription only while it grants access. */
function getAccessEndMs(purchase: StorePurchase): number {
  return Math.max(
    purchase.expiresAtMs ?? Infinity,
    purchase.gracePeriodEndsAtMs ?? 0,
  );
}

function isActive(purchase: StorePurchase, nowMs: number): boolean {
  return (
    purchase.state === 'purchased' &&
    isPremiumProduct(purchase.productId) &&
    getAccessEndMs(purchase) > nowMs
  );
}

/** Lifetime outranks a subscription, then the later access end wins, then the lower index. */
export function findActivePurchase(
  purchases: StorePurchase[],
  nowMs: number,
): StorePurchase | undefined {
  const activePurchases = purchases.filter(item => isActive(item, nowMs));
  const latestEndMs = Math.max(...activePurchases.map(getAccessEndMs));
  return (
    activePurchases.find(item => !isSubscription(item.productId)) ??
    activePurchases.find(item => getAccessEndMs(item) === latestEndMs)
  );
}

export function computeEntitlement(
  purchases: StorePurchase[],
  nowMs: number,
): Entitlement {
  const purchase = findActivePurchase(purchases, nowMs);
  const accessEndMs = purchase ? getAccessEndMs(purchase) : Infinity;
  return {
    premium: purchase !== undefined,
    productId: purchase?.productId ?? null,
    expiresAt: Number.isFinite(accessEndMs)
      ? new Date(accessEndMs).toISOString()
      : null,
    lastCheckedAt: new Date(nowMs).toISOString(),
  };
}

/** Finishing confirms delivery, so it excludes what is unpaid, unverified or not this version's to deliver. */
export function shouldFinishPurchase(purchase: StorePurchase): boolean {
  return (
    !purchase.isFinished &&
    isPremiumProduct(purchase.productId) &&
    (purchase.state === 'purchased' || purchase.state === 'revoked')
  );
}

/** True when buying productId would add nothing to the entitlement. */
export function coversProduct(
  entitlement: Entitlement,
  productId: string,
): boolean {
  return (
    entitlement.productId === productId ||
    entitlement.productId === PRODUCT_IDS.lifetime
  );
}
