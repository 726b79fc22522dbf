import {
  collectValues,
  createNoiseSeeds,
  monitorDrive,
} from '../dev/simulation/monitorDrive';
import {
  findMovedTime,
  followCar,
  tiltMount,
} from '../dev/simulation/mountScenes';
import {SCENES} from '../dev/simulation/scenes';

const [NOISE] = createNoiseSeeds(1);

describe('a knock', () => {
  const createKnockScene = (tilt, overrides = {}) =>
    followCar(elapsedS => ({
      ...overrides,
      ...(elapsedS >= 10 ? tiltMount(tilt) : {}),
    }));

  describe.each([5, 10])('at %d Hz', frameRateHz => {
    it.each([{pitchDeg: 5}, {pitchDeg: -6}, {rollDeg: 5}, {pitchDeg: -40}])(
      'of %j raises moved within 3 s',
      tilt => {
        const movedS = findMovedTime(createKnockScene(tilt), {frameRateHz});
        expect(movedS).toBeGreaterThan(10);
        expect(movedS).toBeLessThanOrEqual(13);
      },
    );
  });

  it('raises moved on an empty road', () => {
    expect(
      findMovedTime(createKnockScene({pitchDeg: 6}, {vehicles: []})),
    ).toBeLessThanOrEqual(13);
  });

  it('raises moved on a vibrating mount', () => {
    const mapFrame = (frame, index) => ({
      ...frame,
      motion: {
        ...frame.motion,
        pitchDeg: frame.motion.pitchDeg + Math.sin(index * 2),
      },
    });
    expect(
      findMovedTime(createKnockScene({pitchDeg: 6}), {mapFrame}),
    ).toBeLessThanOrEqual(13);
  });

  it('raises moved in a bend, once the vehicles confirm it', () => {
    expect(
      findMovedTime(createKnockScene({pitchDeg: 6}, {yawRateDegPerS: 4})),
    ).toBeLessThan(17);
  });

  it('of 3.5 degrees does not raise moved', () => {
    expect(findMovedTime(createKnockScene({pitchDeg: 3.5}))).toBe(Infinity);
  });

  it('does not sound an alert', () => {
    expect(
      monitorDrive(SCENES.knockedPhone, {durationS: 15, noise: NOISE})
        .alertTimesS,
    ).toEqual([]);
  });

  it('is forgotten when the phone is put back', () => {
    const scene = followCar(elapsedS =>
      elapsedS >= 5 && elapsedS < 15 ? tiltMount({pitchDeg: 6}) : {},
    );
    expect(
      collectValues(
        monitorDrive(scene, {durationS: 30}).getSamplesFrom(20),
        'issue',
      ),
    ).toEqual([null]);
  });
});
