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

/** Scales box about its centre, then shifts it. */
export function transformBox(
  box: Box,
  scale: number,
  shiftXPx: number,
  shiftYPx: number,
): Box {
  'worklet';
  const centerX = (box[0] + box[2]) / 2 + shiftXPx;
  const centerY = (box[1] + box[3]) / 2 + shiftYPx;
  const halfWidth = (scale * (box[2] - box[0])) / 2;
  const halfHeight = (scale * (box[3] - box[1])) / 2;
  return [
    centerX - halfWidth,
    centerY - halfHeight,
    centerX + halfWidth,
    centerY + halfHeight,
  ];
}

/** Applies to box the shift and scale that map `from` onto `to`. */
export function mapBox(box: Box, from: Box, to: Box): Box {
  'worklet';
  const scaleX = getBoxWidth(to) / getBoxWidth(from);
  const scaleY = getBoxHeight(to) / getBoxHeight(from);
  return [
    to[0] + (box[0] - from[0]) * scaleX,
    to[1] + (box[1] - from[1]) * scaleY,
    to[0] + (box[2] - from[0]) * scaleX,
    to[1] + (box[3] - from[1]) * scaleY,
  ];
}

/** The result's width or height is not positive when box lies outside bounds. */
export function clipBox(box: Box, bounds: Box): Box {
  'worklet';
  return [
    Math.max(box[0], bounds[0]),
    Math.max(box[1], bounds[1]),
    Math.min(box[2], bounds[2]),
    Math.min(box[3], bounds[3]),
  ];
}
