import {createMotionTracker} from './motionTracker';

const LEVEL = {pitchDeg: 0, rollDeg: 0, yawRateDegPerS: 0};

function createTrackerWith(readings) {
  const tracker = createMotionTracker();
  readings.forEach((reading, index) =>
    tracker.update(index * 50, {...LEVEL, ...reading}),
  );
  return tracker;
}

it('returns the reading from the time of a frame that arrives late', () => {
  const tracker = createTrackerWith([0, 1, 2, 3].map(pitchDeg => ({pitchDeg})));
  expect(tracker.getMotion(60).pitchDeg).toBe(1);
});

it('returns null once the sensor has been silent for 1 s', () => {
  expect(createTrackerWith([LEVEL]).getMotion(1001)).toBeNull();
});

it('skips a reading that is not finite', () => {
  expect(
    createTrackerWith([{pitchDeg: 2}, {pitchDeg: NaN}]).getMotion(50).pitchDeg,
  ).toBe(2);
});

it('smooths a single spike of the yaw rate', () => {
  expect(
    createTrackerWith([LEVEL, {yawRateDegPerS: 10}]).getMotion(50)
      .meanYawRateDegPerS,
  ).toBeLessThan(2);
});
