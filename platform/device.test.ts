import {
  nativeDeviceInfo,
  nativeKeepAwake,
  nativeLocalization,
  setThermalState,
  setWindowSize,
} from '../tests/native-mocks';
import {renderHook} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';
import {createDeviceService} from './device';

const device = createDeviceService();
const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

describe('status', () => {
  let unsubscribe;

  async function recordStatuses() {
    const statuses = [];
    unsubscribe = device.subscribeToStatus(status => statuses.push(status));
    await flushPromises();
    return statuses;
  }

  function setPowerState(batteryState, batteryLevel) {
    nativeDeviceInfo.getPowerState.mockResolvedValue({
      batteryState,
      batteryLevel,
    });
  }

  afterEach(() => unsubscribe());

  it('is emitted on subscribing', async () => {
    expect(await recordStatuses()).toEqual([
      {batteryLevel: 0.8, isCharging: true, isHot: false},
    ]);
  });

  it.each([
    ['unplugged', false],
    ['charging', true],
    ['full', true],
    ['unknown', true],
  ])('maps the battery state %s to isCharging %s', async (state, expected) => {
    setPowerState(state, 0.8);
    expect((await recordStatuses())[0].isCharging).toBe(expected);
  });

  it("has no level for iOS's -1", async () => {
    setPowerState('unknown', -1);
    expect((await recordStatuses())[0].batteryLevel).toBeNull();
  });

  it('has no level when the battery cannot be read', async () => {
    nativeDeviceInfo.getPowerState.mockRejectedValue(new Error('No receiver'));
    expect((await recordStatuses())[0].batteryLevel).toBeNull();
  });

  it('follows the battery level', async () => {
    const statuses = await recordStatuses();
    setPowerState('unplugged', 0.09);
    DeviceEventEmitter.emit('RNDeviceInfo_batteryLevelDidChange', 0.09);
    await flushPromises();
    expect(statuses.at(-1).batteryLevel).toBe(0.09);
  });

  it("ignores the full level in Android's plug event", async () => {
    const statuses = await recordStatuses();
    setPowerState('unplugged', 0.05);
    DeviceEventEmitter.emit('RNDeviceInfo_powerStateDidChange', {
      batteryState: 'unknown',
      batteryLevel: 1,
    });
    await flushPromises();
    expect(statuses.at(-1)).toMatchObject({
      batteryLevel: 0.05,
      isCharging: false,
    });
  });

  it.each([
    ['fair', false],
    ['serious', true],
    ['critical', true],
  ])('maps the thermal state %s to isHot %s', async (state, expected) => {
    const statuses = await recordStatuses();
    setThermalState(state);
    await flushPromises();
    expect(statuses[1].isHot).toBe(expected);
  });

  it('is not emitted for a read that ends after unsubscribing', async () => {
    const statuses = await recordStatuses();
    setThermalState('serious');
    unsubscribe();
    await flushPromises();
    expect(statuses).toHaveLength(1);
  });
});

it.each([
  [{languageTag: 'en-US', languageCode: 'en', regionCode: 'VN'}, 'en-VN'],
  [
    {
      languageTag: 'zh-Hans',
      languageCode: 'zh',
      languageScriptCode: 'Hans',
      regionCode: 'SG',
    },
    'zh-Hans-SG',
  ],
  [{languageTag: 'de', languageCode: 'de', regionCode: null}, 'de'],
])('formats the locale %j as %s', (locale, expected) => {
  nativeLocalization.getLocales.mockReturnValue([locale]);
  expect(device.getLocaleTags()).toEqual([expected]);
});

it("returns the app's version", () => {
  expect(device.getAppVersion()).toBe('1.2.3');
});

it("returns the system's text size", () => {
  setWindowSize(390, 844, 1.5);
  expect(renderHook(device.useFontScale).result.current).toBe(1.5);
});

it('lets the screen sleep once it is released', () => {
  device.keepScreenAwake()();
  expect(nativeKeepAwake.isAwake).toBe(false);
});

it('keeps the screen awake while another caller holds it', () => {
  const service = createDeviceService();
  const releaseFirst = service.keepScreenAwake();
  service.keepScreenAwake();
  releaseFirst();
  releaseFirst();
  expect(nativeKeepAwake.isAwake).toBe(true);
});
