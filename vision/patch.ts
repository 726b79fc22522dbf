import {BAND_HEIGHT_PX, BAND_WIDTH_PX, CHANNEL_COUNT} from './band';
import {getBoxHeight, getBoxWidth} from './box';
import type {Band, Box} from './types';

export const PATCH_SIZE = 24;
/** Green carries most of the luma, at a third of the reads. */
const GREEN_OFFSET = 1;

/** Returns PATCH_SIZE sample positions between two edges, as pixel indices below pixelCount - 1. */
function computeSamplePositions(
  startPx: number,
  lengthPx: number,
  pixelCount: number,
): number[] {
  'worklet';
  const positions: number[] = [];
  for (let index = 0; index < PATCH_SIZE; index++) {
    const position = startPx + ((index + 0.5) * lengthPx) / PATCH_SIZE - 0.5;
    positions.push(Math.min(Math.max(position, 0), pixelCount - 1.001));
  }
  return positions;
}

/** Samples region, in frame pixels, bilinearly on a PATCH_SIZE square grid. */
export function samplePatch(
  {pixels, cropBox}: Band,
  region: Box,
): Float64Array {
  'worklet';
  const size = PATCH_SIZE;
  const right = CHANNEL_COUNT;
  const down = BAND_WIDTH_PX * CHANNEL_COUNT;
  const scaleX = BAND_WIDTH_PX / getBoxWidth(cropBox);
  const scaleY = BAND_HEIGHT_PX / getBoxHeight(cropBox);
  const xs = computeSamplePositions(
    (region[0] - cropBox[0]) * scaleX,
    getBoxWidth(region) * scaleX,
    BAND_WIDTH_PX,
  );
  const ys = computeSamplePositions(
    (region[1] - cropBox[1]) * scaleY,
    getBoxHeight(region) * scaleY,
    BAND_HEIGHT_PX,
  );
  const columnOffsets = xs.map(x => Math.floor(x) * right + GREEN_OFFSET);
  const columnWeights = xs.map(x => x % 1);
  const patch = new Float64Array(size * size);
  for (let row = 0; row < size; row++) {
    const rowOffset = Math.floor(ys[row]) * down;
    const rowWeight = ys[row] % 1;
    for (let column = 0; column < size; column++) {
      const offset = rowOffset + columnOffsets[column];
      const weight = columnWeights[column];
      const upperLeft = pixels[offset];
      const lowerLeft = pixels[offset + down];
      const upper = upperLeft + weight * (pixels[offset + right] - upperLeft);
      const lower =
        lowerLeft + weight * (pixels[offset + down + right] - lowerLeft);
      patch[row * size + column] = upper + rowWeight * (lower - upper);
    }
  }
  return patch;
}
