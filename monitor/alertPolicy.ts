import {FAST_CLOSING_MPS} from './bannerState';
import {computeSmoothingWeight, interpolate} from './math';
import type {GapSample} from './types';

const MIN_ALERT_INTERVAL_MS = 20_000;
const ALERT_WINDOW_MS = 600_000;
const MAX_ALERTS_PER_WINDOW = 6;
/** A steady short gap may spend only this many, which leaves the rest for a braking lead. */
const MAX_SPENT_ALERTS_FOR_STEADY_GAP = 3;
const STEADY_GAP_DELAY_MS = 3000;
/** An episode outlasts a shorter break in the red state, such as a missed detection. */
const EPISODE_TIMEOUT_MS = 5000;
const OPENING_RATE_MPS = 0.5;
const OPENING_TIME_CONSTANT_S = 1;

export type AlertInput = Pick<
  GapSample,
  'timestampMs' | 'state' | 'speedMps' | 'closingRateMps'
>;

export interface AlertPolicy {
  /** Call it for every sample; a true result counts against the limits. */
  shouldAlert(input: AlertInput): boolean;
}

/** A period in the red state. */
interface Episode {
  latestMs: number;
  /** Since when the state has been red without a break. */
  redSinceMs: number | null;
  meanClosingRateMps: number;
  hasAlerted: boolean;
}

function extendEpisode(
  episode: Episode | null,
  {timestampMs, closingRateMps}: AlertInput,
): Episode {
  const elapsedMs = timestampMs - (episode?.latestMs ?? -Infinity);
  if (episode === null || elapsedMs < 0 || elapsedMs > EPISODE_TIMEOUT_MS) {
    return {
      latestMs: timestampMs,
      redSinceMs: timestampMs,
      meanClosingRateMps: closingRateMps,
      hasAlerted: false,
    };
  }
  return {
    latestMs: timestampMs,
    redSinceMs: episode.redSinceMs ?? timestampMs,
    meanClosingRateMps: interpolate(
      episode.meanClosingRateMps,
      closingRateMps,
      computeSmoothingWeight(elapsedMs / 1000, OPENING_TIME_CONSTANT_S),
    ),
    hasAlerted: episode.hasAlerted,
  };
}

function isSteadyGapAlertDue(episode: Episode, input: AlertInput): boolean {
  return (
    input.speedMps !== null &&
    !episode.hasAlerted &&
    episode.redSinceMs !== null &&
    input.timestampMs - episode.redSinceMs >= STEADY_GAP_DELAY_MS &&
    Math.min(episode.meanClosingRateMps, input.closingRateMps) >
      -OPENING_RATE_MPS
  );
}

export function createAlertPolicy(): AlertPolicy {
  /** The latest MAX_ALERTS_PER_WINDOW alerts, oldest first. */
  let alertTimesMs: number[] = [];
  let episode: Episode | null = null;

  function isWithinLimits(timestampMs: number, maxSpentCount: number): boolean {
    const spentCount = alertTimesMs.filter(
      alertMs => timestampMs - alertMs <= ALERT_WINDOW_MS,
    ).length;
    const latestAlertMs = alertTimesMs.at(-1) ?? -Infinity;
    return (
      spentCount < maxSpentCount &&
      timestampMs - latestAlertMs >= MIN_ALERT_INTERVAL_MS
    );
  }

  return {
    shouldAlert(input) {
      const {timestampMs} = input;
      if (input.state !== 'closingFast' || !Number.isFinite(timestampMs)) {
        episode = episode && {...episode, redSinceMs: null};
        return false;
      }
      episode = extendEpisode(episode, input);
      const isDue =
        input.closingRateMps >= FAST_CLOSING_MPS
          ? isWithinLimits(timestampMs, MAX_ALERTS_PER_WINDOW)
          : isSteadyGapAlertDue(episode, input) &&
            isWithinLimits(timestampMs, MAX_SPENT_ALERTS_FOR_STEADY_GAP);
      if (isDue) {
        episode.hasAlerted = true;
        alertTimesMs = [...alertTimesMs, timestampMs].slice(
          -MAX_ALERTS_PER_WINDOW,
        );
      }
      return isDue;
    },
  };
}
