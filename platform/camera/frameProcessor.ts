import {Platform} from 'react-native';
import type {TfliteModel} from 'react-native-fast-tflite';
import type {Frame} from 'react-native-vision-camera';
import type {Resizer} from 'react-native-vision-camera-resizer';
import {scheduleOnRN, type Synchronizable} from 'react-native-worklets';
import {BAND_VALUE_COUNT} from '../../vision/band';
import {
  analyzeFrame,
  createVisionState,
  planFrame,
  type VisionState,
} from '../../vision/frameAnalysis';
import type {
  FrameConfig,
  FrameInfo,
  FrameObservation,
  ModelOutputs,
} from '../../vision/types';
import {readBandOnCpu, readBandOnGpu} from './bandReader';
import {computeIntrinsics} from './frameGeometry';

export const CAMERA_FRAME_RATE_HZ = 30;

/** Half a camera frame, so that timestamp jitter does not postpone analysis by a whole frame. */
const INTERVAL_TOLERANCE_MS = 500 / CAMERA_FRAME_RATE_HZ;

/** The native objects that process a frame. A null resizer selects the CPU. */
export interface FramePipeline {
  model: TfliteModel;
  resizer: Resizer | null;
}

export type FrameStage = 'resize' | 'inference' | 'analysis';

interface FrameProcessorOptions {
  pipeline: FramePipeline;
  focalLengthRatio: number;
  frameConfig: Synchronizable<FrameConfig>;
  /** Runs on the JavaScript thread. The timestamp is on the camera's time base. */
  onObservation(observation: FrameObservation): void;
  /** Runs on the JavaScript thread. */
  onStageError(stage: FrameStage, message: string): void;
}

interface ProcessorState {
  vision: VisionState;
  modelInput: Float32Array<ArrayBuffer>;
  lastTimestampMs: number;
  /** The step in progress, to which an exception is attributed. */
  stage: FrameStage;
}

function createProcessorState(): ProcessorState {
  'worklet';
  return {
    vision: createVisionState(),
    modelInput: new Float32Array(BAND_VALUE_COUNT),
    lastTimestampMs: -Infinity,
    stage: 'analysis',
  };
}

function isFrameDue(elapsedMs: number, frameRateHz: number): boolean {
  'worklet';
  return (
    elapsedMs < 0 || elapsedMs >= 1000 / frameRateHz - INTERVAL_TOLERANCE_MS
  );
}

/** The sensor is landscape, so its frames are sideways only while the interface is portrait. */
function isLandscapeFrame({orientation}: Frame): boolean {
  'worklet';
  return orientation === 'up' || orientation === 'down';
}

/** The model reads a whole ArrayBuffer, so a band that is a view is copied to `modelInput`. */
function runModel(
  model: TfliteModel,
  pixels: Float32Array,
  modelInput: Float32Array<ArrayBuffer>,
): ModelOutputs {
  'worklet';
  if (pixels !== modelInput) {
    modelInput.set(pixels);
  }
  const [scores, distances] = model.runSync([modelInput.buffer]);
  return {
    scores: new Float32Array(scores),
    distances: new Float32Array(distances),
  };
}

function observeFrame(
  state: ProcessorState,
  {model, resizer}: FramePipeline,
  frame: Frame,
  frameInfo: FrameInfo,
): FrameObservation {
  'worklet';
  const plan = planFrame(state.vision, frameInfo);
  state.stage = 'resize';
  const band = resizer
    ? readBandOnGpu(frame, plan.crop.topRow, resizer)
    : readBandOnCpu(frame, plan.crop.topRow, state.modelInput);
  try {
    state.stage = 'inference';
    const outputs = plan.shouldRunDetector
      ? runModel(model, band.pixels, state.modelInput)
      : null;
    state.stage = 'analysis';
    return analyzeFrame(state.vision, plan, band.pixels, outputs);
  } finally {
    band.dispose();
  }
}

/** Returns the worklet that the camera thread calls for every frame. */
export function createFrameProcessor({
  pipeline,
  focalLengthRatio,
  frameConfig,
  onObservation,
  onStageError,
}: FrameProcessorOptions): (frame: Frame) => void {
  // Frame.timestamp is in seconds on iOS and in nanoseconds on Android.
  const msPerTimestampUnit = Platform.OS === 'ios' ? 1e3 : 1e-6;
  // The camera runtime gets its own copy of this object, and keeps it between frames.
  const runtime: {state?: ProcessorState} = {};
  return frame => {
    'worklet';
    try {
      runtime.state ??= createProcessorState();
      const {state} = runtime;
      state.stage = 'analysis';
      const config = frameConfig.getBlocking();
      const timestampMs = frame.timestamp * msPerTimestampUnit;
      const elapsedMs = timestampMs - state.lastTimestampMs;
      if (
        isFrameDue(elapsedMs, config.frameRateHz) &&
        isLandscapeFrame(frame)
      ) {
        state.lastTimestampMs = timestampMs;
        const camera = computeIntrinsics(frame, focalLengthRatio);
        const info = {
          timestampMs,
          camera,
          sourceWidthPx: camera.widthPx,
          config,
        };
        scheduleOnRN(onObservation, observeFrame(state, pipeline, frame, info));
      }
    } catch (error) {
      // The library only logs an exception that leaves the worklet.
      const stage = runtime.state?.stage ?? 'analysis';
      scheduleOnRN(onStageError, stage, String(error));
    } finally {
      frame.dispose();
    }
  };
}
