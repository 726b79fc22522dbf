import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import {getLocales, type Locale} from 'expo-localization';
import {
  NativeEventEmitter,
  NativeModules,
  useWindowDimensions,
} from 'react-native';
import {getPowerState, getVersion} from 'react-native-device-info';
import {NativeDeviceStatus} from '../modules/device-status';
import type {DeviceService, DeviceStatus} from '../services/device';
import type {Listener, Unsubscribe} from '../services/subscription';
import {subscribeToForeground} from './foreground';

const POWER_EVENT_NAMES = [
  'RNDeviceInfo_batteryLevelDidChange',
  'RNDeviceInfo_powerStateDidChange',
];

/** Takes the region from the Region setting: `languageTag` may be en-US anywhere in the world. */
function formatLocaleTag(locale: Locale): string {
  const {languageCode, languageScriptCode, regionCode, languageTag} = locale;
  if (!languageCode || !regionCode) {
    return languageTag;
  }
  return [languageCode, languageScriptCode, regionCode]
    .filter(Boolean)
    .join('-');
}

async function readStatus(): Promise<DeviceStatus> {
  const powerState = await getPowerState().catch(() => null);
  const batteryLevel = powerState?.batteryLevel ?? -1;
  const thermalState = NativeDeviceStatus.getThermalState();
  return {
    batteryLevel: batteryLevel < 0 ? null : batteryLevel,
    // Android reports `unknown` when plugged in with charging paused by heat or a charge limit.
    isCharging: powerState?.batteryState !== 'unplugged',
    isHot: thermalState === 'serious' || thermalState === 'critical',
  };
}

function subscribeToStatus(listener: Listener<DeviceStatus>): Unsubscribe {
  let isSubscribed = true;
  // Event payloads are unused: on plugging in, Android's report a level of 1 whatever the charge.
  const emitStatus = async () => {
    const status = await readStatus();
    if (isSubscribed) {
      listener(status);
    }
  };
  const powerEvents = new NativeEventEmitter(NativeModules.RNDeviceInfo);
  const subscriptions = [
    ...POWER_EVENT_NAMES.map(name => powerEvents.addListener(name, emitStatus)),
    NativeDeviceStatus.addListener('onThermalStateChange', emitStatus),
    {remove: subscribeToForeground(emitStatus)},
  ];
  emitStatus();
  return () => {
    isSubscribed = false;
    subscriptions.forEach(subscription => subscription.remove());
  };
}

export function createDeviceService(): DeviceService {
  // The library has one flag, and two screens may hold it during a transition.
  const wakeLocks = new Set<symbol>();
  return {
    getLocaleTags: () => getLocales().map(formatLocaleTag),
    getAppVersion: getVersion,
    useFontScale: () => useWindowDimensions().fontScale,
    subscribeToStatus,
    subscribeToForeground,
    keepScreenAwake() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      activateKeepAwake();
      return () => {
        if (wakeLocks.delete(wakeLock) && wakeLocks.size === 0) {
          deactivateKeepAwake();
        }
      };
    },
  };
}
