import {
  HISTOGRAM_BIN_COUNT,
  HISTOGRAM_BIN_WIDTH_S,
} from '../../monitor/driveAggregator';
import type {Drive} from '../../store/drives';
import {createDrive, createVehicle} from './records';

const HOUR_MS = 60 * 60_000;
const THRESHOLD_S = 2;
/** The standard deviation of the logarithm of the gap within a drive. */
const GAP_LOG_DEVIATION = 0.33;
/** Twelve drives span five weeks, which fills the free trend. */
const SPARSE_INTERVAL_MS = 72 * HOUR_MS;
/** A long history is compressed into three years. */
const MAX_HISTORY_SPAN_MS = 3 * 365 * 24 * HOUR_MS;

export interface DriveHistoryOptions {
  driveCount: number;
  vehicleId?: string;
  nowMs: number;
}

/** A repeatable value in 0..1: successive indexes spread evenly for an irrational step. */
function getVariation(index: number, step: number): number {
  return (0.5 + index * Math.sqrt(step)) % 1;
}

/** Spreads measuredS over the bins as a log-normal distribution around medianGapS. */
function createHistogram(medianGapS: number, measuredS: number): number[] {
  const weights = Array.from({length: HISTOGRAM_BIN_COUNT}, (_value, index) => {
    const gapS = (index + 0.5) * HISTOGRAM_BIN_WIDTH_S;
    const deviation = Math.log(gapS / medianGapS) / GAP_LOG_DEVIATION;
    return Math.exp(-(deviation ** 2) / 2) / gapS;
  });
  const weightSum = sumValues(weights);
  return weights.map(weight => Math.round((weight / weightSum) * measuredS));
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the same plausible drives for the same options, newest first; the newest ended before nowMs. */
export function createDriveHistory({
  driveCount,
  vehicleId = createVehicle().id,
  nowMs,
}: DriveHistoryOptions): Drive[] {
  const intervalMs = Math.min(
    SPARSE_INTERVAL_MS,
    MAX_HISTORY_SPAN_MS / driveCount,
  );
  return Array.from({length: driveCount}, (_value, index) => {
    const jitter = index === 0 ? 0 : (getVariation(index, 2) - 0.5) / 10;
    const startMs = nowMs - 1.5 * HOUR_MS - (index + jitter) * intervalMs;
    const durationS = Math.round(600 + 2880 * getVariation(index, 3));
    const medianGapS =
      2.1 + 0.3 * Math.cos(index / 4) + 0.5 * (getVariation(index, 5) - 0.5);
    const measuredRatio = 0.72 + 0.25 * getVariation(index, 7);
    const histogram = createHistogram(medianGapS, durationS * measuredRatio);
    const measuredS = sumValues(histogram);
    return createDrive({
      id: `drive-${driveCount - index}`,
      vehicleId,
      startedAt: new Date(startMs).toISOString(),
      endedAt: new Date(startMs + durationS * 1000).toISOString(),
      thresholdS: THRESHOLD_S,
      durationS,
      distanceDrivenM: durationS * (14 + 13 * getVariation(index, 11)),
      medianGapS,
      histogram,
      belowThresholdS: sumValues(
        histogram.slice(0, THRESHOLD_S / HISTOGRAM_BIN_WIDTH_S),
      ),
      reliableS: measuredS * 0.96,
      measuredS,
      alertsFired: Math.floor(3 * getVariation(index, 13)),
    });
  });
}
