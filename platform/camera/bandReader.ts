import type {RawPixelData} from 'react-native-nitro-image';
import {HybridFrameConverter, type Frame} from 'react-native-vision-camera';
import {
  createResizer,
  isResizerAvailable,
  type Resizer,
} from 'react-native-vision-camera-resizer';
import type {Size} from '../../helpers/frameProjection';
import {
  BAND_VALUE_COUNT,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
} from '../../vision/band';
import {computeCoverScale, FRAME_SIZE} from './frameGeometry';

const RESIZED_SIZE: Size = {
  width: BAND_WIDTH_PX,
  height: (BAND_WIDTH_PX * FRAME_SIZE.height) / FRAME_SIZE.width,
};
const ROW_BYTE_COUNT =
  BAND_WIDTH_PX * CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;

/** The band of one upright frame. `pixels` is valid until `dispose`. */
export interface Band {
  pixels: Float32Array;
  dispose(): void;
}

/** Resolves to null on a phone whose GPU cannot run the resizer. */
export async function createGpuResizer(): Promise<Resizer | null> {
  if (!isResizerAvailable()) {
    return null;
  }
  return createResizer({
    ...RESIZED_SIZE,
    channelOrder: 'rgb',
    dataType: 'float32',
    pixelLayout: 'interleaved',
    scaleMode: 'cover',
  }).catch(() => null);
}

/** Returns a view of the resizer's output buffer, without a copy. */
export function readBandOnGpu(
  frame: Frame,
  topRow: number,
  resizer: Resizer,
): Band {
  'worklet';
  const resizedFrame = resizer.resize(frame);
  const dispose = () => resizedFrame.dispose();
  try {
    const pixels = new Float32Array(
      resizedFrame.getPixelBuffer(),
      topRow * ROW_BYTE_COUNT,
      BAND_VALUE_COUNT,
    );
    return {pixels, dispose};
  } catch (error) {
    dispose();
    throw error;
  }
}

/** Converts the band's rows of a 32-bit image that covers RESIZED_SIZE to RGB in 0..1. */
function convertBand(
  {buffer, width, height, pixelFormat}: RawPixelData,
  topRow: number,
  output: Float32Array,
): void {
  'worklet';
  if (pixelFormat.length !== 4) {
    throw new Error(`Expected a 32-bit pixelFormat, received ${pixelFormat}`);
  }
  const bytes = new Uint8Array(buffer);
  const redOffset = pixelFormat.indexOf('R');
  const greenOffset = pixelFormat.indexOf('G');
  const blueOffset = pixelFormat.indexOf('B');
  const firstColumn = Math.floor((width - RESIZED_SIZE.width) / 2);
  let row = Math.floor((height - RESIZED_SIZE.height) / 2) + topRow;
  for (let outputIndex = 0; outputIndex < BAND_VALUE_COUNT; row++) {
    const rowStart = (row * width + firstColumn) * 4;
    const rowEnd = rowStart + BAND_WIDTH_PX * 4;
    for (let byteIndex = rowStart; byteIndex < rowEnd; byteIndex += 4) {
      output[outputIndex++] = bytes[byteIndex + redOffset] / 255;
      output[outputIndex++] = bytes[byteIndex + greenOffset] / 255;
      output[outputIndex++] = bytes[byteIndex + blueOffset] / 255;
    }
  }
}

/** Resamples natively and writes the band to `output`. */
export function readBandOnCpu(
  frame: Frame,
  topRow: number,
  output: Float32Array,
): Band {
  'worklet';
  const image = HybridFrameConverter.convertFrameToImage(frame);
  try {
    const scale = computeCoverScale(image, RESIZED_SIZE);
    const resizedImage = image.resize(
      Math.round(image.width * scale),
      Math.round(image.height * scale),
    );
    try {
      convertBand(resizedImage.toRawPixelData(), topRow, output);
    } finally {
      resizedImage.dispose();
    }
  } finally {
    image.dispose();
  }
  return {pixels: output, dispose: () => {}};
}
