import {MIN_GAP_SPEED_MPS} from './gapEstimate';
import {classifyGap} from './gapZone';
import type {BannerState, GapZone, Issue} from './types';

export const FAST_CLOSING_MPS = 3;
const MAX_TIME_TO_COLLISION_S = 3;
/** For the same lead, a less urgent state shows once these margins are cleared. */
const GAP_MARGIN_S = 0.1;
const CLOSING_MARGIN_MPS = 0.5;
const TIME_TO_COLLISION_MARGIN_S = 0.5;

export interface BannerInput {
  speedMps: number | null;
  gapS: number | null;
  issue: Issue | null;
  lead: {trackId: number; distanceM: number; closingRateMps: number} | null;
}

export interface BannerSelector {
  selectState(input: BannerInput): BannerState;
}

type BannerLead = NonNullable<BannerInput['lead']>;

function isClosingFast(
  lead: BannerLead,
  gapS: number | null,
  thresholdS: number,
  wasRed: boolean,
): boolean {
  const marginFactor = wasRed ? 1 : 0;
  const timeToCollisionS = lead.distanceM / lead.closingRateMps;
  return (
    lead.closingRateMps >=
      FAST_CLOSING_MPS - marginFactor * CLOSING_MARGIN_MPS &&
    ((gapS ?? Infinity) < thresholdS + marginFactor * GAP_MARGIN_S ||
      timeToCollisionS <=
        MAX_TIME_TO_COLLISION_S + marginFactor * TIME_TO_COLLISION_MARGIN_S)
  );
}

const ZONES_BY_URGENCY: BannerState[] = [
  'safe',
  'followingClose',
  'closingFast',
];

function selectZone(
  gapS: number,
  thresholdS: number,
  previousState: BannerState | null,
): GapZone {
  const zone = classifyGap(gapS, thresholdS);
  const isLessUrgent =
    previousState !== null &&
    ZONES_BY_URGENCY.indexOf(zone) < ZONES_BY_URGENCY.indexOf(previousState);
  return isLessUrgent ? classifyGap(gapS - GAP_MARGIN_S, thresholdS) : zone;
}

function selectState(
  {speedMps, gapS, issue, lead}: BannerInput,
  thresholdS: number,
  previousState: BannerState | null,
): BannerState {
  if (speedMps !== null && speedMps < MIN_GAP_SPEED_MPS) {
    return 'slowTraffic';
  }
  if (lead === null) {
    return issue === null || issue === 'noSpeed' ? 'clearRoad' : 'noVisibility';
  }
  if (isClosingFast(lead, gapS, thresholdS, previousState === 'closingFast')) {
    return 'closingFast';
  }
  return gapS === null
    ? 'distanceOnly'
    : selectZone(gapS, thresholdS, previousState);
}

export function createBannerSelector(thresholdS: number): BannerSelector {
  let state: BannerState | null = null;
  let leadTrackId: number | undefined;

  return {
    selectState(input) {
      const isSameLead = input.lead?.trackId === leadTrackId;
      state = selectState(input, thresholdS, isSameLead ? state : null);
      leadTrackId = input.lead?.trackId;
      return state;
    },
  };
}
