import {act} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {DevOptions, DevServices} from '../../dev/devServices';
import {createDriverSeed} from '../../dev/sampleSeed';
import {DEFAULT_MOUNT, overrideScene} from '../../dev/simulation/scene';
import type {Scene} from '../../dev/simulation/scene';
import {SCENES} from '../../dev/simulation/scenes';
import type {Vehicle} from '../../store/vehicles';
import {advanceTime, launchApp, press} from './app';
import {readStoredSlice} from './screenQueries';
import {typeVehicleName} from './setup';

// The 1280x720 frame covers this view at half size, with 20 points cropped above and below.
const VIEW = {x: 0, y: 0, width: 640, height: 320};
const FIRST_FRAME_MS = 200;
const HOLD_MS = 3200;

export const GUIDES_TITLE = /^Mark your (hood|bonnet)$/;

beforeEach(() => {
  jest.mocked(useSafeAreaFrame).mockReturnValue(VIEW);
});

export function createMountScene(
  mount: Partial<typeof DEFAULT_MOUNT>,
  scene: Scene = SCENES.parkedLevel,
): Scene {
  return overrideScene(scene, {mount: {...DEFAULT_MOUNT, ...mount}});
}

export function getStoredVehicles(services: DevServices): Vehicle[] {
  return readStoredSlice(services, 'vehicles') ?? [];
}

export async function startSetup(options: DevOptions = {}) {
  const services = await launchApp({
    seed: createDriverSeed({vehicles: []}),
    scene: 'parkedLevel',
    ...options,
  });
  await press(/^Set up your vehicle/);
  await typeVehicleName('Red Yaris');
  await press('Continue');
  await advanceTime(FIRST_FRAME_MS);
  return services;
}

export async function startGuidesStep(options: DevOptions = {}) {
  const services = await startSetup(options);
  await advanceTime(HOLD_MS);
  return services;
}

export async function startLearnStep(options: DevOptions = {}) {
  const services = await startGuidesStep(options);
  await press('Confirm');
  await advanceTime(FIRST_FRAME_MS);
  return services;
}

export async function startRecalibration(vehicle: Vehicle) {
  const services = await launchApp({
    seed: createDriverSeed({vehicles: [vehicle]}),
    scene: createMountScene({pitchDeg: 2}),
  });
  await press('Settings');
  await press(/^Vehicles/);
  await press(/^Recalibrate/);
  await advanceTime(FIRST_FRAME_MS);
  await advanceTime(HOLD_MS);
  return services;
}

export async function dragGuide(
  axis: 'x' | 'y',
  translation: {translationX?: number; translationY?: number},
) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(`guide-pan-${axis}`), [
      {},
      {},
      translation,
      translation,
    ]),
  );
}

export async function tapImage(point: {x: number; y: number}) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('guide-tap'), [point, point, point]),
  );
}
