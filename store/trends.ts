import {createSelector} from '@reduxjs/toolkit';
import type {Day} from 'date-fns';
import {startOfMonth} from 'date-fns/startOfMonth';
import {startOfWeek} from 'date-fns/startOfWeek';
import {selectDrives, type Drive} from './drives';
import {FREE_TREND_WEEK_COUNT, selectTrendWeekLimit} from './gates';
import type {RootState} from './rootReducer';
import {toIsoString} from './thunk';

/** A shorter history is padded with empty periods. */
const MIN_POINT_COUNT = FREE_TREND_WEEK_COUNT;

export type TrendPeriod = 'week' | 'month';

export interface TrendPoint {
  /** The period's first instant in local time, in milliseconds since the epoch. */
  startMs: number;
  /** The median of the drives' medians, or null for a period without one. */
  medianGapS: number | null;
}

function computeMedian(values: number[]): number | null {
  if (values.length === 0) {
    return null;
  }
  const sorted = [...values].sort((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Returns one point a period up to the one that contains nowMs, oldest first. drives are newest first. */
function computeTrend(
  drives: Drive[],
  getPeriodStart: (epochMs: number) => Date,
  nowMs: number,
  maxPointCount: number,
): TrendPoint[] {
  const points: TrendPoint[] = [];
  let driveIndex = 0;
  let instantMs = nowMs;
  while (
    points.length < MIN_POINT_COUNT ||
    (points.length < maxPointCount && driveIndex < drives.length)
  ) {
    const startMs = getPeriodStart(instantMs).getTime();
    const startedAt = toIsoString(startMs);
    const mediansS: number[] = [];
    for (; drives[driveIndex]?.startedAt >= startedAt; driveIndex += 1) {
      const {medianGapS} = drives[driveIndex];
      if (medianGapS !== null) {
        mediansS.push(medianGapS);
      }
    }
    points.push({startMs, medianGapS: computeMedian(mediansS)});
    instantMs = startMs - 1;
  }
  return points.reverse();
}

const selectNowMs = (_state: RootState, nowMs: number) => nowMs;

export const selectWeeklyTrend = createSelector(
  [
    selectDrives,
    selectTrendWeekLimit,
    selectNowMs,
    (_state: RootState, _nowMs: number, weekStartsOn: Day) => weekStartsOn,
  ],
  (drives, weekLimit, nowMs, weekStartsOn) =>
    computeTrend(
      drives,
      epochMs => startOfWeek(epochMs, {weekStartsOn}),
      nowMs,
      weekLimit,
    ),
);

export const selectMonthlyTrend = createSelector(
  [selectDrives, selectNowMs],
  (drives, nowMs) => computeTrend(drives, startOfMonth, nowMs, Infinity),
);
