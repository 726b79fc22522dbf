import {createEmitter} from '../../../helpers/emitter';
import type {LearningProgress, MonitorOutput} from '../../../monitor/types';
import type {DeviceStatus} from '../../../services/device';
import type {Unsubscribe} from '../../../services/subscription';

/** Everything that the Drive screen shows. It changes at the frame rate, so it stays out of Redux. */
export interface DriveSnapshot {
  isMeasuring: boolean;
  /** Null while the camera starts. */
  output: MonitorOutput | null;
  deviceStatus: DeviceStatus | null;
  learning: LearningProgress | null;
}

/** An immutable value that is replaced over time, in the shape that useSyncExternalStore takes. */
export interface SnapshotSource<Snapshot> {
  getSnapshot(): Snapshot;
  subscribe(listener: () => void): Unsubscribe;
}

export interface SnapshotStore extends SnapshotSource<DriveSnapshot> {
  update(changes: Partial<DriveSnapshot>): void;
}

export function createSnapshotStore(): SnapshotStore {
  const emitter = createEmitter<void>();
  let snapshot: DriveSnapshot = {
    isMeasuring: false,
    output: null,
    deviceStatus: null,
    learning: null,
  };
  return {
    getSnapshot: () => snapshot,
    subscribe: emitter.subscribe,
    update(changes) {
      snapshot = {...snapshot, ...changes};
      emitter.emit();
    },
  };
}
