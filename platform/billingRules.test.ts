import {PRODUCT_IDS} from '../services/billing';
import {computeEntitlement, shouldFinishPurchase} from './billingRules';

const NOW_MS = Date.parse('2027-03-10T12:00:00Z');
const DAY_MS = 86_400_000;

const createPurchase = overrides => ({
  purchaseId: 'purchase-1',
  productId: PRODUCT_IDS.monthly,
  state: 'purchased',
  isFinished: false,
  ...overrides,
});
const compute = (...overrides) =>
  computeEntitlement(overrides.map(createPurchase), NOW_MS);

describe('computeEntitlement', () => {
  it('grants nothing without a purchase', () => {
    expect(compute()).toEqual({
      premium: false,
      productId: null,
      expiresAt: null,
      lastCheckedAt: '2027-03-10T12:00:00.000Z',
    });
  });

  it('grants a StoreKit subscription until its expiry', () => {
    expect(compute({expiresAtMs: NOW_MS + DAY_MS})).toMatchObject({
      premium: true,
      productId: PRODUCT_IDS.monthly,
      expiresAt: '2027-03-11T12:00:00.000Z',
    });
  });

  it('grants a Google Play subscription with no expiry', () => {
    expect(compute({})).toMatchObject({premium: true, expiresAt: null});
  });

  it('lapses at the instant of expiry', () => {
    expect(compute({expiresAtMs: NOW_MS}).premium).toBe(false);
  });

  it('extends an expired subscription to the end of its grace period', () => {
    expect(
      compute({
        expiresAtMs: NOW_MS - DAY_MS,
        gracePeriodEndsAtMs: NOW_MS + 2 * DAY_MS,
      }),
    ).toMatchObject({premium: true, expiresAt: '2027-03-12T12:00:00.000Z'});
  });

  it('lapses after the grace period', () => {
    expect(
      compute({expiresAtMs: NOW_MS - DAY_MS, gracePeriodEndsAtMs: NOW_MS - 1})
        .premium,
    ).toBe(false);
  });

  it.each(['pending', 'unverified', 'revoked'])(
    'grants nothing for state %s',
    state => {
      expect(compute({state}).premium).toBe(false);
    },
  );

  it('grants nothing for an unknown product', () => {
    expect(compute({productId: 'com.gapline.app.other'}).premium).toBe(false);
  });

  it('ranks lifetime above a subscription', () => {
    expect(compute({}, {productId: PRODUCT_IDS.lifetime}).productId).toBe(
      PRODUCT_IDS.lifetime,
    );
  });

  it('falls back to the subscription when lifetime is refunded', () => {
    expect(
      compute({productId: PRODUCT_IDS.lifetime, state: 'revoked'}, {})
        .productId,
    ).toBe(PRODUCT_IDS.monthly);
  });

  it('selects the subscription that expires last', () => {
    expect(
      compute(
        {expiresAtMs: NOW_MS + DAY_MS},
        {productId: PRODUCT_IDS.yearly, expiresAtMs: NOW_MS + 300 * DAY_MS},
      ).productId,
    ).toBe(PRODUCT_IDS.yearly);
  });
});

describe('shouldFinishPurchase', () => {
  it.each([
    [true, 'a paid purchase', {}],
    [true, 'an expired renewal', {expiresAtMs: 0}],
    [true, 'a refund', {state: 'revoked'}],
    [false, 'a finished purchase', {isFinished: true}],
    [false, 'a pending purchase', {state: 'pending'}],
    [false, 'an unverified purchase', {state: 'unverified'}],
    [false, 'an unknown product', {productId: 'com.gapline.app.other'}],
  ])('returns %s for %s', (expected, _description, overrides) => {
    expect(shouldFinishPurchase(createPurchase(overrides))).toBe(expected);
  });
});
