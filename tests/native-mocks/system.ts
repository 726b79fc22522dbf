import {
  AppState,
  DeviceEventEmitter,
  Dimensions,
  NativeModules,
  Platform,
} from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

/** Registers a React Native module; it emits events through DeviceEventEmitter. */
export function registerNativeModule<Module>(name: string, module: Module) {
  NativeModules[name] = Object.assign(module, {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  });
  return module;
}

export function setPlatform(platform: 'ios' | 'android') {
  Platform.OS = platform;
}

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appStateChange', state);
}

export function setWindowSize(width: number, height: number, fontScale = 1) {
  const size = {width, height, scale: 3, fontScale};
  Dimensions.set({window: size, screen: size});
}

export const nativeDeviceInfo = registerNativeModule('RNDeviceInfo', {
  appVersion: '1.2.3',
  getPowerState: jest.fn(),
});

export const nativeKeepAwake = registerNativeModule('ReactNativeKCKeepAwake', {
  isAwake: false,
  activate() {
    nativeKeepAwake.isAwake = true;
  },
  deactivate() {
    nativeKeepAwake.isAwake = false;
  },
});

const storedItems = new Map<string, string>();

// The `legacy_` methods serve AsyncStorage's default instance.
export const nativeStorage = registerNativeModule('RNAsyncStorage', {
  items: storedItems,
  legacy_getAllKeys: jest.fn(async () => [...storedItems.keys()]),
  legacy_multiGet: jest.fn(async (keys: string[]) =>
    keys.map(key => [key, storedItems.get(key) ?? null]),
  ),
  legacy_multiSet: jest.fn(async (entries: [string, string][]) =>
    entries.forEach(([key, value]) => storedItems.set(key, value)),
  ),
  legacy_multiRemove: jest.fn(async (keys: string[]) =>
    keys.forEach(key => storedItems.delete(key)),
  ),
});

beforeEach(() => {
  jest.clearAllMocks();
  setPlatform('ios');
  setWindowSize(844, 390);
  DeviceEventEmitter.removeAllListeners('appStateChange');
  AppState.currentState = 'active';
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_eventName, listener) =>
      DeviceEventEmitter.addListener('appStateChange', listener),
    );
  nativeDeviceInfo.getPowerState.mockResolvedValue({
    batteryLevel: 0.8,
    batteryState: 'charging',
    lowPowerMode: false,
  });
  nativeKeepAwake.isAwake = false;
  storedItems.clear();
});
