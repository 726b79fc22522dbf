import type {TrendPoint} from '../../store/trends';

const MIN_AXIS_SPAN_S = 2;
const MAX_TICK_INTERVAL_COUNT = 4;

export interface IndexRange {
  startIndex: number;
  /** Inclusive. */
  endIndex: number;
}

/** Returns evenly spaced whole seconds, ascending, that enclose every point and thresholdS. */
export function computeAxisTicks(
  points: TrendPoint[],
  thresholdS: number,
): number[] {
  const gapsS = points.map(({medianGapS}) => medianGapS ?? thresholdS);
  const maxS = Math.floor(Math.max(thresholdS, ...gapsS)) + 1;
  const minS = Math.min(
    Math.floor(Math.min(thresholdS, ...gapsS)),
    maxS - MIN_AXIS_SPAN_S,
  );
  const stepS = Math.ceil((maxS - minS) / MAX_TICK_INTERVAL_COUNT);
  const intervalCount = Math.ceil((maxS - minS) / stepS);
  return Array.from(
    {length: intervalCount + 1},
    (_value, index) => minS + index * stepS,
  );
}

/** Returns the runs of consecutive points with a value; the line breaks between them. */
export function findMeasuredRanges(points: TrendPoint[]): IndexRange[] {
  const ranges: IndexRange[] = [];
  points.forEach(({medianGapS}, index) => {
    if (medianGapS === null) {
      return;
    }
    const lastRange = ranges[ranges.length - 1];
    if (lastRange?.endIndex === index - 1) {
      lastRange.endIndex = index;
    } else {
      ranges.push({startIndex: index, endIndex: index});
    }
  });
  return ranges;
}
