import {
  nativeAccelerometer,
  nativeGravity,
  nativeGyroscope,
  PLATFORMS,
  setPlatform,
} from '../tests/native-mocks';
import {createMotionService} from './motion';

const RADIANS_PER_DEGREE = Math.PI / 180;
const GRAVITY_SCALES = {ios: -1, android: 9.81};

// The picture's top and right directions in the phone's axes.
const MOUNTS = {
  'top to the left': {top: [1, 0, 0], right: [0, -1, 0]},
  'top to the right': {top: [-1, 0, 0], right: [0, 1, 0]},
};
const CAMERA_AXIS = [0, 0, -1];

function computeUpVector({top, right}, pitchDeg, rollDeg, length) {
  const pitch = pitchDeg * RADIANS_PER_DEGREE;
  const roll = rollDeg * RADIANS_PER_DEGREE;
  return CAMERA_AXIS.map(
    (forward, axis) =>
      length *
      (Math.sin(pitch) * forward +
        Math.cos(pitch) *
          (Math.cos(roll) * top[axis] - Math.sin(roll) * right[axis])),
  );
}

let unsubscribe;

async function recordReadings(service = createMotionService()) {
  const readings = [];
  unsubscribe = service.subscribeToMotion(reading => readings.push(reading));
  await jest.advanceTimersByTimeAsync(0);
  return readings;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => unsubscribe());

describe.each(PLATFORMS)('on %s', platform => {
  describe.each(Object.entries(MOUNTS))('with the %s', (_name, mount) => {
    const emitGravity = (pitchDeg, rollDeg) =>
      nativeGravity.emitSample(
        computeUpVector(mount, pitchDeg, rollDeg, GRAVITY_SCALES[platform]),
      );

    beforeEach(() => setPlatform(platform));

    it.each([
      [8, 3],
      [-12, -6],
    ])('reads a pitch of %d° and a roll of %d°', async (pitchDeg, rollDeg) => {
      const readings = await recordReadings();
      emitGravity(pitchDeg, rollDeg);
      expect(readings[0]).toMatchObject({
        pitchDeg: expect.closeTo(pitchDeg),
        rollDeg: expect.closeTo(rollDeg),
      });
    });

    it('reads a left turn as a positive yaw rate on a tilted mount', async () => {
      const readings = await recordReadings();
      nativeGyroscope.emitSample(
        computeUpVector(mount, -15, 5, 10 * RADIANS_PER_DEGREE),
      );
      emitGravity(-15, 5);
      expect(readings[0].yawRateDegPerS).toBeCloseTo(10);
    });

    it('reads no yaw rate when the car pitches', async () => {
      const readings = await recordReadings();
      nativeGyroscope.emitSample(mount.right);
      emitGravity(0, 0);
      expect(readings[0].yawRateDegPerS).toBeCloseTo(0);
    });
  });
});

it('reads the camera of a phone lying face up as pointing down', async () => {
  const readings = await recordReadings();
  nativeGravity.emitSample([0, 0, -1]);
  expect(readings[0].pitchDeg).toBeCloseTo(-90);
});

it('averages vibration out of the yaw rate', async () => {
  const readings = await recordReadings();
  for (let index = 0; index < 50; index++) {
    nativeGyroscope.emitSample([(-1) ** index * 10 * RADIANS_PER_DEGREE, 0, 0]);
  }
  nativeGravity.emitSample([-1, 0, 0]);
  expect(Math.abs(readings[0].yawRateDegPerS)).toBeLessThan(2);
});

it('skips the zero vector of a sensor that is starting', async () => {
  const readings = await recordReadings();
  nativeGravity.emitSample([0, 0, 0]);
  expect(readings).toEqual([]);
});

it('sets the interval, whose default is the fastest', async () => {
  await recordReadings();
  expect(nativeGravity.setUpdateInterval).toHaveBeenCalledWith(50);
});

it('stops the sensors on unsubscribing', async () => {
  await recordReadings();
  unsubscribe();
  expect([nativeGravity.isRunning, nativeGyroscope.isRunning]).toEqual([
    false,
    false,
  ]);
});

it('leaves no sensor running when unsubscribed before it starts', async () => {
  createMotionService().subscribeToMotion(() => {})();
  await jest.advanceTimersByTimeAsync(0);
  expect(nativeGravity.isRunning).toBe(false);
});

it('reads the attitude from the accelerometer without a gyroscope', async () => {
  nativeGravity.isAvailable.mockRejectedValueOnce(new Error('Not found'));
  nativeGyroscope.isAvailable.mockRejectedValueOnce(new Error('Not found'));
  // The library caches each sensor's availability.
  let service;
  const reactNative = require('react-native');
  jest.isolateModules(() => {
    jest.doMock('react-native', () => reactNative);
    service = require('./motion').createMotionService();
  });
  const readings = await recordReadings(service);
  nativeAccelerometer.emitSample(
    computeUpVector(MOUNTS['top to the left'], 5, 0, -1),
  );
  expect(readings).toEqual([
    {
      pitchDeg: expect.closeTo(5),
      rollDeg: expect.closeTo(0),
      yawRateDegPerS: expect.closeTo(0),
    },
  ]);
});
