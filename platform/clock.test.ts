import {createClock} from './clock';

beforeEach(() => jest.useFakeTimers({now: 1000000}));

it('follows the system date', () => {
  jest.setSystemTime(5000);
  expect(createClock().getEpochMs()).toBe(5000);
});

it('measures a duration across a change of the system date', () => {
  const clock = createClock();
  const startMs = clock.getMonotonicMs();
  jest.setSystemTime(0);
  jest.advanceTimersByTime(250);
  expect(clock.getMonotonicMs() - startMs).toBe(250);
});
