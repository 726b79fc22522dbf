import type {Listener, Unsubscribe} from './subscription';

export interface DeviceStatus {
  /** In 0..1, or null when unknown. */
  batteryLevel: number | null;
  /** True whenever external power is connected, also with a full battery. */
  isCharging: boolean;
  /** True when the thermal state is serious or worse. */
  isHot: boolean;
}

export interface DeviceService {
  /** BCP 47 tags of the preferred languages, most preferred first; never empty. */
  getLocaleTags(): string[];
  getAppVersion(): string;
  /** A React hook: the system's text size multiplier. */
  useFontScale(): number;
  /** Emits the current status as soon as it is known, then every change. */
  subscribeToStatus(listener: Listener<DeviceStatus>): Unsubscribe;
  /** Emits false on entering the background and true on returning. */
  subscribeToForeground(listener: Listener<boolean>): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
