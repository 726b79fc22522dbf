import fc from 'fast-check';
import {clipBox, computeIou, mapBox, transformBox} from './box';

const anyBox = fc.tuple(fc.double(), fc.double(), fc.double(), fc.double());

describe('computeIou', () => {
  it('divides the intersection by the union', () => {
    expect(computeIou([0, 0, 10, 10], [5, 0, 15, 10])).toBeCloseTo(1 / 3);
  });

  it('returns 0 for boxes that are apart on both axes', () => {
    expect(computeIou([0, 0, 10, 10], [20, 20, 30, 30])).toBe(0);
  });

  it('returns 0 for two empty boxes', () => {
    expect(computeIou([5, 5, 5, 5], [5, 5, 5, 5])).toBe(0);
  });

  it('stays in 0..1 for any edges, NaN and infinite ones included', () => {
    fc.assert(
      fc.property(anyBox, anyBox, (a, b) => {
        const iou = computeIou(a, b);
        return iou >= 0 && iou <= 1;
      }),
      {seed: 1, numRuns: 5000},
    );
  });
});

it('transformBox scales about the centre and then shifts', () => {
  expect(transformBox([10, 10, 20, 30], 2, 1, -1)).toEqual([6, -1, 26, 39]);
});

it('mapBox moves a box with the region around it', () => {
  expect(mapBox([2, 2, 4, 4], [0, 0, 10, 10], [10, 20, 30, 50])).toEqual([
    14, 26, 18, 32,
  ]);
});

it('clipBox keeps the part inside the bounds', () => {
  expect(clipBox([-5, 2, 8, 20], [0, 0, 10, 10])).toEqual([0, 2, 8, 10]);
});
