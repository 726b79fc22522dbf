import {isWidthClipped} from './cameraGeometry';
import type {LanePosition} from './lanePosition';
import {toRadians} from './math';
import {getClosingRate, getRange, getScale} from './track';
import type {Track} from './track';

/** The exit is wider than the entry, so a vehicle near the lane's edge does not flicker. */
const ENTRY_HALF_WIDTH_M = 1.5;
const EXIT_HALF_WIDTH_M = 2.1;
/** The present yaw rate does not predict the path through more of a turn than this. */
const MAX_ENTRY_TURN_RAD = toRadians(20);
const MIN_CROSSING_SPEED_MPS = 3;
/** An oncoming vehicle closes faster than a stopped one would, by more than size and speed errors explain. */
const ONCOMING_SPEED_RATIO = 1.25;
const ONCOMING_MARGIN_MPS = 2;

export interface LocatedTrack {
  track: Track;
  position: LanePosition;
}

export interface InLaneTrack extends LocatedTrack {
  inLaneDurationMs: number;
}

export interface LeadSelector {
  /** Returns the nearest track in the own lane. */
  selectLead(
    candidates: LocatedTrack[],
    speedMps: number | null,
    timestampMs: number,
  ): InLaneTrack | null;
}

function isOncoming(track: Track, speedMps: number | null): boolean {
  const {value, variance} = getClosingRate(track);
  return (
    speedMps !== null &&
    value - Math.sqrt(variance) >
      ONCOMING_SPEED_RATIO * speedMps + ONCOMING_MARGIN_MPS
  );
}

function isCrossing({track, position}: LocatedTrack): boolean {
  const lateralMps = track.lateral.velocityMps * getScale(track);
  return (
    !position.isDrivingAway && Math.abs(lateralMps) >= MIN_CROSSING_SPEED_MPS
  );
}

/** A vehicle that does not drive away may be parked beside the lane, so the doubt counts against it. */
function computeEntryHalfWidth(position: LanePosition): number {
  return (
    ENTRY_HALF_WIDTH_M - (position.isDrivingAway ? 0 : position.steeringErrorM)
  );
}

function canEnterLane(candidate: LocatedTrack): boolean {
  const {track, position} = candidate;
  return (
    Math.abs(position.offsetM) < computeEntryHalfWidth(position) &&
    Math.abs(position.turnRad) < MAX_ENTRY_TURN_RAD &&
    // A box at the frame's side is a vehicle alongside, whose range is a guess.
    !isWidthClipped(track.levelBox) &&
    !isCrossing(candidate)
  );
}

export function createLeadSelector(): LeadSelector {
  /** By track id. */
  let entryTimesMs = new Map<number, number>();

  function isInLane(candidate: LocatedTrack): boolean {
    return entryTimesMs.has(candidate.track.id)
      ? Math.abs(candidate.position.offsetM) < EXIT_HALF_WIDTH_M
      : canEnterLane(candidate);
  }

  return {
    selectLead(candidates, speedMps, timestampMs) {
      const inLaneTracks = candidates
        .filter(
          candidate =>
            isInLane(candidate) && !isOncoming(candidate.track, speedMps),
        )
        .map(candidate => ({
          ...candidate,
          inLaneDurationMs:
            timestampMs - (entryTimesMs.get(candidate.track.id) ?? timestampMs),
        }))
        .sort(
          (first, second) => getRange(first.track) - getRange(second.track),
        );
      entryTimesMs = new Map(
        inLaneTracks.map(({track, inLaneDurationMs}) => [
          track.id,
          timestampMs - inLaneDurationMs,
        ]),
      );
      return inLaneTracks[0] ?? null;
    },
  };
}
