import {getBoxWidth} from '../vision/box';
import type {Detection, FrameObservation, LeadAlignment} from '../vision/types';
import {findVisiblePart} from './cameraGeometry';
import type {RoadView} from './cameraGeometry';
import {matchDetections} from './detectionMatcher';
import {applyAlignment, applyDetection, createTrack} from './track';
import type {Track} from './track';
import {predictTrack} from './trackPrediction';
import type {FrameStep} from './trackPrediction';

const MIN_START_SCORE = 0.5;
/** A near vehicle scores low, so a box of this share of the crop's width starts a track at any score. */
const NEAR_BOX_WIDTH_RATIO = 0.11;
/** A box seen for fewer frames may be a shadow. */
const MIN_DETECTION_COUNT = 3;
/** A track coasts through missed detections for this long. */
const MAX_UNSEEN_MS = 650;
/** Alignment alone keeps a track for this long. */
const MAX_UNDETECTED_MS = 1500;
/** An alignment that claims a larger change of size is faulty. */
const MAX_SCALE_RATIO = 3;

export interface Tracker {
  /** Returns the confirmed tracks. */
  update(
    observation: FrameObservation,
    view: RoadView,
    step: FrameStep,
  ): Track[];
}

function clipDetections(detections: Detection[], view: RoadView): Detection[] {
  return detections.flatMap(detection => {
    const box = findVisiblePart(detection.box, view);
    return box !== null && Number.isFinite(detection.score)
      ? [{...detection, box}]
      : [];
  });
}

function isAlignmentValid(alignment: LeadAlignment, view: RoadView): boolean {
  return (
    findVisiblePart(alignment.box, view) !== null &&
    alignment.intervalMs >= 1 &&
    Number.isFinite(alignment.intervalMs) &&
    Math.abs(alignment.scaleSigma) < Math.log(MAX_SCALE_RATIO) &&
    Math.abs(Math.log(alignment.scaleRatio)) < Math.log(MAX_SCALE_RATIO)
  );
}

function canStartTrack({box, score}: Detection, view: RoadView): boolean {
  return (
    score >= MIN_START_SCORE ||
    getBoxWidth(box) >= NEAR_BOX_WIDTH_RATIO * getBoxWidth(view.visibleBox)
  );
}

function isCurrent(track: Track, timestampMs: number): boolean {
  return (
    timestampMs >= track.lastSeenMs &&
    timestampMs - track.lastSeenMs <= MAX_UNSEEN_MS &&
    timestampMs - track.lastDetectedMs <= MAX_UNDETECTED_MS
  );
}

export function createTracker(): Tracker {
  let tracks: Track[] = [];
  let nextTrackId = 1;

  function addDetections(
    detections: Detection[],
    view: RoadView,
    timestampMs: number,
  ): void {
    const matches = matchDetections(tracks, detections);
    for (const detection of detections) {
      const track = matches.get(detection);
      if (track !== undefined) {
        applyDetection(track, detection, view, timestampMs);
      } else if (canStartTrack(detection, view)) {
        tracks.push(createTrack(nextTrackId++, detection, view, timestampMs));
      }
    }
  }

  return {
    update({timestampMs, detections, leadAlignment}, view, step) {
      tracks = tracks.filter(track => isCurrent(track, timestampMs));
      for (const track of tracks) {
        predictTrack(track, view, step);
        if (
          leadAlignment?.trackId === track.id &&
          isAlignmentValid(leadAlignment, view)
        ) {
          applyAlignment(track, leadAlignment, timestampMs);
        }
      }
      tracks = tracks.filter(
        track => findVisiblePart(track.box, view) !== null,
      );
      if (detections !== null) {
        addDetections(clipDetections(detections, view), view, timestampMs);
      }
      return tracks.filter(
        track => track.detectionCount >= MIN_DETECTION_COUNT,
      );
    },
  };
}
