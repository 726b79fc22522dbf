import type {DriveTotals} from '../../monitor/types';
import {PRODUCT_IDS, type Entitlement} from '../../services/billing';
import type {DriveCheckpoint} from '../../store/checkpoint';
import type {Drive} from '../../store/drives';
import type {Vehicle} from '../../store/vehicles';
import {SCENE_CALIBRATION} from '../simulation/projection';

const VEHICLE_ID = 'vehicle-1';
const STARTED_AT = '2027-01-04T08:12:00.000Z';
const ENDED_AT = '2027-01-04T08:46:00.000Z';

/** Calibrated for the mount of the simulated scenes. */
export function createVehicle(overrides: Partial<Vehicle> = {}): Vehicle {
  return {
    id: VEHICLE_ID,
    name: 'Blue Golf',
    driveSide: 'left',
    ...SCENE_CALIBRATION,
    calibratedAt: '2027-01-03T10:00:00.000Z',
    isActive: true,
    ...overrides,
  };
}

export function createTotals(
  overrides: Partial<DriveTotals> = {},
): DriveTotals {
  return {
    durationS: 2040,
    distanceDrivenM: 41_600,
    medianGapS: 2.4,
    histogram: [0, 52, 140, 246, 470, 384, 228, 142, 90],
    belowThresholdS: 438,
    reliableS: 1673,
    measuredS: 1752,
    alertsFired: 1,
    ...overrides,
  };
}

export function createDrive(overrides: Partial<Drive> = {}): Drive {
  return {
    id: 'drive-1',
    vehicleId: VEHICLE_ID,
    startedAt: STARTED_AT,
    endedAt: ENDED_AT,
    thresholdS: 2,
    endReason: 'stopped',
    ...createTotals(),
    ...overrides,
  };
}

export function createCheckpoint(
  overrides: Partial<DriveCheckpoint> = {},
): DriveCheckpoint {
  return {
    id: 'running-drive',
    vehicleId: VEHICLE_ID,
    startedAt: STARTED_AT,
    thresholdS: 2,
    totals: createTotals(),
    updatedAt: ENDED_AT,
    pausedAt: null,
    startedAsPremium: false,
    ...overrides,
  };
}

/** The lifetime product, unless overrides name another. */
export function createPremiumEntitlement(
  overrides: Partial<Entitlement> = {},
): Entitlement {
  return {
    premium: true,
    productId: PRODUCT_IDS.lifetime,
    expiresAt: null,
    lastCheckedAt: STARTED_AT,
    ...overrides,
  };
}
