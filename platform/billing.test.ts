import {Linking, Platform} from 'react-native';
import {StoreBilling} from '../modules/store-billing';
import {PRODUCT_IDS} from '../services/billing';
import {createBillingService} from './billing';

jest.mock('../modules/store-billing', () => ({StoreBilling: {}}));

const {weekly, monthly, yearly, lifetime} = PRODUCT_IDS;
const STORE_ERROR = new Error('responseCode 2');
const clock = {getEpochMs: () => 1_800_000_000_000, getMonotonicMs: () => 0};

const createPurchase = (productId, overrides = {}) => ({
  purchaseId: `token-${productId}`,
  productId,
  state: 'purchased',
  isFinished: false,
  ...overrides,
});
const setPurchases = (...purchases) =>
  StoreBilling.getPurchases.mockResolvedValue(purchases);
const setCompletedPurchase = purchase =>
  StoreBilling.startPurchase.mockResolvedValue({status: 'completed', purchase});

async function emitPurchasesChange() {
  const [, listener] = StoreBilling.addListener.mock.calls.find(
    ([eventName]) => eventName === 'onPurchasesChange',
  );
  listener();
  await new Promise(setImmediate);
}

let billing;

beforeEach(() => {
  Object.assign(StoreBilling, {
    addListener: jest.fn(),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    getProducts: jest.fn(),
    getPurchases: jest.fn().mockResolvedValue([]),
    startPurchase: jest.fn().mockResolvedValue({status: 'cancelled'}),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
  });
  billing = createBillingService(clock);
});

describe('getProducts', () => {
  it('orders the available products by period, with store prices', async () => {
    StoreBilling.getProducts.mockResolvedValue([
      {productId: lifetime, displayPrice: '39,99 €'},
      {productId: weekly, displayPrice: '0,99 €'},
    ]);
    expect(await billing.getProducts()).toEqual([
      {productId: weekly, period: 'weekly', displayPrice: '0,99 €'},
      {productId: lifetime, period: 'lifetime', displayPrice: '39,99 €'},
    ]);
  });

  it('requests three subscriptions and one one-time product', async () => {
    StoreBilling.getProducts.mockResolvedValue([{productId: weekly}]);
    await billing.getProducts();
    expect(StoreBilling.getProducts).toHaveBeenCalledWith([
      {productId: weekly, isSubscription: true},
      {productId: monthly, isSubscription: true},
      {productId: yearly, isSubscription: true},
      {productId: lifetime, isSubscription: false},
    ]);
  });

  it('rejects when the store sells no product', async () => {
    StoreBilling.getProducts.mockResolvedValue([]);
    await expect(billing.getProducts()).rejects.toThrow(weekly);
  });
});

describe('purchase', () => {
  it('grants a completed purchase', async () => {
    setCompletedPurchase(createPurchase(yearly));
    expect(await billing.purchase(yearly)).toMatchObject({
      status: 'purchased',
      entitlement: {premium: true, productId: yearly},
    });
  });

  it('finishes a completed purchase', async () => {
    setCompletedPurchase(createPurchase(yearly));
    await billing.purchase(yearly);
    expect(StoreBilling.finishPurchase.mock.calls).toEqual([
      [`token-${yearly}`],
    ]);
  });

  it('grants a purchase whose acknowledgement fails', async () => {
    setCompletedPurchase(createPurchase(yearly));
    StoreBilling.finishPurchase.mockRejectedValue(STORE_ERROR);
    expect((await billing.purchase(yearly)).status).toBe('purchased');
  });

  it('finishes an earlier purchase before it starts another', async () => {
    let resolveFinish;
    setPurchases(createPurchase(monthly));
    StoreBilling.finishPurchase.mockReturnValue(
      new Promise(resolve => (resolveFinish = resolve)),
    );
    const result = billing.purchase(yearly);
    await new Promise(setImmediate);
    expect(StoreBilling.startPurchase).not.toHaveBeenCalled();

    resolveFinish();
    expect(await result).toEqual({status: 'cancelled'});
  });

  it.each(['cancelled', 'pending'])('returns status %s', async status => {
    StoreBilling.startPurchase.mockResolvedValue({status});
    expect(await billing.purchase(yearly)).toEqual({status});
  });

  it('reports an unpaid Google Play purchase as pending', async () => {
    setCompletedPurchase(createPurchase(lifetime, {state: 'pending'}));
    expect(await billing.purchase(lifetime)).toEqual({status: 'pending'});
  });

  it('does not sell a product whose payment is pending', async () => {
    setPurchases(createPurchase(lifetime, {state: 'pending'}));
    expect(await billing.purchase(lifetime)).toEqual({status: 'pending'});
  });

  it('rejects an unverified transaction', async () => {
    setCompletedPurchase(createPurchase(yearly, {state: 'unverified'}));
    await expect(billing.purchase(yearly)).rejects.toThrow('state unverified');
  });

  it('rejects when the store refuses', async () => {
    StoreBilling.startPurchase.mockRejectedValue(STORE_ERROR);
    await expect(billing.purchase(yearly)).rejects.toBe(STORE_ERROR);
  });

  it('rejects an unknown productId', async () => {
    await expect(billing.purchase('gold')).rejects.toThrow('productId gold');
  });

  it.each([monthly, lifetime])(
    'does not sell monthly to an owner of %s',
    async productId => {
      setPurchases(createPurchase(productId));
      expect(await billing.purchase(monthly)).toMatchObject({
        status: 'alreadyOwned',
        entitlement: {productId},
      });
    },
  );

  it('reads the purchases again when the store says already owned', async () => {
    StoreBilling.startPurchase.mockImplementation(async () => {
      setPurchases(createPurchase(yearly));
      return {status: 'alreadyOwned'};
    });
    expect(await billing.purchase(yearly)).toMatchObject({
      status: 'alreadyOwned',
      entitlement: {premium: true},
    });
  });

  it('rejects an already owned subscription that is on hold', async () => {
    StoreBilling.startPurchase.mockResolvedValue({status: 'alreadyOwned'});
    await expect(billing.purchase(yearly)).rejects.toThrow('no active');
  });
});

