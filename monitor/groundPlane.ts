import {clamp, fuseEstimates, toRadians} from './math';
import type {Estimate} from './math';
import {getNominalRange} from './track';
import type {Track} from './track';
import {computeScalePrior} from './vehicleSize';

/** The road under a vehicle departs from the own road's plane by about this angle. */
const ROAD_SLOPE_SIGMA_RAD = toRadians(0.25);
/** Camber and roll error, per unit of bearing. */
const CROSS_SLOPE_SIGMA_RAD = toRadians(1.5);
/** The ground plane's errors persist for about this long, so faster samples add nothing. */
const ERROR_CORRELATION_S = 5;

/** One detection's bottom edge, beside the range that its size suggests. */
export interface GroundContact {
  track: Track;
  /** Below the horizon in use, as height over range. */
  depression: number;
  depressionVariance: number;
  sizeRangeM: number;
  /** Relative. */
  sizeRangeVariance: number;
}

/** Returns the contacts of the tracks that were detected at timestampMs with their bottom edge visible. */
export function findGroundContacts(
  tracks: Track[],
  timestampMs: number,
): GroundContact[] {
  return tracks
    .filter(
      ({lastDetectedMs, levelBox}) =>
        lastDetectedMs === timestampMs &&
        !levelBox.isHeightClipped &&
        !levelBox.isWidthClipped,
    )
    .map(track => {
      const {left, right, depression} = track.levelBox;
      const prior = computeScalePrior(track.label, track.shape.value);
      return {
        track,
        depression,
        depressionVariance:
          ROAD_SLOPE_SIGMA_RAD ** 2 +
          ((CROSS_SLOPE_SIGMA_RAD * (left + right)) / 2) ** 2,
        sizeRangeM: getNominalRange(track) * Math.exp(prior.value),
        sizeRangeVariance: prior.variance,
      };
    });
}

/** Adds what the ground-plane range says about the scale of the contact's track. */
export function measureGroundScale(
  {track, depression, depressionVariance, sizeRangeM}: GroundContact,
  cameraHeightM: number,
  horizonVariance: number,
  elapsedS: number,
): void {
  const expectedDepression = cameraHeightM / sizeRangeM;
  const groundRangeM =
    cameraHeightM /
    clamp(depression, expectedDepression / 2, expectedDepression * 2);
  const value = Math.log(groundRangeM / getNominalRange(track));
  const variance =
    (depressionVariance + horizonVariance) / expectedDepression ** 2;
  const previous = track.groundLogScale;
  const weight = elapsedS / ERROR_CORRELATION_S;
  track.groundLogScale =
    previous === null
      ? {value, variance: variance * 4}
      : fuseEstimates(
          {value: previous.value, variance: previous.variance * (1 + weight)},
          {value, variance: variance / weight},
        );
}

/** Returns the track's scale from its class and the ground plane. cameraHeightVariance is relative. */
export function estimateLogScale(
  {label, shape, groundLogScale}: Track,
  cameraHeightVariance: number,
): Estimate {
  const prior = computeScalePrior(label, shape.value);
  return groundLogScale === null
    ? prior
    : fuseEstimates(prior, {
        value: groundLogScale.value,
        variance: groundLogScale.variance + cameraHeightVariance,
      });
}
