import {connectMonitor} from '../../../helpers/connectMonitor';
import type {DriveMonitor} from '../../../monitor/driveMonitor';
import type {GapSample, MonitorOutput} from '../../../monitor/types';
import type {Services} from '../../../services/context';
import type {Unsubscribe} from '../../../services/subscription';
import {FRAME_RATE_HZ} from '../../../vision/frameConfig';
import type {SnapshotStore} from './snapshot';

const HOT_FRAME_RATE_HZ = 5;
const FRAME_TIMEOUT_POLL_MS = 200;
/** Opening the camera and loading the model may take this long before it shows as a stall. */
const STARTUP_TIMEOUT_MS = 8000;
/** A lead needs several frames to be tracked; until then "Clear road" could be wrong. */
const WARM_UP_MS = 1000;
/** What learning lacks can change on every frame; its chip must not flicker. */
const LEARNING_POLL_MS = 3000;

export function startInterval(
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  const interval = setInterval(callback, intervalMs);
  return () => clearInterval(interval);
}

/** Publishes the monitor's output, stalls included, until the returned function is called. */
export function startMeasurement(
  services: Services,
  monitor: DriveMonitor,
  snapshots: SnapshotStore,
  onSample: (sample: GapSample) => void,
): Unsubscribe {
  const {clock} = services;
  let startupDeadlineMs = clock.getMonotonicMs() + STARTUP_TIMEOUT_MS;
  /** Since the start or the latest stall. */
  let firstFrameMs: number | null = null;

  function getFrameRateHz(): number {
    const {deviceStatus} = snapshots.getSnapshot();
    return deviceStatus?.isHot ? HOT_FRAME_RATE_HZ : FRAME_RATE_HZ;
  }

  function onOutput(output: MonitorOutput): void {
    startupDeadlineMs = 0;
    const {state, timestampMs} = output.sample;
    firstFrameMs ??= timestampMs;
    onSample(output.sample);
    if (state !== 'clearRoad' || timestampMs - firstFrameMs >= WARM_UP_MS) {
      snapshots.update({output});
    }
  }

  function checkFrameTimeout(): void {
    const nowMs = clock.getMonotonicMs();
    const output = monitor.checkFrameTimeout(nowMs);
    if (output === null) {
      return;
    }
    firstFrameMs = null;
    onSample(output.sample);
    if (nowMs >= startupDeadlineMs) {
      snapshots.update({output});
    }
  }

  const subscriptions = [
    connectMonitor(services, monitor, {getFrameRateHz, onOutput}),
    startInterval(checkFrameTimeout, FRAME_TIMEOUT_POLL_MS),
    startInterval(
      () => snapshots.update({learning: monitor.getLearningProgress()}),
      LEARNING_POLL_MS,
    ),
  ];
  snapshots.update({isMeasuring: true});

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    snapshots.update({isMeasuring: false, output: null});
  };
}
