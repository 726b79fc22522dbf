import path from 'node:path';
import type {RunDetector} from '../../dev/recording/detector';
import {
  createFrameObserver,
  type ObserverStage,
} from '../../dev/recording/frameObserver';
import {
  RECORDING_FILE_NAME,
  type Recording,
} from '../../dev/recording/recordingSchema';
import {createDriveMonitor} from '../../monitor/driveMonitor';
import {LEARNING_DURATION_S} from '../../monitor/heightLearner';
import type {GapSample} from '../../monitor/types';
import {FRAME_RATE_HZ} from '../../vision/frameConfig';
import type {FrameObservation} from '../../vision/types';
import {readImage} from './recordingFiles';

export type ReplayStage = ObserverStage | 'monitor';

export interface ReplayOptions {
  /** The directory that image paths are relative to. */
  directory: string;
  recording: Recording;
  runDetector: RunDetector;
  detectsEveryFrame?: boolean;
  onStageEnd?: (stage: ReplayStage) => void;
}

export interface ReplayedFrame {
  observation: FrameObservation;
  sample: GapSample;
}

/** Feeds a recording through vision/ and monitor/ as a phone would, one result per frame. */
export async function* replayRecording({
  directory,
  recording,
  ...observerOptions
}: ReplayOptions): AsyncGenerator<ReplayedFrame> {
  const {bumperOffsetM, ...calibration} = recording.calibration;
  const monitor = createDriveMonitor({
    calibration: {...calibration, learnedDurationS: LEARNING_DURATION_S},
    thresholdS: recording.thresholdS,
    bumperOffsetM,
  });
  const observeFrame = createFrameObserver({
    ...observerOptions,
    camera: recording.camera,
    loadImage: imagePath => readImage(path.resolve(directory, imagePath)),
  });

  for (const [index, frame] of recording.frames.entries()) {
    const {timestampMs, speedMps, pitchDeg, rollDeg, yawRateDegPerS} = frame;
    monitor.updateMotion(timestampMs, {pitchDeg, rollDeg, yawRateDegPerS});
    if (speedMps !== undefined) {
      monitor.updateSpeed(timestampMs, speedMps);
    }
    const config = {...monitor.getFrameHints(), frameRateHz: FRAME_RATE_HZ};
    observerOptions.onStageEnd?.('monitor');

    const observation = await observeFrame(frame, config).catch(error => {
      const filePath = path.join(directory, RECORDING_FILE_NAME);
      throw new Error(`${filePath}: frames[${index}].image: ${error.message}`, {
        cause: error,
      });
    });
    const {sample} = monitor.processFrame(observation);
    observerOptions.onStageEnd?.('monitor');
    yield {observation, sample};
  }
}
