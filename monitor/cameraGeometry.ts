import type {CameraIntrinsics} from '../vision/types';
import {toRadians} from './math';

/** Returns the image row of the horizon at the principal column. pitchDeg is positive nose up. */
export function computeHorizonRow(
  camera: CameraIntrinsics,
  pitchDeg: number,
): number {
  return (
    camera.principalYPx + camera.focalLengthPx * Math.tan(toRadians(pitchDeg))
  );
}
