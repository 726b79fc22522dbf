import type {MotionReading} from '../../monitor/types';
import type {FrameObservation} from '../../vision/types';
import {createDetectorNoise} from './noise';
import type {NoiseOptions} from './noise';
import type {Scene, SceneState} from './scene';
import {simulateMotion, simulateObservation, simulateSpeed} from './sensors';

export interface DriveOptions {
  durationS: number;
  /** An integer; 10 by default. */
  frameRateHz?: number;
  noise?: NoiseOptions;
}

export interface SimulatedFrame {
  timestampMs: number;
  /** The ground truth. */
  state: SceneState;
  /** Null while frames are stalled. */
  observation: FrameObservation | null;
  motion: MotionReading;
  /** Present once a second; null is an update without a speed. */
  speedMps?: number | null;
}

/** Samples `scene` from 0 s up to, but not including, `durationS`. */
export function simulateDrive(
  scene: Scene,
  {durationS, frameRateHz = 10, noise}: DriveOptions,
): SimulatedFrame[] {
  const observationOptions = {noise: noise && createDetectorNoise(noise)};
  const frameCount = Math.round(durationS * frameRateHz);
  return Array.from({length: frameCount}, (_, frameIndex) => {
    const timestampMs = (frameIndex * 1000) / frameRateHz;
    const state = scene(timestampMs / 1000);
    return {
      timestampMs,
      state,
      observation: simulateObservation(state, timestampMs, observationOptions),
      motion: simulateMotion(state),
      speedMps:
        frameIndex % frameRateHz === 0 ? simulateSpeed(state) : undefined,
    };
  });
}
