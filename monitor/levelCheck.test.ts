import {SCENE_CAMERA} from '../dev/simulation/projection';
import {createLevelCheck} from './levelCheck';

const LEVEL = {pitchDeg: 0, rollDeg: 0, yawRateDegPerS: 0};

function holdPhone(durationMs, getReading) {
  const check = createLevelCheck();
  let status;
  for (let timestampMs = 0; timestampMs <= durationMs; timestampMs += 50) {
    status = check.update(
      timestampMs,
      {...LEVEL, ...getReading(timestampMs)},
      SCENE_CAMERA,
    );
  }
  return status;
}

it.each([
  [{rollDeg: 3.1}, {rollError: 'rightSideDown', pitchError: null}],
  [{rollDeg: -6}, {rollError: 'leftSideDown', pitchError: null}],
  [{pitchDeg: 7}, {rollError: null, pitchError: 'aimedTooHigh'}],
  [{pitchDeg: -7}, {rollError: null, pitchError: 'aimedTooLow'}],
])('names the error of %j and does not advance', (reading, errors) => {
  expect(holdPhone(4000, () => reading)).toEqual({
    ...errors,
    holdProgress: 0,
    attitude: null,
  });
});

it('reports progress before 3 s', () => {
  expect(holdPhone(1500, () => ({rollDeg: 3, pitchDeg: 6.5}))).toMatchObject({
    holdProgress: 0.5,
    attitude: null,
  });
});

it('gives the mean attitude after 3 s', () => {
  const status = holdPhone(3000, timestampMs => ({
    pitchDeg: -timestampMs / 1000,
    rollDeg: 2,
  }));
  expect(status.attitude).toEqual({pitchDeg: expect.closeTo(-1.5), rollDeg: 2});
});

it('restarts after one reading outside the limits', () => {
  expect(
    holdPhone(3550, timestampMs => ({rollDeg: timestampMs === 2000 ? 5 : 0}))
      .holdProgress,
  ).toBe(0.5);
});

it('restarts after a pause in the readings', () => {
  const check = createLevelCheck();
  check.update(0, LEVEL, SCENE_CAMERA);
  expect(check.update(5000, LEVEL, SCENE_CAMERA).holdProgress).toBe(0);
});

it('does not accept a reading that is not finite', () => {
  expect(holdPhone(4000, () => ({pitchDeg: NaN})).attitude).toBeNull();
});
