import {LEARNING_DURATION_S} from '../../monitor/heightLearner';
import {toRadians} from '../../monitor/math';
import type {Calibration} from '../../monitor/types';
import type {Box, CameraIntrinsics} from '../../vision/types';
import {DEFAULT_MOUNT} from './scene';
import type {Mount, SceneState, SceneVehicle} from './scene';

const BUMPER_OFFSET_M = 1.5;

export const SCENE_CAMERA: CameraIntrinsics = {
  widthPx: 1280,
  heightPx: 720,
  focalLengthPx: 1000,
  principalXPx: 640,
  principalYPx: 360,
};

export interface RoadPoint {
  /** From the centre of the own lane, positive to the right. */
  lateralM: number;
  /** Above the road. */
  heightM: number;
  /** Ahead of the camera. */
  rangeM: number;
}

export interface ImagePoint {
  xPx: number;
  yPx: number;
}

/** Returns the image row of a direction `depressionDeg` below the horizon, at the centre column. */
export function getRowPx(mount: Mount, depressionDeg: number): number {
  const angleRad = toRadians(mount.pitchDeg + depressionDeg);
  return (
    SCENE_CAMERA.principalYPx + SCENE_CAMERA.focalLengthPx * Math.tan(angleRad)
  );
}

export function getHoodRowPx(mount: Mount): number {
  return Math.min(
    getRowPx(mount, mount.hoodDepressionDeg),
    SCENE_CAMERA.heightPx,
  );
}

/** Returns the exact, fully learned calibration of `mount`. */
export function createCalibration(mount: Mount): Calibration {
  return {
    cameraHeightM: mount.heightM,
    pitchDeg: mount.pitchDeg,
    rollDeg: mount.rollDeg,
    hoodLineY: getHoodRowPx(mount) / SCENE_CAMERA.heightPx,
    laneCenterX: SCENE_CAMERA.principalXPx / SCENE_CAMERA.widthPx,
    learnedDurationS: LEARNING_DURATION_S,
  };
}

export const SCENE_CALIBRATION = createCalibration(DEFAULT_MOUNT);

function getLaneShiftM(state: SceneState, rangeM: number): number {
  if (state.speedMps === 0) {
    return 0;
  }
  const curvaturePerM = toRadians(state.yawRateDegPerS) / state.speedMps;
  return (-curvaturePerM * rangeM ** 2) / 2;
}

export function projectPoint(state: SceneState, point: RoadPoint): ImagePoint {
  const pitchRad = toRadians(state.mount.pitchDeg);
  const rollRad = toRadians(state.mount.rollDeg);
  const rightM = point.lateralM + getLaneShiftM(state, point.rangeM);
  const dropM = state.mount.heightM - point.heightM;
  const downM = dropM * Math.cos(pitchRad) + point.rangeM * Math.sin(pitchRad);
  const depthM = point.rangeM * Math.cos(pitchRad) - dropM * Math.sin(pitchRad);
  const pxPerM = SCENE_CAMERA.focalLengthPx / depthM;
  return {
    xPx:
      SCENE_CAMERA.principalXPx +
      pxPerM * (rightM * Math.cos(rollRad) + downM * Math.sin(rollRad)),
    yPx:
      SCENE_CAMERA.principalYPx +
      pxPerM * (downM * Math.cos(rollRad) - rightM * Math.sin(rollRad)),
  };
}

/** Returns the range from the camera to the vehicle's rear. */
export function getRangeM(vehicle: SceneVehicle): number {
  return vehicle.distanceM + BUMPER_OFFSET_M;
}

/** Returns the unclipped bounds of the vehicle's cuboid, so off axis they include its side. */
export function projectVehicle(state: SceneState, vehicle: SceneVehicle): Box {
  const rearRangeM = getRangeM(vehicle);
  const corners = [rearRangeM, rearRangeM + vehicle.lengthM].flatMap(rangeM =>
    [-vehicle.widthM / 2, vehicle.widthM / 2].flatMap(sideM =>
      [0, vehicle.heightM].map(heightM =>
        projectPoint(state, {
          lateralM: vehicle.lateralOffsetM + sideM,
          heightM,
          rangeM,
        }),
      ),
    ),
  );
  const columns = corners.map(corner => corner.xPx);
  const rows = corners.map(corner => corner.yPx);
  return [
    Math.min(...columns),
    Math.min(...rows),
    Math.max(...columns),
    Math.max(...rows),
  ];
}
