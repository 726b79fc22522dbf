import {
  BAND_HEIGHT_PX,
  BAND_WIDTH_PX,
  CHANNEL_COUNT,
  GREEN_OFFSET,
  ROAD_TOP_ROW,
} from './band';

/** A drop's highlight is smaller than this ring around it. */
const RING_RADIUS_X_PX = 3;
const RING_RADIUS_Y_PX = 2;
/** Above sensor and compression noise. */
const MIN_HIGHLIGHT_CONTRAST = 0.04;
const SAMPLE_STEP_PX = 2;
const TILE_COLUMN_COUNT = 20;
const TILE_ROW_COUNT = 4;

const ROW_LENGTH = BAND_WIDTH_PX * CHANNEL_COUNT;
const TILE_WIDTH_PX = Math.floor(
  (BAND_WIDTH_PX - 2 * RING_RADIUS_X_PX) / TILE_COLUMN_COUNT,
);
const TILE_HEIGHT_PX = Math.floor(
  (BAND_HEIGHT_PX - ROAD_TOP_ROW - RING_RADIUS_Y_PX) / TILE_ROW_COUNT,
);
const RING_OFFSETS = [
  [-RING_RADIUS_X_PX, 0],
  [RING_RADIUS_X_PX, 0],
  [0, -RING_RADIUS_Y_PX],
  [0, RING_RADIUS_Y_PX],
  [-RING_RADIUS_Y_PX, -RING_RADIUS_Y_PX],
  [RING_RADIUS_Y_PX, -RING_RADIUS_Y_PX],
  [-RING_RADIUS_Y_PX, RING_RADIUS_Y_PX],
  [RING_RADIUS_Y_PX, RING_RADIUS_Y_PX],
].map(([x, y]) => y * ROW_LENGTH + x * CHANNEL_COUNT);

export interface RainState {
  /** The number of tiles with a highlight. */
  countsByTileRow: number[];
  nextTileRow: number;
}

/** A highlight exceeds its whole ring by more than the ring varies, which edges and foliage do not. */
function isHighlight(pixels: Float32Array, offset: number): boolean {
  'worklet';
  const center = pixels[offset];
  let ringMin = center;
  let ringMax = 0;
  for (let index = 0; index < RING_OFFSETS.length; index++) {
    const value = pixels[offset + RING_OFFSETS[index]];
    if (center - value < MIN_HIGHLIGHT_CONTRAST) {
      return false;
    }
    ringMin = value < ringMin ? value : ringMin;
    ringMax = value > ringMax ? value : ringMax;
  }
  return center - ringMax >= ringMax - ringMin;
}

function hasHighlight(
  pixels: Float32Array,
  leftPx: number,
  topPx: number,
): boolean {
  'worklet';
  const step = SAMPLE_STEP_PX * CHANNEL_COUNT;
  const [left, right] = RING_OFFSETS;
  const minContrast = MIN_HIGHLIGHT_CONTRAST;
  for (let row = topPx; row < topPx + TILE_HEIGHT_PX; row += SAMPLE_STEP_PX) {
    const start = row * ROW_LENGTH + leftPx * CHANNEL_COUNT + GREEN_OFFSET;
    const end = start + TILE_WIDTH_PX * CHANNEL_COUNT;
    for (let offset = start; offset < end; offset += step) {
      // Most samples fail on their row, which saves the call.
      const ringLimit = pixels[offset] - minContrast;
      if (
        pixels[offset + left] <= ringLimit &&
        pixels[offset + right] <= ringLimit &&
        isHighlight(pixels, offset)
      ) {
        return true;
      }
    }
  }
  return false;
}

function countHighlightTiles(pixels: Float32Array, tileRow: number): number {
  'worklet';
  const topPx = ROAD_TOP_ROW + tileRow * TILE_HEIGHT_PX;
  let count = 0;
  for (let column = 0; column < TILE_COLUMN_COUNT; column++) {
    const leftPx = RING_RADIUS_X_PX + column * TILE_WIDTH_PX;
    count += hasHighlight(pixels, leftPx, topPx) ? 1 : 0;
  }
  return count;
}

/**
 * Returns the share of the road region's tiles that hold a small, isolated
 * highlight. Each drop on the windscreen is a lens that shows the sky, and
 * drops cover the whole view, while a dry scene's highlights cluster on a few
 * objects. Drops stay for many frames, so after the first frame only one row
 * of tiles is examined again.
 */
export function updateRainScore(
  state: RainState,
  pixels: Float32Array,
): number {
  'worklet';
  let total = 0;
  for (let row = 0; row < TILE_ROW_COUNT; row++) {
    if (row === state.nextTileRow || row >= state.countsByTileRow.length) {
      state.countsByTileRow[row] = countHighlightTiles(pixels, row);
    }
    total += state.countsByTileRow[row];
  }
  state.nextTileRow = (state.nextTileRow + 1) % TILE_ROW_COUNT;
  return total / (TILE_ROW_COUNT * TILE_COLUMN_COUNT);
}
