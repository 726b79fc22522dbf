import {createNoiseSeeds, monitorDrive} from '../dev/simulation/monitorDrive';
import {SCENE_CALIBRATION} from '../dev/simulation/projection';
import {
  createSceneState,
  createVehicle,
  DEFAULT_MOUNT,
  overrideScene,
} from '../dev/simulation/scene';
import {SCENES} from '../dev/simulation/scenes';
import {DEFAULT_CAMERA_HEIGHT_M, LEARNING_DURATION_S} from './heightLearner';

const UNLEARNED = {
  ...SCENE_CALIBRATION,
  cameraHeightM: DEFAULT_CAMERA_HEIGHT_M,
  learnedDurationS: 0,
};

function learnHeight(scene, mount, options = {}) {
  return monitorDrive(
    overrideScene(scene, {mount: {...DEFAULT_MOUNT, ...mount}}),
    {
      durationS: 40,
      calibration: UNLEARNED,
      ...options,
    },
  ).monitor.getLearningProgress();
}

const followOneCar = () => createSceneState({vehicles: [createVehicle(30)]});

describe.each([1, 1.6])('from 1.25 m, a camera at %d m', heightM => {
  function findMaxError(scene, mount) {
    return Math.max(
      ...createNoiseSeeds(5).map(noise =>
        Math.abs(
          learnHeight(scene, {heightM, ...mount}, {noise}).cameraHeightM /
            heightM -
            1,
        ),
      ),
    );
  }

  it('is learned within 8 % in traffic', () => {
    expect(findMaxError(SCENES.commute)).toBeLessThan(0.08);
  });

  it('is learned within 8 % behind one car at a constant distance', () => {
    expect(findMaxError(followOneCar)).toBeLessThan(0.08);
  });

  it('is learned within 8 % in traffic after a calibration on a 1.5 degree slope', () => {
    expect(
      findMaxError(SCENES.commute, {pitchDeg: DEFAULT_MOUNT.pitchDeg + 1.5}),
    ).toBeLessThan(0.08);
  });

  it('is learned within 8 % over two drives', () => {
    const {cameraHeightM, learnedDurationS} = learnHeight(
      SCENES.commute,
      {heightM},
      {durationS: 12},
    );
    const calibration = {...UNLEARNED, cameraHeightM, learnedDurationS};
    const progress = learnHeight(
      SCENES.commute,
      {heightM},
      {durationS: 20, calibration},
    );
    expect(progress.isComplete).toBe(true);
    expect(Math.abs(progress.cameraHeightM / heightM - 1)).toBeLessThan(0.08);
  });
});

it('stops counting at 30 s', () => {
  expect(learnHeight(followOneCar, {})).toMatchObject({
    learnedDurationS: LEARNING_DURATION_S,
    isComplete: true,
    missingInput: null,
  });
});

it('counts all of the time when the detector skips frames', () => {
  const mapFrame = (frame, index) =>
    index % 2 === 0
      ? frame
      : {...frame, observation: {...frame.observation, detections: null}};
  expect(
    learnHeight(followOneCar, {}, {durationS: 10, mapFrame}).learnedDurationS,
  ).toBeCloseTo(9.6, 0);
});

it.each([
  ['speed', 'below 20 km/h', overrideScene(followOneCar, {speedMps: 5.5})],
  ['speed', 'without a fix', overrideScene(followOneCar, {hasSpeedFix: false})],
  ['vehicles', 'on an empty road', () => createSceneState()],
])('waits for %s %s', (missingInput, _description, scene) => {
  expect(learnHeight(scene, {})).toEqual({
    cameraHeightM: 1.25,
    learnedDurationS: 0,
    isComplete: false,
    missingInput,
  });
});

it('leaves a learned height unchanged', () => {
  expect(
    learnHeight(followOneCar, {heightM: 1.6}, {calibration: SCENE_CALIBRATION})
      .cameraHeightM,
  ).toBe(1.25);
});

it('widens the uncertainty until the height is learned', () => {
  const getUncertainty = calibration =>
    monitorDrive(followOneCar, {durationS: 5, calibration}).samples.at(-1)
      .uncertaintyS;
  expect(getUncertainty(UNLEARNED)).toBeGreaterThan(
    1.15 * getUncertainty(SCENE_CALIBRATION),
  );
});
