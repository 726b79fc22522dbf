import {GAP_MARGIN_S} from './gapZone';
import type {Lead} from './lead';
import type {OwnSpeed} from './speedTracker';
import type {CoarseGap, GapSample, Issue} from './types';

export const MIN_GAP_SPEED_MPS = 5;
/** Stands in for an unknown speed. */
export const ASSUMED_SPEED_MPS = 20;

const MAX_HIGH_CONFIDENCE_UNCERTAINTY_S = 0.3;
const MAX_LOW_CONFIDENCE_UNCERTAINTY_S = 0.8;
const MAX_CLOSE_GAP_S = 1;
const MAX_MODERATE_GAP_S = 2.5;
/** The half-width of a 90 % interval, in standard deviations. */
const INTERVAL_SIGMA_COUNT = 1.645;

export type GapEstimate = Pick<
  GapSample,
  'gapS' | 'uncertaintyS' | 'confidence' | 'coarseGap'
>;

export const NO_GAP: GapEstimate = {
  gapS: null,
  uncertaintyS: 0,
  confidence: 'none',
  coarseGap: null,
};

function classifyCoarseGap(gapS: number): CoarseGap {
  if (gapS < MAX_CLOSE_GAP_S) {
    return 'close';
  }
  return gapS <= MAX_MODERATE_GAP_S ? 'moderate' : 'clear';
}

function selectCoarseGap(gapS: number, previous: CoarseGap | null): CoarseGap {
  return classifyCoarseGap(gapS - GAP_MARGIN_S) === previous
    ? previous
    : classifyCoarseGap(gapS);
}

/** previousWord is the same lead's in the previous frame. In word mode, gapS is the coarse gap that the word comes from. */
export function estimateGap(
  lead: Lead | null,
  speed: OwnSpeed | null,
  issue: Issue | null,
  previousWord: CoarseGap | null,
): GapEstimate {
  if (lead === null) {
    return NO_GAP;
  }
  if (speed === null) {
    return {
      ...NO_GAP,
      coarseGap: selectCoarseGap(
        lead.sizeDistanceM / ASSUMED_SPEED_MPS,
        previousWord,
      ),
    };
  }
  if (speed.speedMps < MIN_GAP_SPEED_MPS) {
    return NO_GAP;
  }

  const gapS = lead.distanceM / speed.speedMps;
  const uncertaintyS =
    (INTERVAL_SIGMA_COUNT *
      Math.sqrt(lead.distanceVariance + speed.variance * gapS ** 2)) /
    speed.speedMps;
  if (issue !== null || uncertaintyS > MAX_LOW_CONFIDENCE_UNCERTAINTY_S) {
    const coarseGapS = lead.sizeDistanceM / speed.speedMps;
    return {
      gapS: coarseGapS,
      uncertaintyS,
      confidence: 'none',
      coarseGap: selectCoarseGap(coarseGapS, previousWord),
    };
  }
  const confidence =
    uncertaintyS > MAX_HIGH_CONFIDENCE_UNCERTAINTY_S ? 'low' : 'high';
  return {gapS, uncertaintyS, confidence, coarseGap: null};
}