describe('plan change', () => {
  beforeEach(() => setPurchases(createPurchase(monthly, {isFinished: true})));

  it('replaces the current subscription', async () => {
    await billing.purchase(yearly);
    expect(StoreBilling.startPurchase).toHaveBeenCalledWith({
      productId: yearly,
      isSubscription: true,
      replacedPurchaseId: `token-${monthly}`,
    });
  });

  it('reports the new plan', async () => {
    setCompletedPurchase(createPurchase(yearly));
    expect((await billing.purchase(yearly)).entitlement.productId).toBe(yearly);
  });

  it('reports the current plan when StoreKit defers the change', async () => {
    setCompletedPurchase(createPurchase(monthly));
    expect((await billing.purchase(weekly)).entitlement.productId).toBe(
      monthly,
    );
  });

  it('replaces nothing when buying lifetime', async () => {
    await billing.purchase(lifetime);
    expect(StoreBilling.startPurchase).toHaveBeenCalledWith({
      productId: lifetime,
      isSubscription: false,
    });
  });
});

describe('getEntitlement', () => {
  it('rejects when the store is unreachable', async () => {
    StoreBilling.getPurchases.mockRejectedValue(STORE_ERROR);
    await expect(billing.getEntitlement()).rejects.toBe(STORE_ERROR);
  });

  it('retries a failed acknowledgement on the next read', async () => {
    setPurchases(createPurchase(yearly));
    StoreBilling.finishPurchase.mockRejectedValueOnce(STORE_ERROR);
    await billing.getEntitlement();
    await billing.getEntitlement();
    expect(StoreBilling.finishPurchase).toHaveBeenCalledTimes(2);
  });
});

describe('restore', () => {
  it('returns the entitlement that the sync delivers', async () => {
    StoreBilling.syncPurchases.mockImplementation(async () => {
      await new Promise(setImmediate);
      setPurchases(createPurchase(lifetime));
    });
    expect((await billing.restore()).productId).toBe(lifetime);
  });

  it('rejects when the sync fails', async () => {
    StoreBilling.syncPurchases.mockRejectedValue(STORE_ERROR);
    await expect(billing.restore()).rejects.toBe(STORE_ERROR);
  });
});

describe('later transactions', () => {
  let listener;

  beforeEach(() => {
    listener = jest.fn();
    billing.subscribeToEntitlement(listener);
  });

  it('emits the entitlement after an approval', async () => {
    setPurchases(createPurchase(yearly));
    await emitPurchasesChange();
    expect(listener.mock.calls).toMatchObject([[{premium: true}]]);
  });

  it('finishes the approved purchase', async () => {
    setPurchases(createPurchase(yearly));
    await emitPurchasesChange();
    expect(StoreBilling.finishPurchase).toHaveBeenCalledWith(`token-${yearly}`);
  });

  it('emits a lapse after a refund', async () => {
    setPurchases(createPurchase(yearly, {state: 'revoked'}));
    await emitPurchasesChange();
    expect(listener.mock.calls).toMatchObject([[{premium: false}]]);
  });

  it('emits nothing when the store is unreachable', async () => {
    StoreBilling.getPurchases.mockRejectedValue(STORE_ERROR);
    await emitPurchasesChange();
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('openSubscriptionPage', () => {
  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    ['android', 'https://play.google.com/store/account/subscriptions'],
  ])("opens the store's page on %s", async (os, url) => {
    const replacedOs = jest.replaceProperty(Platform, 'OS', os);
    await billing.openSubscriptionPage();
    replacedOs.restore();
    expect(Linking.openURL).toHaveBeenLastCalledWith(url);
  });
});
