const SPEED_TIMEOUT_MS = 2500;
const MAX_SPEED_MPS = 150;
const SPEED_NOISE_MPS = 0.2;

export interface OwnSpeed {
  speedMps: number;
  /** Between the last two updates. */
  accelerationMps2: number;
  /** Includes the change since the last update. */
  variance: number;
}

export interface SpeedTracker {
  update(timestampMs: number, speedMps: number | null): void;
  /** Returns null when the speed is unknown or has expired. */
  getSpeed(timestampMs: number): OwnSpeed | null;
}

interface SpeedFix {
  timestampMs: number;
  speedMps: number;
  accelerationMps2: number;
}

export function createSpeedTracker(): SpeedTracker {
  let fix: SpeedFix | null = null;

  function getCurrentFix(timestampMs: number): SpeedFix | null {
    return fix !== null &&
      Math.abs(timestampMs - fix.timestampMs) <= SPEED_TIMEOUT_MS
      ? fix
      : null;
  }

  return {
    update(timestampMs, speedMps) {
      if (speedMps === null || !(speedMps >= 0 && speedMps <= MAX_SPEED_MPS)) {
        fix = null;
        return;
      }
      const previous = getCurrentFix(timestampMs) ?? {timestampMs, speedMps};
      // Updates come about once a second; a shorter interval would amplify their noise.
      const elapsedS = Math.max((timestampMs - previous.timestampMs) / 1000, 1);
      const accelerationMps2 = (speedMps - previous.speedMps) / elapsedS;
      fix = {timestampMs, speedMps, accelerationMps2};
    },
    getSpeed(timestampMs) {
      const current = getCurrentFix(timestampMs);
      if (current === null) {
        return null;
      }
      const {speedMps, accelerationMps2} = current;
      const ageS = (timestampMs - current.timestampMs) / 1000;
      const variance = SPEED_NOISE_MPS ** 2 + (accelerationMps2 * ageS) ** 2;
      return {speedMps, accelerationMps2, variance};
    },
  };
}
