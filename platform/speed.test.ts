import {
  emitLocation,
  nativeLocation,
  PRECISE_LOCATION_PERMISSION,
  setAppState,
} from '../tests/native-mocks';
import {Accuracy} from 'expo-location';
import {createSpeedService} from './speed';

const APPROXIMATE_PERMISSION = {granted: true, android: {accuracy: 'coarse'}};

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

beforeEach(() => jest.useFakeTimers());

async function recordSpeeds() {
  const speeds = [];
  createSpeedService().subscribeToSpeed(speedMps => speeds.push(speedMps));
  await flushPromises();
  return speeds;
}

it.each([
  ['a moving fix', 27.5, 4, 27.5],
  ['a moving fix among tall buildings', 12, 40, 12],
  ['a standstill', 0, 4, 0],
  ["iOS's unknown speed", -1, 4, null],
  ["Android's unknown speed on a network fix", 0, 20, null],
  ["Android's unknown speed and accuracy", 0, 0, null],
  ['a missing speed', null, 4, null],
  ['a speed that is not a number', NaN, 4, null],
])('converts %s', async (_name, speed, accuracy, expected) => {
  const speeds = await recordSpeeds();
  emitLocation(speed, accuracy);
  expect(speeds).toEqual([expected]);
});

it('requests navigation accuracy every second, without a dialog', async () => {
  await recordSpeeds();
  expect(nativeLocation.watchPositionImplAsync.mock.calls[0][1]).toEqual({
    accuracy: Accuracy.BestForNavigation,
    timeInterval: 1000,
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

it.each([
  ['approximate', APPROXIMATE_PERMISSION],
  ['denied', {granted: false, canAskAgain: false}],
])('emits only null when location is %s', async (_name, response) => {
  nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
  const speeds = await recordSpeeds();
  emitLocation(20);
  expect(speeds).toEqual([null]);
});

it('emits null when updates cannot start', async () => {
  nativeLocation.watchPositionImplAsync.mockRejectedValueOnce(
    new Error('Location services are disabled'),
  );
  expect(await recordSpeeds()).toEqual([null]);
});

it('emits null when updates end with an error', async () => {
  const speeds = await recordSpeeds();
  const [watchId] = nativeLocation.watchIds;
  nativeLocation.emit('Expo.locationError', {watchId, reason: 'Unavailable'});
  expect(speeds).toEqual([null]);
});

it('stops updates that start after unsubscribing', async () => {
  createSpeedService().subscribeToSpeed(() => {})();
  await flushPromises();
  expect(nativeLocation.watchIds.size).toBe(0);
});

it('stops updates in the background', async () => {
  await recordSpeeds();
  setAppState('background');
  await flushPromises();
  expect(nativeLocation.watchIds.size).toBe(0);
});

it('uses a permission that was granted in the background', async () => {
  const {getForegroundPermissionsAsync} = nativeLocation;
  getForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE_PERMISSION);
  const speeds = await recordSpeeds();
  setAppState('background');
  getForegroundPermissionsAsync.mockResolvedValue(PRECISE_LOCATION_PERMISSION);
  setAppState('active');
  await flushPromises();
  emitLocation(20);
  expect(speeds).toEqual([null, 20]);
});
