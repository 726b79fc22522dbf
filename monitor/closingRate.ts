import type {InLaneTrack} from './leadSelector';
import {getClosingRate} from './track';
import type {Track} from './track';

/** No lead closes faster than a stopped one; the ratio allows for an error in its size. */
const MAX_CLOSING_SPEED_RATIO = 1.1;
const CONFIRMATION_SIGMA_COUNT = 3;

// A stopped vehicle near the path is usually parked, and the driver steers past
// it. It counts as closing when the own car would hit it, and either it has been
// straight ahead for a while or it is time to brake.
const MAX_COLLISION_OFFSET_M = 1.2;
const MIN_OBSTACLE_DURATION_MS = 300;
const MAX_STRAIGHT_BEND_M = 0.5;
const MIN_STRAIGHT_DURATION_MS = 1000;
const REACTION_TIME_S = 1.2;
const BRAKING_DECELERATION_MPS2 = 4;

/** Returns the rate in m/s. One that is small against its noise shrinks towards zero, the most common true value. */
export function estimateClosingRate(
  track: Track,
  speedMps: number | null,
): number {
  const {value, variance} = getClosingRate(track);
  const signalRatio = value ** 2 / (value ** 2 + variance);
  return Math.min(
    value * signalRatio,
    MAX_CLOSING_SPEED_RATIO * (speedMps ?? Infinity),
  );
}

function computeStoppingDistance(speedMps: number): number {
  return (
    speedMps * REACTION_TIME_S + speedMps ** 2 / (2 * BRAKING_DECELERATION_MPS2)
  );
}

function isObstacle(
  {position, inLaneDurationMs}: InLaneTrack,
  distanceM: number,
  closingRateMps: number,
): boolean {
  const isStraightAhead =
    Math.abs(position.bendM) <= MAX_STRAIGHT_BEND_M &&
    inLaneDurationMs >= MIN_STRAIGHT_DURATION_MS;
  return (
    inLaneDurationMs >= MIN_OBSTACLE_DURATION_MS &&
    Math.abs(position.offsetM) <= MAX_COLLISION_OFFSET_M &&
    (isStraightAhead || distanceM <= computeStoppingDistance(closingRateMps))
  );
}

/** Returns whether the lead's closing rate is certain enough to start the red state and the sound. */
export function isClosingConfirmed(
  lead: InLaneTrack,
  distanceM: number,
  closingRateMps: number,
): boolean {
  const {value, variance} = getClosingRate(lead.track);
  return (
    value >= CONFIRMATION_SIGMA_COUNT * Math.sqrt(variance) &&
    (lead.position.isDrivingAway || isObstacle(lead, distanceM, closingRateMps))
  );
}
