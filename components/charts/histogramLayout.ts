import {
  HISTOGRAM_BIN_COUNT,
  HISTOGRAM_BIN_WIDTH_S,
} from '../../monitor/driveAggregator';
import {classifyGap} from '../../monitor/gapZone';
import type {GapZone} from '../../monitor/types';

export const BAR_SPACING = 5;

export function computeBarWidth(chartWidth: number): number {
  return (chartWidth + BAR_SPACING) / HISTOGRAM_BIN_COUNT - BAR_SPACING;
}

/** Returns the left edge of the bar that starts at gapS, interpolated inside a bar. */
export function computeGapX(gapS: number, chartWidth: number): number {
  const barPitch = computeBarWidth(chartWidth) + BAR_SPACING;
  return (gapS / HISTOGRAM_BIN_WIDTH_S) * barPitch;
}

/** A bin that spans a zone boundary takes the zone of its centre. */
export function classifyBin(binIndex: number, thresholdS: number): GapZone {
  return classifyGap((binIndex + 0.5) * HISTOGRAM_BIN_WIDTH_S, thresholdS);
}
