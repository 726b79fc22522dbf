import {createSpeedTracker} from './speedTracker';

function createTrackerAt20Mps() {
  const tracker = createSpeedTracker();
  tracker.update(0, 20);
  return tracker;
}

it('holds a speed for 2.5 s', () => {
  expect(createTrackerAt20Mps().getSpeed(2500).speedMps).toBe(20);
});

it('expires a speed after 2.5 s', () => {
  expect(createTrackerAt20Mps().getSpeed(2501)).toBeNull();
});

it.each([null, -1, NaN, Infinity])(
  'treats an update of %p as no speed',
  speedMps => {
    const tracker = createTrackerAt20Mps();
    tracker.update(1000, speedMps);
    expect(tracker.getSpeed(1000)).toBeNull();
  },
);

it('grows less certain between updates while braking', () => {
  const tracker = createTrackerAt20Mps();
  tracker.update(1000, 17);
  expect(Math.sqrt(tracker.getSpeed(1900).variance)).toBeCloseTo(2.7, 1);
});
