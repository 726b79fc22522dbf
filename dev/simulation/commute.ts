import {interpolateKeyframes} from './keyframes';
import type {Keyframe} from './keyframes';
import {createSceneState, createVehicle, LANE_WIDTH_M} from './scene';
import type {SceneState} from './scene';

const LOOP_DURATION_S = 48;
const SPEED_MPS = 14;

// At a 2 s threshold: safe, following close from 9 s, closing fast from 17 s, safe from 28 s.
const LEAD_DISTANCES_M: Keyframe[] = [
  [0, 33],
  [5, 33],
  [11, 24],
  [16, 24],
  [17, 22.5],
  [19, 14.5],
  [20, 13],
  [21, 13.5],
  [30, 33],
];

// The lead spends 35 s to 42 s in the right lane, which leaves the road clear.
const LEAD_OFFSETS_M: Keyframe[] = [
  [32, 0],
  [35, LANE_WIDTH_M],
  [42, LANE_WIDTH_M],
  [45, 0],
];

/** A loop through every gap zone and a clear road, among traffic in both neighbouring lanes. */
export function getCommuteState(elapsedS: number): SceneState {
  const loopS = elapsedS % LOOP_DURATION_S;
  const wave = Math.sin((2 * Math.PI * loopS) / LOOP_DURATION_S);
  return createSceneState({
    speedMps: SPEED_MPS,
    yawRateDegPerS: 0.4 * wave,
    vehicles: [
      createVehicle(interpolateKeyframes(LEAD_DISTANCES_M, loopS), {
        lateralOffsetM: interpolateKeyframes(LEAD_OFFSETS_M, loopS),
      }),
      createVehicle(15 - 4 * wave, {lateralOffsetM: -LANE_WIDTH_M}),
      createVehicle(42 + 6 * wave, {lateralOffsetM: -LANE_WIDTH_M}),
      createVehicle(46 - 4 * wave, {
        label: 'truck',
        lateralOffsetM: LANE_WIDTH_M,
      }),
    ],
  });
}
