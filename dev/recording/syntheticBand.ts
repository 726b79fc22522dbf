// Bands and model outputs with known content, for tests and benchmarks. Boxes are in band pixels.
import {
  BAND_HEIGHT_PX,
  BAND_VALUE_COUNT,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
} from '../../vision/band';
import {clipBox, getBoxHeight, getBoxWidth} from '../../vision/box';
import {
  CELL_COUNT,
  CLASS_COUNT,
  EDGE_COUNT,
  STRIDES,
} from '../../vision/detections';
import type {Box, ModelOutputs} from '../../vision/types';

export const BAND_BOX: Box = [0, 0, BAND_WIDTH_PX, BAND_HEIGHT_PX];
export const ROAD_LUMA = 0.5;

const CAR_SCORES = [0.8, 0, 0, 0, 0];
/** The detector reports a vehicle from a block of about 3x3 cells. */
const CELL_RADIUS = 1;

export function createBand(luma = ROAD_LUMA): Float32Array {
  return new Float32Array(BAND_VALUE_COUNT).fill(luma);
}

/** Sets each pixel in box to the grey that getLuma returns for its centre. */
export function paintBox(
  pixels: Float32Array,
  box: Box,
  getLuma: (x: number, y: number) => number,
): void {
  const [left, top, right, bottom] = clipBox(box, BAND_BOX);
  const firstColumn = Math.floor(left);
  for (let row = Math.floor(top); row < bottom; row++) {
    let offset = (row * BAND_WIDTH_PX + firstColumn) * CHANNEL_COUNT;
    for (let column = firstColumn; column < right; column++) {
      const luma = getLuma(column + 0.5, row + 0.5);
      pixels[offset++] = luma;
      pixels[offset++] = luma;
      pixels[offset++] = luma;
    }
  }
}

/** Paints a texture that moves and scales with box, and fades into the road at its edges. */
export function paintVehicle(pixels: Float32Array, box: Box): void {
  const widthPx = getBoxWidth(box);
  const heightPx = getBoxHeight(box);
  paintBox(pixels, box, (x, y) => {
    const u = (x - box[0]) / widthPx;
    const v = (y - box[1]) / heightPx;
    const opacity = Math.max(0, Math.min(1, 8 * Math.min(u, 1 - u, v, 1 - v)));
    const texture = Math.cos(11 * u * u) * Math.sin(9 * v);
    return ROAD_LUMA + opacity * (0.2 * texture - 0.2);
  });
}

export function createModelOutputs(): ModelOutputs {
  return {
    scores: new Float32Array(CELL_COUNT * CLASS_COUNT),
    distances: new Float32Array(CELL_COUNT * EDGE_COUNT),
  };
}

/** Makes the finest cells around box's centre report it. classScores is in the model's order. */
export function encodeDetection(
  {scores, distances}: ModelOutputs,
  [left, top, right, bottom]: Box,
  classScores: number[] = CAR_SCORES,
): void {
  const [stride] = STRIDES;
  const centerColumn = Math.floor((left + right) / 2 / stride);
  const centerRow = Math.floor((top + bottom) / 2 / stride);
  const columnCount = BAND_WIDTH_PX / stride;
  const [firstColumn, firstRow, lastColumn, lastRow] = clipBox(
    [
      centerColumn - CELL_RADIUS,
      centerRow - CELL_RADIUS,
      centerColumn + CELL_RADIUS,
      centerRow + CELL_RADIUS,
    ],
    [0, 0, columnCount - 1, BAND_HEIGHT_PX / stride - 1],
  );
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++) {
      const cellIndex = row * columnCount + column;
      const x = (column + 0.5) * stride;
      const y = (row + 0.5) * stride;
      const edges = [x - left, y - top, right - x, bottom - y];
      scores.set(classScores, cellIndex * CLASS_COUNT);
      distances.set(edges, cellIndex * EDGE_COUNT);
    }
  }
}
