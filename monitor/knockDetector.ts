import type {OwnMotion} from './motionTracker';
import {selectRecent} from './timeWindow';
import type {Attitude} from './types';

/** No road tilts a car this far this quickly and leaves it there. */
const MIN_STEP_DEG = 3;
const STEP_DURATION_MS = 300;
/** The attitude is steady for this long on both sides of a knock, unlike on a speed bump or a ramp. */
const STEADY_DURATION_MS = 1400;
const MAX_STEADY_SPREAD_DEG = 1.5;

const WINDOW_DURATION_MS = 2 * STEADY_DURATION_MS + STEP_DURATION_MS;

export interface KnockDetector {
  /** Returns the change of attitude, once for each knock. */
  update(motion: OwnMotion): Attitude | null;
  /** Forgets the earlier readings. */
  reset(): void;
}

/** Returns the mean of anglesDeg, or null when they are not steady. */
function findSteadyAngle(anglesDeg: number[]): number | null {
  const spreadDeg = Math.max(...anglesDeg) - Math.min(...anglesDeg);
  return anglesDeg.length > 1 && spreadDeg <= MAX_STEADY_SPREAD_DEG
    ? anglesDeg.reduce((sum, angleDeg) => sum + angleDeg) / anglesDeg.length
    : null;
}

function findSteadyAttitude(motions: OwnMotion[]): Attitude | null {
  const pitchDeg = findSteadyAngle(motions.map(motion => motion.pitchDeg));
  const rollDeg = findSteadyAngle(motions.map(motion => motion.rollDeg));
  return pitchDeg === null || rollDeg === null ? null : {pitchDeg, rollDeg};
}

function findStep(motions: OwnMotion[], timestampMs: number): Attitude | null {
  const stepEndMs = timestampMs - STEADY_DURATION_MS;
  const stepStartMs = stepEndMs - STEP_DURATION_MS;
  const before = findSteadyAttitude(
    motions.filter(motion => motion.timestampMs <= stepStartMs),
  );
  const after = findSteadyAttitude(
    motions.filter(motion => motion.timestampMs >= stepEndMs),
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

export function createKnockDetector(): KnockDetector {
  let motions: OwnMotion[] = [];

  return {
    update(motion) {
      motions = [
        ...selectRecent(motions, motion.timestampMs, WINDOW_DURATION_MS),
        motion,
      ];
      const step = findStep(motions, motion.timestampMs);
      if (step !== null) {
        motions = [];
      }
      return step;
    },
    reset() {
      motions = [];
    },
  };
}
