import fc from 'fast-check';
import {
  BAND_BOX,
  createBand,
  paintBox,
  paintVehicle,
} from '../dev/recording/syntheticBand';
import {getBoxWidth, transformBox} from './box';
import {samplePatch} from './patch';
import {alignPatch} from './patchAlignment';

const BOX = [296, 70, 344, 110];
const REGION = transformBox(BOX, 1.15, 0, 0);
const ROW_LENGTH = 640 * 3;

function renderVehicle(box) {
  const pixels = createBand();
  paintVehicle(pixels, box);
  return pixels;
}

function alignWith(pixels) {
  const band = {pixels: renderVehicle(BOX), cropBox: BAND_BOX};
  const template = samplePatch(band, REGION, 24);
  return alignPatch(template, {pixels, cropBox: BAND_BOX}, REGION, {
    tolerance: 0.1,
    maxIterationCount: 3,
  });
}

const getScale = match => getBoxWidth(match.region) / getBoxWidth(REGION);

const blurBand = pixels =>
  pixels.map((value, index) => {
    const neighbours = [-3, 3, -ROW_LENGTH, ROW_LENGTH].map(
      offset => pixels[index + offset] ?? value,
    );
    return neighbours.reduce((sum, other) => sum + other, value) / 5;
  });

it('recovers scale within 0.5 % and shift within 0.2 px', () => {
  const anyShift = fc.integer({min: -20, max: 20}).map(tenths => tenths / 10);
  const anyScale = fc.integer({min: 940, max: 1060}).map(value => value / 1000);
  fc.assert(
    fc.property(anyScale, anyShift, anyShift, (scale, shiftX, shiftY) => {
      const pixels = renderVehicle(transformBox(BOX, scale, shiftX, shiftY));
      const match = alignWith(pixels);
      const [left, top, right, bottom] = match.region;
      expect(getScale(match)).toBeCloseTo(scale, 2);
      expect(Math.abs((left + right) / 2 - 320 - shiftX)).toBeLessThan(0.2);
      expect(Math.abs((top + bottom) / 2 - 90 - shiftY)).toBeLessThan(0.2);
    }),
    {seed: 1, numRuns: 50},
  );
});

it('ignores a change of exposure', () => {
  const match = alignWith(renderVehicle(BOX).map(luma => 0.5 * luma + 0.3));
  expect(getScale(match)).toBeCloseTo(1, 4);
});

it('does not read blur as a change of size', () => {
  expect(getScale(alignWith(blurBand(renderVehicle(BOX))))).toBeCloseTo(1, 2);
});

describe('when a brake light comes on', () => {
  const pixels = renderVehicle(BOX);
  paintBox(pixels, [298, 88, 304, 93], () => 0.6);

  it('keeps the scale within 1 %', () => {
    expect(Math.abs(getScale(alignWith(pixels)) - 1)).toBeLessThan(0.01);
  });

  it('reports a larger scaleSigma', () => {
    expect(alignWith(pixels).scaleSigma).toBeGreaterThan(
      alignWith(renderVehicle(BOX)).scaleSigma,
    );
  });
});

it('returns null for a band without contrast', () => {
  expect(alignWith(createBand())).toBeNull();
});
