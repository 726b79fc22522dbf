import {createDevServices} from '../../dev/devServices';
import type {DevOptions, DevServices} from '../../dev/devServices';
import {createAppStore} from '../../store/store';
import {advanceTime, simulateDowntime} from './clock';

export {advanceTime, NOW_MS} from './clock';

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
  simulateDowntime(downtimeMs);
  return loadStore({storedItems: storage.getItems()});
}
