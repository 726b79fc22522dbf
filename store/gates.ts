import type {CheckpointRoot} from './checkpoint';
import type {EntitlementRoot} from './entitlement';
import {selectVehicle, type VehiclesRoot} from './vehicles';

const FREE_DRIVE_COUNT = 10;
export const FREE_TREND_WEEK_COUNT = 6;
const FREE_VEHICLE_COUNT = 1;

export type PremiumRoot = EntitlementRoot & CheckpointRoot;

/** A lapse during a drive takes effect when the drive ends. */
export function selectIsPremium(state: PremiumRoot): boolean {
  return (
    state.entitlement.premium || state.checkpoint?.startedAsPremium === true
  );
}

/** True after an expiry or a refund, until the next purchase. */
export function selectHasPremiumEnded(state: PremiumRoot): boolean {
  return !selectIsPremium(state) && state.entitlement.productId !== null;
}

export function selectCanAddVehicle(
  state: PremiumRoot & VehiclesRoot,
): boolean {
  return selectIsPremium(state) || state.vehicles.length < FREE_VEHICLE_COUNT;
}

/** A read-only vehicle cannot be activated, edited or recalibrated. It can be deleted. */
export function selectIsVehicleReadOnly(
  state: PremiumRoot & VehiclesRoot,
  vehicleId: string,
): boolean {
  return !selectIsPremium(state) && !selectVehicle(state, vehicleId)?.isActive;
}

/** Gates voice alerts and every sound pack except the default. */
export function selectCanChooseAlertSound(state: PremiumRoot): boolean {
  return selectIsPremium(state);
}

/** How many of the newest drives can be opened; the older ones are locked. */
export function selectUnlockedDriveLimit(state: PremiumRoot): number {
  return selectIsPremium(state) ? Infinity : FREE_DRIVE_COUNT;
}

export function selectTrendWeekLimit(state: PremiumRoot): number {
  return selectIsPremium(state) ? Infinity : FREE_TREND_WEEK_COUNT;
}

export function selectCanViewMonthlyTrend(state: PremiumRoot): boolean {
  return selectIsPremium(state);
}
