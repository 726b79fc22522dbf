import {clamp, computeSmoothingWeight, interpolate} from './math';
import {selectRecent} from './timeWindow';
import type {MotionReading} from './types';

/** Readings arrive before the frame that they describe, by the frame's analysis time. */
const HISTORY_DURATION_MS = 1000;
const YAW_RATE_TIME_CONSTANT_S = 0.3;
/** Slower changes of pitch are the road's grade, which the vehicles ahead share. */
const GRADE_TIME_CONSTANT_S = 1;
/** The suspension's travel; more is the gravity reading's error under braking. */
const MAX_BODY_PITCH_DEG = 1;
const MAX_READING_MAGNITUDE = 360;

export interface OwnMotion extends MotionReading {
  timestampMs: number;
  /** The car's short-term pitch against the road. */
  bodyPitchDeg: number;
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
  const bodyPitchDeg =
    (previous.bodyPitchDeg + reading.pitchDeg - previous.pitchDeg) *
    (1 - computeSmoothingWeight(elapsedS, GRADE_TIME_CONSTANT_S));
  return {
    ...reading,
    timestampMs,
    meanYawRateDegPerS: interpolate(
      previous.meanYawRateDegPerS,
      reading.yawRateDegPerS,
      computeSmoothingWeight(elapsedS, YAW_RATE_TIME_CONSTANT_S),
    ),
    bodyPitchDeg: clamp(bodyPitchDeg, -MAX_BODY_PITCH_DEG, MAX_BODY_PITCH_DEG),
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
              bodyPitchDeg: 0,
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
