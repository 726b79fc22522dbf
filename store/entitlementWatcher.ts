import type {Store} from '@reduxjs/toolkit';
import type {Services} from '../services/context';
import {receiveEntitlement, refreshEntitlement} from './entitlement';
import type {RootState} from './rootReducer';
import type {ThunkDispatcher} from './thunk';

/** setTimeout overflows above 24 days. */
const MAX_EXPIRY_TIMER_MS = 24 * 60 * 60_000;

/** Keeps the entitlement current: now, on later transactions, on foregrounding and at its expiry. */
export function watchEntitlement(
  store: Store<RootState> & {dispatch: ThunkDispatcher<RootState>},
  {billing, clock, device}: Services,
): void {
  let scheduledEntitlement = store.getState().entitlement;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  function scheduleExpiry(): void {
    clearTimeout(expiryTimer);
    scheduledEntitlement = store.getState().entitlement;
    const {premium, expiresAt} = scheduledEntitlement;
    if (premium && expiresAt !== null) {
      const remainingMs = Date.parse(expiresAt) - clock.getEpochMs();
      const delayMs = Math.min(remainingMs, MAX_EXPIRY_TIMER_MS);
      expiryTimer = setTimeout(refreshAndReschedule, delayMs);
    }
  }

  function refreshAndReschedule(): void {
    store.dispatch(refreshEntitlement());
    scheduleExpiry();
  }

  store.subscribe(() => {
    if (store.getState().entitlement !== scheduledEntitlement) {
      scheduleExpiry();
    }
  });
  billing.subscribeToEntitlement(entitlement => {
    store.dispatch(receiveEntitlement(entitlement));
  });
  device.subscribeToForeground(isForeground => {
    if (isForeground) {
      refreshAndReschedule();
    }
  });
  refreshAndReschedule();
}
