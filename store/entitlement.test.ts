import {createDriverSeed} from '../dev/sampleSeed';
import {createPremiumEntitlement, createTotals} from '../dev/seeds';
import {PRODUCT_IDS} from '../services/billing';
import {
  advanceTime,
  loadStore,
  NOW_MS,
  reloadStore,
} from '../tests/support/store';
import {
  FREE_ENTITLEMENT,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
} from './entitlement';
import {selectHasPremiumEnded, selectIsPremium} from './gates';
import {finishDrive, startDrive} from './runningDrive';

const DAY_MS = 24 * 60 * 60_000;

const isPremium = store => selectIsPremium(store.getState());
const disconnectStore = ({billing}) => billing.setReachable(false);

function createSubscriberSeed(remainingMs) {
  return createDriverSeed({
    entitlement: createPremiumEntitlement({
      productId: PRODUCT_IDS.yearly,
      expiresAt: new Date(NOW_MS + remainingMs).toISOString(),
    }),
  });
}

describe('a purchase', () => {
  it.each([
    ['purchased', true],
    ['alreadyOwned', true],
    ['cancelled', false],
    ['pending', false],
    ['failed', false],
  ])('that is %s leaves Premium %p', async (outcome, expected) => {
    const {store, billing} = await loadStore();
    billing.setPurchaseOutcome(outcome);
    await Promise.allSettled([
      store.dispatch(purchaseProduct(PRODUCT_IDS.monthly)),
    ]);
    expect(isPremium(store)).toBe(expected);
  });

  it.each(['hang', 'pending'])(
    'unlocks when it completes long after a %s',
    async outcome => {
      const {store, billing} = await loadStore();
      billing.setPurchaseOutcome(outcome);
      store.dispatch(purchaseProduct(PRODUCT_IDS.monthly));
      await advanceTime(60_000);
      billing.completePurchase();
      await advanceTime();
      expect(isPremium(store)).toBe(true);
    },
  );

  it('is not undone by an older refresh that resolves after it', async () => {
    const {store, billing} = await loadStore();
    billing.getEntitlement = () =>
      new Promise(resolve => setTimeout(resolve, 1000, FREE_ENTITLEMENT));
    store.dispatch(refreshEntitlement());
    await store.dispatch(purchaseProduct(PRODUCT_IDS.lifetime));
    await advanceTime(1000);
    expect(isPremium(store)).toBe(true);
  });
});

describe('a restore', () => {
  it('unlocks a product that the account owns', async () => {
    const {store, billing} = await loadStore();
    billing.setOwnedProduct(PRODUCT_IDS.lifetime);
    await store.dispatch(restorePurchases());
    expect(isPremium(store)).toBe(true);
  });

  it('resolves to false when the account owns nothing', async () => {
    const {store} = await loadStore();
    await expect(store.dispatch(restorePurchases())).resolves.toBe(false);
  });
});

describe('with an unreachable store', () => {
  it('keeps the stored entitlement', async () => {
    const {store} = await loadStore(
      {seed: createSubscriberSeed(DAY_MS)},
      disconnectStore,
    );
    expect(isPremium(store)).toBe(true);
  });

  it('lapses at launch when expiresAt has passed', async () => {
    const {store} = await loadStore(
      {seed: createSubscriberSeed(-1)},
      disconnectStore,
    );
    expect(isPremium(store)).toBe(false);
  });

  it('lapses at expiresAt while the app is open, beyond the range of one timer', async () => {
    const {store} = await loadStore(
      {seed: createSubscriberSeed(40 * DAY_MS)},
      disconnectStore,
    );
    await advanceTime(40 * DAY_MS - 1);
    const wasPremium = isPremium(store);
    await advanceTime(1);
    expect([wasPremium, isPremium(store)]).toEqual([true, false]);
  });
});

describe('a subscription', () => {
  const seed = createSubscriberSeed(DAY_MS);

  it('continues when the store reports a renewal at its expiry', async () => {
    const {store, billing} = await loadStore({seed});
    billing.setOwnedProduct(PRODUCT_IDS.yearly);
    await advanceTime(DAY_MS);
    expect(isPremium(store)).toBe(true);
  });

  it('lapses on a refund', async () => {
    const {store, billing} = await loadStore({seed});
    billing.refund();
    expect(isPremium(store)).toBe(false);
  });

  it('lapses when the store reports no purchase on a return to the foreground', async () => {
    const {store, billing, device} = await loadStore({seed});
    billing.setOwnedProduct(null);
    device.setForeground(true);
    await advanceTime();
    expect(isPremium(store)).toBe(false);
  });

  it('is still known to have ended after a restart', async () => {
    const app = await loadStore({seed});
    app.billing.refund();
    const {store} = await reloadStore(app);
    expect(selectHasPremiumEnded(store.getState())).toBe(true);
  });

  it('lapses only once the running drive has ended', async () => {
    const {store, billing} = await loadStore({seed});
    store.dispatch(startDrive(createTotals()));
    billing.expire();
    const wasPremium = isPremium(store);
    store.dispatch(finishDrive(createTotals(), 'stopped'));
    expect([wasPremium, isPremium(store)]).toEqual([true, false]);
  });
});
