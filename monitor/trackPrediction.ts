import {computeHorizonRow} from './cameraGeometry';
import type {RoadView} from './cameraGeometry';
import {getNominalRange} from './track';
import type {Track} from './track';
import {predictFilter} from './velocityFilter';

/** Velocity variance gained per second, in m²/s³. */
const RANGE_ACCELERATION_DENSITY = 2;
const LATERAL_ACCELERATION_DENSITY = 3;

/** The camera's rotation since the previous frame. */
export interface FrameStep {
  elapsedS: number;
  /** Positive nose up. */
  pitchRad: number;
  /** Positive to the left. */
  yawRad: number;
}

/** Advances the filters, and moves the box with them and with the camera's rotation. */
export function predictTrack(
  track: Track,
  view: RoadView,
  {elapsedS, pitchRad, yawRad}: FrameStep,
): void {
  const previousRangeM = getNominalRange(track);
  const previousLateralM = track.lateral.positionM;
  predictFilter(track.range, elapsedS, RANGE_ACCELERATION_DENSITY);
  predictFilter(track.lateral, elapsedS, LATERAL_ACCELERATION_DENSITY);
  track.range.positionM -= yawRad * previousLateralM;
  track.lateral.positionM += yawRad * previousRangeM;
  const rangeM = getNominalRange(track);

  const {focalLengthPx} = view.camera;
  const zoom = previousRangeM / rangeM;
  const originXPx = view.laneCenterXPx;
  const originYPx = computeHorizonRow(view.camera, view.pitchDeg);
  const shiftXPx =
    (focalLengthPx * (track.lateral.positionM - previousLateralM)) / rangeM;
  const shiftYPx = focalLengthPx * pitchRad;
  track.pitchShiftPx += shiftYPx;
  const [left, top, right, bottom] = track.box;
  track.box = [
    originXPx + (left - originXPx) * zoom + shiftXPx,
    originYPx + (top + shiftYPx - originYPx) * zoom,
    originXPx + (right - originXPx) * zoom + shiftXPx,
    originYPx + (bottom + shiftYPx - originYPx) * zoom,
  ];
}
