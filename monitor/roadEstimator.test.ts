import fc from 'fast-check';
import {interpolateKeyframes} from '../dev/simulation/keyframes';
import {
  computeMaxDistanceError,
  monitorDrive,
} from '../dev/simulation/monitorDrive';
import {
  createCalibration,
  SCENE_CALIBRATION,
  SCENE_CAMERA,
} from '../dev/simulation/projection';
import {
  createSceneState,
  createVehicle,
  DEFAULT_MOUNT,
  LANE_WIDTH_M,
} from '../dev/simulation/scene';
import {SCENES} from '../dev/simulation/scenes';
import {transformBox} from '../vision/box';

function followVehicle(vehicle, overrides = {}) {
  return () => createSceneState({vehicles: [vehicle], ...overrides});
}

function measureDistance(scene, options = {}) {
  return monitorDrive(scene, {durationS: 5, ...options}).samples.at(-1)
    .distanceM;
}

function mapDetections(mapDetection) {
  return frame => ({
    ...frame,
    observation: {
      ...frame.observation,
      detections: frame.observation.detections.map(mapDetection),
    },
  });
}

describe('distance', () => {
  it('is within 4 % for a typical car at any distance, lane position and mount', () => {
    const createRangeArbitrary = (min, max) =>
      fc.double({min, max, noNaN: true});
    fc.assert(
      fc.property(
        createRangeArbitrary(8, 60),
        createRangeArbitrary(-1, 1),
        createRangeArbitrary(1, 1.5),
        createRangeArbitrary(-6, 6),
        (distanceM, lateralOffsetM, heightM, pitchDeg) => {
          const mount = {...DEFAULT_MOUNT, heightM, pitchDeg};
          const scene = followVehicle(
            createVehicle(distanceM, {lateralOffsetM}),
            {
              mount,
            },
          );
          const measuredM = measureDistance(scene, {
            calibration: createCalibration(mount),
          });
          expect(Math.abs(measuredM / distanceM - 1)).toBeLessThan(0.04);
        },
      ),
      {seed: 1},
    );
  });

  it('changes by under 2 % with up to 3 degrees of roll', () => {
    fc.assert(
      fc.property(
        fc.integer({min: 10, max: 60}),
        fc.double({min: -3, max: 3, noNaN: true}),
        (distanceM, rollDeg) => {
          const scene = followVehicle(
            createVehicle(distanceM, {lateralOffsetM: 1}),
          );
          // The detector's box of a rounded outline moves with roll and keeps its size.
          const rollRad = (rollDeg * Math.PI) / 180;
          const rollBoxes = mapDetections(detection => {
            const [left, top, right, bottom] = detection.box;
            const shiftXPx =
              ((top + bottom) / 2 - SCENE_CAMERA.principalYPx) * rollRad;
            const shiftYPx =
              (SCENE_CAMERA.principalXPx - (left + right) / 2) * rollRad;
            return {
              ...detection,
              box: transformBox(detection.box, 1, shiftXPx, shiftYPx),
            };
          });
          const rolledM = measureDistance(scene, {
            calibration: {...SCENE_CALIBRATION, rollDeg},
            mapFrame: frame =>
              rollBoxes({...frame, motion: {...frame.motion, rollDeg}}),
          });
          expect(Math.abs(rolledM / measureDistance(scene) - 1)).toBeLessThan(
            0.02,
          );
        },
      ),
      {seed: 1},
    );
  });

  it.each([
    ['a tall truck', {label: 'truck', widthM: 2.5, heightM: 3.8}],
    [
      'a pickup that is labelled a truck',
      {label: 'truck', widthM: 2, heightM: 1.85},
    ],
    ['a motorcycle', {label: 'motorcycle'}],
  ])('is within 10 %% for %s', (_description, vehicle) => {
    expect(
      Math.abs(
        measureDistance(followVehicle(createVehicle(35, vehicle))) / 35 - 1,
      ),
    ).toBeLessThan(0.1);
  });

  it('moves towards the ground-plane range for a van that is labelled a car', () => {
    const scene = () =>
      createSceneState({
        vehicles: [
          createVehicle(12, {widthM: 2, heightM: 2}),
          createVehicle(25, {lateralOffsetM: LANE_WIDTH_M}),
          createVehicle(30, {lateralOffsetM: -LANE_WIDTH_M}),
        ],
      });
    // Size alone gives 9.3 m.
    expect(measureDistance(scene)).toBeGreaterThan(10.2);
  });

  it('holds within 10 % while the hood hides the bottom edge', () => {
    const getDistanceM = elapsedS =>
      interpolateKeyframes(
        [
          [2, 12],
          [10, 2],
        ],
        elapsedS,
      );
    const scene = elapsedS =>
      createSceneState({
        speedMps: 3,
        vehicles: [createVehicle(getDistanceM(elapsedS))],
      });
    const drive = monitorDrive(scene, {durationS: 14});
    expect(
      computeMaxDistanceError(drive.getSamplesFrom(1), getDistanceM),
    ).toBeLessThan(0.1);
  });

  it('holds within 10 % when a hill ahead lifts the lead by 1 degree', () => {
    const mapFrame = frame =>
      mapDetections(detection => ({
        ...detection,
        box: transformBox(
          detection.box,
          1,
          0,
          interpolateKeyframes(
            [
              [10, 0],
              [12, -17],
            ],
            frame.timestampMs / 1000,
          ),
        ),
      }))(frame);
    const drive = monitorDrive(followVehicle(createVehicle(30)), {
      durationS: 30,
      mapFrame,
    });
    expect(
      computeMaxDistanceError(drive.getSamplesFrom(1), () => 30),
    ).toBeLessThan(0.1);
  });

  it('lags a braking lead by under 0.5 s', () => {
    const getDistanceM = elapsedS => 40 - 2.5 * Math.max(elapsedS - 3, 0) ** 2;
    const scene = elapsedS =>
      createSceneState({vehicles: [createVehicle(getDistanceM(elapsedS))]});
    expect(measureDistance(scene, {durationS: 5.1})).toBeLessThan(
      getDistanceM(4.5),
    );
  });
});

