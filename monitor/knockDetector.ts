import type {OwnMotion} from './motionTracker';
import {selectRecent} from './timeWindow';
import type {Attitude} from './types';

/** No road tilts a car this far this quickly and leaves it there. */
const MIN_STEP_DEG = 3;
const STEP_DURATION_MS = 300;
/** The share of the change that falls within STEP_DURATION_MS; on a ramp it is less. */
const MIN_SUDDEN_RATIO = 0.75;
/** The attitude is steady for this long on both sides of a knock, unlike on a speed bump. */
const STEADY_DURATION_MS = 1400;
/** The root mean square deviation of a steady attitude, as a share of the step. */
const MAX_DEVIATION_RATIO = 0.15;

export const KNOCK_WINDOW_MS = 2 * STEADY_DURATION_MS + STEP_DURATION_MS;

export interface KnockDetector {
  /** Returns the change of attitude, once for each knock. */
  update(motion: OwnMotion): Attitude | null;
}

function computeAngleBetween(first: Attitude, second: Attitude): number {
  return Math.hypot(
    first.pitchDeg - second.pitchDeg,
    first.rollDeg - second.rollDeg,
  );
}

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value) / values.length;
}

function summarizeAttitudes(
  attitudes: Attitude[],
): Attitude & {deviationDeg: number} {
  const mean = {
    pitchDeg: computeMean(attitudes.map(attitude => attitude.pitchDeg)),
    rollDeg: computeMean(attitudes.map(attitude => attitude.rollDeg)),
  };
  const squares = attitudes.map(
    attitude => computeAngleBetween(attitude, mean) ** 2,
  );
  return {...mean, deviationDeg: Math.sqrt(computeMean(squares))};
}

function findStep(motions: OwnMotion[], timestampMs: number): Attitude | null {
  const stepEndMs = timestampMs - STEADY_DURATION_MS;
  const stepStartMs = stepEndMs - STEP_DURATION_MS;
  const earlier = motions.filter(motion => motion.timestampMs <= stepStartMs);
  const later = motions.filter(motion => motion.timestampMs >= stepEndMs);
  const lastBefore = earlier.at(-1);
  const [firstAfter] = later;
  // Across a pause in the frames, a hill would look like a step.
  if (
    lastBefore === undefined ||
    firstAfter.timestampMs - lastBefore.timestampMs > 2 * STEP_DURATION_MS
  ) {
    return null;
  }
  const suddenDeg = computeAngleBetween(lastBefore, firstAfter);
  if (suddenDeg < MIN_SUDDEN_RATIO * MIN_STEP_DEG) {
    return null;
  }

  const before = summarizeAttitudes(earlier);
  const after = summarizeAttitudes(later);
  const stepDeg = computeAngleBetween(before, after);
  const isKnock =
    stepDeg >= MIN_STEP_DEG &&
    suddenDeg >= MIN_SUDDEN_RATIO * stepDeg &&
    Math.max(before.deviationDeg, after.deviationDeg) <=
      MAX_DEVIATION_RATIO * stepDeg;
  return isKnock
    ? {
        pitchDeg: after.pitchDeg - before.pitchDeg,
        rollDeg: after.rollDeg - before.rollDeg,
      }
    : null;
}

export function createKnockDetector(): KnockDetector {
  let motions: OwnMotion[] = [];

  return {
    update(motion) {
      motions = [
        ...selectRecent(motions, motion.timestampMs, KNOCK_WINDOW_MS),
        motion,
      ];
      const step = findStep(motions, motion.timestampMs);
      if (step !== null) {
        motions = [];
      }
      return step;
    },
  };
}
