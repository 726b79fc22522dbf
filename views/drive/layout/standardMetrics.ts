import type {Rect} from '../../../components/road/laneGeometry';
import type {Size} from '../../../helpers/frameProjection';
import {MUTED_INDICATOR_SIZE} from '../controls/MutedIndicator';
import {STOP_BUTTON_SIZE} from '../controls/StopButton';
import type {LabelArea} from '../scene/labelPlacement';
import type {DriveLayout} from './driveLayout';

export const CONTROL_SPACING = 8;

/** Sizes at a scale of 1. */
const TOP_BAR_HEIGHT = 78;
const READOUT_FONT_SIZE = 38;
const BANNER_FONT_SIZE = 21;
const BANNER_HEIGHT = 46;
const GAP_BAR_WIDTH = 244;
/** Fractions of the content's width. */
const SIDE_WIDTH_RATIO = 0.3;
const CHIP_WIDTH_RATIO = 0.44;

const MIN_BANNER_FONT_SIZE = 18;
const MAX_CHIP_HEIGHT = 70;

export interface StandardMetrics {
  /** The top bar's outer columns: the gap, and the distance with the speed. */
  sideSize: Size;
  maxBannerSize: Size;
  minBannerHeight: number;
  bannerFontSize: number;
  readoutFontSize: number;
  maxChipSize: Size;
  gapBarWidth: number;
}

export function computeStandardMetrics({
  content,
  scale,
}: DriveLayout): StandardMetrics {
  const sideWidth = content.width * SIDE_WIDTH_RATIO;
  const height = TOP_BAR_HEIGHT * scale;
  return {
    sideSize: {width: sideWidth, height},
    maxBannerSize: {
      width: content.width - 2 * (sideWidth + CONTROL_SPACING),
      height,
    },
    minBannerHeight: BANNER_HEIGHT * scale,
    bannerFontSize: Math.max(BANNER_FONT_SIZE * scale, MIN_BANNER_FONT_SIZE),
    readoutFontSize: READOUT_FONT_SIZE * scale,
    maxChipSize: {
      width: content.width * CHIP_WIDTH_RATIO,
      height: MAX_CHIP_HEIGHT,
    },
    gapBarWidth: GAP_BAR_WIDTH * scale,
  };
}

/** Returns the area under the top bar, less the controls in its bottom corners. */
export function computeLabelArea(
  layout: DriveLayout,
  statusSize: Size,
): LabelArea {
  const {screen, margins, content, isMirrored} = layout;
  const top = margins.top + computeStandardMetrics(layout).sideSize.height;
  const bottom = screen.height - margins.bottom;

  function placeInCorner({width, height}: Size, isLeft: boolean): Rect {
    const left = margins.left + (isLeft ? 0 : content.width - width);
    return {left, top: bottom - height, width, height};
  }

  const stopSize = {
    width: STOP_BUTTON_SIZE.width + CONTROL_SPACING + MUTED_INDICATOR_SIZE,
    height: STOP_BUTTON_SIZE.height,
  };
  return {
    bounds: {
      left: margins.left,
      top,
      width: content.width,
      height: bottom - top,
    },
    obstacles: [
      placeInCorner(statusSize, !isMirrored),
      placeInCorner(stopSize, isMirrored),
    ],
  };
}
