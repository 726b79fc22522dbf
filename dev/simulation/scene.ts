import type {ImageStatistics, VehicleLabel} from '../../vision/types';

export const LANE_WIDTH_M = 3.6;

export interface VehicleSize {
  widthM: number;
  heightM: number;
  lengthM: number;
}

export interface SceneVehicle extends VehicleSize {
  label: VehicleLabel;
  /** From the own front bumper to the vehicle's rear. */
  distanceM: number;
  /** From the centre of the own lane, which bends with the yaw rate; positive to the right. */
  lateralOffsetM: number;
}

/** The camera's true position on the car, which a Calibration only estimates. */
export interface Mount {
  heightM: number;
  /** Against the road, positive nose up. */
  pitchDeg: number;
  /** Positive right side down. */
  rollDeg: number;
  /** The angle from the horizon down to the hood's edge. */
  hoodDepressionDeg: number;
}

export type Environment = 'day' | 'night' | 'glare' | 'rain' | 'tunnel';

export interface SceneState {
  speedMps: number;
  /** False makes location updates arrive without a speed. */
  hasSpeedFix: boolean;
  /** Positive to the left. */
  yawRateDegPerS: number;
  /** Positive uphill. It tilts the gravity reading and leaves the image unchanged. */
  gradeDeg: number;
  mount: Mount;
  environment: Environment;
  statistics: ImageStatistics;
  /** False stalls the camera. */
  hasFrames: boolean;
  vehicles: SceneVehicle[];
}

export type Scene = (elapsedS: number) => SceneState;

export const DEFAULT_MOUNT: Mount = {
  heightM: 1.25,
  pitchDeg: -1,
  rollDeg: 0,
  hoodDepressionDeg: 13.5,
};

const VEHICLE_SIZES: Record<VehicleLabel, VehicleSize> = {
  car: {widthM: 1.78, heightM: 1.55, lengthM: 4.4},
  truck: {widthM: 2.45, heightM: 3.2, lengthM: 8},
  motorcycle: {widthM: 0.8, heightM: 1.6, lengthM: 2.1},
};

const ENVIRONMENT_STATISTICS: Record<Environment, ImageStatistics> = {
  day: {meanLuma: 0.45, saturatedRatio: 0, rainScore: 0},
  night: {meanLuma: 0.05, saturatedRatio: 0, rainScore: 0},
  glare: {meanLuma: 0.7, saturatedRatio: 0.25, rainScore: 0},
  rain: {meanLuma: 0.35, saturatedRatio: 0, rainScore: 0.95},
  tunnel: {meanLuma: 0.1, saturatedRatio: 0, rainScore: 0},
};

/** Returns a vehicle in the own lane, a car unless `overrides` says otherwise. */
export function createVehicle(
  distanceM: number,
  overrides: Partial<SceneVehicle> = {},
): SceneVehicle {
  const label = overrides.label ?? 'car';
  return {
    label,
    distanceM,
    lateralOffsetM: 0,
    ...VEHICLE_SIZES[label],
    ...overrides,
  };
}

/** Returns an empty, straight, level road by day at 20 m/s, changed by `overrides`. */
export function createSceneState(
  overrides: Partial<SceneState> = {},
): SceneState {
  const environment = overrides.environment ?? 'day';
  return {
    speedMps: 20,
    hasSpeedFix: true,
    yawRateDegPerS: 0,
    gradeDeg: 0,
    mount: DEFAULT_MOUNT,
    environment,
    statistics: ENVIRONMENT_STATISTICS[environment],
    hasFrames: true,
    vehicles: [],
    ...overrides,
  };
}

/** Returns `scene` with `overrides` applied at all times. */
export function overrideScene(
  scene: Scene,
  overrides: Partial<SceneState>,
): Scene {
  return elapsedS => ({...scene(elapsedS), ...overrides});
}
