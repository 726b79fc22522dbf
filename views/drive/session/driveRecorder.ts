import {createDriveAggregator} from '../../../monitor/driveAggregator';
import type {GapSample, LearningProgress} from '../../../monitor/types';
import {selectCheckpoint} from '../../../store/checkpoint';
import type {EndReason} from '../../../store/drives';
import {
  checkpointDrive,
  finishDrive,
  startDrive,
} from '../../../store/runningDrive';
import {selectSettings} from '../../../store/settings';
import type {AppStore} from '../../../store/store';
import {saveLearningProgress} from '../../../store/vehicles';
import type {Vehicle} from '../../../store/vehicles';

export interface DriveResult {
  driveId: string;
  hasPhoneMoved: boolean;
}

export interface DriveRecorder {
  start(): void;
  addSample(sample: GapSample): void;
  saveCheckpoint(options: {isPaused: boolean}): void;
  /** Saves the drive. Returns null when it has been saved already. */
  finish(endReason: EndReason): DriveResult | null;
}

/** Aggregates samples, and writes the totals and the learned camera height to the store. */
export function createDriveRecorder(
  store: AppStore,
  vehicle: Vehicle,
  getLearningProgress: () => LearningProgress,
): DriveRecorder {
  const {thresholdS} = selectSettings(store.getState());
  const aggregator = createDriveAggregator(thresholdS);
  let savedLearnedDurationS = vehicle.learnedDurationS;
  let hasPhoneMoved = false;
  let runningDriveId: string | undefined;

  /** False once the drive has been saved, which starting another drive also does. */
  function isRunning(): boolean {
    const checkpoint = selectCheckpoint(store.getState());
    return checkpoint !== null && checkpoint.id === runningDriveId;
  }

  function saveLearning(): void {
    const progress = getLearningProgress();
    if (progress.learnedDurationS > savedLearnedDurationS) {
      savedLearnedDurationS = progress.learnedDurationS;
      store.dispatch(saveLearningProgress(vehicle.id, progress));
    }
  }

  return {
    start() {
      store.dispatch(startDrive(aggregator.getTotals()));
      runningDriveId = selectCheckpoint(store.getState())?.id;
    },
    addSample(sample) {
      aggregator.addSample(sample);
      hasPhoneMoved ||= sample.issue === 'moved';
    },
    saveCheckpoint({isPaused}) {
      if (isPaused) {
        aggregator.pause();
      }
      store.dispatch(checkpointDrive(aggregator.getTotals(), {isPaused}));
      saveLearning();
    },
    finish(endReason) {
      if (!isRunning()) {
        return null;
      }
      const totals = aggregator.getTotals();
      const driveId = store.dispatch(finishDrive(totals, endReason));
      saveLearning();
      return driveId === null ? null : {driveId, hasPhoneMoved};
    },
  };
}
