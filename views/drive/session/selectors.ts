import type {StateColorName} from '../../../helpers/theme/colors';
import type {
  BannerState,
  CoarseGap,
  GapZone,
  Issue,
} from '../../../monitor/types';
import type {DriveSnapshot} from './snapshot';

const LOW_BATTERY_LEVEL = 0.1;
const MAX_CHIP_COUNT = 2;
const GAP_STEPS_PER_S = 10;
const GAP_ZONES: GapZone[] = ['safe', 'followingClose', 'closingFast'];

const LEARNING_CHIPS = {
  speed: 'learningNeedsSpeed',
  vehicles: 'learningNeedsVehicles',
  nothing: 'learning',
} as const;

export type ChipName =
  | Issue
  | 'lowBattery'
  | 'hot'
  | 'gestureHint'
  | (typeof LEARNING_CHIPS)[keyof typeof LEARNING_CHIPS];

/** What the large readout shows, rounded as it is shown. All null shows a dash. */
export interface GapReading {
  gapS: number | null;
  uncertaintyS: number | null;
  coarseGap: CoarseGap | null;
}

export function selectBannerState({
  output,
}: DriveSnapshot): BannerState | 'starting' {
  return output?.sample.state ?? 'starting';
}

export function selectStateColor(snapshot: DriveSnapshot): StateColorName {
  const state = selectBannerState(snapshot);
  return GAP_ZONES.find(zone => zone === state) ?? 'neutral';
}

/** Returns the unrounded gap, or null when no number is shown. */
export function selectGapS({output}: DriveSnapshot): number | null {
  return output === null || output.sample.confidence === 'none'
    ? null
    : output.sample.gapS;
}

function roundGap(gapS: number): number {
  return Math.round(gapS * GAP_STEPS_PER_S) / GAP_STEPS_PER_S;
}

export function selectGapReading(snapshot: DriveSnapshot): GapReading {
  const sample = snapshot.output?.sample;
  const gapS = selectGapS(snapshot);
  if (sample === undefined || gapS === null) {
    const coarseGap = sample?.coarseGap ?? null;
    return {gapS: null, uncertaintyS: null, coarseGap};
  }
  return {
    gapS: roundGap(gapS),
    uncertaintyS:
      sample.confidence === 'low' ? roundGap(sample.uncertaintyS) : null,
    coarseGap: null,
  };
}

/** Distances are hidden whenever the gap in seconds would not be trustworthy. */
export function selectAreDistancesShown({output}: DriveSnapshot): boolean {
  return (
    output !== null &&
    output.sample.state !== 'noVisibility' &&
    output.sample.issue === null &&
    output.sample.coarseGap === null
  );
}

export function selectDistanceM(snapshot: DriveSnapshot): number | null {
  const distanceM = snapshot.output?.sample.distanceM ?? null;
  return selectAreDistancesShown(snapshot) ? distanceM : null;
}

export function selectSpeedMps({output}: DriveSnapshot): number | null {
  return output?.sample.speedMps ?? null;
}

/** Returns the chips to show, the most important first. */
export function selectChips({
  output,
  deviceStatus,
  learning,
}: DriveSnapshot): ChipName[] {
  const chips: ChipName[] = [];
  if (output?.sample.issue) {
    chips.push(output.sample.issue);
  }
  const batteryLevel = deviceStatus?.batteryLevel ?? 1;
  if (batteryLevel < LOW_BATTERY_LEVEL && !deviceStatus?.isCharging) {
    chips.push('lowBattery');
  }
  if (deviceStatus?.isHot) {
    chips.push('hot');
  }
  if (learning !== null && !learning.isComplete) {
    chips.push(LEARNING_CHIPS[learning.missingInput ?? 'nothing']);
  }
  if (output === null) {
    chips.push('gestureHint');
  }
  return chips.slice(0, MAX_CHIP_COUNT);
}
