import {
  analyzeFrame,
  createVisionState,
  planFrame,
} from '../../vision/frameAnalysis';
import type {
  CameraIntrinsics,
  FrameConfig,
  FrameObservation,
} from '../../vision/types';
import type {RunDetector} from './detector';
import type {RecordedFrame} from './recordingSchema';
import {
  computeSourceWidth,
  resampleBand,
  type DecodedImage,
} from './resampleBand';

export type ObserverStage = 'decode' | 'resample' | 'inference' | 'vision';

export interface FrameObserverOptions {
  camera: CameraIntrinsics;
  /** imagePath is a frame's `image` field. */
  loadImage: (imagePath: string) => Promise<DecodedImage>;
  runDetector: RunDetector;
  /** Overrides the detector's schedule, as a baseline for its cost. */
  detectsEveryFrame?: boolean;
  onStageEnd?: (stage: ObserverStage) => void;
}

export type ObserveFrame = (
  frame: RecordedFrame,
  config: FrameConfig,
) => Promise<FrameObservation>;

function observeBoxes(
  {timestampMs, detections = [], meanLuma = 0}: RecordedFrame,
  camera: CameraIntrinsics,
): FrameObservation {
  return {
    timestampMs,
    camera,
    cropBox: [0, 0, camera.widthPx, camera.heightPx],
    detections,
    statistics: {meanLuma, saturatedRatio: 0, rainScore: 0},
    leadAlignment: null,
  };
}

/** Does the camera thread's work on the frames of one recording, in order. */
export function createFrameObserver({
  camera,
  loadImage,
  runDetector,
  detectsEveryFrame = false,
  onStageEnd,
}: FrameObserverOptions): ObserveFrame {
  const state = createVisionState();
  const sourceWidthPx = computeSourceWidth(camera);

  return async (frame, config) => {
    if (frame.image === undefined) {
      return observeBoxes(frame, camera);
    }
    const image = await loadImage(frame.image);
    if (image.width !== camera.widthPx || image.height !== camera.heightPx) {
      throw new Error(
        `${frame.image} is ${image.width}x${image.height}, but camera.widthPx and camera.heightPx are ${camera.widthPx}x${camera.heightPx}`,
      );
    }
    onStageEnd?.('decode');

    const {timestampMs} = frame;
    const plan = planFrame(state, {timestampMs, camera, sourceWidthPx, config});
    const pixels = resampleBand(image, plan.crop.box);
    onStageEnd?.('resample');

    const shouldRunDetector = plan.shouldRunDetector || detectsEveryFrame;
    const outputs = shouldRunDetector ? await runDetector(pixels) : null;
    onStageEnd?.('inference');

    const observation = analyzeFrame(state, plan, pixels, outputs);
    onStageEnd?.('vision');
    return observation;
  };
}
