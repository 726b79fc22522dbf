import {
  computeIou,
  getBoxHeight,
  getBoxWidth,
  transformBox,
} from '../vision/box';
import type {Box, Detection} from '../vision/types';
import type {Track} from './track';

const MIN_MATCH_IOU = 0.25;
/** A box that differs by more in both dimensions is the next vehicle in a row. */
const MAX_SIZE_RATIO = 1.3;

function isSimilarSize(first: Box, second: Box): boolean {
  const widthRatio = getBoxWidth(first) / getBoxWidth(second);
  const heightRatio = getBoxHeight(first) / getBoxHeight(second);
  return (
    Math.min(widthRatio, heightRatio) <= MAX_SIZE_RATIO &&
    Math.max(widthRatio, heightRatio) >= 1 / MAX_SIZE_RATIO
  );
}

/** Braking tilts the pitch reading without moving the image, so a box may also match without that shift. */
function computeOverlap({box, pitchShiftPx}: Track, detectedBox: Box): number {
  return isSimilarSize(box, detectedBox)
    ? Math.max(
        computeIou(box, detectedBox),
        computeIou(transformBox(box, 1, 0, -pitchShiftPx), detectedBox),
      )
    : 0;
}

/** Returns the track of each detection that has one. Pairs greedily, by descending overlap. */
export function matchDetections(
  tracks: Track[],
  detections: Detection[],
): Map<Detection, Track> {
  const pairs: {track: Track; detection: Detection; iou: number}[] = [];
  for (const track of tracks) {
    const [left, , right] = track.box;
    for (const detection of detections) {
      const {box} = detection;
      const isAside = box[0] >= right || box[2] <= left;
      const iou = isAside ? 0 : computeOverlap(track, box);
      if (iou >= MIN_MATCH_IOU) {
        pairs.push({track, detection, iou});
      }
    }
  }
  pairs.sort((first, second) => second.iou - first.iou);

  const matches = new Map<Detection, Track>();
  const matchedTracks = new Set<Track>();
  for (const {track, detection} of pairs) {
    if (!matches.has(detection) && !matchedTracks.has(track)) {
      matches.set(detection, track);
      matchedTracks.add(track);
    }
  }
  return matches;
}
