import {
  BAND_HEIGHT_PX,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
  GREEN_OFFSET,
} from './band';
import {getBoxHeight, getBoxWidth} from './box';
import type {Band, Box} from './types';

/** A patch whose standard deviation is below one 8-bit level holds only noise. */
export const MIN_CONTRAST = 1 / 255;

/** A square grid of brightness samples, row by row. */
export interface Patch {
  size: number;
  values: Float64Array;
  mean: number;
  /** The standard deviation of values. */
  contrast: number;
}

interface Axis {
  /** Of the pixel before each sample, in the band's values. */
  offsets: number[];
  /** Of the pixel after each sample. */
  weights: number[];
}

/** Spreads sampleCount samples over lengthPx band pixels, repeating the band's edge. */
function computeAxis(
  startPx: number,
  lengthPx: number,
  sampleCount: number,
  pixelCount: number,
  pixelStride: number,
): Axis {
  'worklet';
  const offsets: number[] = [];
  const weights: number[] = [];
  const spacingPx = lengthPx / sampleCount;
  const firstPosition = startPx + spacingPx / 2 - 0.5;
  const lastPixelIndex = pixelCount - 1;
  for (let index = 0; index < sampleCount; index++) {
    const position = firstPosition + index * spacingPx;
    if (position >= lastPixelIndex) {
      offsets[index] = (lastPixelIndex - 1) * pixelStride;
      weights[index] = 1;
    } else if (position > 0) {
      const pixelIndex = Math.floor(position);
      offsets[index] = pixelIndex * pixelStride;
      weights[index] = position - pixelIndex;
    } else {
      offsets[index] = 0;
      weights[index] = 0;
    }
  }
  return {offsets, weights};
}

/** Samples region, in frame pixels, bilinearly. Returns null when it has no contrast. */
export function samplePatch(
  {pixels, cropBox}: Band,
  region: Box,
  size: number,
): Patch | null {
  'worklet';
  const right = CHANNEL_COUNT;
  const down = BAND_WIDTH_PX * CHANNEL_COUNT;
  const downRight = down + right;
  const scaleX = BAND_WIDTH_PX / getBoxWidth(cropBox);
  const scaleY = BAND_HEIGHT_PX / getBoxHeight(cropBox);
  const {offsets, weights} = computeAxis(
    (region[0] - cropBox[0]) * scaleX,
    getBoxWidth(region) * scaleX,
    size,
    BAND_WIDTH_PX,
    right,
  );
  const rows = computeAxis(
    (region[1] - cropBox[1]) * scaleY,
    getBoxHeight(region) * scaleY,
    size,
    BAND_HEIGHT_PX,
    down,
  );
  const sampleCount = size * size;
  const values = new Float64Array(sampleCount);
  let index = 0;
  let sum = 0;
  let squareSum = 0;
  for (let row = 0; row < size; row++) {
    const rowOffset = rows.offsets[row] + GREEN_OFFSET;
    const rowWeight = rows.weights[row];
    for (let column = 0; column < size; column++) {
      const offset = rowOffset + offsets[column];
      const weight = weights[column];
      const upperLeft = pixels[offset];
      const lowerLeft = pixels[offset + down];
      const upper = upperLeft + weight * (pixels[offset + right] - upperLeft);
      const lower =
        lowerLeft + weight * (pixels[offset + downRight] - lowerLeft);
      const value = upper + rowWeight * (lower - upper);
      values[index++] = value;
      sum += value;
      squareSum += value * value;
    }
  }

  const mean = sum / sampleCount;
  const contrast = Math.sqrt(squareSum / sampleCount - mean * mean);
  return contrast >= MIN_CONTRAST ? {size, values, mean, contrast} : null;
}
