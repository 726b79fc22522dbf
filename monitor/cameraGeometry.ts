import {getBoxHeight, getBoxWidth} from '../vision/box';
import type {Box, CameraIntrinsics} from '../vision/types';
import {toRadians} from './math';

/** An edge this close to the visible region's border may be cut by it. */
const CLIP_MARGIN_RAD = 0.004;
/** Roll enlarges a rectangle's bounding box; a vehicle's rounded outline gets this share of that. */
const ROLL_INFLATION_RATIO = 0.75;

/** How the camera sees the road in one frame. */
export interface RoadView {
  camera: CameraIntrinsics;
  /** Against the road ahead, positive nose up. */
  pitchDeg: number;
  /** Against the road, positive right side down. */
  rollDeg: number;
  laneCenterX: number;
  /** The detector's crop above the hood line. */
  visibleBox: Box;
}

/** A box as a level camera aimed along the road would see it. Values are lengths over range. */
export interface LevelBox {
  /** Positive to the right of the lane's vanishing point. */
  left: number;
  right: number;
  height: number;
  /** Of the bottom edge, below the horizon. */
  depression: number;
  isWidthClipped: boolean;
  isHeightClipped: boolean;
}

/** Returns the image row of the horizon at the principal column. pitchDeg is positive nose up. */
export function computeHorizonRow(
  camera: CameraIntrinsics,
  pitchDeg: number,
): number {
  return (
    camera.principalYPx + camera.focalLengthPx * Math.tan(toRadians(pitchDeg))
  );
}

/** Returns the part of `box` inside `bounds`, or null when it is empty or not finite. */
export function clipBox(box: Box, bounds: Box): Box | null {
  const clipped: Box = [
    Math.max(box[0], bounds[0]),
    Math.max(box[1], bounds[1]),
    Math.min(box[2], bounds[2]),
    Math.min(box[3], bounds[3]),
  ];
  const isValid =
    box.every(Number.isFinite) &&
    getBoxWidth(clipped) >= 1 &&
    getBoxHeight(clipped) >= 1;
  return isValid ? clipped : null;
}

/** Removes the camera's roll, pitch and heading from `box`. */
export function levelBox(box: Box, view: RoadView): LevelBox {
  const {camera, visibleBox} = view;
  const {focalLengthPx, principalXPx, principalYPx} = camera;
  const rollRad = toRadians(view.rollDeg);
  const pitchTangent = Math.tan(toRadians(view.pitchDeg));

  const boxWidth = getBoxWidth(box) / focalLengthPx;
  const boxHeight = getBoxHeight(box) / focalLengthPx;
  const inflation = ROLL_INFLATION_RATIO * Math.abs(Math.sin(rollRad));
  const width = Math.max(boxWidth - inflation * boxHeight, boxWidth / 2);
  const height = Math.max(boxHeight - inflation * boxWidth, boxHeight / 2);

  const imageX = ((box[0] + box[2]) / 2 - principalXPx) / focalLengthPx;
  const imageY = ((box[1] + box[3]) / 2 - principalYPx) / focalLengthPx;
  const laneX =
    (view.laneCenterX * camera.widthPx - principalXPx) / focalLengthPx;
  const centerX =
    (imageX - laneX) * Math.cos(rollRad) -
    (imageY - pitchTangent) * Math.sin(rollRad);
  const bottomY =
    imageX * Math.sin(rollRad) + imageY * Math.cos(rollRad) + height / 2;

  const marginPx = CLIP_MARGIN_RAD * focalLengthPx;
  return {
    left: centerX - width / 2,
    right: centerX + width / 2,
    height,
    depression: Math.tan(Math.atan(bottomY) - toRadians(view.pitchDeg)),
    isWidthClipped:
      box[0] < visibleBox[0] + marginPx || box[2] > visibleBox[2] - marginPx,
    isHeightClipped:
      box[1] < visibleBox[1] + marginPx || box[3] > visibleBox[3] - marginPx,
  };
}
