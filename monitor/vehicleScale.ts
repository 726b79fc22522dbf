import type {GroundContact} from './groundContact';
import {clamp, fuseEstimates} from './math';
import type {Estimate} from './math';
import {getNominalRange} from './track';
import type {Track} from './track';
import {computeScalePrior} from './vehicleSize';

/** The ground plane's errors persist for about this long, so faster samples add nothing. */
const ERROR_CORRELATION_S = 5;
/** Near the horizon the ground-plane range diverges, so it is held within this factor of the size-based one. */
const MAX_RANGE_RATIO = 2;

export interface GroundPlane {
  cameraHeightM: number;
  /** Relative. */
  cameraHeightVariance: number;
  /** In rad². */
  horizonVariance: number;
}

function measureGroundScale(
  contact: GroundContact,
  plane: GroundPlane,
): Estimate {
  const expectedDepression = plane.cameraHeightM / contact.sizeRangeM;
  const depression = clamp(
    contact.depression,
    expectedDepression / MAX_RANGE_RATIO,
    expectedDepression * MAX_RANGE_RATIO,
  );
  const groundRangeM = plane.cameraHeightM / depression;
  return {
    value: Math.log(groundRangeM / getNominalRange(contact.track)),
    variance:
      (contact.depressionVariance + plane.horizonVariance) /
      expectedDepression ** 2,
  };
}

/** Adds the contact's ground-plane range to the running mean of its track. elapsedS is positive. */
export function addGroundContact(
  contact: GroundContact,
  plane: GroundPlane,
  elapsedS: number,
): void {
  const {track} = contact;
  const {value, variance} = measureGroundScale(contact, plane);
  const weight = elapsedS / ERROR_CORRELATION_S;
  const previous = track.groundLogScale;
  track.groundLogScale =
    previous === null
      ? {value, variance}
      : fuseEstimates(
          {value: previous.value, variance: previous.variance * (1 + weight)},
          {value, variance: variance / weight},
        );
}

/** Returns the logarithm of the track's scale, from its class and from the ground plane. */
export function estimateLogScale(
  {label, shape, groundLogScale}: Track,
  plane: GroundPlane,
): Estimate {
  const prior = computeScalePrior(label, shape.value);
  return groundLogScale === null
    ? prior
    : fuseEstimates(prior, {
        value: groundLogScale.value,
        variance: groundLogScale.variance + plane.cameraHeightVariance,
      });
}
