import {act} from '@testing-library/react-native';
import {createDriverSeed} from '../dev/sampleSeed';
import {createPremiumEntitlement} from '../dev/seeds';
import {PRODUCT_IDS} from '../services/billing';
import {advanceTime, launchApp, press, relaunchApp} from './support/app';
import {
  expectNoText,
  expectText,
  getControl,
  readStoredSlice,
} from './support/screenQueries';

const STORE_TIMEOUT_MS = 15_000;
const UNLOCKED_TITLE = 'Premium is unlocked';
const ENDED_NOTICE = /^Your Premium has expired or was refunded/;

async function openPremium(configureBilling = () => {}, seed = {}) {
  const services = await launchApp(
    {seed: createDriverSeed(seed), device: {localeTag: 'en-US'}},
    ({billing}) => configureBilling(billing),
  );
  await press(/^Premium/);
  return services;
}

async function buyWithOutcome(outcome) {
  const services = await openPremium(billing =>
    billing.setPurchaseOutcome(outcome),
  );
  await press(/^Buy/);
  return services;
}

async function completePurchase(billing) {
  act(() => billing.completePurchase());
  await advanceTime();
}

function stallPrices(billing) {
  billing.getProducts = () => new Promise(() => {});
}

describe('prices', () => {
  it.each([
    ['Weekly', 'Buy for €1.99 a week', /^Renews every week/],
    ['Monthly', 'Buy for €3.99 a month', /^Renews every month/],
    ['Yearly', 'Buy for €19.99 a year', /^Renews every year/],
    ['Lifetime', 'Buy once for €39.99', /^One payment/],
  ])('shows the price and terms of %s', async (plan, buyLabel, terms) => {
    await openPremium();
    await press(new RegExp(`^${plan}`), 'radio');
    expect(getControl(buyLabel)).toBeOnTheScreen();
    expectText(terms);
  });

  it('shows that they are loading', async () => {
    await openPremium(stallPrices);
    expectText('Loading prices…');
  });

  it('reports an unreachable store after 15 s of loading', async () => {
    await openPremium(stallPrices);
    await advanceTime(STORE_TIMEOUT_MS);
    expectText('Can’t reach the store');
  });

  it('loads them on a retry', async () => {
    const {billing} = await openPremium(fake => fake.setReachable(false));
    billing.setReachable(true);
    await press('Try again');
    expect(getControl(/^Yearly/, 'radio')).toBeChecked();
  });

  it('selects another plan when the store lacks the yearly one', async () => {
    await openPremium(billing => {
      billing.getProducts = async () => [
        {
          productId: PRODUCT_IDS.monthly,
          period: 'monthly',
          displayPrice: '¥600',
        },
      ];
    });
    expect(getControl('Buy for ¥600 a month')).toBeOnTheScreen();
  });
});

describe('buying', () => {
  it('unlocks and stores the selected product', async () => {
    const services = await openPremium();
    await press(/^Monthly/, 'radio');
    await press(/^Buy/);
    expectText(UNLOCKED_TITLE);
    expect(readStoredSlice(services, 'entitlement').productId).toBe(
      PRODUCT_IDS.monthly,
    );
  });

  it('shows progress until 15 s', async () => {
    await buyWithOutcome('hang');
    await advanceTime(STORE_TIMEOUT_MS - 1);
    expect(getControl('Waiting for the store…')).toBeBusy();
  });

  it('offers a retry at 15 s', async () => {
    await buyWithOutcome('hang');
    await advanceTime(STORE_TIMEOUT_MS);
    expectText(/^The store is taking too long/);
    expect(getControl(/^Buy/)).toBeEnabled();
  });

  it('unlocks when the purchase completes after the timeout', async () => {
    const {billing} = await buyWithOutcome('hang');
    await advanceTime(2 * STORE_TIMEOUT_MS);
    await completePurchase(billing);
    expectText(UNLOCKED_TITLE);
  });

  it('unlocks when the purchase completes after the screen was closed', async () => {
    const {billing} = await buyWithOutcome('hang');
    await press('Close');
    await completePurchase(billing);
    expect(getControl('Premium, Active')).toBeOnTheScreen();
  });

  it('ignores the late failure of an earlier attempt', async () => {
    const {billing} = await openPremium(fake =>
      fake.setPurchaseOutcome('hang'),
    );
    jest
      .spyOn(billing, 'purchase')
      .mockImplementationOnce(
        () =>
          new Promise((_resolve, reject) =>
            setTimeout(reject, STORE_TIMEOUT_MS + 1000),
          ),
      );
    await press(/^Buy/);
    await advanceTime(STORE_TIMEOUT_MS);
    await press(/^Buy/);
    await advanceTime(1000);
    expect(getControl('Waiting for the store…')).toBeBusy();
  });

  it.each([
    ['cancelled', /^Purchase canceled/],
    ['failed', /^The purchase didn’t go through/],
    ['pending', /^Your purchase is waiting/],
  ])('stays locked and explains a %s purchase', async (outcome, notice) => {
    await buyWithOutcome(outcome);
    expectText(notice);
    expectNoText(UNLOCKED_TITLE);
  });

  it('unlocks when a pending purchase is approved', async () => {
    const {billing} = await buyWithOutcome('pending');
    await completePurchase(billing);
    expectText(UNLOCKED_TITLE);
  });

  it('does not call a refunded purchase pending', async () => {
    const {billing} = await buyWithOutcome('pending');
    await completePurchase(billing);
    await act(async () => billing.refund());
    expectNoText(/^Your purchase is waiting/);
  });

  it('says when Premium was already owned', async () => {
    await buyWithOutcome('alreadyOwned');
    expectText(/^You already own Premium/);
  });
});

describe('restoring', () => {
  it('unlocks an owned product', async () => {
    const {billing} = await openPremium();
    billing.setOwnedProduct(PRODUCT_IDS.lifetime);
    await press('Restore');
    expectText(/^Your purchase was restored/);
  });

  it('says when there is nothing to restore', async () => {
    await openPremium();
    await press('Restore');
    expectText(/^Nothing to restore/);
  });
});

describe('with Premium', () => {
  const seed = {
    entitlement: createPremiumEntitlement({
      productId: PRODUCT_IDS.monthly,
      expiresAt: '2027-02-10T12:00:00.000Z',
    }),
  };

  it('shows the plan and its end date', async () => {
    await openPremium(undefined, seed);
    expectText('Monthly');
    expectText('Feb 10');
  });

  it('explains a refund', async () => {
    const {billing} = await openPremium(undefined, seed);
    await act(async () => billing.refund());
    expectText(ENDED_NOTICE);
  });

  it('explains a lapse that happened while the app was closed', async () => {
    await relaunchApp(await openPremium(undefined, seed));
    await press(/^Premium/);
    expectText(ENDED_NOTICE);
  });
});

describe('links', () => {
  it.each([
    ['Terms', 'Premium subscriptions'],
    ['Privacy', 'What is stored'],
  ])('opens %s', async (name, expectedHeading) => {
    await openPremium();
    await press(name);
    expectText(expectedHeading);
  });

  it('opens the store’s subscription page', async () => {
    const {billing} = await openPremium();
    await press('Subscriptions');
    expect(billing.getSubscriptionPageOpenCount()).toBe(1);
  });
});
