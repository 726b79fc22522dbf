import type {DriveTotals} from '../../monitor/types';
import {SOUND_PACK_IDS} from '../../services/audio';
import type {Entitlement} from '../../services/billing';
import type {DriveCheckpoint} from '../checkpoint';
import {END_REASONS, type Drive} from '../drives';
import type {Settings} from '../settings';
import type {Vehicle} from '../vehicles';
import {
  createArrayValidator,
  createEnumValidator,
  createNullableValidator,
  createObjectValidator,
  validateBoolean,
  validateDate,
  validateNumber,
  validateString,
  validateUtcTimestamp,
} from './validation';

/** Part of format version 1. */
const STORED_BIN_COUNT = 9;

const TOTALS_FIELDS = {
  durationS: validateNumber,
  distanceDrivenM: validateNumber,
  medianGapS: createNullableValidator(validateNumber),
  histogram: createArrayValidator(validateNumber, STORED_BIN_COUNT),
  belowThresholdS: validateNumber,
  reliableS: validateNumber,
  measuredS: validateNumber,
  alertsFired: validateNumber,
};

const DRIVE_START_FIELDS = {
  id: validateString,
  vehicleId: validateString,
  startedAt: validateUtcTimestamp,
  thresholdS: validateNumber,
};

export const validateSettings = createObjectValidator<Settings>({
  thresholdS: validateNumber,
  soundOn: validateBoolean,
  alertStyle: createEnumValidator(['tone', 'voice']),
  soundPackId: createEnumValidator(SOUND_PACK_IDS),
  defaultView: createEnumValidator(['camera', 'road']),
  largeReadout: validateBoolean,
  highContrast: validateBoolean,
  cbPalette: validateBoolean,
  locale: createNullableValidator(validateString),
  unitSystem: createEnumValidator(['auto', 'metric', 'imperial']),
  disclaimerAccepted: validateBoolean,
});

export const validateEntitlement = createObjectValidator<Entitlement>({
  premium: validateBoolean,
  productId: createNullableValidator(validateString),
  expiresAt: createNullableValidator(validateDate),
  lastCheckedAt: validateDate,
});

export const validateVehicles = createArrayValidator(
  createObjectValidator<Vehicle>({
    id: validateString,
    name: validateString,
    driveSide: createEnumValidator(['left', 'right']),
    cameraHeightM: validateNumber,
    pitchDeg: validateNumber,
    rollDeg: validateNumber,
    hoodLineY: validateNumber,
    laneCenterX: validateNumber,
    learnedDurationS: validateNumber,
    calibratedAt: validateDate,
    isActive: validateBoolean,
  }),
);

export const validateDrives = createArrayValidator(
  createObjectValidator<Drive>({
    ...DRIVE_START_FIELDS,
    ...TOTALS_FIELDS,
    endedAt: validateDate,
    endReason: createEnumValidator(END_REASONS),
  }),
);

export const validateCheckpoint = createObjectValidator<DriveCheckpoint>({
  ...DRIVE_START_FIELDS,
  totals: createObjectValidator<DriveTotals>(TOTALS_FIELDS),
  updatedAt: validateDate,
  pausedAt: createNullableValidator(validateDate),
  startedAsPremium: validateBoolean,
});
