import {createDriveMonitor} from '../../monitor/driveMonitor';
import type {DriveMonitor} from '../../monitor/driveMonitor';
import type {Calibration, GapSample, MonitorOutput} from '../../monitor/types';
import {SCENE_CALIBRATION} from './projection';
import type {Scene} from './scene';
import {simulateDrive} from './simulateDrive';
import type {DriveOptions, SimulatedFrame} from './simulateDrive';

const THRESHOLD_S = 2;

export interface MonitorDriveOptions extends DriveOptions {
  calibration?: Calibration;
  /** Changes each frame before the monitor sees it. */
  mapFrame?: (frame: SimulatedFrame, index: number) => SimulatedFrame;
}

export interface MonitoredDrive {
  monitor: DriveMonitor;
  outputs: MonitorOutput[];
  samples: GapSample[];
  alertTimesS: number[];
  /** Returns the samples from startS on. */
  getSamplesFrom(startS: number): GapSample[];
}

export function createSceneMonitor(
  calibration = SCENE_CALIBRATION,
): DriveMonitor {
  return createDriveMonitor({calibration, thresholdS: THRESHOLD_S});
}

/** Returns null for a stalled frame before the frame timeout. */
export function feedFrame(
  monitor: DriveMonitor,
  {timestampMs, motion, speedMps, observation}: SimulatedFrame,
): MonitorOutput | null {
  monitor.updateMotion(timestampMs, motion);
  if (speedMps !== undefined) {
    monitor.updateSpeed(timestampMs, speedMps);
  }
  return observation === null
    ? monitor.checkFrameTimeout(timestampMs)
    : monitor.processFrame(observation);
}

/** Runs a new monitor with a 2 s threshold through `scene`. */
export function monitorDrive(
  scene: Scene,
  {
    calibration,
    mapFrame = frame => frame,
    ...driveOptions
  }: MonitorDriveOptions,
): MonitoredDrive {
  const monitor = createSceneMonitor(calibration);
  const outputs = simulateDrive(scene, driveOptions)
    .map(mapFrame)
    .flatMap(frame => feedFrame(monitor, frame) ?? []);
  const samples = outputs.map(output => output.sample);
  return {
    monitor,
    outputs,
    samples,
    alertTimesS: samples
      .filter(sample => sample.alertFired)
      .map(sample => sample.timestampMs / 1000),
    getSamplesFrom: startS =>
      samples.filter(sample => sample.timestampMs >= startS * 1000),
  };
}

/** Returns one noise setting for each of `count` seeds, at the level of a real detector. */
export function createNoiseSeeds(
  count: number,
): NonNullable<DriveOptions['noise']>[] {
  return Array.from({length: count}, (_, seed) => ({
    seed: seed * 7919 + 101,
    edgeSigmaPx: 0.9,
    dropoutRatio: 0.04,
  }));
}

export function collectValues<Field extends keyof GapSample>(
  samples: GapSample[],
  field: Field,
): GapSample[Field][] {
  return [...new Set(samples.map(sample => sample[field]))];
}

/** Returns the largest relative error of distanceM; a sample without a lead has an error of 1. */
export function computeMaxDistanceError(
  samples: GapSample[],
  getExpectedM: (elapsedS: number) => number,
): number {
  return Math.max(
    ...samples.map(({distanceM, timestampMs}) =>
      Math.abs((distanceM ?? 0) / getExpectedM(timestampMs / 1000) - 1),
    ),
  );
}
