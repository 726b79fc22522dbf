import {createAlertPolicy} from './alertPolicy';
import {selectBannerState} from './bannerState';
import {estimateGap, NO_GAP} from './gapEstimate';
import type {Lead} from './lead';
import type {OwnSpeed} from './speedTracker';
import type {GapSample, Issue} from './types';

export interface SampleInput {
  timestampMs: number;
  lead: Lead | null;
  speed: OwnSpeed | null;
  issue: Issue | null;
}

/** Applies the rules for the number, the banner and the sound to each frame's lead. */
export interface SampleBuilder {
  buildSample(input: SampleInput): GapSample;
}

/** Returns the sample for a time without analysed frames. */
export function createNoVisibilitySample({
  timestampMs,
  speed,
  issue,
}: Omit<SampleInput, 'lead'>): GapSample {
  return {
    ...NO_GAP,
    timestampMs,
    state: 'noVisibility',
    distanceM: null,
    speedMps: speed?.speedMps ?? null,
    closingRateMps: 0,
    issue,
    leadBox: null,
    alertFired: false,
  };
}

export function createSampleBuilder(thresholdS: number): SampleBuilder {
  const alertPolicy = createAlertPolicy();
  let previousSample: GapSample | null = null;
  let previousTrackId: number | undefined;

  return {
    buildSample({timestampMs, lead, speed, issue}) {
      const sameLeadSample =
        lead?.trackId === previousTrackId ? previousSample : null;
      const speedMps = speed?.speedMps ?? null;
      const closingRateMps = lead?.closingRateMps ?? 0;
      const gap = estimateGap(
        lead,
        speed,
        issue,
        sameLeadSample?.coarseGap ?? null,
      );
      const state = selectBannerState({
        thresholdS,
        speedMps,
        gapS: gap.gapS,
        issue,
        lead,
        previousState: sameLeadSample?.state ?? null,
      });
      const alertFired = alertPolicy.shouldAlert({
        timestampMs,
        state,
        speedMps,
        // Unconfirmed closing counts as a steady gap.
        closingRateMps: lead?.isClosingConfirmed
          ? closingRateMps
          : Math.min(closingRateMps, 0),
      });

      previousTrackId = lead?.trackId;
      previousSample = {
        ...gap,
        timestampMs,
        state,
        distanceM: lead?.distanceM ?? null,
        speedMps,
        closingRateMps,
        issue,
        leadBox: lead?.box ?? null,
        alertFired,
      };
      return previousSample;
    },
  };
}
