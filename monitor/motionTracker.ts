import {computeSmoothingWeight, interpolate} from './math';
import {selectRecent} from './timeWindow';
import type {MotionReading} from './types';

/** Readings arrive before the frame that they describe, by the frame's analysis time. */
const HISTORY_DURATION_MS = 1000;
const YAW_RATE_TIME_CONSTANT_S = 0.3;
/** In degrees or degrees per second; a larger value is a sensor fault. */
const MAX_READING_MAGNITUDE = 360;

export interface OwnMotion extends MotionReading {
  timestampMs: number;
  /** Smoothed, so that steering corrections bend the lane less. */
  meanYawRateDegPerS: number;
}

export interface MotionTracker {
  update(timestampMs: number, reading: MotionReading): void;
  /** Returns the motion nearest to timestampMs, or null without a recent reading. */
  getMotion(timestampMs: number): OwnMotion | null;
}

function isReadingValid(reading: MotionReading): boolean {
  return [reading.pitchDeg, reading.rollDeg, reading.yawRateDegPerS].every(
    value => Math.abs(value) <= MAX_READING_MAGNITUDE,
  );
}

function smoothReading(
  previous: OwnMotion,
  timestampMs: number,
  reading: MotionReading,
): OwnMotion {
  const elapsedS = (timestampMs - previous.timestampMs) / 1000;
  return {
    ...reading,
    timestampMs,
    meanYawRateDegPerS: interpolate(
      previous.meanYawRateDegPerS,
      reading.yawRateDegPerS,
      computeSmoothingWeight(elapsedS, YAW_RATE_TIME_CONSTANT_S),
    ),
  };
}

export function createMotionTracker(): MotionTracker {
  let history: OwnMotion[] = [];

  return {
    update(timestampMs, reading) {
      if (!Number.isFinite(timestampMs) || !isReadingValid(reading)) {
        return;
      }
      history = selectRecent(history, timestampMs, HISTORY_DURATION_MS);
      const previous = history.at(-1);
      history.push(
        previous === undefined
          ? {
              ...reading,
              timestampMs,
              meanYawRateDegPerS: reading.yawRateDegPerS,
            }
          : smoothReading(previous, timestampMs, reading),
      );
    },
    getMotion(timestampMs) {
      let nearest: OwnMotion | null = null;
      let nearestOffsetMs = HISTORY_DURATION_MS;
      for (const motion of history) {
        const offsetMs = Math.abs(motion.timestampMs - timestampMs);
        if (offsetMs <= nearestOffsetMs) {
          nearest = motion;
          nearestOffsetMs = offsetMs;
        }
      }
      return nearest;
    },
  };
}
