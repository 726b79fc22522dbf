import {createDriveMonitor} from '../../../monitor/driveMonitor';
import type {GapSample} from '../../../monitor/types';
import type {AlertSound} from '../../../services/audio';
import type {Services} from '../../../services/context';
import type {Unsubscribe} from '../../../services/subscription';
import {
  CHECKPOINT_INTERVAL_MS,
  selectIsAwayLimitExceeded,
} from '../../../store/checkpoint';
import type {EndReason} from '../../../store/drives';
import {selectSettings, updateSettings} from '../../../store/settings';
import type {AppStore} from '../../../store/store';
import {selectActiveVehicle} from '../../../store/vehicles';
import type {Vehicle} from '../../../store/vehicles';
import {createDriveRecorder} from './driveRecorder';
import type {DriveResult} from './driveRecorder';
import {startInterval, startMeasurement} from './measurement';
import {createSnapshotStore} from './snapshot';
import type {DriveSnapshot, SnapshotSource} from './snapshot';

const FAILURE_END_REASONS = {
  camera: 'cameraError',
  model: 'modelError',
} as const;

export interface DriveSessionOptions {
  services: Services;
  store: AppStore;
  /** Spoken when the alert style is voice. */
  speech: AlertSound['speech'];
  /** Called once, after the drive has been saved. */
  onFinish(result: DriveResult): void;
}

export interface DriveSession extends SnapshotSource<DriveSnapshot> {
  /** The active vehicle, as it was when the session was created. */
  vehicle: Vehicle;
  start(): void;
  stop(): void;
  setSoundOn(soundOn: boolean): void;
  /** Saves a drive that is still running as interrupted, without calling onFinish. */
  dispose(): void;
}

/** One drive, from Start to its saved record. Nothing runs until `start` is called. */
export function createDriveSession({
  services,
  store,
  speech,
  onFinish,
}: DriveSessionOptions): DriveSession {
  const {audio, camera, clock, device, permissions} = services;
  const vehicle = selectActiveVehicle(store.getState());
  if (!vehicle) {
    throw new Error('createDriveSession requires an active vehicle');
  }
  const {thresholdS} = selectSettings(store.getState());
  const monitor = createDriveMonitor({calibration: vehicle, thresholdS});
  const recorder = createDriveRecorder(store, vehicle, () =>
    monitor.getLearningProgress(),
  );
  const snapshots = createSnapshotStore();
  /** Held from start to finish. */
  const driveResources: Unsubscribe[] = [];
  /** Held in the foreground only. */
  const foregroundResources: Unsubscribe[] = [];

  function handleSample(sample: GapSample): void {
    recorder.addSample(sample);
    if (!sample.alertFired) {
      return;
    }
    const {soundOn, soundPackId, alertStyle} = selectSettings(store.getState());
    if (soundOn) {
      audio.playAlert({
        soundPackId,
        speech: alertStyle === 'voice' ? speech : null,
      });
    }
  }

  function acquireForegroundResources(): void {
    foregroundResources.push(
      startMeasurement(services, monitor, snapshots, handleSample),
      startInterval(
        () => recorder.saveCheckpoint({isPaused: false}),
        CHECKPOINT_INTERVAL_MS,
      ),
      device.keepScreenAwake(),
      () => audio.stopAlert(),
    );
  }

  /** Returns null when the drive has ended already. */
  function endDrive(endReason: EndReason): DriveResult | null {
    releaseResources(foregroundResources);
    releaseResources(driveResources);
    return recorder.finish(endReason);
  }

  function finishSession(endReason: EndReason): void {
    const result = endDrive(endReason);
    if (result !== null) {
      onFinish(result);
    }
  }

  function pauseSession(): void {
    releaseResources(foregroundResources);
    recorder.saveCheckpoint({isPaused: true});
  }

  async function resumeSession(): Promise<void> {
    // The monotonic clock may stand still while the phone sleeps.
    if (selectIsAwayLimitExceeded(store.getState(), clock.getEpochMs())) {
      finishSession('away');
      return;
    }
    recorder.saveCheckpoint({isPaused: false});
    // Subscribing to speed again applies the current location permission.
    acquireForegroundResources();
    const status = await permissions.getStatus();
    if (status.camera !== 'granted') {
      finishSession('cameraError');
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    const {isMeasuring} = snapshots.getSnapshot();
    if (isForeground && !isMeasuring) {
      resumeSession();
    } else if (!isForeground && isMeasuring) {
      pauseSession();
    }
  }

  return {
    vehicle,
    getSnapshot: snapshots.getSnapshot,
    subscribe: snapshots.subscribe,
    start() {
      recorder.start();
      driveResources.push(
        device.subscribeToStatus(deviceStatus =>
          snapshots.update({deviceStatus}),
        ),
        device.subscribeToForeground(handleForegroundChange),
        camera.subscribeToFailures(({source}) =>
          finishSession(FAILURE_END_REASONS[source]),
        ),
      );
      acquireForegroundResources();
    },
    stop: () => finishSession('stopped'),
    setSoundOn(soundOn) {
      store.dispatch(updateSettings({soundOn}));
      if (!soundOn) {
        audio.stopAlert();
      }
    },
    dispose() {
      endDrive('interrupted');
    },
  };
}

/** Releases every resource and empties the array. */
function releaseResources(resources: Unsubscribe[]): void {
  resources.splice(0).forEach(release => release());
}
