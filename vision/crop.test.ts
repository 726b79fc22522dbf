import fc from 'fast-check';
import {computeCrop} from './crop';

const CAMERA = {
  widthPx: 1280,
  heightPx: 720,
  focalLengthPx: 1000,
  principalXPx: 640,
  principalYPx: 360,
};

function getCrop(horizonRowPx, previousTopRow = null, sourceWidthPx = 1280) {
  return computeCrop(
    {timestampMs: 0, camera: CAMERA, sourceWidthPx, config: {horizonRowPx}},
    previousTopRow,
  );
}

it('puts the horizon about 40 % from the top of the band', () => {
  fc.assert(
    fc.property(fc.integer({min: 160, max: 480}), horizonRowPx => {
      const [, top, , bottom] = getCrop(horizonRowPx).box;
      expect((horizonRowPx - top) / (bottom - top)).toBeCloseTo(0.4, 1);
    }),
    {seed: 1},
  );
});

it('gives the frame pixels of the 192 rows from topRow', () => {
  expect(getCrop(346)).toEqual({topRow: 96, box: [0, 192, 1280, 576]});
});

it('centres a source that is narrower than the frame', () => {
  const [left, , right] = getCrop(360, null, 960).box;
  expect([left, right]).toEqual([160, 1120]);
});

it.each([null, NaN, Infinity])(
  'uses the principal point for a horizon of %s',
  horizonRowPx => {
    expect(getCrop(horizonRowPx)).toEqual(getCrop(CAMERA.principalYPx));
  },
);

it('stays in place while the horizon wavers between two steps', () => {
  expect(getCrop(366, getCrop(358).topRow).topRow).toBe(96);
  expect(getCrop(358, getCrop(366).topRow).topRow).toBe(112);
});

it('follows a horizon that has moved', () => {
  expect(getCrop(410, 96).topRow).toBe(128);
});

it('selects whole rows inside the resized frame for any horizon', () => {
  fc.assert(
    fc.property(fc.double(), fc.nat(500), (horizonRowPx, previousTopRow) => {
      const {topRow} = getCrop(horizonRowPx, previousTopRow);
      return Number.isInteger(topRow) && topRow >= 0 && topRow + 192 <= 360;
    }),
    {seed: 1},
  );
});
