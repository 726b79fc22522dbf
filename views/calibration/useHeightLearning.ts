import {useEffect, useState} from 'react';
import {connectMonitor} from '../../helpers/connectMonitor';
import {createDriveMonitor} from '../../monitor/driveMonitor';
import type {LearningProgress} from '../../monitor/types';
import {useServices} from '../../services/context';
import {useAppStore} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {saveLearningProgress, selectVehicle} from '../../store/vehicles';

/** Learning needs no closing rate, so it keeps to the rate that a hot phone allows. */
const LEARNING_FRAME_RATE_HZ = 5;

/**
 * Learns the vehicle's camera height from traffic, and returns null until the
 * first frame. Progress is saved whenever learning completes, pauses or unmounts.
 */
export function useHeightLearning(
  vehicleId: string,
  isActive: boolean,
): LearningProgress | null {
  const services = useServices();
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
    const disconnect = connectMonitor(services, monitor, {
      getFrameRateHz: () => LEARNING_FRAME_RATE_HZ,
      onOutput: () => setProgress(monitor.getLearningProgress()),
    });
    return () => {
      disconnect();
      store.dispatch(
        saveLearningProgress(vehicleId, monitor.getLearningProgress()),
      );
    };
  }, [services, store, vehicleId, isLearning]);
  return progress;
}
