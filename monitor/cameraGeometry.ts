import {clipBox, getBoxHeight, getBoxWidth} from '../vision/box';
import type {Box, CameraIntrinsics, FrameObservation} from '../vision/types';
import {clamp, toRadians} from './math';
import type {Attitude, Calibration} from './types';

/** An edge this close to the visible region's border may be cut by it. */
const CLIP_MARGIN_RAD = 0.004;
/** A detector draws a box about one input pixel larger than the vehicle. */
const BOX_PADDING_RAD = 0.0015;
const MIN_BOX_SIZE_RAD = 0.005;
/** A phone tilted further sees no road, and the geometry would diverge. */
const MAX_TILT_DEG = 30;

/** How the camera sees the road in one frame. The attitude is against the road. */
export interface RoadView extends Attitude {
  camera: CameraIntrinsics;
  /** The column of the lane's vanishing point. */
  laneCenterXPx: number;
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
  isLeftClipped: boolean;
  isRightClipped: boolean;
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

export function createRoadView(
  {camera, cropBox}: Pick<FrameObservation, 'camera' | 'cropBox'>,
  {hoodLineY, laneCenterX}: Calibration,
  {pitchDeg, rollDeg}: Attitude,
): RoadView {
  const hoodRowPx = hoodLineY * camera.heightPx;
  return {
    camera,
    pitchDeg: clamp(pitchDeg, -MAX_TILT_DEG, MAX_TILT_DEG),
    rollDeg: clamp(rollDeg, -MAX_TILT_DEG, MAX_TILT_DEG),
    laneCenterXPx: laneCenterX * camera.widthPx,
    visibleBox: clipBox(cropBox, [0, 0, camera.widthPx, hoodRowPx]),
  };
}

/** Returns the visible part of `box`, or null when it is too small to measure or not finite. */
export function findVisiblePart(box: Box, view: RoadView): Box | null {
  const part = clipBox(box, view.visibleBox);
  const minSizePx = MIN_BOX_SIZE_RAD * view.camera.focalLengthPx;
  const isMeasurable =
    box.every(Number.isFinite) &&
    getBoxWidth(part) >= minSizePx &&
    getBoxHeight(part) >= minSizePx;
  return isMeasurable ? part : null;
}

export function isWidthClipped(box: LevelBox): boolean {
  return box.isLeftClipped || box.isRightClipped;
}

/**
 * Removes the camera's roll, pitch and heading from `box`. Roll only moves it: a
 * vehicle's outline is rounded, so a few degrees leave the size of its box unchanged.
 */
export function computeLevelBox(box: Box, view: RoadView): LevelBox {
  const {camera, visibleBox} = view;
  const {focalLengthPx, principalXPx, principalYPx} = camera;
  const pitchRad = toRadians(view.pitchDeg);
  const rollSine = Math.sin(toRadians(view.rollDeg));
  const rollCosine = Math.cos(toRadians(view.rollDeg));

  const imageX = ((box[0] + box[2]) / 2 - principalXPx) / focalLengthPx;
  const imageY = ((box[1] + box[3]) / 2 - principalYPx) / focalLengthPx;
  // Pitch brings one side of the image nearer to the camera, which magnifies it.
  const magnification = Math.cos(pitchRad) + imageY * Math.sin(pitchRad);
  const width = getBoxWidth(box) / focalLengthPx - BOX_PADDING_RAD;
  const height = getBoxHeight(box) / focalLengthPx - BOX_PADDING_RAD;
  const laneX = (view.laneCenterXPx - principalXPx) / focalLengthPx;
  const centerX =
    (imageX - laneX) * rollCosine - (imageY - Math.tan(pitchRad)) * rollSine;
  const bottomY = imageX * rollSine + imageY * rollCosine + height / 2;

  const marginPx = CLIP_MARGIN_RAD * focalLengthPx;
  return {
    left: (centerX - width / 2) / magnification,
    right: (centerX + width / 2) / magnification,
    height: height / magnification ** 2,
    depression: Math.tan(Math.atan(bottomY) - pitchRad),
    isLeftClipped: box[0] < visibleBox[0] + marginPx,
    isRightClipped: box[2] > visibleBox[2] - marginPx,
    isHeightClipped:
      box[1] < visibleBox[1] + marginPx || box[3] > visibleBox[3] - marginPx,
  };
}
