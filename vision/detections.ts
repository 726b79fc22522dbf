import {BAND_HEIGHT_PX, BAND_WIDTH_PX} from './band';
import {computeIou} from './box';
import type {Box, Detection, ModelOutputs} from './types';

/** The lowest score that continues a track. */
const MIN_DETECTION_SCORE = 0.35;
/** Cells below MIN_DETECTION_SCORE still refine the box of a stronger one. */
const MIN_CANDIDATE_SCORE = 0.3;
const MIN_SIZE_PX = 1;
const SUPPRESSION_IOU = 0.5;
const VOTING_IOU = 0.6;

export const STRIDES = [8, 16, 32];
/** Car, motorcycle, bus, train and truck. */
export const CLASS_COUNT = 5;
export const EDGE_COUNT = 4;
const CELL_COUNTS = STRIDES.map(
  stride => (BAND_WIDTH_PX / stride) * (BAND_HEIGHT_PX / stride),
);
export const CELL_COUNT = CELL_COUNTS.reduce((sum, count) => sum + count);

/** Returns the cell's box in band pixels, clipped to the band. */
function decodeBox(distances: Float32Array, cellIndex: number): Box {
  'worklet';
  let level = 0;
  let index = cellIndex;
  while (index >= CELL_COUNTS[level]) {
    index -= CELL_COUNTS[level];
    level++;
  }
  const stride = STRIDES[level];
  const columnCount = BAND_WIDTH_PX / stride;
  const x = ((index % columnCount) + 0.5) * stride;
  const y = (Math.floor(index / columnCount) + 0.5) * stride;
  const offset = cellIndex * EDGE_COUNT;
  return [
    Math.max(0, x - distances[offset]),
    Math.max(0, y - distances[offset + 1]),
    Math.min(BAND_WIDTH_PX, x + distances[offset + 2]),
    Math.min(BAND_HEIGHT_PX, y + distances[offset + 3]),
  ];
}

function classifyCell(
  scores: Float32Array,
  offset: number,
): Omit<Detection, 'box'> {
  'worklet';
  const car = scores[offset];
  const motorcycle = scores[offset + 1];
  const bus = scores[offset + 2];
  const train = scores[offset + 3];
  const truck = scores[offset + 4];
  // A truck's rear splits its score between classes, so they count by their L2 norm.
  const norm = Math.sqrt(car * car + bus * bus + train * train + truck * truck);
  const score = Math.min(1, norm);
  if (motorcycle > score) {
    return {label: 'motorcycle', score: Math.min(1, motorcycle)};
  }
  return {label: car >= Math.max(bus, train, truck) ? 'car' : 'truck', score};
}

function decodeCandidates({scores, distances}: ModelOutputs): Detection[] {
  'worklet';
  const classCount = CLASS_COUNT;
  const scoreCount = scores.length;
  const candidates: Detection[] = [];
  for (let offset = 0; offset < scoreCount; offset += classCount) {
    // The sum bounds the cell's score, and rules out most cells cheaply.
    const scoreSum =
      scores[offset] +
      scores[offset + 1] +
      scores[offset + 2] +
      scores[offset + 3] +
      scores[offset + 4];
    if (scoreSum < MIN_CANDIDATE_SCORE) {
      continue;
    }
    const {label, score} = classifyCell(scores, offset);
    if (score >= MIN_CANDIDATE_SCORE) {
      const box = decodeBox(distances, offset / classCount);
      if (box[2] - box[0] >= MIN_SIZE_PX && box[3] - box[1] >= MIN_SIZE_PX) {
        candidates.push({box, label, score});
      }
    }
  }
  return candidates;
}

/** Returns the mean of the boxes, weighted by squared score. */
function averageBoxes(voters: Detection[]): Box {
  'worklet';
  let left = 0;
  let top = 0;
  let right = 0;
  let bottom = 0;
  let total = 0;
  for (let index = 0; index < voters.length; index++) {
    const {box, score} = voters[index];
    const weight = score * score;
    left += weight * box[0];
    top += weight * box[1];
    right += weight * box[2];
    bottom += weight * box[3];
    total += weight;
  }
  return [left / total, top / total, right / total, bottom / total];
}

/** The best candidate of one vehicle, and the candidates that vote on its box. */
interface Cluster extends Detection {
  voters: Detection[];
}

/** Returns whether one of clusters suppresses candidate, which then votes if it is near enough. */
function joinCluster(clusters: Cluster[], candidate: Detection): boolean {
  'worklet';
  const left = candidate.box[0];
  const right = candidate.box[2];
  for (let index = 0; index < clusters.length; index++) {
    const {box} = clusters[index];
    if (box[0] >= right || box[2] <= left) {
      continue;
    }
    const iou = computeIou(box, candidate.box);
    if (iou > VOTING_IOU) {
      clusters[index].voters.push(candidate);
    }
    if (iou > SUPPRESSION_IOU) {
      return true;
    }
  }
  return false;
}

/** Non-maximum suppression across classes. */
function clusterCandidates(candidates: Detection[]): Cluster[] {
  'worklet';
  const clusters: Cluster[] = [];
  candidates.sort((a, b) => b.score - a.score);
  for (let index = 0; index < candidates.length; index++) {
    const candidate = candidates[index];
    if (
      !joinCluster(clusters, candidate) &&
      candidate.score >= MIN_DETECTION_SCORE
    ) {
      const {box, label, score} = candidate;
      clusters.push({box, label, score, voters: [candidate]});
    }
  }
  return clusters;
}

/** Returns one detection per vehicle, best first, in frame pixels and clipped to cropBox. */
export function decodeDetections(
  outputs: ModelOutputs,
  cropBox: Box,
): Detection[] {
  'worklet';
  const [left, top, right, bottom] = cropBox;
  const scaleX = (right - left) / BAND_WIDTH_PX;
  const scaleY = (bottom - top) / BAND_HEIGHT_PX;
  return clusterCandidates(decodeCandidates(outputs)).map(
    ({voters, label, score}) => {
      const box = averageBoxes(voters);
      return {
        box: [
          left + box[0] * scaleX,
          top + box[1] * scaleY,
          left + box[2] * scaleX,
          top + box[3] * scaleY,
        ],
        label,
        score,
      };
    },
  );
}
