import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Entitlement, PurchaseResult} from '../services/billing';
import {toIsoString, type Thunk} from './thunk';

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  productId: null,
  expiresAt: null,
  lastCheckedAt: toIsoString(0),
};

export interface EntitlementRoot {
  entitlement: Entitlement;
}

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: FREE_ENTITLEMENT,
  reducers: {
    setEntitlement: (_state, action: PayloadAction<Entitlement>) =>
      action.payload,
  },
});

const {setEntitlement} = entitlementSlice.actions;

function hasExpired({expiresAt}: Entitlement, nowMs: number): boolean {
  return expiresAt !== null && Date.parse(expiresAt) <= nowMs;
}

/** After a lapse productId still names the product that ended. */
export function receiveEntitlement(
  entitlement: Entitlement,
): Thunk<void, EntitlementRoot> {
  return (dispatch, getState, {clock}) => {
    const productId =
      entitlement.productId ?? selectEntitlement(getState()).productId;
    const premium =
      entitlement.premium && !hasExpired(entitlement, clock.getEpochMs());
    dispatch(setEntitlement({...entitlement, premium, productId}));
  };
}

/** Applies a passed expiresAt, then asks the store. An unreachable store changes nothing. */
export function refreshEntitlement(): Thunk<Promise<void>, EntitlementRoot> {
  return async (dispatch, getState, {billing, clock}) => {
    const stored = selectEntitlement(getState());
    if (stored.premium && hasExpired(stored, clock.getEpochMs())) {
      dispatch(receiveEntitlement(stored));
    }
    const beforeRequest = selectEntitlement(getState());
    const received = await billing.getEntitlement().catch(() => null);
    // A purchase that completed during the request is newer than this response.
    if (received !== null && selectEntitlement(getState()) === beforeRequest) {
      dispatch(receiveEntitlement(received));
    }
  };
}

/** Unlocks whenever the purchase completes, even after the caller's timeout. Rejects on failure. */
export function purchaseProduct(
  productId: string,
): Thunk<Promise<PurchaseResult>, EntitlementRoot> {
  return async (dispatch, _getState, {billing}) => {
    const result = await billing.purchase(productId);
    if ('entitlement' in result) {
      dispatch(receiveEntitlement(result.entitlement));
    }
    return result;
  };
}

/** Resolves to false when there is nothing to restore. Rejects when the store is unreachable. */
export function restorePurchases(): Thunk<Promise<boolean>, EntitlementRoot> {
  return async (dispatch, getState, {billing}) => {
    dispatch(receiveEntitlement(await billing.restore()));
    return selectEntitlement(getState()).premium;
  };
}

export function selectEntitlement(state: EntitlementRoot): Entitlement {
  return state.entitlement;
}
