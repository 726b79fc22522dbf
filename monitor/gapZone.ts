import type {GapZone} from './types';

/** A gap below this share of the threshold is red. */
export const SHORT_GAP_RATIO = 0.6;

/** Returns the colour zone of a steady gap. A boundary belongs to the zone above it. */
export function classifyGap(gapS: number, thresholdS: number): GapZone {
  if (gapS >= thresholdS) {
    return 'safe';
  }
  return gapS >= SHORT_GAP_RATIO * thresholdS
    ? 'followingClose'
    : 'closingFast';
}
