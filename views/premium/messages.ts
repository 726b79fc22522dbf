import {defineScopedMessages} from '../../helpers/locale/defineScopedMessages';

export const messages = defineScopedMessages('premium', {
  title: 'Gapline Premium',
  subtitle: 'Live monitoring is always free.',
  addVehicleSubtitle:
    'A second vehicle needs Premium. Live monitoring is always free.',
  historyBenefit: 'Unlimited history',
  trendsBenefit: 'Full weekly and monthly trends',
  vehiclesBenefit: 'Multiple vehicles',
  soundsBenefit: 'Voice alerts and sound packs',
  plans: 'Plans',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
  lifetime: 'Lifetime',
  weeklyUnit: '/ week',
  monthlyUnit: '/ month',
  yearlyUnit: '/ year',
  lifetimeUnit: 'once',
  weeklyBuy: 'Buy for {price} a week',
  monthlyBuy: 'Buy for {price} a month',
  yearlyBuy: 'Buy for {price} a year',
  lifetimeBuy: 'Buy once for {price}',
  weeklyTerms: 'Renews every week until you cancel in your store\u00a0account.',
  monthlyTerms:
    'Renews every month until you cancel in your store\u00a0account.',
  yearlyTerms: 'Renews every year until you cancel in your store\u00a0account.',
  lifetimeTerms: 'One payment. Nothing renews.',
  loadingPrices: 'Loading prices…',
  unreachableTitle: 'Can’t reach the store',
  unreachableText:
    'Prices come from your app store. Check your connection and try again.',
  waitingForStore: 'Waiting for the store…',
  restore: 'Restore',
  terms: 'Terms',
  privacy: 'Privacy',
  subscriptions: 'Subscriptions',
  purchaseTimedOut:
    'The store is taking too long. Try again. A payment that arrives late still unlocks Premium.',
  cancelled: 'Purchase canceled. You weren’t charged.',
  purchaseFailed:
    'The purchase didn’t go through. Check your connection and payment method, then try again.',
  pending:
    'Your purchase is waiting for approval or payment. Premium unlocks as soon as the store confirms it.',
  alreadyOwned: 'You already own Premium, so you weren’t charged again.',
  restored: 'Your purchase was restored. Premium is unlocked.',
  nothingToRestore:
    'Nothing to restore. This store account has no active Gapline purchase.',
  storeUnreachable:
    'Can’t reach the store. Check your connection and try again.',
  ended:
    'Your Premium has expired or was refunded. Your drives and vehicles are kept.',
  unlockedTitle: 'Premium is unlocked',
  unlockedSubtitle: 'Thank you for supporting Gapline.',
  currentPlan: 'Your plan',
  paidUntil: 'Paid until',
  setUpVehicle: 'Set up vehicle',
});
