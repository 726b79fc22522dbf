import {ASSUMED_SPEED_MPS} from './gapEstimate';
import {clamp, interpolate, toRadians} from './math';
import {getClosingRate, getRange, getScale} from './track';
import type {Track} from './track';

/** Below this speed, the yaw rate's noise would bend the lane too much. */
const MIN_CURVATURE_SPEED_MPS = 3;
/** The yaw rate of steering corrections on a straight road. */
const STEERING_NOISE_RAD_PER_S = toRadians(0.3);
const MAX_TURN_RAD = toRadians(90);
const MIN_MOVING_SPEED_MPS = 3;
/** On a road whose curvature changes linearly, the far heading has this weight against the own curvature. */
const HEADING_WEIGHT = 2 / 3;

export interface OwnPath {
  speedMps: number | null;
  /** Positive to the left. */
  yawRateDegPerS: number;
}

/** A vehicle against the own lane. Lateral values are positive to the right. */
export interface LanePosition {
  /** From the lane's centre. */
  offsetM: number;
  /** How far the lane's centre is from straight ahead, at the vehicle's range. */
  bendM: number;
  /** How far steering corrections could move that centre. */
  steeringErrorM: number;
  /** How far the lane turns on the way to the vehicle. */
  turnRad: number;
  /** False for a vehicle that stands, crosses or comes closer, and while its speed or the own is uncertain. */
  isDrivingAway: boolean;
}

/**
 * The lane bends with the own yaw rate. A vehicle that drives away also shows the
 * road's heading where it is, so the lane bends before the own car reaches the bend.
 */
export function computeLanePosition(track: Track, path: OwnPath): LanePosition {
  const rangeM = getRange(track);
  const scale = getScale(track);
  const closingRate = getClosingRate(track);
  const speedMps = path.speedMps ?? ASSUMED_SPEED_MPS;
  const forwardMps = speedMps - closingRate.value;
  const isDrivingAway =
    path.speedMps !== null &&
    forwardMps - 2 * Math.sqrt(closingRate.variance) > MIN_MOVING_SPEED_MPS;

  const travelTimeS = rangeM / Math.max(speedMps, MIN_CURVATURE_SPEED_MPS);
  const ownTurnRad = -toRadians(path.yawRateDegPerS) * travelTimeS;
  const headingRad = Math.atan2(track.lateral.velocityMps * scale, forwardMps);
  const turnRad = isDrivingAway
    ? interpolate(ownTurnRad, headingRad, HEADING_WEIGHT)
    : ownTurnRad;
  const bendM =
    rangeM * Math.tan(clamp(turnRad, -MAX_TURN_RAD, MAX_TURN_RAD) / 2);
  return {
    offsetM: track.lateral.positionM * scale - bendM,
    bendM,
    steeringErrorM: (rangeM * STEERING_NOISE_RAD_PER_S * travelTimeS) / 2,
    turnRad,
    isDrivingAway,
  };
}
