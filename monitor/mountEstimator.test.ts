import {interpolateKeyframes} from '../dev/simulation/keyframes';
import {
  computeMaxDistanceError,
  monitorDrive,
} from '../dev/simulation/monitorDrive';
import {
  findMovedTime,
  followCar,
  tiltMount,
} from '../dev/simulation/mountScenes';

/** Adds an error to the gravity reading that the image does not share. */
function tiltGravity(field, keyframes) {
  return frame => ({
    ...frame,
    motion: {
      ...frame.motion,
      [field]:
        frame.motion[field] +
        interpolateKeyframes(keyframes, frame.timestampMs / 1000),
    },
  });
}

describe('a phone in a new position', () => {
  it('keeps the distance within 5 % at 2 degrees', () => {
    const drive = monitorDrive(
      followCar(() => tiltMount({pitchDeg: 2})),
      {durationS: 30},
    );
    expect(
      computeMaxDistanceError(drive.getSamplesFrom(10), () => 30),
    ).toBeLessThan(0.05);
  });

  it('moves the horizon hint', () => {
    const {monitor} = monitorDrive(
      followCar(() => tiltMount({pitchDeg: 2})),
      {durationS: 30},
    );
    expect(monitor.getFrameHints().horizonRowPx).toBeCloseTo(
      360 + 1000 * Math.tan(Math.PI / 180),
      -1,
    );
  });

  it('raises moved from the horizon at 6 degrees', () => {
    expect(
      findMovedTime(followCar(() => tiltMount({pitchDeg: 6}))),
    ).toBeLessThan(10);
  });

  it('raises moved after slipping slowly', () => {
    const scene = followCar(elapsedS =>
      tiltMount({
        pitchDeg: interpolateKeyframes(
          [
            [15, 0],
            [18, -6],
          ],
          elapsedS,
        ),
      }),
    );
    expect(findMovedTime(scene)).toBeLessThan(30);
  });

  it('raises moved after sustained roll', () => {
    expect(
      findMovedTime(followCar(() => tiltMount({rollDeg: 10}))),
    ).toBeLessThan(40);
  });

  it('raises moved when it points away from the road', () => {
    expect(
      findMovedTime(followCar(() => tiltMount({pitchDeg: -40}))),
    ).toBeLessThanOrEqual(3);
  });
});

describe('moved is not raised by', () => {
  const changeGrade = (keyframes, overrides = {}) =>
    followCar(elapsedS => ({
      gradeDeg: interpolateKeyframes(keyframes, elapsedS),
      ...overrides,
    }));

  it.each([
    [
      'a hill',
      changeGrade([
        [5, 0],
        [10, 6],
        [20, 6],
        [30, -6],
      ]),
    ],
    ['a start on a slope', changeGrade([[0, 8]])],
    [
      'a ramp',
      changeGrade(
        [
          [5, 0],
          [5.7, 8],
        ],
        {speedMps: 4, vehicles: []},
      ),
    ],
    [
      'a speed bump',
      changeGrade(
        [
          [5, 0],
          [5.2, 5],
          [5.6, -5],
          [5.8, 0],
        ],
        {speedMps: 6, vehicles: []},
      ),
    ],
    [
      'a hill during a stall of the camera',
      followCar(elapsedS => ({
        vehicles: [],
        hasFrames: elapsedS < 5 || elapsedS > 6.5,
        gradeDeg: interpolateKeyframes(
          [
            [5, 0],
            [6.5, 5],
          ],
          elapsedS,
        ),
      })),
    ],
  ])('%s', (_description, scene) => {
    expect(findMovedTime(scene)).toBe(Infinity);
  });

  it.each([0.1, 1])(
    'braking that tilts gravity by 22 degrees within %d s',
    riseS => {
      const scene = followCar(elapsedS => ({
        speedMps: interpolateKeyframes(
          [
            [10, 25],
            [14, 9],
          ],
          elapsedS,
        ),
      }));
      const mapFrame = tiltGravity('pitchDeg', [
        [10, 0],
        [10 + riseS, -22],
        [14, -22],
        [14 + riseS, 0],
      ]);
      expect(findMovedTime(scene, {mapFrame})).toBe(Infinity);
    },
  );

  it('a long bend that tilts gravity by 12 degrees', () => {
    const scene = followCar(elapsedS => ({
      yawRateDegPerS: interpolateKeyframes(
        [
          [5, 0],
          [6, 6],
        ],
        elapsedS,
      ),
    }));
    expect(
      findMovedTime(scene, {
        mapFrame: tiltGravity('rollDeg', [
          [5, 0],
          [6, 12],
        ]),
      }),
    ).toBe(Infinity);
  });
});

it('keeps the lead while braking tilts gravity', () => {
  const mapFrame = tiltGravity('pitchDeg', [
    [3, 0],
    [4, -22],
  ]);
  const drive = monitorDrive(
    followCar(() => ({})),
    {durationS: 5, mapFrame},
  );
  expect(
    computeMaxDistanceError(drive.getSamplesFrom(1), () => 30),
  ).toBeLessThan(0.03);
});
