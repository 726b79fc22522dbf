import type {Box} from './types';

export function getBoxWidth(box: Box): number {
  'worklet';
  return box[2] - box[0];
}

export function getBoxHeight(box: Box): number {
  'worklet';
  return box[3] - box[1];
}

/** Returns intersection over union, in 0..1; 0 when either box is empty or has a NaN edge. */
export function computeIou(a: Box, b: Box): number {
  'worklet';
  const width = Math.min(a[2], b[2]) - Math.max(a[0], b[0]);
  if (!(width > 0)) {
    return 0;
  }
  const height = Math.min(a[3], b[3]) - Math.max(a[1], b[1]);
  const intersection = width * height;
  const union =
    (a[2] - a[0]) * (a[3] - a[1]) +
    (b[2] - b[0]) * (b[3] - b[1]) -
    intersection;
  return intersection > 0 && union > 0 ? intersection / union : 0;
}
