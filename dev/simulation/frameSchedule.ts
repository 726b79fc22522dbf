import type {FrameConfig} from '../../vision/types';

/** Half the interval of a 10 Hz source, so that jitter does not skip a frame. */
const INTERVAL_TOLERANCE_MS = 50;

/** elapsedMs is the time since the last emitted frame. */
export function isFrameDue(elapsedMs: number, config: FrameConfig): boolean {
  return elapsedMs >= 1000 / config.frameRateHz - INTERVAL_TOLERANCE_MS;
}
