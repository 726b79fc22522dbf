import type {PurchaseResult} from '../../services/billing';
import {useServices} from '../../services/context';
import {purchaseProduct, restorePurchases} from '../../store/entitlement';
import {useAppDispatch} from '../../store/hooks';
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
  const [status, startRequest] = useStoreRequest<BillingStatus>('idle');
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
        // On iOS the request stays open for as long as the page does.
        timedOut: 'idle',
        failed: 'storeUnreachable',
      }),
  };
}
