import {toRadians} from './math';
import {getRange, getScale} from './track';
import type {Track} from './track';

const ENTRY_HALF_WIDTH_M = 1.5;
const EXIT_HALF_WIDTH_M = 2.1;
const MIN_CURVATURE_SPEED_MPS = 3;
const ONCOMING_SPEED_RATIO = 1.25;
const ONCOMING_MARGIN_MPS = 2;

export interface OwnPath {
  speedMps: number | null;
  /** Positive to the left. */
  yawRateDegPerS: number;
}

export interface LeadSelector {
  selectLead(tracks: Track[], path: OwnPath): Track | null;
}

/** Returns the offset from the centre of the own lane, which bends with the yaw rate. */
export function computeLaneOffset(track: Track, path: OwnPath): number {
  const speedMps = Math.max(path.speedMps ?? 20, MIN_CURVATURE_SPEED_MPS);
  const curvaturePerM = toRadians(path.yawRateDegPerS) / speedMps;
  return (
    track.lateral.positionM * getScale(track) +
    (curvaturePerM * getRange(track) ** 2) / 2
  );
}

function isOncoming(track: Track, {speedMps}: OwnPath): boolean {
  const closingMps =
    (-track.range.velocityMps - Math.sqrt(track.range.velocityVariance)) *
    getScale(track);
  return (
    speedMps !== null &&
    closingMps > ONCOMING_SPEED_RATIO * speedMps + ONCOMING_MARGIN_MPS
  );
}

export function createLeadSelector(): LeadSelector {
  let inLaneIds = new Set<number>();

  return {
    selectLead(tracks, path) {
      const inLaneTracks = tracks
        .filter(
          track =>
            !isOncoming(track, path) &&
            Math.abs(computeLaneOffset(track, path)) <
              (inLaneIds.has(track.id)
                ? EXIT_HALF_WIDTH_M
                : ENTRY_HALF_WIDTH_M),
        )
        .sort((first, second) => getRange(first) - getRange(second));
      inLaneIds = new Set(inLaneTracks.map(track => track.id));
      return inLaneTracks[0] ?? null;
    },
  };
}
