import {createEmitter} from '../../helpers/emitter';
import type {DeviceService, DeviceStatus} from '../../services/device';
import {version} from '../../package.json';

export interface DeviceOptions extends Partial<DeviceStatus> {
  localeTag?: string;
  fontScale?: number;
}

export interface DeviceStandIn extends DeviceService {
  isScreenKeptAwake(): boolean;
  updateStatus(changes: Partial<DeviceStatus>): void;
  setForeground(isForeground: boolean): void;
}

export function createDeviceStandIn({
  localeTag = 'en-GB',
  fontScale = 1,
  batteryLevel = 0.8,
  isCharging = false,
  isHot = false,
}: DeviceOptions = {}): DeviceStandIn {
  const statusChanges = createEmitter<DeviceStatus>();
  const foregroundChanges = createEmitter<boolean>();
  let status: DeviceStatus = {batteryLevel, isCharging, isHot};
  let wakeLockCount = 0;
  return {
    getLocaleTags: () => [localeTag],
    getAppVersion: () => version,
    useFontScale: () => fontScale,
    subscribeToStatus(listener) {
      listener(status);
      return statusChanges.subscribe(listener);
    },
    subscribeToForeground: foregroundChanges.subscribe,
    keepScreenAwake() {
      wakeLockCount += 1;
      return () => {
        wakeLockCount -= 1;
      };
    },
    isScreenKeptAwake: () => wakeLockCount > 0,
    updateStatus(changes) {
      status = {...status, ...changes};
      statusChanges.emit(status);
    },
    setForeground: foregroundChanges.emit,
  };
}
