import {createDriveHistory, createVehicle} from './seeds';
import type {Seed} from './seeds';

/** A driver who has finished setup and has no drives, plus `overrides`. */
export function createDriverSeed(overrides: Seed = {}): Seed {
  return {
    vehicles: [createVehicle()],
    ...overrides,
    settings: {disclaimerAccepted: true, ...overrides.settings},
  };
}

/** A driver with several weeks of history. */
export function createSampleSeed(): Seed {
  return createDriverSeed({
    drives: createDriveHistory({driveCount: 24, nowMs: Date.now()}),
  });
}
