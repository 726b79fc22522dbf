import {computeFrameProjection} from '../../helpers/frameProjection';
import type {Size} from '../../helpers/frameProjection';
import {computeHorizonRow} from '../../monitor/cameraGeometry';
import {clamp} from '../../monitor/math';
import type {Calibration} from '../../monitor/types';
import type {CameraIntrinsics} from '../../vision/types';

const MIN_LANE_CENTER_X = 0.3;
const MAX_LANE_CENTER_X = 0.7;
/** The least road that stays between the horizon and the hood, in points. */
const MIN_ROAD_HEIGHT = 32;
const MIN_HOOD_HEIGHT = 8;

/** Fractions of the camera frame, of which the view shows only the middle. */
export type Guides = Pick<Calibration, 'hoodLineY' | 'laneCenterX'>;

export const DEFAULT_GUIDES: Guides = {hoodLineY: 0.8, laneCenterX: 0.5};

export const NO_HOOD_LINE_Y = 1;

/** Converts between guides and view points, and keeps both guides within reach. */
export interface GuideGeometry {
  horizonY: number;
  getHoodY(hoodLineY: number): number;
  getLaneX(laneCenterX: number): number;
  toHoodLineY(viewY: number): number;
  toLaneCenterX(viewX: number): number;
}

export function createGuideGeometry(
  intrinsics: CameraIntrinsics,
  pitchDeg: number,
  view: Size,
): GuideGeometry {
  const {scale, offsetX, offsetY} = computeFrameProjection(intrinsics, view);
  const frameWidth = scale * intrinsics.widthPx;
  const frameHeight = scale * intrinsics.heightPx;
  const horizonY = offsetY + scale * computeHorizonRow(intrinsics, pitchDeg);
  const clampHoodY = (viewY: number) =>
    clamp(viewY, horizonY + MIN_ROAD_HEIGHT, view.height - MIN_HOOD_HEIGHT);
  return {
    horizonY,
    getHoodY: hoodLineY => clampHoodY(offsetY + hoodLineY * frameHeight),
    getLaneX: laneCenterX => offsetX + laneCenterX * frameWidth,
    toHoodLineY: viewY => (clampHoodY(viewY) - offsetY) / frameHeight,
    toLaneCenterX: viewX =>
      clamp(
        (viewX - offsetX) / frameWidth,
        MIN_LANE_CENTER_X,
        MAX_LANE_CENTER_X,
      ),
  };
}
