import {useEffect, useState} from 'react';
import {createDriveMonitor} from '../../monitor/driveMonitor';
import type {LearningProgress} from '../../monitor/types';
import {useServices} from '../../services/context';
import {useAppStore} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {saveLearningProgress, selectVehicle} from '../../store/vehicles';

const FRAME_RATE_HZ = 5;

/**
 * Learns the vehicle's camera height from traffic, and returns null until the
 * first frame. Progress is saved whenever learning completes, pauses or unmounts.
 */
export function useHeightLearning(
  vehicleId: string,
  isActive: boolean,
): LearningProgress | null {
  const {camera, clock, motion, speed} = useServices();
  const store = useAppStore();
  const [progress, setProgress] = useState<LearningProgress | null>(null);
  const isLearning = isActive && !progress?.isComplete;
  useEffect(() => {
    const calibration = selectVehicle(store.getState(), vehicleId);
    if (!isLearning || calibration === undefined) {
      return undefined;
    }
    const {thresholdS} = selectSettings(store.getState());
    const monitor = createDriveMonitor({calibration, thresholdS});
    const subscriptions = [
      speed.subscribeToSpeed(speedMps =>
        monitor.updateSpeed(clock.getMonotonicMs(), speedMps),
      ),
      motion.subscribeToMotion(reading =>
        monitor.updateMotion(clock.getMonotonicMs(), reading),
      ),
      camera.subscribeToObservations(observation => {
        monitor.processFrame(observation);
        camera.setFrameConfig({
          ...monitor.getFrameHints(),
          frameRateHz: FRAME_RATE_HZ,
        });
        setProgress(monitor.getLearningProgress());
      }),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      store.dispatch(
        saveLearningProgress(vehicleId, monitor.getLearningProgress()),
      );
    };
  }, [camera, clock, motion, speed, store, vehicleId, isLearning]);
  return progress;
}
