import {MIN_GAP_SPEED_MPS} from './gapEstimate';
import type {GroundContact} from './groundContact';
import {createHorizonEstimator} from './horizonEstimator';
import {createKnockDetector, KNOCK_WINDOW_MS} from './knockDetector';
import {
  computeSmoothingWeight,
  interpolate,
  toDegrees,
  toRadians,
} from './math';
import type {OwnMotion} from './motionTracker';
import type {OwnSpeed} from './speedTracker';
import type {Attitude} from './types';

const MAX_MOUNT_OFFSET_DEG = 4;
/** No road is steeper, so beyond it gravity alone shows that the phone has moved. */
const MAX_ROAD_TILT_DEG = 20;
/** Longer than the speed takes to show braking. */
const MIN_TILT_DURATION_S = 1.8;
/** Long enough to even out the road's camber. */
const ROLL_TIME_CONSTANT_S = 60;
/** Above this, braking or a bend may tilt the gravity reading by degrees. */
const MAX_ACCELERATION_MPS2 = 1.2;

/** Estimates the phone's attitude against the car. */
export interface MountEstimator {
  updateMotion(
    motion: OwnMotion,
    speed: OwnSpeed | null,
    elapsedS: number,
  ): void;
  updateContacts(
    contacts: GroundContact[],
    cameraHeightM: number,
    speed: OwnSpeed | null,
    elapsedS: number,
  ): void;
  getAttitude(): Attitude;
  /** In rad². */
  getPitchVariance(): number;
  isMoved(): boolean;
}

function isAccelerating(motion: OwnMotion, speed: OwnSpeed | null): boolean {
  const lateralMps2 =
    (speed?.speedMps ?? 0) * toRadians(motion.meanYawRateDegPerS);
  return (
    Math.hypot(speed?.accelerationMps2 ?? 0, lateralMps2) >
    MAX_ACCELERATION_MPS2
  );
}

/** A slow car stays on one slope for a long time, which would pass for the mount's tilt. */
function isSlow(speed: OwnSpeed | null): boolean {
  return speed !== null && speed.speedMps < MIN_GAP_SPEED_MPS;
}

function computeAttitudeOffset(first: Attitude, second: Attitude): number {
  return Math.max(
    Math.abs(first.pitchDeg - second.pitchDeg),
    Math.abs(first.rollDeg - second.rollDeg),
  );
}

export function createMountEstimator(calibrated: Attitude): MountEstimator {
  const horizon = createHorizonEstimator(toRadians(calibrated.pitchDeg));
  const knockDetector = createKnockDetector();
  let rollDeg = calibrated.rollDeg;
  let sinceAccelerationS = Infinity;
  let tiltedS = 0;

  function getAttitude(): Attitude {
    return {pitchDeg: toDegrees(horizon.getPitch().value), rollDeg};
  }

  function resetAttitude(attitude: Attitude): void {
    horizon.reset(toRadians(attitude.pitchDeg));
    rollDeg = attitude.rollDeg;
  }

  function applyKnock(knock: Attitude): void {
    const {pitchDeg} = getAttitude();
    // After braking or a bend the step may be the sensor's error, so the vehicles decide.
    resetAttitude(
      sinceAccelerationS <= KNOCK_WINDOW_MS / 1000
        ? {pitchDeg, rollDeg}
        : {
            pitchDeg: pitchDeg + knock.pitchDeg,
            rollDeg: rollDeg + knock.rollDeg,
          },
    );
  }

  return {
    updateMotion(motion, speed, elapsedS) {
      const isSteady = !isAccelerating(motion, speed);
      const isTilted =
        computeAttitudeOffset(motion, getAttitude()) > MAX_ROAD_TILT_DEG;
      sinceAccelerationS = isSteady ? sinceAccelerationS + elapsedS : 0;
      tiltedS = isSteady && isTilted ? tiltedS + elapsedS : 0;

      const knock = knockDetector.update(motion);
      if (knock !== null) {
        applyKnock(knock);
      } else if (tiltedS >= MIN_TILT_DURATION_S) {
        resetAttitude(motion);
      } else if (isSteady && !isSlow(speed)) {
        rollDeg = interpolate(
          rollDeg,
          motion.rollDeg,
          computeSmoothingWeight(elapsedS, ROLL_TIME_CONSTANT_S),
        );
      }
    },
    updateContacts(contacts, cameraHeightM, speed, elapsedS) {
      horizon.update(isSlow(speed) ? [] : contacts, cameraHeightM, elapsedS);
    },
    getAttitude,
    getPitchVariance: () => horizon.getPitch().variance,
    isMoved: () =>
      computeAttitudeOffset(getAttitude(), calibrated) > MAX_MOUNT_OFFSET_DEG,
  };
}
