import type {Size} from '../../helpers/frameProjection';
import type {VehicleLabel} from '../../vision/types';
import {getVehicleHeight, VEHICLE_SHAPES} from './vehicleShapes';

/** The lane's width at the bottom edge, over the height below the horizon. */
const LANE_WIDTH_PER_HEIGHT = 1.6;
/** The path's width as a fraction of the lane's. */
const PATH_WIDTH_RATIO = 0.6;
/** Perspective is compressed, so that a far vehicle stays large enough to see. */
const BUMPER_SCALE = 0.76;
const HALF_SCALE_DISTANCE_M = 38;

/** A drawn lane that converges on the middle of `horizonY`. */
export interface LaneGeometry extends Size {
  horizonY: number;
}

export type Rect = {left: number; top: number; width: number; height: number};

/** A trapezoid with horizontal far and near edges. */
export type PathShape = {
  farLeft: number;
  farRight: number;
  farY: number;
  nearLeft: number;
  nearRight: number;
  nearY: number;
};

/** Returns the perspective scale: 0 at the horizon and 1 at the bottom edge. */
export function getLaneScale(distanceM: number): number {
  return BUMPER_SCALE / (1 + Math.max(distanceM, 0) / HALF_SCALE_DISTANCE_M);
}

function getLaneWidth(lane: LaneGeometry, scale: number): number {
  return scale * (lane.height - lane.horizonY) * LANE_WIDTH_PER_HEIGHT;
}

/** laneOffset is in lane widths from the own lane's centre, positive to the right. */
export function projectLanePoint(
  lane: LaneGeometry,
  scale: number,
  laneOffset: number,
): {x: number; y: number} {
  return {
    x: lane.width / 2 + laneOffset * getLaneWidth(lane, scale),
    y: lane.horizonY + scale * (lane.height - lane.horizonY),
  };
}

export function computeVehicleRect(
  lane: LaneGeometry,
  label: VehicleLabel,
  scale: number,
  laneOffset: number,
): Rect {
  const {x, y} = projectLanePoint(lane, scale, laneOffset);
  const width =
    getLaneWidth(lane, scale) * VEHICLE_SHAPES[label].laneWidthRatio;
  const height = getVehicleHeight(label, width);
  return {left: x - width / 2, top: y - height, width, height};
}

/** Returns the path from the bottom edge to a vehicle at `scale` and `laneOffset`. */
export function computeLanePath(
  lane: LaneGeometry,
  scale: number,
  laneOffset: number,
): PathShape {
  const halfWidth = PATH_WIDTH_RATIO / 2;
  const farLeft = projectLanePoint(lane, scale, laneOffset - halfWidth);
  return {
    farLeft: farLeft.x,
    farRight: projectLanePoint(lane, scale, laneOffset + halfWidth).x,
    farY: farLeft.y,
    nearLeft: projectLanePoint(lane, 1, -halfWidth).x,
    nearRight: projectLanePoint(lane, 1, halfWidth).x,
    nearY: lane.height,
  };
}
