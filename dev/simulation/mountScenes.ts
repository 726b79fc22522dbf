import type {Attitude} from '../../monitor/types';
import {createNoiseSeeds, monitorDrive} from './monitorDrive';
import type {MonitorDriveOptions} from './monitorDrive';
import {createSceneState, createVehicle, DEFAULT_MOUNT} from './scene';
import type {Scene, SceneState} from './scene';

/** Follows a car at 30 m and 20 m/s, changed by `getOverrides`. */
export function followCar(
  getOverrides: (elapsedS: number) => Partial<SceneState>,
): Scene {
  return elapsedS =>
    createSceneState({
      vehicles: [createVehicle(30)],
      ...getOverrides(elapsedS),
    });
}

/** Returns the overrides for a phone that is tilted from the default mount. */
export function tiltMount({
  pitchDeg = 0,
  rollDeg = 0,
}: Partial<Attitude>): Partial<SceneState> {
  return {
    mount: {
      ...DEFAULT_MOUNT,
      pitchDeg: DEFAULT_MOUNT.pitchDeg + pitchDeg,
      rollDeg,
    },
  };
}

/** Returns the time in seconds when a noisy 40 s drive raises `moved`, or Infinity. */
export function findMovedTime(
  scene: Scene,
  options: Partial<MonitorDriveOptions> = {},
): number {
  const [noise] = createNoiseSeeds(1);
  const {samples} = monitorDrive(scene, {durationS: 40, noise, ...options});
  const movedSample = samples.find(sample => sample.issue === 'moved');
  return (movedSample?.timestampMs ?? Infinity) / 1000;
}
