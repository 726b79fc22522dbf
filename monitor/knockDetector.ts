import {toRadians} from './math';
import type {OwnMotion} from './motionTracker';
import type {OwnSpeed} from './speedTracker';

/** No road tilts a car this far this quickly and leaves it there. */
const MIN_STEP_DEG = 3;
const STEP_DURATION_MS = 400;
/** The attitude is steady for this long on both sides of a knock; a speed bump's is not. */
const STEADY_DURATION_MS = 800;
const MAX_STEADY_SPREAD_DEG = 1.5;
/** Acceleration tilts the gravity reading by about 6 degrees per m/s². */
const MAX_ACCELERATION_MPS2 = 0.5;

const WINDOW_DURATION_MS = 2 * STEADY_DURATION_MS + STEP_DURATION_MS;

export interface Attitude {
  pitchDeg: number;
  rollDeg: number;
}

export interface KnockDetector {
  /** Returns the change of attitude, once for each knock. */
  update(motion: OwnMotion, speed: OwnSpeed | null): Attitude | null;
}

/** Returns the mean of `values`, or null when they are not steady. */
function findSteadyValue(values: number[]): number | null {
  const spreadDeg = Math.max(...values) - Math.min(...values);
  return values.length > 1 && spreadDeg <= MAX_STEADY_SPREAD_DEG
    ? values.reduce((sum, value) => sum + value) / values.length
    : null;
}

function findSteadyAttitude(motions: OwnMotion[]): Attitude | null {
  const pitchDeg = findSteadyValue(motions.map(motion => motion.pitchDeg));
  const rollDeg = findSteadyValue(motions.map(motion => motion.rollDeg));
  return pitchDeg === null || rollDeg === null ? null : {pitchDeg, rollDeg};
}

function findStep(window: OwnMotion[], endMs: number): Attitude | null {
  const stepEndMs = endMs - STEADY_DURATION_MS;
  const before = findSteadyAttitude(
    window.filter(motion => motion.timestampMs <= stepEndMs - STEP_DURATION_MS),
  );
  const after = findSteadyAttitude(
    window.filter(motion => motion.timestampMs >= stepEndMs),
  );
  if (before === null || after === null) {
    return null;
  }
  const pitchDeg = after.pitchDeg - before.pitchDeg;
  const rollDeg = after.rollDeg - before.rollDeg;
  return Math.hypot(pitchDeg, rollDeg) >= MIN_STEP_DEG
    ? {pitchDeg, rollDeg}
    : null;
}

export function isAccelerating(
  motion: OwnMotion,
  speed: OwnSpeed | null,
): boolean {
  if (speed === null) {
    return false;
  }
  const lateralMps2 = speed.speedMps * toRadians(motion.yawRateDegPerS);
  return (
    Math.hypot(speed.accelerationMps2, lateralMps2) > MAX_ACCELERATION_MPS2
  );
}

export function createKnockDetector(): KnockDetector {
  let window: OwnMotion[] = [];

  return {
    update(motion, speed) {
      const {timestampMs} = motion;
      if (isAccelerating(motion, speed)) {
        window = [];
        return null;
      }
      window = window.filter(
        earlier =>
          earlier.timestampMs < timestampMs &&
          timestampMs - earlier.timestampMs <= WINDOW_DURATION_MS,
      );
      window.push(motion);
      const step = findStep(window, timestampMs);
      if (step !== null) {
        window = [];
      }
      return step;
    },
  };
}
