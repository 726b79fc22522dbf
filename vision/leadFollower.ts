import {
  clipBox,
  computeIou,
  getBoxHeight,
  getBoxWidth,
  mapBox,
  transformBox,
} from './box';
import {samplePatch, type Patch} from './patch';
import {alignPatch, type PatchMatch} from './patchAlignment';
import {searchPatch} from './patchSearch';
import type {Band, Box, Detection, FrameInfo, LeadAlignment} from './types';

/** For following from one frame to the next. */
const COARSE_PATCH_SIZE = 16;
const COARSE_CRITERIA = {tolerance: 0.3, maxIterationCount: 3};
/** For measuring scale. It starts from the coarse result, so it needs fewer iterations. */
const FINE_PATCH_SIZE = 22;
const FINE_CRITERIA = {tolerance: 0.1, maxIterationCount: 2};
/** The outline says most about scale, so a patch reaches just past the box. */
const REGION_SCALE = 1.15;
/** Keeps a keyframe for 0.5 s, with 50 ms of jitter. */
const MAX_KEYFRAME_AGE_MS = 550;
const MAX_KEYFRAME_COUNT = 8;
const MIN_CORRELATION = 0.8;
/** The best of a search's many positions can exceed MIN_CORRELATION by chance, as on a wiper. */
const MIN_SEARCH_CORRELATION = 0.85;
/** A match this good cannot be a neighbouring optimum, so no search is needed. */
const CERTAIN_CORRELATION = 0.9;
/** A search that ends this near the first match, within about a sample, confirms it. */
const CONFIRMING_IOU = 0.75;
const MIN_LEAD_IOU = 0.3;

interface Keyframe {
  timestampMs: number;
  /** The lead's box and the patches' region, at timestampMs. */
  box: Box;
  region: Box;
  /** Where region was in the latest frame that the lead was followed to. */
  latestRegion: Box;
  coarsePatch: Patch;
  finePatch: Patch;
}

export interface LeadFollowerState {
  trackId: number | null;
  /** Oldest first. */
  keyframes: Keyframe[];
}

function createKeyframe(
  band: Band,
  box: Box,
  timestampMs: number,
): Keyframe | null {
  'worklet';
  const region = clipBox(transformBox(box, REGION_SCALE, 0, 0), band.cropBox);
  if (!(getBoxWidth(region) > 0 && getBoxHeight(region) > 0)) {
    return null;
  }
  const coarsePatch = samplePatch(band, region, COARSE_PATCH_SIZE);
  const finePatch = samplePatch(band, region, FINE_PATCH_SIZE);
  return coarsePatch && finePatch
    ? {timestampMs, box, region, latestRegion: region, coarsePatch, finePatch}
    : null;
}

function isMatch(match: PatchMatch | null): match is PatchMatch {
  'worklet';
  return match !== null && match.correlation > MIN_CORRELATION;
}

function findKeyframe(
  {coarsePatch, region}: Keyframe,
  band: Band,
): PatchMatch | null {
  'worklet';
  const match = alignPatch(coarsePatch, band, region, COARSE_CRITERIA);
  if (match !== null && match.correlation > CERTAIN_CORRELATION) {
    return match;
  }
  const foundRegion = searchPatch(coarsePatch, band, region);
  if (
    isMatch(match) &&
    computeIou(match.region, foundRegion) > CONFIRMING_IOU
  ) {
    return match;
  }
  const foundMatch = alignPatch(
    coarsePatch,
    band,
    foundRegion,
    COARSE_CRITERIA,
  );
  const minCorrelation = Math.max(
    MIN_SEARCH_CORRELATION,
    match?.correlation ?? 0,
  );
  return foundMatch !== null && foundMatch.correlation > minCorrelation
    ? foundMatch
    : match;
}

function findDetection(detections: Detection[], leadBox: Box): Box | null {
  'worklet';
  let bestBox: Box | null = null;
  let bestIou = MIN_LEAD_IOU;
  for (const {box} of detections) {
    const iou = computeIou(box, leadBox);
    if (iou > bestIou) {
      bestBox = box;
      bestIou = iou;
    }
  }
  return bestBox;
}

/** Follows the newest keyframe into band, then measures scale against the oldest. */
function alignKeyframes(
  keyframes: Keyframe[],
  band: Band,
  timestampMs: number,
): Omit<LeadAlignment, 'trackId'> | null {
  'worklet';
  const newest = keyframes[keyframes.length - 1];
  const motion = findKeyframe(newest, band);
  if (!isMatch(motion)) {
    return null;
  }
  for (const keyframe of keyframes) {
    const {latestRegion} = keyframe;
    keyframe.latestRegion = mapBox(latestRegion, newest.region, motion.region);
  }
  const [oldest] = keyframes;
  const refined = alignPatch(
    oldest.finePatch,
    band,
    oldest.latestRegion,
    FINE_CRITERIA,
  );
  const [reference, match] = isMatch(refined)
    ? [oldest, refined]
    : [newest, motion];
  return {
    box: mapBox(newest.box, newest.region, motion.region),
    scaleRatio: getBoxWidth(match.region) / getBoxWidth(reference.region),
    scaleSigma: match.scaleSigma,
    intervalMs: timestampMs - reference.timestampMs,
    correlation: match.correlation,
  };
}

/**
 * Follows config's lead through the frames, with or without detections, and
 * measures its change of scale. Returns null while it cannot.
 */
export function followLead(
  state: LeadFollowerState,
  {timestampMs, config: {leadBox, leadTrackId}}: FrameInfo,
  band: Band,
  detections: Detection[] | null,
): LeadAlignment | null {
  'worklet';
  // leadBox can be a frame or two old, so it may match any keyframe.
  const isSameLead =
    leadBox !== null &&
    leadTrackId === state.trackId &&
    state.keyframes.some(({box}) => computeIou(box, leadBox) > MIN_LEAD_IOU);
  const keyframes = state.keyframes.filter(keyframe => {
    const ageMs = timestampMs - keyframe.timestampMs;
    return isSameLead && ageMs > 0 && ageMs <= MAX_KEYFRAME_AGE_MS;
  });
  state.trackId = leadTrackId;
  state.keyframes = keyframes;
  if (leadBox === null || leadTrackId === null) {
    return null;
  }

  const alignment =
    keyframes.length > 0 ? alignKeyframes(keyframes, band, timestampMs) : null;
  // A detection resets the drift of the followed box.
  const box =
    findDetection(detections ?? [], alignment?.box ?? leadBox) ??
    alignment?.box;
  const keyframe = box && createKeyframe(band, box, timestampMs);
  if (keyframe) {
    const earlier = alignment ? keyframes : [];
    state.keyframes = [...earlier, keyframe].slice(-MAX_KEYFRAME_COUNT);
  } else if (alignment) {
    state.keyframes = [];
  }
  return alignment && {...alignment, trackId: leadTrackId};
}
