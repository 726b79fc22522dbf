import {
  BAND_HEIGHT_PX,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
  GREEN_OFFSET,
} from './band';
import {getBoxHeight, getBoxWidth} from './box';
import type {Band, Box} from './types';

/** A patch whose standard deviation is below one 8-bit level holds only noise. */
const MIN_CONTRAST = 1 / 255;

/** A square grid of brightness samples, row by row, with zero mean and unit variance. */
export interface Patch {
  size: number;
  values: Float64Array;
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
  const axis: Axis = {offsets: [], weights: []};
  for (let index = 0; index < sampleCount; index++) {
    const center = startPx + ((index + 0.5) * lengthPx) / sampleCount;
    const position = Math.min(Math.max(center - 0.5, 0), pixelCount - 1);
    const pixelIndex = Math.min(Math.floor(position), pixelCount - 2);
    axis.offsets.push(pixelIndex * pixelStride);
    axis.weights.push(position - pixelIndex);
  }
  return axis;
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
        lowerLeft + weight * (pixels[offset + down + right] - lowerLeft);
      const value = upper + rowWeight * (lower - upper);
      values[row * size + column] = value;
      sum += value;
      squareSum += value * value;
    }
  }

  const mean = sum / sampleCount;
  const contrast = Math.sqrt(squareSum / sampleCount - mean * mean);
  if (!(contrast >= MIN_CONTRAST)) {
    return null;
  }
  for (let index = 0; index < sampleCount; index++) {
    values[index] = (values[index] - mean) / contrast;
  }
  return {size, values};
}
