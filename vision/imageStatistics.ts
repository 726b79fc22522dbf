import {
  BAND_HEIGHT_PX,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
  ROAD_TOP_ROW,
} from './band';
import {updateRainScore, type RainState} from './rainScore';
import type {ImageStatistics} from './types';

const SAMPLE_STEP_PX = 8;
const SATURATED_LUMA = 0.98;

/** Measures the road region only, so a white sky is not glare. */
export function computeImageStatistics(
  pixels: Float32Array,
  rainState: RainState,
): ImageStatistics {
  'worklet';
  const rowLength = BAND_WIDTH_PX * CHANNEL_COUNT;
  const step = SAMPLE_STEP_PX * CHANNEL_COUNT;
  let lumaSum = 0;
  let saturatedCount = 0;
  let sampleCount = 0;
  for (let row = ROAD_TOP_ROW; row < BAND_HEIGHT_PX; row += SAMPLE_STEP_PX) {
    const end = (row + 1) * rowLength;
    for (let offset = row * rowLength; offset < end; offset += step) {
      const luma =
        0.299 * pixels[offset] +
        0.587 * pixels[offset + 1] +
        0.114 * pixels[offset + 2];
      lumaSum += luma;
      saturatedCount += luma >= SATURATED_LUMA ? 1 : 0;
      sampleCount++;
    }
  }
  return {
    meanLuma: lumaSum / sampleCount,
    saturatedRatio: saturatedCount / sampleCount,
    rainScore: updateRainScore(rainState, pixels),
  };
}
