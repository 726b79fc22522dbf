import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {createDevServices} from '../../dev/devServices';
import type {DevOptions, DevServices} from '../../dev/devServices';
import {createDriverSeed} from '../../dev/sampleSeed';
import {createVehicle} from '../../dev/seeds';
import {selectDrives} from '../../store/drives';
import type {Drive} from '../../store/drives';
import {createAppStore} from '../../store/store';
import type {RootState} from '../../store/store';
import type {Vehicle} from '../../store/vehicles';
import {advanceTime, getVisibleScreen, launchApp, press} from './app';

/** Long enough for the lead to be tracked and an issue to be raised. */
const WARM_UP_MS = 3000;

const LANDSCAPE_FRAME = {x: 0, y: 0, width: 844, height: 390};

interface DriveOptions extends DevOptions {
  vehicle?: Partial<Vehicle>;
}

/** Launches the app, taps Start and drives for durationMs. */
export async function startDrive(
  {vehicle, seed, ...options}: DriveOptions,
  durationMs = WARM_UP_MS,
): Promise<DevServices> {
  jest.mocked(useSafeAreaFrame).mockReturnValue(LANDSCAPE_FRAME);
  const vehicles = [createVehicle(vehicle)];
  const services = await launchApp({
    ...options,
    seed: createDriverSeed({vehicles, ...seed}),
  });
  await press('Start');
  await advanceTime(durationMs);
  return services;
}

/** Finds a part of Drive, also one that is hidden from screen readers. */
export function queryPart(testId: string) {
  return getVisibleScreen().queryByTestId(testId, {
    includeHiddenElements: true,
  });
}

export async function performGesture(testId: 'scene-tap' | 'scene-long-press') {
  await act(async () => fireGestureHandler(getByGestureTestId(testId)));
}

/** Returns the state that a launch would load from what is stored now. */
export async function loadStoredState(
  services: DevServices,
): Promise<RootState> {
  await advanceTime();
  const storedItems = services.storage.getItems();
  const store = createAppStore(createDevServices({storedItems}));
  store.load();
  await advanceTime();
  return store.getState();
}

export async function loadStoredDrives(
  services: DevServices,
): Promise<Drive[]> {
  return selectDrives(await loadStoredState(services));
}
