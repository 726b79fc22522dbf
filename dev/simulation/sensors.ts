import type {MotionReading} from '../../monitor/types';
import {clipBox} from '../../vision/box';
import {computeCrop} from '../../vision/crop';
import {INITIAL_FRAME_CONFIG} from '../../vision/frameConfig';
import type {
  Box,
  Detection,
  FrameConfig,
  FrameObservation,
} from '../../vision/types';
import type {DetectorNoise} from './noise';
import {getHoodRowPx, projectVehicle, SCENE_CAMERA} from './projection';
import type {SceneState} from './scene';

const DETECTION_SCORE = 0.8;
const MIN_DETECTED_SIZE_PX = 10;
const MAX_OCCLUDED_RATIO = 0.6;

export interface ObservationOptions {
  config?: FrameConfig;
  noise?: DetectorNoise;
}

function getArea([left, top, right, bottom]: Box): number {
  return Math.max(0, right - left) * Math.max(0, bottom - top);
}

function isLargeEnough([left, top, right, bottom]: Box): boolean {
  return Math.min(right - left, bottom - top) >= MIN_DETECTED_SIZE_PX;
}

function isOccluded(box: Box, nearerDetections: Detection[]): boolean {
  return nearerDetections.some(
    nearer =>
      getArea(clipBox(box, nearer.box)) > MAX_OCCLUDED_RATIO * getArea(box),
  );
}

function detectVehicles(state: SceneState): Detection[] {
  return state.vehicles
    .filter(vehicle => vehicle.distanceM > 0)
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(vehicle => ({
      box: projectVehicle(state, vehicle),
      label: vehicle.label,
      score: DETECTION_SCORE,
    }))
    .filter(({box}, index, all) => !isOccluded(box, all.slice(0, index)));
}

/** Returns what the camera thread would report, or null while frames are stalled. */
export function simulateObservation(
  state: SceneState,
  timestampMs: number,
  {config = INITIAL_FRAME_CONFIG, noise}: ObservationOptions = {},
): FrameObservation | null {
  if (!state.hasFrames) {
    return null;
  }
  const {box: cropBox} = computeCrop(
    {
      timestampMs,
      camera: SCENE_CAMERA,
      sourceWidthPx: SCENE_CAMERA.widthPx,
      config,
    },
    null,
  );
  const visibleBox = clipBox(cropBox, [
    0,
    0,
    SCENE_CAMERA.widthPx,
    getHoodRowPx(state.mount),
  ]);
  const exactDetections = detectVehicles(state);
  const detections = (noise ? noise(exactDetections) : exactDetections)
    .map(detection => ({
      ...detection,
      box: clipBox(detection.box, visibleBox),
    }))
    .filter(({box}) => isLargeEnough(box));
  return {
    timestampMs,
    camera: SCENE_CAMERA,
    cropBox,
    detections,
    statistics: state.statistics,
    leadAlignment: null,
  };
}

export function simulateMotion(state: SceneState): MotionReading {
  return {
    pitchDeg: state.mount.pitchDeg + state.gradeDeg,
    rollDeg: state.mount.rollDeg,
    yawRateDegPerS: state.yawRateDegPerS,
  };
}

export function simulateSpeed(state: SceneState): number | null {
  return state.hasSpeedFix ? state.speedMps : null;
}
