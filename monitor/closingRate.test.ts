import {createNoiseSeeds, monitorDrive} from '../dev/simulation/monitorDrive';
import {createSceneState, createVehicle} from '../dev/simulation/scene';

const NOISE_SEEDS = createNoiseSeeds(10);

function createApproachScene(
  getDistanceM,
  overrides = {},
  vehicleOverrides = {},
) {
  return elapsedS =>
    createSceneState({
      vehicles: [createVehicle(getDistanceM(elapsedS), vehicleOverrides)],
      ...overrides,
    });
}

function findLatestFirstAlert(scene, options) {
  return Math.max(
    ...NOISE_SEEDS.map(
      noise =>
        monitorDrive(scene, {...options, noise}).alertTimesS[0] ?? Infinity,
    ),
  );
}

function skipEverySecondDetection(frame, index) {
  return index % 2 === 0
    ? frame
    : {...frame, observation: {...frame.observation, detections: null}};
}

describe('a stopped car that appears 75 m ahead at 20 m/s', () => {
  const COLLISION_S = 75 / 20;
  const getDistanceM = elapsedS => 75 - 20 * elapsedS;

  it.each([
    ['at 10 Hz', {}, {}],
    ['at 5 Hz', {}, {frameRateHz: 5}],
    [
      'with the detector on every second frame',
      {},
      {mapFrame: skipEverySecondDetection},
    ],
    ['in the dark', {environment: 'night'}, {}],
    ['without a speed', {hasSpeedFix: false}, {}],
    ['in a 400 m bend', {yawRateDegPerS: 2.9}, {}],
  ])(
    'alerts at least 2.1 s before collision %s',
    (_description, overrides, options) => {
      const alertS = findLatestFirstAlert(
        createApproachScene(getDistanceM, overrides),
        {
          durationS: 3,
          ...options,
        },
      );
      expect(COLLISION_S - alertS).toBeGreaterThanOrEqual(2.1);
    },
  );
});

it('alerts at least 2.4 s before collision when the lead brakes at 0.3 g', () => {
  const scene = createApproachScene(
    elapsedS => 30 - 1.47 * Math.max(elapsedS - 5, 0) ** 2,
  );
  const collisionS = 5 + Math.sqrt(30 / 1.47);
  expect(
    collisionS - findLatestFirstAlert(scene, {durationS: 9}),
  ).toBeGreaterThanOrEqual(2.4);
});

it('alerts at least 3 s before collision with a slower lead', () => {
  const alertS = findLatestFirstAlert(
    createApproachScene(elapsedS => 75 - 11 * elapsedS),
    {durationS: 6},
  );
  expect(75 / 11 - alertS).toBeGreaterThanOrEqual(3);
});

it('alerts once for two minutes of tailgating, and again when the lead brakes', () => {
  const scene = createApproachScene(
    elapsedS => 22 - 1.47 * Math.max(elapsedS - 120, 0) ** 2,
    {speedMps: 25},
  );
  const {alertTimesS} = monitorDrive(scene, {
    durationS: 123,
    noise: NOISE_SEEDS[0],
  });
  expect(alertTimesS.map(alertS => alertS > 120)).toEqual([false, true]);
});

it('does not alert on box noise at a steady gap', () => {
  const scene = createApproachScene(() => 38);
  expect(
    NOISE_SEEDS.flatMap(
      noise => monitorDrive(scene, {durationS: 30, noise}).alertTimesS,
    ),
  ).toEqual([]);
});

it('does not take a change of lead for closing', () => {
  const scene = createApproachScene(elapsedS => (elapsedS < 3 ? 60 : 27));
  const rates = monitorDrive(scene, {durationS: 6}).samples.map(
    sample => sample.closingRateMps,
  );
  expect(Math.max(...rates)).toBeLessThan(0.5);
});

it('does not take a change of label for closing', () => {
  const scene = elapsedS =>
    createSceneState({
      vehicles: [
        {
          ...createVehicle(40, {label: 'truck'}),
          label: elapsedS < 2 ? 'truck' : 'car',
        },
      ],
    });
  const rates = monitorDrive(scene, {durationS: 8}).samples.map(
    sample => sample.closingRateMps,
  );
  expect(Math.max(...rates)).toBeLessThan(0.5);
});

describe('a stopped car at 8 m/s', () => {
  function findAlertDistance(overrides, vehicleOverrides) {
    const scene = createApproachScene(
      elapsedS => 45 - 8 * elapsedS,
      {speedMps: 8, ...overrides},
      vehicleOverrides,
    );
    return monitorDrive(scene, {durationS: 5}).samples.find(
      sample => sample.alertFired,
    )?.distanceM;
  }

  it('alerts 3 s before collision when straight ahead', () => {
    expect(findAlertDistance({})).toBeGreaterThan(22.5);
  });

  it('alerts only at the stopping distance in a bend, where it may be parked', () => {
    expect(findAlertDistance({yawRateDegPerS: 3})).toBeCloseTo(17.2, 0);
  });

  it('does not alert at the edge of the lane without a speed', () => {
    expect(
      findAlertDistance({hasSpeedFix: false}, {lateralOffsetM: 1.35}),
    ).toBeUndefined();
  });

  it('does not alert at the edge of the lane', () => {
    expect(findAlertDistance({}, {lateralOffsetM: 1.35})).toBeUndefined();
  });
});

describe('patch alignment', () => {
  const getDistanceM = elapsedS => 40 - 2 * elapsedS;

  function addAlignment(frame, index) {
    const elapsedS = frame.timestampMs / 1000;
    const leadAlignment = {
      trackId: 1,
      box: frame.observation.detections[0].box,
      scaleRatio:
        (getDistanceM(elapsedS - 0.5) + 1.5) / (getDistanceM(elapsedS) + 1.5),
      scaleSigma: 0.003,
      intervalMs: 500,
      correlation: 0.95,
    };
    return skipEverySecondDetection(
      {...frame, observation: {...frame.observation, leadAlignment}},
      index,
    );
  }

  function findMaxRateError(mapFrame) {
    const noise = {seed: 5, edgeSigmaPx: 1.5, dropoutRatio: 0};
    const samples = monitorDrive(createApproachScene(getDistanceM), {
      durationS: 10,
      noise,
      mapFrame,
    }).getSamplesFrom(2);
    return Math.max(
      ...samples.map(sample => Math.abs(sample.closingRateMps - 2)),
    );
  }

  it('at least halves the error of the rate', () => {
    expect(findMaxRateError(addAlignment)).toBeLessThan(
      findMaxRateError(skipEverySecondDetection) / 2,
    );
  });

  it('keeps an undetected lead for 1.5 s and no longer', () => {
    const mapFrame = (frame, index) => {
      const aligned = addAlignment(frame, index);
      return frame.timestampMs <= 2000
        ? aligned
        : {...aligned, observation: {...aligned.observation, detections: []}};
    };
    const {samples} = monitorDrive(createApproachScene(getDistanceM), {
      durationS: 5,
      mapFrame,
    });
    expect(
      samples.findLast(sample => sample.distanceM !== null).timestampMs,
    ).toBe(3500);
  });
});
