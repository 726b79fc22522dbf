import {BAND_HEIGHT_PX, BAND_WIDTH_PX, ROAD_TOP_ROW} from './band';
import type {Crop, FrameInfo} from './types';

/** A multiple of the detector's strides 8 and 16, so a move keeps vehicles on the same cells. */
const ROW_STEP = 16;
/** Above half of ROW_STEP, so a horizon between two steps does not alternate crops. */
const ROW_HYSTERESIS = 14;

/**
 * Returns the band around the horizon. It stays at previousTopRow while that
 * is close enough, since every move adds jitter to the boxes.
 */
export function computeCrop(
  {camera, sourceWidthPx, config}: FrameInfo,
  previousTopRow: number | null,
): Crop {
  'worklet';
  const resizedRowCount = Math.round(
    (camera.heightPx * BAND_WIDTH_PX) / sourceWidthPx,
  );
  const rowHeightPx = camera.heightPx / resizedRowCount;
  const horizonRowPx =
    config.horizonRowPx !== null && Number.isFinite(config.horizonRowPx)
      ? config.horizonRowPx
      : camera.principalYPx;
  const idealTopRow = horizonRowPx / rowHeightPx - ROAD_TOP_ROW;
  const steppedTopRow =
    previousTopRow !== null &&
    Math.abs(idealTopRow - previousTopRow) <= ROW_HYSTERESIS
      ? previousTopRow
      : Math.round(idealTopRow / ROW_STEP) * ROW_STEP;
  const topRow = Math.max(
    0,
    Math.min(steppedTopRow, resizedRowCount - BAND_HEIGHT_PX),
  );
  const leftPx = (camera.widthPx - sourceWidthPx) / 2;
  return {
    topRow,
    box: [
      leftPx,
      topRow * rowHeightPx,
      leftPx + sourceWidthPx,
      (topRow + BAND_HEIGHT_PX) * rowHeightPx,
    ],
  };
}
