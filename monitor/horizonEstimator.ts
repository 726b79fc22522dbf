import {computeContactVariance} from './groundContact';
import type {GroundContact} from './groundContact';
import {clamp, fuseEstimates, toRadians} from './math';
import type {Estimate} from './math';

/** How far a phone sits from its calibrated pitch after it is put back in its mount. */
const REMOUNT_SIGMA_RAD = toRadians(1);
/** How far the mount and the car's load move the pitch in one second. */
const DRIFT_SIGMA_RAD = toRadians(0.04);
/** A larger error than hills cause means that the phone has slipped, and the estimate follows faster. */
const MIN_SLIP_ERROR_RAD = toRadians(1.5);
const SLIP_SIGMA_RAD = toRadians(0.25);
/** A hill ahead moves all vehicles together, by this much and for about this long. */
const HILL_SIGMA_RAD = toRadians(0.3);
const HILL_DURATION_S = 2;
/** Bounds the pull of a vehicle that is not on the own road. */
const MAX_CONTACT_ERROR_RAD = toRadians(2);

/** A Kalman filter of the camera's pitch against the road, in radians and positive nose up. */
export interface HorizonEstimator {
  /** The contacts are measured against the current estimate. elapsedS is positive. */
  update(
    contacts: GroundContact[],
    cameraHeightM: number,
    elapsedS: number,
  ): void;
  /** Restarts from a pitch that the vehicles have yet to confirm. */
  reset(pitchRad: number): void;
  getPitch(): Estimate;
}

function measurePitchError(
  contact: GroundContact,
  cameraHeightM: number,
): Estimate {
  const errorRad = contact.depression - cameraHeightM / contact.sizeRangeM;
  return {
    value: clamp(errorRad, -MAX_CONTACT_ERROR_RAD, MAX_CONTACT_ERROR_RAD),
    variance: computeContactVariance(contact, cameraHeightM),
  };
}

export function createHorizonEstimator(
  initialPitchRad: number,
): HorizonEstimator {
  const initialVariance = REMOUNT_SIGMA_RAD ** 2;
  let pitch: Estimate = {value: initialPitchRad, variance: initialVariance};

  function addDrift(sigmaRad: number, elapsedS: number): void {
    const variance = pitch.variance + sigmaRad ** 2 * elapsedS;
    pitch = {value: pitch.value, variance: Math.min(variance, initialVariance)};
  }

  return {
    update(contacts, cameraHeightM, elapsedS) {
      addDrift(DRIFT_SIGMA_RAD, elapsedS);
      if (contacts.length === 0) {
        return;
      }
      const error = contacts
        .map(contact => measurePitchError(contact, cameraHeightM))
        .reduce(fuseEstimates);
      if (Math.abs(error.value) >= MIN_SLIP_ERROR_RAD) {
        addDrift(SLIP_SIGMA_RAD, elapsedS);
      }
      pitch = fuseEstimates(pitch, {
        value: pitch.value + error.value,
        variance:
          ((error.variance + HILL_SIGMA_RAD ** 2) * HILL_DURATION_S) / elapsedS,
      });
    },
    reset(pitchRad) {
      pitch = {value: pitchRad, variance: initialVariance};
    },
    getPitch: () => pitch,
  };
}
