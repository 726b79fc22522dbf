import type {GroundContact} from './groundPlane';
import {createHorizonEstimator} from './horizonEstimator';
import {createKnockDetector, isAccelerating} from './knockDetector';
import type {Attitude} from './knockDetector';
import {clamp, interpolate} from './math';
import type {OwnMotion} from './motionTracker';
import type {OwnSpeed} from './speedTracker';
import type {Calibration} from './types';

const MAX_MOUNT_OFFSET_DEG = 4;
/** Roll is averaged over this much steady driving, which evens out the road's camber. */
const ROLL_AVERAGING_S = 30;
/** The calibrated roll counts as this much driving. */
const CALIBRATED_ROLL_WEIGHT_S = 2;
const MIN_ROLL_SPEED_MPS = 5;
const MAX_ROLL_DEG = 30;

export interface MountEstimator {
  updateMotion(
    motion: OwnMotion,
    speed: OwnSpeed | null,
    elapsedS: number,
  ): void;
  updateContacts(
    contacts: GroundContact[],
    cameraHeightM: number,
    elapsedS: number,
  ): void;
  getAttitude(): Attitude;
  getPitchVariance(): number;
  isMoved(): boolean;
}

/** Estimates the phone's attitude against the car. */
export function createMountEstimator(calibration: Calibration): MountEstimator {
  const horizon = createHorizonEstimator(calibration.pitchDeg);
  const knockDetector = createKnockDetector();
  let rollDeg = calibration.rollDeg;
  let rollWeightS = CALIBRATED_ROLL_WEIGHT_S;

  return {
    updateMotion(motion, speed, elapsedS) {
      const knock = knockDetector.update(motion, speed);
      if (knock !== null) {
        horizon.shiftMount(knock.pitchDeg);
        rollDeg += knock.rollDeg;
      }
      if (
        speed !== null &&
        speed.speedMps >= MIN_ROLL_SPEED_MPS &&
        !isAccelerating(motion, speed)
      ) {
        rollWeightS = Math.min(rollWeightS + elapsedS, ROLL_AVERAGING_S);
        rollDeg = interpolate(rollDeg, motion.rollDeg, elapsedS / rollWeightS);
      }
      rollDeg = clamp(rollDeg, -MAX_ROLL_DEG, MAX_ROLL_DEG);
    },
    updateContacts: horizon.update,
    getAttitude: () => ({pitchDeg: horizon.getPitchDeg(), rollDeg}),
    getPitchVariance: () => horizon.getMountPitch().variance,
    isMoved: () =>
      Math.abs(horizon.getMountPitch().value - calibration.pitchDeg) >
        MAX_MOUNT_OFFSET_DEG ||
      Math.abs(rollDeg - calibration.rollDeg) > MAX_MOUNT_OFFSET_DEG,
  };
}
