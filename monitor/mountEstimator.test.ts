import {findMovedTime, followCar, tiltMount} from '../dev/simulation/mountScenes';
import {findMovedTime, followCar, tiltMount} from '../tests/support/mountScenes';

    expect(
      findMovedTime(knockAt10S({pitchDeg: 6}), {mapFrame}),
    ).toBeLessThanOrEqual(13);
  });

  it('raises moved in a bend, once the vehicles confirm it', () => {
    expect(
      findMovedTime(knockAt10S({pitchDeg: 6}, {yawRateDegPerS: 4})),
    ).toBeLessThan(17);
  });

  it('of 3.5 degrees does not raise moved', () => {
    expect(findMovedTime(knockAt10S({pitchDeg: 3.5}))).toBe(Infinity);
      findMovedTime(followCar(() => tiltMount({rollDeg: 10}))),
    ).toBeLessThan(40);
  });

  it('raises moved when it points away from the road', () => {
    expect(
      findMovedTime(followCar(() => tiltMount({pitchDeg: -40}))),
    ).toBeLessThanOrEqual(3);
  });
});
