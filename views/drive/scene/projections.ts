import {
  computeLanePath,
  computeVehicleRect,
  getLaneScale,
} from '../../../components/road/laneGeometry';
import type {
  LaneGeometry,
  PathShape,
  Rect,
} from '../../../components/road/laneGeometry';
import {computeFrameProjection} from '../../../helpers/frameProjection';
import type {Size} from '../../../helpers/frameProjection';
import {computeHorizonRow} from '../../../monitor/cameraGeometry';
import {clamp} from '../../../monitor/math';
import type {Calibration, TrackedVehicle} from '../../../monitor/types';
import type {CameraIntrinsics} from '../../../vision/types';

const PATH_WIDTH_M = 1.8;
const MIN_CUT_HEIGHT = 32;
const DRAWN_LANE_WIDTH_M = 3.5;
/** Offsets in lane widths: vehicles beyond the first are off the drawn road, the rest stay within the second. */
const MAX_VISIBLE_LANE_OFFSET = 1.7;
const MAX_DRAWN_LANE_OFFSET = 1.15;

/** Maps tracked vehicles to the screen, for one of the two views. */
export interface Projection {
  /** Returns null for a vehicle outside the view. */
  projectVehicle(
    vehicle: TrackedVehicle,
    camera: CameraIntrinsics,
  ): Rect | null;
  projectPath(lead: TrackedVehicle, camera: CameraIntrinsics): PathShape;
}

/** A tall vehicle's rectangle is cut at topBarHeight, so that its bracket stays clear of the readouts. */
export function createCameraProjection(
  screen: Size,
  calibration: Calibration,
  topBarHeight: number,
): Projection {
  function projectBox({box}: TrackedVehicle, camera: CameraIntrinsics): Rect {
    const {scale, offsetX, offsetY} = computeFrameProjection(camera, screen);
    const [left, top, right, bottom] = box;
    const bottomY = offsetY + scale * bottom;
    const height = Math.min(
      scale * (bottom - top),
      Math.max(bottomY - topBarHeight, MIN_CUT_HEIGHT),
    );
    return {
      left: offsetX + scale * left,
      top: bottomY - height,
      width: scale * (right - left),
      height,
    };
  }

  return {
    projectVehicle: projectBox,
    projectPath(lead, camera) {
      const {scale, offsetX, offsetY} = computeFrameProjection(camera, screen);
      const {pitchDeg, hoodLineY, laneCenterX, cameraHeightM} = calibration;
      const rect = projectBox(lead, camera);
      const farY = rect.top + rect.height;
      const hoodY = offsetY + scale * hoodLineY * camera.heightPx;
      const nearY = Math.max(farY, Math.min(hoodY, screen.height));
      const horizonY = offsetY + scale * computeHorizonRow(camera, pitchDeg);
      const centerX = offsetX + scale * laneCenterX * camera.widthPx;
      // On flat ground, a width equal to the camera's height spans as far as its row lies below the horizon.
      const nearWidth = Math.max(
        ((nearY - horizonY) * PATH_WIDTH_M) / cameraHeightM,
        rect.width,
      );
      return {
        farLeft: rect.left,
        farRight: rect.left + rect.width,
        farY,
        nearLeft: centerX - nearWidth / 2,
        nearRight: centerX + nearWidth / 2,
        nearY,
      };
    },
  };
}

function getLaneOffset({lateralOffsetM}: TrackedVehicle): number {
  return lateralOffsetM / DRAWN_LANE_WIDTH_M;
}

export function createRoadProjection(lane: LaneGeometry): Projection {
  return {
    projectVehicle(vehicle) {
      const laneOffset = getLaneOffset(vehicle);
      if (Math.abs(laneOffset) > MAX_VISIBLE_LANE_OFFSET) {
        return null;
      }
      return computeVehicleRect(
        lane,
        vehicle.label,
        getLaneScale(vehicle.distanceM),
        clamp(laneOffset, -MAX_DRAWN_LANE_OFFSET, MAX_DRAWN_LANE_OFFSET),
      );
    },
    projectPath: lead =>
      computeLanePath(lane, getLaneScale(lead.distanceM), getLaneOffset(lead)),
  };
}
