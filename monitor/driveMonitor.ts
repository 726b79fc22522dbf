import type {FrameConfig, FrameObservation} from '../vision/types';
import {createAlertPolicy} from './alertPolicy';
import {createBannerSelector} from './bannerState';
import {computeHorizonRow} from './cameraGeometry';
import {estimateGap} from './gapEstimate';
import {createIssueDetector} from './issueDetector';
import {clamp} from './math';
import {createMotionTracker} from './motionTracker';
import {createRoadEstimator} from './roadEstimator';
import type {Lead} from './roadEstimator';
import {createSpeedTracker} from './speedTracker';
import type {
  Calibration,
  LearningProgress,
  MonitorOutput,
  MotionReading,
} from './types';

const DEFAULT_BUMPER_OFFSET_M = 1.5;
const FRAME_TIMEOUT_MS = 1000;
/** A closing rate counts for the banner and the alert once it is this many standard deviations from zero. */
const CLOSING_SIGMA_COUNT = 3;

export interface DriveMonitorOptions {
  calibration: Calibration;
  thresholdS: number;
  /** From the camera to the front bumper. */
  bumperOffsetM?: number;
}

export type FrameHints = Pick<
  FrameConfig,
  'horizonRowPx' | 'leadBox' | 'leadTrackId'
>;

/** All timestamps are on one monotonic clock. */
export interface DriveMonitor {
  updateSpeed(timestampMs: number, speedMps: number | null): void;
  updateMotion(timestampMs: number, reading: MotionReading): void;
  processFrame(observation: FrameObservation): MonitorOutput;
  /** Returns the noVisibility output when no frame has been analysed for 1 s, otherwise null. */
  checkFrameTimeout(timestampMs: number): MonitorOutput | null;
  getFrameHints(): FrameHints;
  getLearningProgress(): LearningProgress;
}

function getConfirmedClosingRate({
  closingRateMps,
  closingRateVariance,
}: Lead): number {
  return closingRateMps >= CLOSING_SIGMA_COUNT * Math.sqrt(closingRateVariance)
    ? closingRateMps
    : Math.min(closingRateMps, 0);
}

export function createDriveMonitor({
  calibration,
  thresholdS,
  bumperOffsetM = DEFAULT_BUMPER_OFFSET_M,
}: DriveMonitorOptions): DriveMonitor {
  const speedTracker = createSpeedTracker();
  const motionTracker = createMotionTracker();
  const roadEstimator = createRoadEstimator(calibration, bumperOffsetM);
  const issueDetector = createIssueDetector();
  const bannerSelector = createBannerSelector(thresholdS);
  const alertPolicy = createAlertPolicy();
  let latestOutput: MonitorOutput | null = null;
  let latestFrameMs: number | null = null;
  let firstCheckMs: number | null = null;

  function createBlindOutput(timestampMs: number): MonitorOutput {
    const speed = speedTracker.getSpeed(timestampMs);
    return {
      sample: {
        ...estimateGap(null, speed, null),
        timestampMs,
        state: 'noVisibility',
        distanceM: null,
        speedMps: speed?.speedMps ?? null,
        closingRateMps: 0,
        issue: latestOutput?.sample.issue ?? null,
        leadBox: null,
        alertFired: false,
      },
      vehicles: [],
      camera: latestOutput?.camera ?? null,
    };
  }

  function measureFrame(
    observation: FrameObservation,
    elapsedS: number,
  ): MonitorOutput {
    const {timestampMs, statistics, camera} = observation;
    const speed = speedTracker.getSpeed(timestampMs);
    const speedMps = speed?.speedMps ?? null;
    const motion = motionTracker.getMotion(timestampMs);
    const {vehicles, lead, isPhoneMoved} = roadEstimator.update(observation, {
      elapsedS,
      speed,
      motion,
    });
    const issue = issueDetector.update({
      timestampMs,
      statistics,
      speedMps,
      isPhoneMoved,
    });
    const gap = estimateGap(lead, speed, issue);
    const closingRateMps = lead === null ? 0 : getConfirmedClosingRate(lead);
    const state = bannerSelector.selectState({
      speedMps,
      gapS: gap.gapS,
      issue,
      lead: lead && {...lead, closingRateMps},
    });
    return {
      sample: {
        ...gap,
        timestampMs,
        state,
        distanceM: lead?.distanceM ?? null,
        speedMps,
        closingRateMps: lead?.closingRateMps ?? 0,
        issue,
        leadBox: lead?.box ?? null,
        alertFired: alertPolicy.shouldAlert({
          timestampMs,
          state,
          speedMps,
          closingRateMps,
        }),
      },
      vehicles,
      camera,
    };
  }

  return {
    updateSpeed: speedTracker.update,
    updateMotion: motionTracker.update,
    processFrame(observation) {
      const {timestampMs} = observation;
      if (!Number.isFinite(timestampMs)) {
        return createBlindOutput(latestFrameMs ?? 0);
      }
      const elapsedMs = clamp(
        timestampMs - (latestFrameMs ?? timestampMs),
        0,
        FRAME_TIMEOUT_MS,
      );
      latestFrameMs = timestampMs;
      latestOutput = measureFrame(observation, elapsedMs / 1000);
      return latestOutput;
    },
    checkFrameTimeout(timestampMs) {
      firstCheckMs ??= timestampMs;
      if (timestampMs - (latestFrameMs ?? firstCheckMs) >= FRAME_TIMEOUT_MS) {
        latestOutput = createBlindOutput(timestampMs);
        return latestOutput;
      }
      return null;
    },
    getFrameHints() {
      const camera = latestOutput?.camera;
      const lead = latestOutput?.vehicles.find(vehicle => vehicle.isLead);
      return {
        horizonRowPx: camera
          ? computeHorizonRow(camera, roadEstimator.getMountPitchDeg())
          : null,
        leadBox: lead?.box ?? null,
        leadTrackId: lead?.trackId ?? null,
      };
    },
    getLearningProgress: roadEstimator.getLearningProgress,
  };
}
