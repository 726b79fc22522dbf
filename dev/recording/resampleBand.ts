import {clamp} from '../../monitor/math';
import {
  BAND_HEIGHT_PX,
  BAND_VALUE_COUNT,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
} from '../../vision/band';
import type {Box, CameraIntrinsics} from '../../vision/types';

/** A phone's main lens. The detector loses distant vehicles in a wider band. */
const MAX_FIELD_OF_VIEW_DEG = 67;
const MAX_CHANNEL_VALUE = 255;

/** Interleaved 8-bit RGB or RGBA. */
export interface DecodedImage {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
  channelCount: number;
}

interface Tap {
  lowIndex: number;
  highIndex: number;
  highWeight: number;
}

/** Returns the width of the centred part of the frame that a phone would see. */
export function computeSourceWidth(camera: CameraIntrinsics): number {
  const halfAngleRad = (MAX_FIELD_OF_VIEW_DEG * Math.PI) / 360;
  return Math.min(
    camera.widthPx,
    2 * camera.focalLengthPx * Math.tan(halfAngleRad),
  );
}

/** Returns the two source pixels of each of tapCount samples, repeating the image's edge. */
function computeTaps(
  startPx: number,
  endPx: number,
  tapCount: number,
  pixelCount: number,
): Tap[] {
  return Array.from({length: tapCount}, (_, index) => {
    const center = startPx + ((index + 0.5) * (endPx - startPx)) / tapCount;
    const position = clamp(center - 0.5, 0, pixelCount - 1);
    return {
      lowIndex: Math.floor(position),
      highIndex: Math.ceil(position),
      highWeight: position % 1,
    };
  });
}

/** Resamples cropBox of image bilinearly into the band, as the phone's GPU resizer does. */
export function resampleBand(
  {data, width, height, channelCount}: DecodedImage,
  [left, top, right, bottom]: Box,
): Float32Array<ArrayBuffer> {
  const columns = computeTaps(left, right, BAND_WIDTH_PX, width);
  const rows = computeTaps(top, bottom, BAND_HEIGHT_PX, height);
  const bandChannelCount = CHANNEL_COUNT;
  const pixels = new Float32Array(BAND_VALUE_COUNT);
  let outputOffset = 0;
  for (const row of rows) {
    const upperOffset = row.lowIndex * width * channelCount;
    const lowerOffset = row.highIndex * width * channelCount;
    for (const {lowIndex, highIndex, highWeight} of columns) {
      for (let channel = 0; channel < bandChannelCount; channel++) {
        const low = lowIndex * channelCount + channel;
        const high = highIndex * channelCount + channel;
        const upper =
          data[upperOffset + low] * (1 - highWeight) +
          data[upperOffset + high] * highWeight;
        const lower =
          data[lowerOffset + low] * (1 - highWeight) +
          data[lowerOffset + high] * highWeight;
        pixels[outputOffset++] =
          (upper + row.highWeight * (lower - upper)) / MAX_CHANNEL_VALUE;
      }
    }
  }
  return pixels;
}
