import {interpolateKeyframes} from '../dev/simulation/keyframes';
import {collectValues, computeMaxDistanceError, monitorDrive} from '../dev/simulation/monitorDrive';
import {findMovedTime, followCar, tiltMount} from '../dev/simulation/mountScenes';
import {SCENES} from '../dev/simulation/scenes';
import {findMovedTime, followCar, NOISE, tiltMount} from '../tests/support/mountScenes';

describe('a knock', () => {
  const createKnockScene = (tilt, overrides = {}) =>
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
