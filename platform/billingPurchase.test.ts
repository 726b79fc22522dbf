import {PRODUCT_IDS} from '../services/billing';
import {
  createMockedBillingService,
  createPurchase,
  setPurchases,
  STORE_ERROR,
  StoreBilling,
} from '../tests/support/storeBilling';

const {weekly, monthly, yearly, lifetime} = PRODUCT_IDS;

function setCompletedPurchase(purchase) {
  StoreBilling.startPurchase.mockResolvedValue({status: 'completed', purchase});
}

let billing;

beforeEach(() => {
  billing = createMockedBillingService();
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
