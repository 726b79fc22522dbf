import {clamp} from './math';
import type {DriveTotals, GapSample} from './types';

export const HISTOGRAM_BIN_COUNT = 9;
export const HISTOGRAM_BIN_WIDTH_S = 0.5;

/** The median is read from a fine histogram, which keeps memory constant. */
const MEDIAN_BINS_PER_S = 100;
const MAX_MEDIAN_GAP_S = 30;
/** A sample describes at most this much time; the rest of a longer interval is unmeasured. */
const MAX_SAMPLE_DURATION_S = 1;

export interface DriveAggregator {
  addSample(sample: GapSample): void;
  /** The time until the next sample is not counted. */
  pause(): void;
  getTotals(): DriveTotals;
}

function addToBin(bins: number[], index: number, durationS: number): void {
  bins[clamp(index, 0, bins.length - 1)] += durationS;
}

function findMedianGap(medianBins: number[], measuredS: number): number | null {
  let cumulativeS = 0;
  const index = medianBins.findIndex(durationS => {
    cumulativeS += durationS;
    return durationS > 0 && cumulativeS >= measuredS / 2;
  });
  return index === -1 ? null : index / MEDIAN_BINS_PER_S;
}

/** Weights each sample by the time until the next one, so every frame rate gives the same totals. */
export function createDriveAggregator(thresholdS: number): DriveAggregator {
  const histogram = new Array<number>(HISTOGRAM_BIN_COUNT).fill(0);
  const medianBins = new Array<number>(
    MAX_MEDIAN_GAP_S * MEDIAN_BINS_PER_S + 1,
  ).fill(0);
  const sums = {
    durationS: 0,
    distanceDrivenM: 0,
    belowThresholdS: 0,
    reliableS: 0,
    measuredS: 0,
    alertsFired: 0,
  };
  let previousSample: GapSample | null = null;

  function addInterval(sample: GapSample, elapsedS: number): void {
    const {gapS, confidence, speedMps} = sample;
    const durationS = Math.min(elapsedS, MAX_SAMPLE_DURATION_S);
    sums.durationS += elapsedS;
    sums.distanceDrivenM += (speedMps ?? 0) * durationS;
    if (gapS === null || confidence === 'none') {
      return;
    }
    sums.measuredS += durationS;
    sums.reliableS += confidence === 'high' ? durationS : 0;
    sums.belowThresholdS += gapS < thresholdS ? durationS : 0;
    addToBin(histogram, Math.floor(gapS / HISTOGRAM_BIN_WIDTH_S), durationS);
    addToBin(medianBins, Math.round(gapS * MEDIAN_BINS_PER_S), durationS);
  }

  return {
    addSample(sample) {
      sums.alertsFired += sample.alertFired ? 1 : 0;
      if (previousSample !== null) {
        const elapsedMs = sample.timestampMs - previousSample.timestampMs;
        if (elapsedMs < 0) {
          return;
        }
        addInterval(previousSample, elapsedMs / 1000);
      }
      previousSample = sample;
    },
    pause() {
      previousSample = null;
    },
    getTotals: () => ({
      ...sums,
      histogram: [...histogram],
      medianGapS: findMedianGap(medianBins, sums.measuredS),
    }),
  };
}
