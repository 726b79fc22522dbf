import {isWidthClipped} from './cameraGeometry';
import {toRadians} from './math';
import {getNominalRange} from './track';
import type {Track} from './track';
import {computeScalePrior} from './vehicleSize';

// The road under a vehicle leaves the own road's plane by an angle that has a
// constant part, grows with range as the grade changes, and grows with bearing
// by the camber.
const ROAD_SLOPE_SIGMA_RAD = toRadians(0.25);
const GRADE_CHANGE_SIGMA_RAD_PER_M = toRadians(0.01);
const CAMBER_SIGMA_RAD = toRadians(1.5);

/** Where a vehicle meets the road, beside the range that its size suggests. */
export interface GroundContact {
  track: Track;
  /** Of the bottom edge below the estimated horizon; ideally camera height over range. */
  depression: number;
  depressionVariance: number;
  sizeRangeM: number;
  /** Relative. */
  sizeRangeVariance: number;
}

function createGroundContact(track: Track): GroundContact {
  const {left, right, depression} = track.levelBox;
  const scalePrior = computeScalePrior(track.label, track.shape.value);
  const sizeRangeM = getNominalRange(track) * Math.exp(scalePrior.value);
  return {
    track,
    depression,
    depressionVariance:
      ROAD_SLOPE_SIGMA_RAD ** 2 +
      (GRADE_CHANGE_SIGMA_RAD_PER_M * sizeRangeM) ** 2 +
      ((CAMBER_SIGMA_RAD * (left + right)) / 2) ** 2,
    sizeRangeM,
    sizeRangeVariance: scalePrior.variance,
  };
}

/** Returns the contacts of the tracks that were detected, in whole, at timestampMs. */
export function findGroundContacts(
  tracks: Track[],
  timestampMs: number,
): GroundContact[] {
  return tracks
    .filter(
      ({lastDetectedMs, levelBox}) =>
        lastDetectedMs === timestampMs &&
        !levelBox.isHeightClipped &&
        !isWidthClipped(levelBox),
    )
    .map(createGroundContact);
}

/** Returns the variance of the contact's depression about cameraHeightM / sizeRangeM. */
export function computeContactVariance(
  contact: GroundContact,
  cameraHeightM: number,
): number {
  return (
    contact.depressionVariance +
    contact.sizeRangeVariance * (cameraHeightM / contact.sizeRangeM) ** 2
  );
}
