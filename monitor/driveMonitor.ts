import type {FrameConfig, FrameObservation} from '../vision/types';
import {computeHorizonRow} from './cameraGeometry';
import {createIssueDetector} from './issueDetector';
import {clamp} from './math';
import {createMotionTracker} from './motionTracker';
import {createRoadEstimator} from './roadEstimator';
import {createNoVisibilitySample, createSampleBuilder} from './sampleBuilder';
import {createSpeedTracker} from './speedTracker';
import type {
  Calibration,
  LearningProgress,
  MonitorOutput,
  MotionReading,
} from './types';

const DEFAULT_BUMPER_OFFSET_M = 1.5;
const FRAME_TIMEOUT_MS = 1000;
const MIN_FRAME_INTERVAL_MS = 1;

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
  /** A repeated or late frame is skipped: it returns the latest output, without its alert. */
  processFrame(observation: FrameObservation): MonitorOutput;
  /** Returns the noVisibility output when no frame has been analysed for 1 s, otherwise null. */
  checkFrameTimeout(timestampMs: number): MonitorOutput | null;
  getFrameHints(): FrameHints;
  getLearningProgress(): LearningProgress;
}

const INITIAL_OUTPUT: MonitorOutput = {
  sample: createNoVisibilitySample({timestampMs: 0, speed: null, issue: null}),
  vehicles: [],
  camera: null,
};

/** A timestamp that is far in the past is accepted, so one wrong timestamp cannot block all later frames. */
function isNewFrame(
  timestampMs: number,
  latestFrameMs: number | null,
): boolean {
  const elapsedMs = timestampMs - (latestFrameMs ?? -Infinity);
  return (
    Number.isFinite(timestampMs) &&
    (elapsedMs >= MIN_FRAME_INTERVAL_MS || elapsedMs < -FRAME_TIMEOUT_MS)
  );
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
  const sampleBuilder = createSampleBuilder(thresholdS);
  let output = INITIAL_OUTPUT;
  let latestFrameMs: number | null = null;
  let firstCheckMs: number | null = null;

  function measureFrame(observation: FrameObservation): MonitorOutput {
    const {timestampMs, statistics, camera} = observation;
    const elapsedMs = timestampMs - (latestFrameMs ?? timestampMs);
    const speed = speedTracker.getSpeed(timestampMs);
    const {vehicles, lead} = roadEstimator.update(observation, {
      elapsedS:
        clamp(elapsedMs, MIN_FRAME_INTERVAL_MS, FRAME_TIMEOUT_MS) / 1000,
      speed,
      motion: motionTracker.getMotion(timestampMs),
    });
    const issue = issueDetector.update({
      timestampMs,
      statistics,
      speedMps: speed?.speedMps ?? null,
      isPhoneMoved: roadEstimator.isPhoneMoved(),
    });
    const sample = sampleBuilder.buildSample({timestampMs, lead, speed, issue});
    return {sample, vehicles, camera};
  }

  return {
    updateSpeed: speedTracker.update,
    updateMotion: motionTracker.update,
    processFrame(observation) {
      if (!isNewFrame(observation.timestampMs, latestFrameMs)) {
        return {...output, sample: {...output.sample, alertFired: false}};
      }
      output = measureFrame(observation);
      latestFrameMs = observation.timestampMs;
      return output;
    },
    checkFrameTimeout(timestampMs) {
      if (!Number.isFinite(timestampMs)) {
        return null;
      }
      firstCheckMs ??= timestampMs;
      if (timestampMs - (latestFrameMs ?? firstCheckMs) < FRAME_TIMEOUT_MS) {
        return null;
      }
      const sample = createNoVisibilitySample({
        timestampMs,
        speed: speedTracker.getSpeed(timestampMs),
        issue: output.sample.issue,
      });
      output = {...output, sample, vehicles: []};
      return output;
    },
    getFrameHints() {
      const {camera, vehicles} = output;
      const lead = vehicles.find(vehicle => vehicle.isLead);
      return {
        horizonRowPx:
          camera && computeHorizonRow(camera, roadEstimator.getMountPitchDeg()),
        leadBox: lead?.box ?? null,
        leadTrackId: lead?.trackId ?? null,
      };
    },
    getLearningProgress: roadEstimator.getLearningProgress,
  };
}
