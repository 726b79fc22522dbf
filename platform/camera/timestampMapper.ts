import type {Clock} from '../../services/clock';

export interface TimestampMapper {
  /** Call on the frame's arrival. The result never decreases and is never in the future. */
  mapToMonotonicMs(cameraTimestampMs: number): number;
  /** Call when the camera starts: only one of the two time bases may count sleep. */
  reset(): void;
}

/**
 * The camera's time base differs by phone. The offset of the frame that arrived fastest
 * maps it to the clock's, which keeps the sensor's intervals free of processing jitter.
 */
export function createTimestampMapper(clock: Clock): TimestampMapper {
  let offsetMs = Infinity;
  return {
    mapToMonotonicMs(cameraTimestampMs) {
      offsetMs = Math.min(offsetMs, clock.getMonotonicMs() - cameraTimestampMs);
      return cameraTimestampMs + offsetMs;
    },
    reset() {
      offsetMs = Infinity;
    },
  };
}
