import {getHoodRowPx} from './projection';
import {createSceneState, createVehicle, DEFAULT_MOUNT} from './scene';
import {SCENES} from './scenes';
import {simulateMotion, simulateObservation} from './sensors';
import {simulateDrive} from './simulateDrive';

const LEVEL_MOUNT = {...DEFAULT_MOUNT, pitchDeg: 0};

function detectBoxes(vehicles, mount = LEVEL_MOUNT) {
  const state = createSceneState({vehicles, mount});
  return simulateObservation(state, 0).detections.map(({box}) => box);
}

it('projects a car 18.5 m from the bumper at a camera range of 20 m', () => {
  expect(detectBoxes([createVehicle(18.5)])).toEqual([
    [595.5, 345, 684.5, 422.5].map(edgePx => expect.closeTo(edgePx)),
  ]);
});

it('moves boxes down when the camera pitches up', () => {
  const [box] = detectBoxes([createVehicle(18.5)], {
    ...LEVEL_MOUNT,
    pitchDeg: 2,
  });
  expect(box[3]).toBeCloseTo(
    360 + 1000 * Math.tan(Math.atan(1.25 / 20) + Math.PI / 90),
  );
});

it('raises vehicles on the right when the right side rolls down', () => {
  const vehicles = [createVehicle(18.5, {lateralOffsetM: 3.6})];
  const [rolledBox] = detectBoxes(vehicles, {...LEVEL_MOUNT, rollDeg: 6});
  expect(rolledBox[3]).toBeLessThan(detectBoxes(vehicles)[0][3] - 10);
});

it('includes the side of an off-axis vehicle', () => {
  const [box] = detectBoxes([createVehicle(18.5, {lateralOffsetM: 3.6})]);
  expect(box[0]).toBeCloseTo(640 + (1000 * (3.6 - 0.89)) / 24.4);
});

it('clips a near vehicle at the hood', () => {
  const mount = {...LEVEL_MOUNT, hoodDepressionDeg: 8};
  const [box] = detectBoxes([createVehicle(4)], mount);
  expect(box[3]).toBe(getHoodRowPx(mount));
});

it('omits a vehicle that a nearer one hides', () => {
  expect(detectBoxes([createVehicle(40), createVehicle(15)])).toEqual(
    detectBoxes([createVehicle(15)]),
  );
});

it('adds the road grade to the pitch reading', () => {
  const state = createSceneState({mount: LEVEL_MOUNT, gradeDeg: 5});
  expect(simulateMotion(state).pitchDeg).toBe(5);
});

it('derives noise from the seed alone', () => {
  const simulateWithSeed = seed =>
    simulateDrive(SCENES.safe, {
      durationS: 1,
      noise: {seed, edgeSigmaPx: 1, dropoutRatio: 0.1},
    });
  expect(simulateWithSeed(1)).toEqual(simulateWithSeed(1));
  expect(simulateWithSeed(1)).not.toEqual(simulateWithSeed(2));
});
