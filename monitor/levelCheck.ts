import type {CameraIntrinsics} from '../vision/types';
import {computeHorizonRow} from './cameraGeometry';
import type {Attitude, MotionReading} from './types';

export const MAX_ROLL_DEG = 3;
export const HOLD_DURATION_MS = 3000;
/** The middle third, as fractions of the frame's height. */
export const HORIZON_MIN_Y = 1 / 3;
export const HORIZON_MAX_Y = 2 / 3;
/** A longer interval between readings restarts the hold. */
const MAX_READING_INTERVAL_MS = 1000;

export interface LevelStatus {
  rollError: 'rightSideDown' | 'leftSideDown' | null;
  /** A camera that is aimed too high has the horizon below the middle third. */
  pitchError: 'aimedTooHigh' | 'aimedTooLow' | null;
  /** In 0..1. */
  holdProgress: number;
  /** The mean attitude over the hold; null until holdProgress is 1. */
  attitude: Attitude | null;
}

export interface LevelCheck {
  update(
    timestampMs: number,
    reading: MotionReading,
    camera: CameraIntrinsics,
  ): LevelStatus;
}

interface Hold {
  startMs: number;
  latestMs: number;
  readingCount: number;
  pitchSumDeg: number;
  rollSumDeg: number;
}

function findRollError(rollDeg: number): LevelStatus['rollError'] {
  if (Math.abs(rollDeg) <= MAX_ROLL_DEG) {
    return null;
  }
  return rollDeg > 0 ? 'rightSideDown' : 'leftSideDown';
}

function findPitchError(
  pitchDeg: number,
  camera: CameraIntrinsics,
): LevelStatus['pitchError'] {
  const horizonY = computeHorizonRow(camera, pitchDeg) / camera.heightPx;
  if (horizonY >= HORIZON_MIN_Y && horizonY <= HORIZON_MAX_Y) {
    return null;
  }
  return pitchDeg > 0 ? 'aimedTooHigh' : 'aimedTooLow';
}

function extendHold(
  hold: Hold | null,
  timestampMs: number,
  {pitchDeg, rollDeg}: Attitude,
): Hold {
  const previous =
    hold !== null &&
    timestampMs >= hold.latestMs &&
    timestampMs - hold.latestMs <= MAX_READING_INTERVAL_MS
      ? hold
      : {startMs: timestampMs, readingCount: 0, pitchSumDeg: 0, rollSumDeg: 0};
  return {
    startMs: previous.startMs,
    latestMs: timestampMs,
    readingCount: previous.readingCount + 1,
    pitchSumDeg: previous.pitchSumDeg + pitchDeg,
    rollSumDeg: previous.rollSumDeg + rollDeg,
  };
}

/** The setup's level step: roll and horizon stay within their limits for HOLD_DURATION_MS. */
export function createLevelCheck(): LevelCheck {
  let hold: Hold | null = null;

  return {
    update(timestampMs, reading, camera) {
      const rollError = findRollError(reading.rollDeg);
      const pitchError = findPitchError(reading.pitchDeg, camera);
      if (rollError !== null || pitchError !== null) {
        hold = null;
        return {rollError, pitchError, holdProgress: 0, attitude: null};
      }
      hold = extendHold(hold, timestampMs, reading);
      const holdProgress = Math.min(
        (timestampMs - hold.startMs) / HOLD_DURATION_MS,
        1,
      );
      const meanAttitude = {
        pitchDeg: hold.pitchSumDeg / hold.readingCount,
        rollDeg: hold.rollSumDeg / hold.readingCount,
      };
      return {
        rollError,
        pitchError,
        holdProgress,
        attitude: holdProgress === 1 ? meanAttitude : null,
      };
    },
  };
}
