import {computeAxisTicks, findMeasuredRanges} from './trendLayout';

const createPoints = mediansS =>
  mediansS.map((medianGapS, startMs) => ({startMs, medianGapS}));

it.each([
  [[1.8, null, 2.4], 2, [1, 2, 3]],
  [[2.2, 2.4], 2, [1, 2, 3]],
  [[0.6], 1, [0, 1, 2]],
  [[1.2], 4, [1, 2, 3, 4, 5]],
  [[1.5, 9.4], 2, [1, 4, 7, 10]],
])(
  'encloses medians %j and a threshold of %p s in the ticks %j',
  (mediansS, thresholdS, expectedTicksS) => {
    expect(computeAxisTicks(createPoints(mediansS), thresholdS)).toEqual(
      expectedTicksS,
    );
  },
);

it('breaks the line at each empty period', () => {
  expect(findMeasuredRanges(createPoints([null, 2, 2, null, null, 3]))).toEqual(
    [
      {startIndex: 1, endIndex: 2},
      {startIndex: 5, endIndex: 5},
    ],
  );
});
