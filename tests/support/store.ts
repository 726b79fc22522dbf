import {createDevServices} from '../../dev/devServices';
import type {DevOptions, DevServices} from '../../dev/devServices';
import {createAppStore} from '../../store/store';

/** The local time at which every store test starts: a Wednesday. */
export const NOW_MS = new Date(2027, 0, 13, 12, 0).getTime();

beforeEach(() => {
  jest.useFakeTimers({now: NOW_MS});
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Runs the timers and promises that fall due within durationMs. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a store on stand-ins that has not read its storage yet. */
export function createStore(options: DevOptions = {}) {
  const services = createDevServices({hasPicture: false, ...options});
  return {...services, store: createAppStore(services)};
}

/** Returns a loaded store. `configure` adjusts the stand-ins before the load. */
export async function loadStore(
  options: DevOptions = {},
  configure?: (services: DevServices) => void,
) {
  const app = createStore(options);
  configure?.(app);
  await app.store.load();
  await advanceTime();
  return app;
}

/** Kills the app once its pending writes have run, then loads what it had stored. */
export async function reloadStore({storage}: DevServices, downtimeMs = 0) {
  await advanceTime();
  const launchMs = Date.now() + downtimeMs;
  // This also resets the fake clock.
  jest.clearAllTimers();
  jest.setSystemTime(launchMs);
  return loadStore({storedItems: storage.getItems()});
}
