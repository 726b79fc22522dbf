import type {Box} from '../vision/types';
import {estimateClosingRate, isClosingConfirmed} from './closingRate';
import type {InLaneTrack} from './leadSelector';
import {getNominalRange, getRange, getScale} from './track';
import {computeScalePrior} from './vehicleSize';

/** The relative error that is added until the camera's height is learned. */
const UNLEARNED_RANGE_SIGMA = 0.04;

/** The vehicle ahead. Distances are from the front bumper. */
export interface Lead {
  trackId: number;
  box: Box;
  distanceM: number;
  distanceVariance: number;
  /** From the box's size alone, which holds when the ground plane does not. */
  sizeDistanceM: number;
  /** Positive when closing. */
  closingRateMps: number;
  isClosingConfirmed: boolean;
}

export interface LeadContext {
  bumperOffsetM: number;
  speedMps: number | null;
  isHeightLearned: boolean;
}

export function computeBumperDistance(
  rangeM: number,
  bumperOffsetM: number,
): number {
  return Math.max(rangeM - bumperOffsetM, 0);
}

export function measureLead(
  inLaneTrack: InLaneTrack,
  {bumperOffsetM, speedMps, isHeightLearned}: LeadContext,
): Lead {
  const {track} = inLaneTrack;
  const rangeM = getRange(track);
  const distanceM = computeBumperDistance(rangeM, bumperOffsetM);
  const scaleVariance =
    track.logScale.variance +
    (isHeightLearned ? 0 : UNLEARNED_RANGE_SIGMA ** 2);
  const closingRateMps = estimateClosingRate(track, speedMps);
  const priorScale = Math.exp(
    computeScalePrior(track.label, track.shape.value).value,
  );
  return {
    trackId: track.id,
    box: track.box,
    distanceM,
    distanceVariance:
      scaleVariance * rangeM ** 2 +
      track.range.positionVariance * getScale(track) ** 2,
    sizeDistanceM: computeBumperDistance(
      getNominalRange(track) * priorScale,
      bumperOffsetM,
    ),
    closingRateMps,
    isClosingConfirmed: isClosingConfirmed(
      inLaneTrack,
      distanceM,
      closingRateMps,
    ),
  };
}
