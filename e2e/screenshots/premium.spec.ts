import type {Page} from '@playwright/test';
import type {PurchaseOutcome} from '../../dev/billing-fake';
import {createDriverSeed} from '../../dev/sampleSeed';
import {PRODUCT_IDS} from '../../services/billing';
import {testOnEveryDisplay} from '../support/displays';

async function setPurchaseOutcome(page: Page, outcome: PurchaseOutcome) {
  await page.evaluate(
    value => window.preview.services.billing.setPurchaseOutcome(value),
    outcome,
  );
}

testOnEveryDisplay(
  'purchase',
  {seed: createDriverSeed()},
  async ({page, screen, press, capture}) => {
    await press(/^Premium/);
    await capture('premium');
    await press('Restore');
    await capture('premium-nothing-to-restore');
    for (const outcome of ['cancelled', 'failed', 'pending'] as const) {
      await setPurchaseOutcome(page, outcome);
      await press(/^Buy/);
      await capture(`premium-${outcome}`);
    }

    await setPurchaseOutcome(page, 'hang');
    await press(/^Buy/);
    await capture('premium-buying');
    await screen.getByText(/taking too long/).waitFor();
    await capture('premium-timeout');
    await page.evaluate(() =>
      window.preview.services.billing.completePurchase(),
    );
    await capture('premium-unlocked');
    await page.evaluate(() => window.preview.services.billing.refund());
    await capture('premium-ended');

    await setPurchaseOutcome(page, 'alreadyOwned');
    await press(/^Buy/);
    await capture('premium-already-owned');
    await page.evaluate(
      productId => window.preview.services.billing.setOwnedProduct(productId),
      PRODUCT_IDS.lifetime,
    );
    await press('Restore');
    await capture('premium-restored');
  },
);

testOnEveryDisplay(
  'no prices',
  {seed: createDriverSeed()},
  async ({page, press, capture}) => {
    await page.evaluate(() =>
      window.preview.services.billing.setReachable(false),
    );
    await press(/^Premium/);
    await capture('premium-unreachable');
    await page.evaluate(() => {
      window.preview.services.billing.getProducts = () => new Promise(() => {});
    });
    await press('Try again');
    await capture('premium-loading');
  },
);
