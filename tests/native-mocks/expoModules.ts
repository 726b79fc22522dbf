import {installExpoGlobalPolyfill} from 'expo-modules-core/src/polyfill/dangerous-internal';

// Expo's start-up installs web globals and connects to the development server.
jest.mock('expo/src/Expo.fx', () => ({}));

installExpoGlobalPolyfill();

function registerExpoModule<Module>(name: string, members: Module) {
  const module = Object.assign(new globalThis.expo.NativeModule(), members);
  globalThis.expo.modules[name] = module;
  return module;
}

export const PRECISE_LOCATION_PERMISSION = {
  status: 'granted',
  granted: true,
  canAskAgain: true,
  ios: {scope: 'whenInUse', accuracy: 'full'},
};

export const nativeLocation = registerExpoModule('ExpoLocation', {
  watchIds: new Set<number>(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(async (watchId: number) => {
    nativeLocation.watchIds.add(watchId);
  }),
  removeWatchAsync: jest.fn(async (watchId: number) => {
    nativeLocation.watchIds.delete(watchId);
  }),
});

export const COORDINATES = {latitude: 48.137154, longitude: 11.576124};

export function emitLocation(
  speed: number | null,
  accuracy: number | null = 4,
) {
  const coords = {...COORDINATES, accuracy, speed, heading: 90, altitude: 520};
  for (const watchId of nativeLocation.watchIds) {
    nativeLocation.emit('Expo.locationChanged', {
      watchId,
      location: {coords, timestamp: Date.now()},
    });
  }
}

export const nativeLocalization = registerExpoModule('ExpoLocalization', {
  getLocales: jest.fn(),
});

export const nativeAsset = registerExpoModule('ExpoAsset', {
  downloadAsync: jest.fn(),
});

export const nativeAudioFocus = registerExpoModule('AudioFocus', {
  acquire: jest.fn(async () => {}),
  release: jest.fn(async () => {}),
});

export const nativeDeviceStatus = registerExpoModule('DeviceStatus', {
  getThermalState: jest.fn(),
  getFocalLengthRatio: jest.fn(),
});

export function setThermalState(thermalState: string) {
  nativeDeviceStatus.getThermalState.mockReturnValue(thermalState);
  nativeDeviceStatus.emit('onThermalStateChange', {});
}

registerExpoModule('ExponentConstants', {executionEnvironment: 'bare'});
registerExpoModule('StoreBilling', {getPurchases: async () => []});

beforeEach(() => {
  nativeLocation.watchIds.clear();
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(
    PRECISE_LOCATION_PERMISSION,
  );
  nativeLocalization.getLocales.mockReturnValue([
    {
      languageTag: 'en-GB',
      languageCode: 'en',
      languageScriptCode: null,
      regionCode: 'GB',
    },
  ]);
  nativeAsset.downloadAsync.mockResolvedValue('file:///cache/detector.tflite');
  nativeDeviceStatus.removeAllListeners('onThermalStateChange');
  nativeDeviceStatus.getThermalState.mockReturnValue('nominal');
  nativeDeviceStatus.getFocalLengthRatio.mockReturnValue(1000 / 1280);
});
