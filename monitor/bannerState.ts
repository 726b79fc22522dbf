import {MIN_GAP_SPEED_MPS} from './gapEstimate';
import {classifyGap, GAP_MARGIN_S} from './gapZone';
import type {Lead} from './lead';
import type {BannerState, GapZone, Issue} from './types';

export const FAST_CLOSING_MPS = 3;
const MAX_TIME_TO_COLLISION_S = 3;
/** The red state lasts until these margins are cleared, so noise does not make it flicker. */
const CLOSING_MARGIN_MPS = 0.5;
const TIME_TO_COLLISION_MARGIN_S = 0.5;

const ZONES_BY_URGENCY: (BannerState | null)[] = [
  'safe',
  'followingClose',
  'closingFast',
];

export interface BannerInput {
  thresholdS: number;
  speedMps: number | null;
  gapS: number | null;
  issue: Issue | null;
  lead: BannerLead | null;
  /** The previous frame's state; null when that frame had another lead. */
  previousState: BannerState | null;
}

type BannerLead = Pick<
  Lead,
  'distanceM' | 'closingRateMps' | 'isClosingConfirmed'
>;

function isClosingFast(
  {distanceM, closingRateMps, isClosingConfirmed}: BannerLead,
  {gapS, thresholdS, previousState}: BannerInput,
): boolean {
  const timeToCollisionS = distanceM / closingRateMps;
  const gapExcessS = (gapS ?? Infinity) - thresholdS;
  if (previousState === 'closingFast') {
    return (
      closingRateMps >= FAST_CLOSING_MPS - CLOSING_MARGIN_MPS &&
      (gapExcessS < GAP_MARGIN_S ||
        timeToCollisionS <=
          MAX_TIME_TO_COLLISION_S + TIME_TO_COLLISION_MARGIN_S)
    );
  }
  return (
    isClosingConfirmed &&
    closingRateMps >= FAST_CLOSING_MPS &&
    (gapExcessS < 0 || timeToCollisionS <= MAX_TIME_TO_COLLISION_S)
  );
}

function selectZone(
  gapS: number,
  {thresholdS, previousState}: BannerInput,
): GapZone {
  const zone = classifyGap(gapS, thresholdS);
  const isLessUrgent =
    ZONES_BY_URGENCY.indexOf(zone) < ZONES_BY_URGENCY.indexOf(previousState);
  return isLessUrgent ? classifyGap(gapS - GAP_MARGIN_S, thresholdS) : zone;
}

/** Returns the state of an analysed frame. The first rule that applies wins. */
export function selectBannerState(input: BannerInput): BannerState {
  const {speedMps, gapS, issue, lead} = input;
  if (speedMps !== null && speedMps < MIN_GAP_SPEED_MPS) {
    return 'slowTraffic';
  }
  if (lead === null) {
    return issue === null || issue === 'noSpeed' ? 'clearRoad' : 'noVisibility';
  }
  if (isClosingFast(lead, input)) {
    return 'closingFast';
  }
  return gapS === null ? 'distanceOnly' : selectZone(gapS, input);
}
