import type {GapZone} from './types';

/** A gap below this share of the threshold is red. */
export const SHORT_GAP_RATIO = 0.6;

/** For the same lead, a less urgent colour or word shows once the gap clears its boundary by this much. */
export const GAP_MARGIN_S = 0.1;

/** Returns the colour zone of a steady gap. A boundary belongs to the zone above it. */
export function classifyGap(gapS: number, thresholdS: number): GapZone {
  if (gapS >= thresholdS) {
    return 'safe';
  }
  return gapS >= SHORT_GAP_RATIO * thresholdS
    ? 'followingClose'
    : 'closingFast';
}
