import type {FocusOptions, Point} from 'react-native-vision-camera';
import {clamp} from '../../monitor/math';
import type {FrameConfig} from '../../vision/types';
import {FRAME_SIZE} from './frameGeometry';

const HORIZON_RETRY_INTERVAL_MS = 10000;
const LEAD_RETRY_INTERVAL_MS = 2000;

/** Exposure and white balance stay automatic, for tunnels and dusk. */
export const LOCKED_FOCUS_OPTIONS: FocusOptions = {
  modes: ['AF'],
  adaptiveness: 'locked',
  autoResetAfter: null,
};

export interface FocusLock {
  update(timestampMs: number, config: FrameConfig): void;
  /** Call when the camera starts, which releases the lock. */
  reset(): void;
}

function findFocusPoint({leadBox, horizonRowPx}: FrameConfig): Point {
  if (leadBox) {
    const [left, top, right, bottom] = leadBox;
    return {x: (left + right) / 2, y: (top + bottom) / 2};
  }
  const row = horizonRowPx ?? FRAME_SIZE.height / 2;
  return {
    x: FRAME_SIZE.width / 2,
    y: clamp(row, 0, FRAME_SIZE.height),
  };
}

/**
 * Keeps focus off the windscreen. A lock on the horizon may have caught a raindrop or
 * a garage wall, so it is renewed until a lead vehicle gives a target known to be distant.
 * `focusOn` takes a point in pixels of the analysed frame.
 */
export function createFocusLock(
  focusOn: (point: Point) => Promise<void>,
): FocusLock {
  let lastAttemptMs = -Infinity;
  let isLockedOnLead = false;
  return {
    update(timestampMs, config) {
      const hasLead = config.leadBox !== null;
      const intervalMs = hasLead
        ? LEAD_RETRY_INTERVAL_MS
        : HORIZON_RETRY_INTERVAL_MS;
      if (isLockedOnLead || timestampMs - lastAttemptMs < intervalMs) {
        return;
      }
      lastAttemptMs = timestampMs;
      isLockedOnLead = hasLead;
      // A fixed-focus lens rejects every attempt, and needs none.
      focusOn(findFocusPoint(config)).catch(() => {
        isLockedOnLead = false;
      });
    },
    reset() {
      lastAttemptMs = -Infinity;
      isLockedOnLead = false;
    },
  };
}
