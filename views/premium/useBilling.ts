import type {PurchaseResult} from '../../services/billing';
import {useServices} from '../../services/context';
import {purchaseProduct, restorePurchases} from '../../store/entitlement';
import {selectIsPremium} from '../../store/gates';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useStoreRequest} from './useStoreRequest';

export type BillingStatus =
  | PurchaseResult['status']
  | 'idle'
  | 'buying'
  | 'purchaseTimedOut'
  | 'purchaseFailed'
  | 'restoring'
  | 'restored'
  | 'nothingToRestore'
  | 'storeUnreachable';

export interface Billing {
  /** Describes the latest of the three requests. */
  status: BillingStatus;
  isBusy: boolean;
  buyProduct(productId: string): void;
  restorePremium(): void;
  openSubscriptionPage(): void;
}

export function useBilling(): Billing {
  const {billing} = useServices();
  const dispatch = useAppDispatch();
  const {
    state: status,
    setState: setStatus,
    startRequest,
  } = useStoreRequest<BillingStatus>('idle');
  // The approval of a pending purchase arrives as an entitlement, not as a response.
  if (useAppSelector(selectIsPremium) && status === 'pending') {
    setStatus('purchased');
  }

  return {
    status,
    isBusy: status === 'buying' || status === 'restoring',
    buyProduct: productId =>
      startRequest({
        run: async () => (await dispatch(purchaseProduct(productId))).status,
        running: 'buying',
        timedOut: 'purchaseTimedOut',
        failed: 'purchaseFailed',
      }),
    restorePremium: () =>
      startRequest({
        run: async () =>
          (await dispatch(restorePurchases()))
            ? 'restored'
            : 'nothingToRestore',
        running: 'restoring',
        timedOut: 'storeUnreachable',
        failed: 'storeUnreachable',
      }),
    openSubscriptionPage: () =>
      startRequest({
        run: () => billing.openSubscriptionPage().then(() => 'idle'),
        running: 'idle',
        timedOut: 'storeUnreachable',
        failed: 'storeUnreachable',
      }),
  };
}