describe('a track', () => {
  const lowerScores = mapDetections(detection => ({...detection, score: 0.4}));

  it('does not start from a far box with a low score', () => {
    expect(
      measureDistance(followVehicle(createVehicle(30)), {
        mapFrame: lowerScores,
      }),
    ).toBeNull();
  });

  it('starts from a near box with a low score', () => {
    expect(
      measureDistance(followVehicle(createVehicle(8)), {mapFrame: lowerScores}),
    ).toBeCloseTo(8, 0);
  });

  it('continues at a low score', () => {
    const mapFrame = (frame, index) =>
      index === 0 ? frame : lowerScores(frame);
    expect(
      measureDistance(followVehicle(createVehicle(30)), {mapFrame}),
    ).toBeCloseTo(30, 0);
  });

  it('coasts for 0.6 s without detections', () => {
    const scene = elapsedS =>
      createSceneState({vehicles: elapsedS <= 2 ? [createVehicle(30)] : []});
    const {samples} = monitorDrive(scene, {durationS: 4});
    expect(
      samples.findLast(sample => sample.distanceM !== null).timestampMs,
    ).toBe(2600);
  });

  it('survives a bump that moves the box by its own height', () => {
    const scene = elapsedS =>
      followVehicle(createVehicle(50), {
        mount: {...DEFAULT_MOUNT, pitchDeg: elapsedS < 2 ? -1 : 1},
      })();
    expect(
      monitorDrive(scene, {durationS: 4}).monitor.getFrameHints().leadTrackId,
    ).toBe(1);
  });
});

it('places the surrounding vehicles in their lanes', () => {
  const {vehicles} = monitorDrive(SCENES.followingClose, {
    durationS: 3,
  }).outputs.at(-1);
  expect(
    vehicles.map(({distanceM, lateralOffsetM, isLead}) => [
      Math.round(distanceM),
      Math.round(lateralOffsetM / LANE_WIDTH_M) + 0,
      isLead,
    ]),
  ).toEqual([
    [17, -1, false],
    [30, 0, true],
    [44, 1, false],
  ]);
});
