import type {DriveMonitor} from '../monitor/driveMonitor';
import type {MonitorOutput} from '../monitor/types';
import type {Services} from '../services/context';
import type {Unsubscribe} from '../services/subscription';

export interface MonitorConnectionOptions {
  /** Read after every frame. */
  getFrameRateHz(): number;
  onOutput(output: MonitorOutput): void;
}

/** Feeds frames, speed and motion to `monitor`, and its frame hints back to the camera. */
export function connectMonitor(
  {camera, clock, motion, speed}: Services,
  monitor: DriveMonitor,
  {getFrameRateHz, onOutput}: MonitorConnectionOptions,
): Unsubscribe {
  function sendFrameConfig(): void {
    camera.setFrameConfig({
      ...monitor.getFrameHints(),
      frameRateHz: getFrameRateHz(),
    });
  }

  sendFrameConfig();
  const subscriptions = [
    speed.subscribeToSpeed(speedMps =>
      monitor.updateSpeed(clock.getMonotonicMs(), speedMps),
    ),
    motion.subscribeToMotion(reading =>
      monitor.updateMotion(clock.getMonotonicMs(), reading),
    ),
    camera.subscribeToObservations(observation => {
      const output = monitor.processFrame(observation);
      sendFrameConfig();
      onOutput(output);
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
