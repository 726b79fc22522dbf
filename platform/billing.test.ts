import {Linking, Platform} from 'react-native';
import {PRODUCT_IDS} from '../services/billing';
import {
  createMockedBillingService,
  createPurchase,
  setPurchases,
  STORE_ERROR,
  StoreBilling,
} from '../tests/support/storeBilling';

const {weekly, monthly, yearly, lifetime} = PRODUCT_IDS;

async function emitPurchasesChange() {
  const [, listener] = StoreBilling.addListener.mock.calls.find(
    ([eventName]) => eventName === 'onPurchasesChange',
  );
  listener();
  await new Promise(setImmediate);
}

let billing;

beforeEach(() => {
  billing = createMockedBillingService();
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
