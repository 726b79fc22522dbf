import {MIN_GAP_SPEED_MPS} from './gapEstimate';
import {selectRecent} from './timeWindow';

/** A tunnel begins when luma falls to this share of its recent maximum. */
const ENTRY_LUMA_RATIO = 0.35;
const DROP_DURATION_MS = 2000;
/** It ends when luma is back at this share, in daylight or because exposure has adapted. */
const EXIT_LUMA_RATIO = 0.6;
/** Only daylight is this bright; at night, passing street lamps make similar drops. */
const MIN_OUTSIDE_LUMA = 0.25;
/** After this long the cause is no longer assumed, and a dim image counts as dark. */
const MAX_TUNNEL_DURATION_MS = 120_000;

export interface TunnelDetector {
  /** Returns whether the car is in a tunnel. */
  update(
    timestampMs: number,
    meanLuma: number,
    speedMps: number | null,
  ): boolean;
}

interface LumaSample {
  timestampMs: number;
  meanLuma: number;
}

export function createTunnelDetector(): TunnelDetector {
  let recentSamples: LumaSample[] = [];
  /** The time of entry, and the luma outside. */
  let entry: LumaSample | null = null;

  return {
    update(timestampMs, meanLuma, speedMps) {
      recentSamples = selectRecent(
        recentSamples,
        timestampMs,
        DROP_DURATION_MS,
      );
      const outsideLuma = Math.max(
        ...recentSamples.map(sample => sample.meanLuma),
      );
      recentSamples.push({timestampMs, meanLuma});

      if (entry !== null) {
        const isInside =
          timestampMs - entry.timestampMs <= MAX_TUNNEL_DURATION_MS &&
          meanLuma < EXIT_LUMA_RATIO * entry.meanLuma;
        entry = isInside ? entry : null;
      } else if (
        (speedMps ?? 0) >= MIN_GAP_SPEED_MPS &&
        outsideLuma >= MIN_OUTSIDE_LUMA &&
        meanLuma <= ENTRY_LUMA_RATIO * outsideLuma
      ) {
        entry = {timestampMs, meanLuma: outsideLuma};
      }
      return entry !== null;
    },
  };
}
