import {act} from '@testing-library/react-native';

/** The local time at which every test starts: a Wednesday. */
export const NOW_MS = new Date(2027, 0, 13, 12, 0).getTime();

beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs the timers and promises that fall due within durationMs, and renders. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Drops every timer, as killing the app does, and moves the date on by downtimeMs. */
export function simulateDowntime(downtimeMs: number): void {
  const launchMs = Date.now() + downtimeMs;
  // This also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(launchMs);
}
