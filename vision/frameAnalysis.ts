import {BAND_VALUE_COUNT} from './band';
import {computeCrop} from './crop';
import {
  CELL_COUNT,
  CLASS_COUNT,
  decodeDetections,
  EDGE_COUNT,
} from './detections';
import {computeImageStatistics} from './imageStatistics';
import {followLead, type LeadFollowerState} from './leadFollower';
import type {RainState} from './rainScore';
import type {
  FrameInfo,
  FrameObservation,
  FramePlan,
  ImageStatistics,
  ModelOutputs,
} from './types';

/** Selects every second frame at 10 Hz and every frame at 5 Hz, with 50 ms of jitter either way. */
const MIN_DETECTION_INTERVAL_MS = 150;
/** Covers one frame at 5 Hz, with 50 ms of jitter. */
const MAX_STATISTICS_AGE_MS = 250;

/** What one frame leaves for the next. The caller owns one per camera session. */
export interface VisionState {
  cropTopRow: number | null;
  lastDetectionMs: number;
  leadFollower: LeadFollowerState;
  rain: RainState;
  statistics: ImageStatistics | null;
  lastStatisticsMs: number;
}

export function createVisionState(): VisionState {
  'worklet';
  return {
    cropTopRow: null,
    lastDetectionMs: -Infinity,
    leadFollower: {trackId: null, keyframes: []},
    rain: {countsByTileRow: [], nextTileRow: 0},
    statistics: null,
    lastStatisticsMs: -Infinity,
  };
}

function assertLength(
  name: string,
  values: Float32Array,
  expectedLength: number,
): void {
  'worklet';
  if (values.length !== expectedLength) {
    throw new Error(
      `Expected ${name} of length ${expectedLength}, received ${values.length}`,
    );
  }
}

/** Conditions change slowly, so a frame that also decodes detections reuses recent statistics. */
function updateStatistics(
  state: VisionState,
  timestampMs: number,
  pixels: Float32Array,
  hasDetections: boolean,
): ImageStatistics {
  'worklet';
  const ageMs = timestampMs - state.lastStatisticsMs;
  const isRecent = ageMs >= 0 && ageMs <= MAX_STATISTICS_AGE_MS;
  if (state.statistics === null || !isRecent || !hasDetections) {
    state.statistics = computeImageStatistics(pixels, state.rain);
    state.lastStatisticsMs = timestampMs;
  }
  return state.statistics;
}

/** The step before inference. It does not change state. */
export function planFrame(state: VisionState, frame: FrameInfo): FramePlan {
  'worklet';
  const elapsedMs = frame.timestampMs - state.lastDetectionMs;
  const isDetectionRecent =
    elapsedMs >= 0 && elapsedMs < MIN_DETECTION_INTERVAL_MS;
  return {
    ...frame,
    crop: computeCrop(frame, state.cropTopRow),
    shouldRunDetector: !isDetectionRecent,
  };
}

/**
 * The step after inference. pixels is the band of plan.crop, and outputs is
 * null when the detector did not run. Neither is retained.
 */
export function analyzeFrame(
  state: VisionState,
  plan: FramePlan,
  pixels: Float32Array,
  outputs: ModelOutputs | null,
): FrameObservation {
  'worklet';
  const {timestampMs, camera, crop} = plan;
  assertLength('pixels', pixels, BAND_VALUE_COUNT);
  if (outputs) {
    assertLength('scores', outputs.scores, CELL_COUNT * CLASS_COUNT);
    assertLength('distances', outputs.distances, CELL_COUNT * EDGE_COUNT);
    state.lastDetectionMs = timestampMs;
  }
  state.cropTopRow = crop.topRow;
  const band = {pixels, cropBox: crop.box};
  const detections = outputs && decodeDetections(outputs, crop.box);
  return {
    timestampMs,
    camera,
    cropBox: crop.box,
    detections,
    statistics: updateStatistics(state, timestampMs, pixels, outputs !== null),
    leadAlignment: followLead(state.leadFollower, plan, band, detections),
  };
}
