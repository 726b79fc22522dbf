import type {MotionReading} from '../../monitor/types';
import type {Box, Detection, FrameObservation} from '../../vision/types';
import type {DetectorNoise} from './noise';
import {getHoodRowPx, projectVehicle, SCENE_CAMERA} from './projection';
import type {SceneState} from './scene';

const CROP_HEIGHT_PX = 384;
const CROP_RATIO_ABOVE_HORIZON = 0.4;
const DETECTION_SCORE = 0.8;
const MIN_DETECTED_SIZE_PX = 10;
const MAX_OCCLUDED_RATIO = 0.6;

export interface ObservationOptions {
  /** As in FrameConfig. */
  horizonRowPx?: number | null;
  noise?: DetectorNoise;
}

function intersectBoxes(first: Box, second: Box): Box {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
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
      getArea(intersectBoxes(box, nearer.box)) >
      MAX_OCCLUDED_RATIO * getArea(box),
  );
}

function getCropBox(horizonRowPx: number): Box {
  const topPx = Math.min(
    Math.max(0, horizonRowPx - CROP_RATIO_ABOVE_HORIZON * CROP_HEIGHT_PX),
    SCENE_CAMERA.heightPx - CROP_HEIGHT_PX,
  );
  return [0, topPx, SCENE_CAMERA.widthPx, topPx + CROP_HEIGHT_PX];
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
  {horizonRowPx, noise}: ObservationOptions = {},
): FrameObservation | null {
  if (!state.hasFrames) {
    return null;
  }
  const cropBox = getCropBox(horizonRowPx ?? SCENE_CAMERA.principalYPx);
  const visibleBox = intersectBoxes(cropBox, [
    0,
    0,
    SCENE_CAMERA.widthPx,
    getHoodRowPx(state.mount),
  ]);
  const exactDetections = detectVehicles(state);
  const detections = (noise ? noise(exactDetections) : exactDetections)
    .map(detection => ({
      ...detection,
      box: intersectBoxes(detection.box, visibleBox),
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
