import {interpolateKeyframes} from '../dev/simulation/keyframes';
import {
  collectValues,
  computeMaxDistanceError,
  createNoiseSeeds,
  monitorDrive,
} from '../dev/simulation/monitorDrive';
import {
  createSceneState,
  createVehicle,
  LANE_WIDTH_M,
} from '../dev/simulation/scene';

const NOISE_SEEDS = createNoiseSeeds(10);
const MAX_DETECTED_DISTANCE_M = 75;

function createScene(getVehicles, overrides = {}) {
  return elapsedS =>
    createSceneState({
      vehicles: getVehicles(elapsedS).filter(
        vehicle => vehicle.distanceM < MAX_DETECTED_DISTANCE_M,
      ),
      ...overrides,
    });
}

function createRow(elapsedS, closingRateMps, spacingM, lateralOffsetM) {
  return Array.from({length: 12}, (_, index) =>
    createVehicle(40 + index * spacingM - closingRateMps * elapsedS, {
      lateralOffsetM,
    }),
  );
}

function findFirstLeadTime(drive, maxDistanceM) {
  return (
    drive.samples.find(
      ({distanceM}) => distanceM !== null && distanceM < maxDistanceM,
    ).timestampMs / 1000
  );
}

it.each([
  [
    'parked cars',
    createScene(elapsedS => createRow(elapsedS, 14, 22, 3), {speedMps: 14}),
  ],
  [
    'parked cars on the outside of a bend',
    createScene(elapsedS => createRow(elapsedS, 14, 22, 3), {
      speedMps: 14,
      yawRateDegPerS: 3,
    }),
  ],
  [
    'oncoming cars in a bend',
    createScene(elapsedS => createRow(elapsedS, 40, 60, -LANE_WIDTH_M), {
      yawRateDegPerS: -2,
    }),
  ],
  [
    'cars that are passed until they leave the frame',
    createScene(elapsedS => createRow(elapsedS, 5, 20, -LANE_WIDTH_M)),
  ],
  [
    'a box that appears for two frames',
    createScene(elapsedS => (elapsedS % 3 < 0.15 ? [createVehicle(12)] : [])),
  ],
  [
    'a crossing car',
    createScene(
      elapsedS => [
        createVehicle(60 - 8 * elapsedS, {lateralOffsetM: 8 * (elapsedS - 3)}),
      ],
      {speedMps: 8},
    ),
  ],
  [
    'a stopped car far round a tight turn',
    createScene(
      elapsedS => (elapsedS < 1 ? [createVehicle(25 - 6 * elapsedS)] : []),
      {speedMps: 6, yawRateDegPerS: 10},
    ),
  ],
])('finds no lead in %s', (_description, scene) => {
  const samples = NOISE_SEEDS.flatMap(
    noise => monitorDrive(scene, {durationS: 12, noise}).samples,
  );
  expect(collectValues(samples, 'state')).toEqual(['clearRoad']);
});

it('drops an oncoming car that is straight ahead, without an alert', () => {
  const scene = createScene(elapsedS => [createVehicle(75 - 30 * elapsedS)], {
    speedMps: 12,
  });
  const drive = monitorDrive(scene, {durationS: 2});
  expect(collectValues(drive.getSamplesFrom(0.7), 'state')).toEqual([
    'clearRoad',
  ]);
  expect(drive.alertTimesS).toEqual([]);
});

it('selects the nearer of two cars in the lane', () => {
  const scene = createScene(() => [
    createVehicle(45, {lateralOffsetM: -1.2}),
    createVehicle(25, {lateralOffsetM: 1}),
  ]);
  expect(
    monitorDrive(scene, {durationS: 2}).samples.at(-1).distanceM,
  ).toBeCloseTo(25, 0);
});

it('keeps the lead in a bend while a slower car in the outer lane crosses the image centre', () => {
  const scene = createScene(
    elapsedS => [
      createVehicle(50),
      createVehicle(70 - 5 * elapsedS, {lateralOffsetM: -LANE_WIDTH_M}),
    ],
    {speedMps: 22, yawRateDegPerS: -2.5},
  );
  const samples = NOISE_SEEDS.flatMap(noise =>
    monitorDrive(scene, {durationS: 14, noise}).getSamplesFrom(2),
  );
  expect(computeMaxDistanceError(samples, () => 50)).toBeLessThan(0.15);
});

it('keeps a lead that enters a bend before the own car does', () => {
  // The lead is 20 m/s * elapsedS into a 200 m bend; the own car is still on the straight.
  const scene = createScene(elapsedS => [
    createVehicle(40, {
      lateralOffsetM: (20 * Math.max(elapsedS - 3, 0)) ** 2 / (2 * 200),
    }),
  ]);
  expect(
    monitorDrive(scene, {durationS: 5}).samples.at(-1).distanceM,
  ).not.toBeNull();
});

it('keeps a lead that drifts to the edge of the lane', () => {
  const scene = createScene(elapsedS => [
    createVehicle(30, {lateralOffsetM: Math.min(0.3 * elapsedS, 1.8)}),
  ]);
  expect(monitorDrive(scene, {durationS: 10}).samples.at(-1).state).toBe(
    'followingClose',
  );
});

it('does not take a car that stays at the edge of the lane', () => {
  const scene = createScene(() => [createVehicle(30, {lateralOffsetM: 1.8})]);
  expect(monitorDrive(scene, {durationS: 10}).samples.at(-1).state).toBe(
    'clearRoad',
  );
});

it('drops a lead by the end of its lane change', () => {
  const scene = createScene(elapsedS => [
    createVehicle(30, {
      lateralOffsetM: interpolateKeyframes(
        [
          [2, 0],
          [5, LANE_WIDTH_M],
        ],
        elapsedS,
      ),
    }),
  ]);
  expect(
    collectValues(
      monitorDrive(scene, {durationS: 8}).getSamplesFrom(5),
      'state',
    ),
  ).toEqual(['clearRoad']);
});

describe('a faster car that cuts in', () => {
  const scene = createScene(
    elapsedS => [
      createVehicle(55),
      createVehicle(6 + 2.4 * elapsedS, {
        lateralOffsetM: interpolateKeyframes(
          [
            [4, LANE_WIDTH_M],
            [6, 0],
          ],
          elapsedS,
        ),
      }),
    ],
    {speedMps: 25},
  );

  it('is the lead before it reaches the centre of the lane', () => {
    expect(
      findFirstLeadTime(monitorDrive(scene, {durationS: 8}), 30),
    ).toBeLessThan(6);
  });

  it('sounds no alert', () => {
    expect(
      NOISE_SEEDS.flatMap(
        noise => monitorDrive(scene, {durationS: 14, noise}).alertTimesS,
      ),
    ).toEqual([]);
  });
});
