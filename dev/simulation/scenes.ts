import {getCommuteState} from './commute';
import {interpolateKeyframes} from './keyframes';
import type {Keyframe} from './keyframes';
import {
  createSceneState,
  createVehicle,
  DEFAULT_MOUNT,
  LANE_WIDTH_M,
} from './scene';
import type {Scene, SceneState, SceneVehicle} from './scene';

/** When the tunnel, the knock and the stall begin. */
export const EVENT_START_S = 5;

const APPROACH_PERIOD_S = 12;
const APPROACH_DISTANCES_M: Keyframe[] = [
  [0, 36],
  [1, 36],
  [5, 20],
  [6, 20],
  [APPROACH_PERIOD_S, 36],
];

const NEIGHBORS = [
  createVehicle(17, {lateralOffsetM: -LANE_WIDTH_M}),
  createVehicle(44, {lateralOffsetM: LANE_WIDTH_M}),
];

function followLead(
  lead: SceneVehicle,
  overrides: Partial<SceneState> = {},
): SceneState {
  return createSceneState({vehicles: [lead, ...NEIGHBORS], ...overrides});
}

/** Follows a car at 30 m and 20 m/s, with `overrides` from `startS` on. */
function createFollowingScene(
  overrides: Partial<SceneState> = {},
  startS = 0,
): Scene {
  return elapsedS =>
    followLead(createVehicle(30), elapsedS >= startS ? overrides : {});
}

function createParkedScene(rollDeg: number): Scene {
  return () =>
    createSceneState({
      speedMps: 0,
      mount: {...DEFAULT_MOUNT, rollDeg},
      vehicles: [createVehicle(26)],
    });
}

export const SCENES = {
  commute: getCommuteState,
  /** 2.5 s: 40 m at 16 m/s. */
  safe: () => followLead(createVehicle(40), {speedMps: 16}),
  /** 1.5 s: 30 m at 20 m/s. */
  followingClose: createFollowingScene(),
  /** Every 12 s, closes at 4 m/s to 1.0 s (20 m at 20 m/s) and falls back. */
  approaches: elapsedS =>
    followLead(
      createVehicle(
        interpolateKeyframes(
          APPROACH_DISTANCES_M,
          elapsedS % APPROACH_PERIOD_S,
        ),
      ),
    ),
  clearRoad: () => createSceneState({vehicles: NEIGHBORS}),
  slowTraffic: () => followLead(createVehicle(8), {speedMps: 3}),
  /** A far truck, whose size varies more than a car's, widens the uncertainty. */
  uncertainLead: () =>
    createSceneState({
      speedMps: 15,
      vehicles: [createVehicle(48, {label: 'truck'})],
    }),
  dark: createFollowingScene({environment: 'night'}),
  glare: createFollowingScene({environment: 'glare'}),
  rain: createFollowingScene({environment: 'rain'}),
  tunnel: createFollowingScene({environment: 'tunnel'}, EVENT_START_S),
  knockedPhone: createFollowingScene(
    {mount: {...DEFAULT_MOUNT, pitchDeg: -7, rollDeg: 5}},
    EVENT_START_S,
  ),
  noSpeed: createFollowingScene({hasSpeedFix: false}),
  stalledFrames: createFollowingScene({hasFrames: false}, EVENT_START_S),
  parkedLevel: createParkedScene(0),
  parkedRolled: createParkedScene(6),
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;
